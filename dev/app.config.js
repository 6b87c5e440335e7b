import path from 'node:path';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import config from '../app.config.js';

// Asset paths are relative to the repository root, where npm scripts run, not to dev/.
function resolveAssetPath(value) {
  return typeof value === 'string' && value.startsWith('./assets/')
    ? path.resolve(value)
    : undefined;
}

export default cloneDeepWith(config, resolveAssetPath);
