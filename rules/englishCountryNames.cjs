// CommonJS, because Node and Metro disagree on the ESM syntax for importing JSON.
module.exports = require('i18n-iso-countries/langs/en.json');
