/** A Mailer that stores each message in the emulator's `devMail` collection. */
export const createMailboxMailer = (db) => ({
  async send(to, subject, body) {
    await db.collection('devMail').add({ to, subject, body, sentAt: Date.now() });
  },
});
