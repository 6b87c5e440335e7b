import { parseRoutes } from './parseRoutes.js';
import { addressRoutes } from './routes.js';
import { suggestionRoutes } from './suggestionRoutes.js';

export const addressesFeature = { routes: [...addressRoutes, ...parseRoutes, ...suggestionRoutes] };
