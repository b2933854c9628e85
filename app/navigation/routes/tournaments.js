export const tournamentsRoutes = [];
