export const bookingHandlers = { commands: {}, jobs: {} };
