export const arenasRoutes = [];
