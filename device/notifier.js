/**
 * @typedef {object} NotifierMessage
 * @property {string} userId The recipient.
 * @property {string} arenaId
 * @property {string} type A type in functions/domain/notifications.js.
 * @property {object} params
 */

/**
 * @typedef {object} Notifier
 * @property {() => Promise<void>} register
 *   Starts delivery to this device for the signed-in user, until they sign out. Safe to call repeatedly.
 * @property {(handler: (message: NotifierMessage) => void) => () => void} onMessage
 *   Calls `handler` for each message that arrives while the app runs. Returns the unsubscribe function.
 */

/**
 * Returns the Notifier that the NOTIFIER setting names, or null if it names none.
 * `factories` maps each name to a function of `{ settings, firebase }`.
 * @returns {Notifier | null}
 */
export function createNotifier(factories, { settings, firebase }) {
  const { notifierName } = settings;
  if (!notifierName) return null;
  if (!Object.hasOwn(factories, notifierName)) {
    const knownNames = Object.keys(factories).join(', ') || 'none';
    throw new Error(
      `Unknown NOTIFIER "${notifierName}". Implementations in index.js: ${knownNames}. See docs/notifications.md.`,
    );
  }
  return factories[notifierName]({ settings, firebase });
}
