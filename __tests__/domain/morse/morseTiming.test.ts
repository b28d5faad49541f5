import { encodeMorse } from '../../../src/domain/morse/morseCode';
import { buildLampTimeline } from '../../../src/domain/morse/morseTiming';
import { renderMorseWav } from '../../../src/domain/morse/renderMorseWav';
import { decodeWav, findSoundRanges } from '../../support/wav';

/** Returns the alternating lengths of tone and silence. */
function measureSampleCounts(text, wordsPerMinute) {
  const { samples } = decodeWav(renderMorseWav(encodeMorse(text), wordsPerMinute));
  const edges = findSoundRanges(samples, 0, 8).flatMap(range => [range.startIndex, range.endIndex]);
  return edges.slice(1).map((edge, index) => edge - edges[index]);
}

test.each([5, 7, 13, 20, 25])(
  'the ratios are exact to the sample at %i words a minute',
  wordsPerMinute => {
    const sampleCounts = measureSampleCounts('AT E', wordsPerMinute);
    expect(sampleCounts.map(sampleCount => sampleCount / sampleCounts[0])).toEqual([
      1, 1, 3, 3, 3, 7, 1,
    ]);
  },
);

test('a dot lasts 100 ms at 12 words a minute', () => {
  expect(measureSampleCounts('E', 12)).toEqual([800]);
});

test('the lamp sends PARIS every 20 seconds at 3 words a minute', () => {
  const { flashes } = buildLampTimeline(encodeMorse('PARIS PARIS'), 3);
  expect(flashes[flashes.length / 2].startMs - flashes[0].startMs).toBe(20_000);
});

test('a character with no code is refused, not skipped', () => {
  expect(() => renderMorseWav(encodeMorse('A#'), 10)).toThrow('"#" has no Morse code');
});
