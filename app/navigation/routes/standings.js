export const standingsRoutes = [];
