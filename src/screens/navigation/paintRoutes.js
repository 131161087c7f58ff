export const paintRoutes = [];
