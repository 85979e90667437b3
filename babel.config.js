// Under Jest, Reanimated runs its JavaScript implementation, for which its own functions need not be worklets.
// Lazy imports skip the modules that the app does not use, which are most of the package.
const reanimatedUnderJest = {
  test: /node_modules[\\/]react-native-(reanimated|worklets)[\\/]/,
  presets: [['babel-preset-expo', { reanimated: false, lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [reanimatedUnderJest] : [],
});
