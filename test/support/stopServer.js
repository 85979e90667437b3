module.exports = () => globalThis.stopFixtureServer();
