export const tournamentsHandlers = { commands: {}, jobs: {} };
