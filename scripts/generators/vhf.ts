import { radioCallSchema } from '../../src/domain/vhf/radioCall';
import { standardChannelSchema, vhfEntrySchema } from '../../src/domain/vhf/vhfEntry';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('vhf.json', readContentRecords('vhf', vhfEntrySchema));
  writeGeneratedJson(
    'vhf-channels.json',
    readContentRecords('vhf-channels', standardChannelSchema),
  );
  writeGeneratedJson('radio-calls.json', readContentRecords('radio-calls', radioCallSchema));
}
