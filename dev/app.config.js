const { expo: releaseConfig } = require('../app.json');

// Asset paths in the release config are relative to the repository root.
module.exports = { ...releaseConfig, icon: `../${releaseConfig.icon}`, platforms: [...releaseConfig.platforms, 'web'] };
