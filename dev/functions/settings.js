export const createDevSettings = () => ({ codeHashKey: 'development-only-key' });
