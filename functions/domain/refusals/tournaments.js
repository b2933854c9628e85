export const tournamentsRefusals = {};
