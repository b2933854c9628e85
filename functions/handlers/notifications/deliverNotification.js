import * as logger from 'firebase-functions/logger';
import { formatNotificationMail } from '../../domain/notifications.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { ignoreMissingUser } from '../accounts/authUsers.js';
import { runTransaction } from '../core/transaction.js';
import { getNotificationCollection } from './enqueueNotification.js';
import { resolveNotification } from './resolveNotification.js';

// Longer than the function's 60-second timeout, so a lease expires only after its holder has stopped.
export const LEASE_MS = 2 * MINUTE_MS;
export const RETRY_WINDOW_MS = 12 * HOUR_MS;

// An SMTP 5xx reply is final, except a failed login, which an operator can fix within the retry window.
const isPermanentFailure = (error) => error.responseCode >= 500 && error.code !== 'EAUTH';

/** Returns the leased notification, or null if it needs no more delivery. */
const acquireLease = (context, notificationRef) =>
  runTransaction(context, async ({ transaction, now }) => {
    const notification = await transaction.getDocument(notificationRef);
    if (notification?.status !== 'pending') return null;
    // Returning would acknowledge the event, and nothing would retry if the lease's holder then failed.
    if (now < notification.leasedUntil)
      throw new Error(`Notification is leased by another run: id=${notification.id}`);
    if (now > notification.createdAt + RETRY_WINDOW_MS) {
      transaction.update(notificationRef, { status: 'expired' });
      return null;
    }
    transaction.update(notificationRef, { leasedUntil: now + LEASE_MS });
    return notification;
  });

/** Returns the notification's final status. Rejects on a failure that a retry can overcome. */
async function sendMail(context, notification) {
  const message = await resolveNotification(context, notification, 'email');
  const user = message && (await ignoreMissingUser(context.auth.getUser(notification.userId)));
  if (!user?.email) return 'skipped';

  const { subject, body } = formatNotificationMail(message, message.arena);
  try {
    await context.mailer.send(user.email, subject, body);
    return 'sent';
  } catch (error) {
    // The error's own message can contain the address, which must stay out of the logs.
    const summary = `id=${notification.id}, code=${error.code}, responseCode=${error.responseCode}`;
    if (!isPermanentFailure(error)) throw new Error(`Mail was not accepted: ${summary}`);
    logger.warn(`Mail was rejected permanently: ${summary}`);
    return 'failed';
  }
}

/** Mails one notification. Cloud Functions runs the trigger again, with backoff, while it rejects. */
export const deliverNotification = {
  event: 'created',
  document: 'users/{userId}/notifications/{notificationId}',
  async run(context, { params: { userId, notificationId } }) {
    const notificationRef = getNotificationCollection(context, userId).doc(notificationId);
    const notification = await acquireLease(context, notificationRef);
    if (!notification) return;

    let status = 'pending';
    try {
      status = await sendMail(context, notification);
    } finally {
      await notificationRef.update({ status, leasedUntil: 0 });
    }
  },
};
