import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { dependencies } from './testServer.js';

/** Runs the command in a child process whose environment holds only the test file's DATABASE_URL. */
export function runCreateAdmin(options) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/commands/createAdmin.ts', ...flags], {
    env: { DATABASE_URL: dependencies.config.DATABASE_URL },
  });
}
