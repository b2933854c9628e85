import { connectBackend } from '../../test/emulator/backend.js';
import { createMailboxMailer } from '../functions/mailboxMailer.js';
import { PROJECT_ID } from '../ports.js';

/** Connects the handlers to the emulator project that the app uses. */
export const connectDemoBackend = () => connectBackend(PROJECT_ID, createMailboxMailer());
