export const arenasHandlers = { commands: {}, jobs: {} };
