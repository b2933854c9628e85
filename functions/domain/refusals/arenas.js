export const arenasRefusals = {};
