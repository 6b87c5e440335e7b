// Metro applies this preset by default, but the platform presets of jest-expo do not.
module.exports = { presets: ['babel-preset-expo'] };
