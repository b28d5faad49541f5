import { systemClock } from './clock';
import { createServer } from './createServer';
import { runServer } from './runServer';
import { createProductionSources } from './sources';

void runServer(settings =>
  createServer({ settings, sources: createProductionSources(settings), clock: systemClock }),
);
