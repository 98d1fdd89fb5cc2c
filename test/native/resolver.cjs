const resolveAsPreset = require('@react-native/jest-preset/jest/resolver.js');

const preferTabletEntry = pkg =>
  typeof pkg['react-native'] === 'string' ? {...pkg, main: pkg['react-native']} : pkg;

/** Picks the same file of each package as Metro does. */
module.exports = (path, options) => resolveAsPreset(path, {...options, packageFilter: preferTabletEntry});
