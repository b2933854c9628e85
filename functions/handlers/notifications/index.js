import { deliverNotification } from './deliverNotification.js';

export const notificationsHandlers = { triggers: { deliverNotification } };
