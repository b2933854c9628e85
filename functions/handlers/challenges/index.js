export const challengesHandlers = { commands: {}, jobs: {} };
