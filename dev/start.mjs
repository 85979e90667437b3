// Starts the API, then Expo. Expo gets the terminal's input and output, so its QR code and keys work.
import { fork, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const serverDirectory = fileURLToPath(new URL('../server', import.meta.url));
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

if (!existsSync(`${serverDirectory}/node_modules`)) {
  console.error('The server’s packages are not installed. Run: npm ci --prefix server');
  process.exit(1);
}

/** Ties `child` to this process: when either one exits, so does the other. */
function superviseProcess(child) {
  child.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => child.kill());
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

const api = fork('dev/main.ts', {
  cwd: serverDirectory,
  execArgv: ['--import', 'tsx'],
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
superviseProcess(api);

// The API sends one message, when it is listening.
api.once('message', () => {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
  superviseProcess(
    spawn(process.execPath, [expoCliPath, 'start', 'dev', ...process.argv.slice(2)], { env, stdio: 'inherit' }),
  );
});
