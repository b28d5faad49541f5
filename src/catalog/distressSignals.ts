import type { DistressSignal } from '../domain/distress/distressSignal';
import { createCatalog } from './createCatalog';

export const distressSignalCatalog = createCatalog<DistressSignal>('distress signal', () =>
  require('../../generated/distress-signals.json'),
);
