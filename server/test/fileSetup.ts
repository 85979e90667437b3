// Runs before each test file is loaded. A worker imports the app once, but no two files share a database.
import { afterAll } from 'vitest';

import { waitForStableDate } from './stableDate.js';
import { startTestServer } from './testServer.js';

await waitForStableDate();
const stopTestServer = await startTestServer();
afterAll(stopTestServer);
