// Metro selects this profile itself. Without it, Babel also rewrites classes and async functions.
const hermesOptions = { unstable_transformProfile: 'hermes-stable' };

const jestConfig = {
  presets: [['babel-preset-expo', hermesOptions]],
  overrides: [
    // Under Jest, Reanimated runs its JavaScript implementation, for which its own functions need not be worklets.
    // Lazy imports skip the modules that the app does not use, which are most of the package.
    {
      test: /node_modules[\\/]react-native-(reanimated|worklets)[\\/]/,
      presets: [['babel-preset-expo', { ...hermesOptions, reanimated: false, lazyImports: () => true }]],
    },
  ],
};

module.exports = (api) => (api.env('test') ? jestConfig : { presets: ['babel-preset-expo'] });
