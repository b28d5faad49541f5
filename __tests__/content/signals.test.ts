import { readFileSync } from 'node:fs';
import { ruleCatalog } from '../../src/catalog/rules';
import { signalCatalog } from '../../src/catalog/signals';
import { createRange } from '../../src/domain/arrays';
import { parseCitation } from '../../src/domain/rules/citations';
import { buildSoundTimeline } from '../../src/domain/sounds/soundPattern';
import { decodeWav, findSoundRanges } from '../support/wav';

const BLAST_THRESHOLD = 8000;
const TOLERANCE_MS = 40;
const signals = signalCatalog.listAll();
const patternsByFile = new Map(signals.map(signal => [signal.audioFile, signal.pattern]));
const recordings = [...patternsByFile].map(([audioFile, pattern]) => ({
  audioFile,
  ...buildSoundTimeline(pattern),
}));

function readAudio({ audioFile }) {
  return decodeWav(readFileSync(`generated/audio/${audioFile}`));
}

function measureBlasts(signal) {
  const { samples, sampleRateHz } = readAudio(signal);
  return findSoundRanges(samples, BLAST_THRESHOLD, sampleRateHz / 10).map(range => ({
    startMs: (1000 * range.startIndex) / sampleRateHz,
    endMs: (1000 * range.endIndex) / sampleRateHz,
  }));
}

/** Detects strikes as sudden rises in the energy of the second difference, a high-pass filter. */
function measureStrikeTimesMs(signal) {
  const frameMs = 25;
  const { samples, sampleRateHz } = readAudio(signal);
  const frameLength = (sampleRateHz * frameMs) / 1000;
  const energies = createRange(Math.floor(samples.length / frameLength) - 1).map(frameIndex => {
    let energy = 0;
    for (
      let index = frameIndex * frameLength + 2;
      index < (frameIndex + 1) * frameLength;
      index++
    ) {
      energy += (samples[index] - 2 * samples[index - 1] + samples[index - 2]) ** 2;
    }
    return energy;
  });
  return createRange(energies.length)
    .filter(
      index => index >= 3 && energies[index] > 1.5 * Math.max(...energies.slice(index - 3, index)),
    )
    .map(index => index * frameMs);
}

/** One bin of a Fourier transform over a second of the file, starting 1 second in. */
function measurePower({ samples, sampleRateHz }, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  const { cos, sin, PI } = Math;
  samples.subarray(sampleRateHz, 2 * sampleRateHz).forEach((sample, index) => {
    real += sample * cos((2 * PI * frequencyHz * index) / sampleRateHz);
    imaginary += sample * sin((2 * PI * frequencyHz * index) / sampleRateHz);
  });
  return real ** 2 + imaginary ** 2;
}

describe('signal records', () => {
  test.each([
    ['altering-to-starboard', 'short'],
    ['altering-to-port', 'short short'],
    ['astern-propulsion', 'short short short'],
    ['doubt', 'rapid rapid rapid rapid rapid'],
    ['overtaking-to-starboard', 'prolonged prolonged short'],
    ['overtaking-to-port', 'prolonged prolonged short short'],
    ['overtaking-agreed', 'prolonged short prolonged short'],
    ['nearing-bend', 'prolonged'],
    ['power-making-way', 'prolonged'],
    ['fishing-at-anchor', 'prolonged short short'],
    ['towed', 'prolonged short short short'],
    ['anchored-100-metres', 'bell gong'],
    ['anchor-warning', 'short prolonged short'],
    ['pilot-identity', 'short short short short'],
  ])('%s is "%s"', (id, expectedPattern) => {
    expect(signalCatalog.getById(id).pattern).toBe(expectedPattern);
  });

  test('the six vessels of Rule 35(c) share one pattern', () => {
    const patterns = signals
      .filter(signal => signal.citation === 'Rule 35(c)')
      .map(signal => signal.pattern);
    expect(patterns).toEqual(Array(6).fill('prolonged short short'));
  });

  test('every paragraph of Rule 35 has a signal', () => {
    const expectedCitations = [...'abcdefghijk'].map(letter => `Rule 35(${letter})`);
    expect(signals.map(signal => signal.citation)).toEqual(
      expect.arrayContaining(expectedCitations),
    );
  });

  test('every citation names an existing paragraph', () => {
    for (const signal of signals) {
      const { ruleId, label } = parseCitation(signal.citation);
      expect(ruleCatalog.getById(ruleId).paragraphs.map(paragraph => paragraph.label)).toContain(
        label,
      );
    }
  });
});

describe('generated audio', () => {
  test.each(
    recordings.filter(({ events }) => events.every(event => event.strikeTimesMs.length === 0)),
  )('the blasts of $audioFile match its timeline', recording => {
    const blasts = measureBlasts(recording);
    expect(blasts).toHaveLength(recording.events.length);
    recording.events.forEach(({ startMs, endMs }, index) => {
      expect(Math.abs(blasts[index].startMs - startMs)).toBeLessThan(TOLERANCE_MS);
      expect(Math.abs(blasts[index].endMs - endMs)).toBeLessThan(TOLERANCE_MS);
    });
  });

  test('a short blast lasts 1 second and a prolonged blast 5', () => {
    const blasts = measureBlasts(signalCatalog.getById('anchor-warning'));
    expect(blasts.map(({ startMs, endMs }) => (endMs - startMs) / 1000)).toEqual(
      [1, 5, 1].map(seconds => expect.closeTo(seconds, 1)),
    );
  });

  test('the blasts of a stopped vessel are 2 seconds apart', () => {
    const [first, second] = measureBlasts(signalCatalog.getById('power-stopped'));
    expect((second.startMs - first.endMs) / 1000).toBeCloseTo(2, 1);
  });

  test('a vessel aground gives 3 strokes on each side of 5 seconds of ringing', () => {
    const ringingTimesMs = createRange(25).map(index => 3300 + 200 * index);
    const expectedTimesMs = [300, 1300, 2300, ...ringingTimesMs, 8900, 9900, 10_900];
    expect(measureStrikeTimesMs(signalCatalog.getById('aground'))).toEqual(expectedTimesMs);
  });

  test('every file is as long as its timeline', () => {
    for (const recording of recordings) {
      const { samples, sampleRateHz } = readAudio(recording);
      expect((1000 * samples.length) / sampleRateHz).toBe(recording.durationMs);
    }
  });

  test('the files total under 10 MB', () => {
    const sizeBytes = recordings.reduce(
      (sum, recording) => sum + readAudio(recording).samples.byteLength,
      0,
    );
    expect(sizeBytes).toBeLessThan(10_000_000);
  });

  test('most of the whistle’s power is in harmonics that a phone speaker reproduces', () => {
    const audio = readAudio(signalCatalog.getById('power-making-way'));
    const sumPower = frequenciesHz =>
      frequenciesHz.reduce((sum, frequencyHz) => sum + measurePower(audio, frequencyHz), 0);
    expect(sumPower([450, 600, 750, 900, 1050])).toBeGreaterThan(3 * sumPower([150, 300]));
  });
});
