// Shared by Metro and jest-expo.
module.exports = { presets: ['babel-preset-expo'] };
