export const accountsHandlers = { commands: {}, jobs: {} };
