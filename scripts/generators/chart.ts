import { placeSchema, portApproachSchema } from '../../src/domain/map/place';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  writeGeneratedJson('places.json', readContentRecords('chart/places', placeSchema));
  writeGeneratedJson(
    'port-approaches.json',
    readContentRecords('chart/port-approaches', portApproachSchema),
  );
}
