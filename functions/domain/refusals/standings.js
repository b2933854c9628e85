export const standingsRefusals = {};
