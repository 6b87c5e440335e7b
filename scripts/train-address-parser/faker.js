// Faker is installed only for retraining, so ESLint cannot resolve it in a fresh clone.
/* eslint import/no-unresolved: "off" */
export { allLocales, Faker, generateMersenne53Randomizer } from '@faker-js/faker';
