export const matchesHandlers = { commands: {}, jobs: {} };
