// The production server with stand-in sources, and with CORS for the browser preview.
import corsPlugin from '@fastify/cors';
import { systemClock } from '../../server/clock';
import { createServer } from '../../server/createServer';
import { runServer } from '../../server/runServer';
import { PREVIEW_PORT } from '../ports';
import { createDevSources } from './createDevSources';
import { registerSampleRoutes } from './sampleParticipants';

const PREVIEW_ORIGINS = ['127.0.0.1', 'localhost'].map(host => `http://${host}:${PREVIEW_PORT}`);

void runServer(async settings => {
  const server = await createServer({ settings, sources: createDevSources(), clock: systemClock });
  await server.register(corsPlugin, { origin: PREVIEW_ORIGINS });
  registerSampleRoutes(server);
  return server;
});
