import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { dependencies } from '../testServer.js';

export const SERVER_APPLICATION_NAME = 'mandali-fault-test';

/** Runs the release entry point on loopback against the test file's database, until the test ends. */
export async function startServerProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { ...process.env, ...dependencies.config, HOST: '127.0.0.1', PORT: '0', PGAPPNAME: SERVER_APPLICATION_NAME },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('server listening') && resolve(JSON.parse(line).address.port),
    );
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code} before listening`)));
  });
  return { child, exit, url: `http://127.0.0.1:${port}` };
}

export function postJson(url, body, accessToken = '') {
  return fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-Proto': 'https',
      Authorization: `Bearer ${accessToken}`,
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(20_000),
  });
}
