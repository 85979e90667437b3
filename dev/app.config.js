const { expo: releaseConfig } = require('../app.json');

// Expo Go and the browser use no native settings, whose asset paths are relative to the repository root.
const { android, ios, plugins, ...sharedConfig } = releaseConfig;

module.exports = { ...sharedConfig, icon: `../${sharedConfig.icon}`, platforms: [...sharedConfig.platforms, 'web'] };
