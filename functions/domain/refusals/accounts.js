export const accountsRefusals = {};
