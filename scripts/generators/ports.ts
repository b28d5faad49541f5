import { PORT_REGIONS, portSchema } from '../../src/domain/tides/port';
import { readContentRecords, writeGeneratedJson } from '../projectFiles';

export function generateFiles(): void {
  const ports = readContentRecords('ports', portSchema);
  const orderedPorts = PORT_REGIONS.flatMap(region => ports.filter(port => port.region === region));
  writeGeneratedJson('ports.json', orderedPorts);
}
