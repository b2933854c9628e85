import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './createFunctions.js';
import { FUNCTION_OPTIONS, readSettings } from './settings.js';
import { createSmtpMailer } from './smtpMailer.js';

initializeApp();

let services;

function createServices() {
  const { mail, ...settings } = readSettings();
  return { db: getFirestore(), auth: getAuth(), mailer: createSmtpMailer(mail), settings };
}

const getServices = () => (services ??= createServices());

export const {
  postResult,
  disputeMatch,
  confirmMatch,
  createBooking,
  generateDraw,
  issueEmailCode,
  deleteAccount,
  signIn,
  arenas,
  booking,
  challenges,
  matches,
  standings,
  tournaments,
  expireChallenges,
  confirmMatches,
  returnAwayPlayers,
  deleteExpiredDocuments,
  deliverNotification,
  syncDisplayName,
  socialSignIn,
} = createFunctions(getServices, FUNCTION_OPTIONS);
