import { documentRoutes } from './documentRoutes.js';
import { renderLabelPreview } from './documents.js';
import { labelRoutes } from './routes.js';

export const labelsFeature = {
  routes: [...labelRoutes, ...documentRoutes],
  jobs: { renderLabelPreview },
};
