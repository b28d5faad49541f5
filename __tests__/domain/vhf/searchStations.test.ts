import { portCatalog } from '../../../src/catalog/ports';
import { vhfCatalog } from '../../../src/catalog/vhf';
import { listStations } from '../../../src/domain/vhf/listStations';
import { searchStations } from '../../../src/domain/vhf/searchStations';
import { listChannelNumbers } from '../../../src/domain/vhf/vhfEntry';

const stations = listStations(vhfCatalog.listAll(), [], portCatalog.listAll());

function findIds(query, region = 'all') {
  return searchStations(stations, query, region).map(entry => entry.id);
}

test.each([
  'jebel ali',
  'Port of Jebel Ali',
  'جبل على',
  'ميناء جبل علي',
  'Dubai',
  'Jebel Ali channel',
  'Jebel Ali, Dubai',
  'Mina Jebel Ali',
  'Jabal Ali',
  'Jebel Ali VTS',
  'Jebel Ali pilots',
  'قناة جبل علي',
  'Jebel Ali VHF ch. 69',
])('%j finds Jebel Ali', query => {
  expect(findIds(query)).toEqual(['jebel-ali']);
});

test('each station at a tide port is found by both names of that port', () => {
  for (const { id, portId } of vhfCatalog.listAll().filter(entry => entry.portId)) {
    const { nameEn, nameAr } = portCatalog.getById(portId);
    expect(findIds(nameEn)).toContain(id);
    expect(findIds(nameAr)).toContain(id);
  }
});

test('a port that is not listed finds nothing, whatever words are added', () => {
  expect(findIds('Port of Fujairah channel')).toEqual([]);
});

test.each([
  ['Abudhabi', 'Abu Dhabi'],
  ['Khorfakkan', 'Khor Fakkan'],
])('%j finds the stations of %j', (query, listedName) => {
  expect(findIds(query)).not.toEqual([]);
  expect(findIds(query)).toEqual(findIds(listedName));
});

test('a call name finds its port', () => {
  expect(findIds('mersey')).toEqual(['liverpool']);
});

test.each(['1', '01', 'Ch. 1', 'VHF channel 1', 'القناة ١'])('%j finds only channel 01', query => {
  expect(findIds(query)).toEqual(['rotterdam-maas-approach']);
});

test('a region narrows a search', () => {
  expect(findIds('dover', 'international')).toEqual(['dover-strait-north-east-bound']);
});

test('every listed channel is an international voice channel', () => {
  const numbers = vhfCatalog
    .listAll()
    .flatMap(entry => listChannelNumbers(entry.channel).map(Number));
  const isVoiceChannel = number =>
    (number >= 1 && number <= 28) || (number >= 60 && number <= 88 && number !== 70);
  expect(numbers.filter(number => !isVoiceChannel(number))).toEqual([]);
});
