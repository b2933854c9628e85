export const challengesRefusals = {};
