export { exportDevWebApp as default } from '../../support/webApp.js';
