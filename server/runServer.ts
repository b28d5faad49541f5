import type { FastifyInstance } from 'fastify';
import { SECOND_MS } from '../src/domain/time';
import { systemClock } from './clock';
import { parseSettings, type Settings } from './settings';

/** HTTP requests in progress have this long to finish after a shutdown signal. */
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('Shutting down');
  systemClock.startTimer(SHUTDOWN_TIMEOUT_MS, () => server.server.closeAllConnections());
  await server.close();
}

/** Listens until SIGINT or SIGTERM. A failure to start is printed and sets the exit code. */
export async function runServer(
  buildServer: (settings: Settings) => Promise<FastifyInstance>,
): Promise<void> {
  try {
    const settings = parseSettings(process.env);
    const server = await buildServer(settings);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopServer(server));
    await server.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
