import { systemClock } from './clock';
import { createServer } from './createServer';
import { runServer } from './runServer';
import { createProductionSources } from './sources';

void runServer(async settings => {
  const sources = createProductionSources(settings, (upstream, reason) => {
    server.log.warn({ upstream, reason }, 'A feed failed');
  });
  const server = await createServer({ settings, sources, clock: systemClock });
  return server;
});
