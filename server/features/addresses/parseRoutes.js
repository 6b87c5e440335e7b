export const parseRoutes = [];
