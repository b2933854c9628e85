export const matchesRefusals = {};
