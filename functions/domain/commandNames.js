/** Returns the deployed callable that serves `commandName`: 'challenges.issue' → 'challenges'. */
export const getCallableName = (commandName) => commandName.split('.')[0];
