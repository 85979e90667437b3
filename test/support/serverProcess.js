const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Starts the real API with a temporary database, and publishes its address as TEST_API_URL. Returns its stop function. */
async function startFixtureServer(options = []) {
  const server = fork('test/startFixtureServer.ts', options, {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TZ: 'UTC' },
  });
  const exit = once(server, 'exit');
  const [apiUrl] = await Promise.race([once(server, 'message'), exit]);
  if (typeof apiUrl !== 'string') throw new Error('The fixture server exited before it was listening');
  process.env.TEST_API_URL = apiUrl;

  return async () => {
    server.kill();
    await exit;
  };
}

module.exports = { startFixtureServer };
