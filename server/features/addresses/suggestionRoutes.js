export const suggestionRoutes = [];
