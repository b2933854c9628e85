export const notificationsHandlers = { commands: {}, jobs: {} };
