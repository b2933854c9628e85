export const standingsHandlers = { commands: {}, jobs: {} };
