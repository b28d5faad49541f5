import type { RadioCall } from '../domain/vhf/radioCall';
import type { StandardChannel, VhfEntry } from '../domain/vhf/vhfEntry';
import { createCatalog } from './createCatalog';

export const vhfCatalog = createCatalog<VhfEntry>('VHF entry', () =>
  require('../../generated/vhf.json'),
);

export const standardChannelCatalog = createCatalog<StandardChannel>('standard channel', () =>
  require('../../generated/vhf-channels.json'),
);

export const radioCallCatalog = createCatalog<RadioCall>('radio call', () =>
  require('../../generated/radio-calls.json'),
);
