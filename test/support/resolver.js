const resolveModule = require('react-native-worklets/jest/resolver');

const resolvedPaths = new Map();

// Jest does not cache the paths of `moduleNameMapper` matches, which include every import of `@/` or `react-native`.
module.exports = (request, options) => {
  const key = JSON.stringify([request, options.basedir, options.extensions, options.conditions, options.paths]);
  if (!resolvedPaths.has(key)) resolvedPaths.set(key, resolveModule(request, options));
  return resolvedPaths.get(key);
};
