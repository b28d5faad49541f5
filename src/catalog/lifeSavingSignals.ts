import type { LifeSavingSignal } from '../domain/distress/lifeSavingSignal';
import { createCatalog } from './createCatalog';

export const lifeSavingSignalCatalog = createCatalog<LifeSavingSignal>('life-saving signal', () =>
  require('../../generated/life-saving-signals.json'),
);
