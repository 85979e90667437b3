import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from './app.js';
import { loadConfig, serverConfigSchema } from './config.js';
import { createDependencies } from './dependencies.js';
import { jobs } from './features/index.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';

const config = loadConfig(serverConfigSchema);
const logger = createLogger('info');
const dependencies = createDependencies(config, logger);

const worker = await startWorker(jobs, dependencies);
const server = createServer(createApp(dependencies)).listen({ port: config.PORT, host: config.HOST });
await once(server, 'listening');
logger.info({ address: server.address() }, 'server listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('shutting down after in-flight requests and jobs');
await Promise.all([once(server.close(), 'close'), worker.stop()]);
await dependencies.pool.end();
