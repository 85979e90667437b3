import { once } from 'node:events';

import { createApp } from './app.js';
import { loadConfig, serverConfigSchema } from './config.js';
import { createDependencies } from './dependencies.js';
import { warmUpAssistant } from './features/assistant/service.js';
import { jobs } from './features/index.js';
import { createHttpServer } from './http/httpServer.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';

const IDLE_CHECK_INTERVAL_MS = 100;

const config = loadConfig(serverConfigSchema);
const logger = createLogger('info');
const dependencies = createDependencies(config, logger);

const worker = await startWorker(jobs, dependencies);
warmUpAssistant(logger);
const server = createHttpServer(createApp(dependencies)).listen({
  port: config.PORT,
  host: config.HOST,
});
await once(server, 'listening');
logger.info({ address: server.address() }, 'server listening');

// The worker stops for good when it cannot record a finished job. The process then exits, so that it is restarted.
const hasWorkerFailed = await Promise.race([
  Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(() => false),
  Promise.allSettled([worker.promise]).then(() => true),
]);
logger.info({ hasWorkerFailed }, 'shutting down after in-flight requests and jobs');
// close() waits for every connection, and the proxy would keep reusing its own.
server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
await Promise.all([once(server.close(), 'close'), hasWorkerFailed || worker.stop()]);
await dependencies.pool.end();
// The assistant may still be training, which would keep the process alive.
process.exit(hasWorkerFailed ? 1 : 0);
