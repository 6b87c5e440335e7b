import config from '../app.config.js';

// Expo resolves asset paths from this directory.
export default JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../assets/'));
