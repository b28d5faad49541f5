import { portCatalog } from '../../../src/catalog/ports';
import { groupPortsByRegion } from '../../../src/domain/tides/groupPortsByRegion';

const PORTS = portCatalog
  .listAll()
  .filter(port => ['Abu Dhabi', 'Bandar Abbas', 'Doha', 'Jubail'].includes(port.nameEn));

test.each([
  ['en', ['Abu Dhabi', 'Bandar Abbas', 'Doha', 'Jubail']],
  ['ar', ['Abu Dhabi', 'Bandar Abbas', 'Jubail', 'Doha']],
] as const)('in %s, a region lists its ports in that alphabet', (language, expectedNames) => {
  const [{ ports }] = groupPortsByRegion(PORTS, language);

  expect(ports.map(port => port.nameEn)).toEqual(expectedNames);
});
