// Checks of the native projects that need no SDK. Run them with `npm run check:native`.
module.exports = {
  testMatch: ['<rootDir>/*.check.js'],
  transform: {},
  testTimeout: 900_000,
};
