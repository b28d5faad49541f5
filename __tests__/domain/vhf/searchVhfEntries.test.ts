import { vhfCatalog } from '../../../src/catalog/vhf';
import { searchVhfEntries } from '../../../src/domain/vhf/searchVhfEntries';
import { listChannelNumbers } from '../../../src/domain/vhf/vhfEntry';

function findIds(query, region = 'all') {
  return searchVhfEntries(vhfCatalog.listAll(), query, region).map(entry => entry.id);
}

test.each(['jebel ali', 'Port of Jebel Ali', 'جبل على', 'ميناء جبل علي', 'Dubai'])(
  '%j finds Jebel Ali',
  query => {
    expect(findIds(query)).toEqual(['jebel-ali']);
  },
);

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
