const { startFixtureServer } = require('./serverProcess');

module.exports = async () => {
  globalThis.stopFixtureServer = await startFixtureServer();
};
