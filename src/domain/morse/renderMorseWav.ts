import { createRange } from '../arrays';
import { encodeWav, quantizeSamples } from '../sounds/encodeWav';
import { SECOND_MS } from '../time';
import type { MorseWord } from './morseCode';
import { getUnitDurationMs, layOutElements, LEAD_IN_MS, TAIL_MS } from './morseTiming';

const SAMPLE_RATE_HZ = 8000;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / SECOND_MS;
const TONE_FREQUENCY_HZ = 750;
const TONE_AMPLITUDE = 0.7;
/** The ramps prevent key clicks. They lie inside the element, so that they add no length. */
const RAMP_SAMPLE_COUNT = 3 * SAMPLES_PER_MS;

function synthesizeTone(sampleCount: number): Int16Array {
  return quantizeSamples(
    createRange(sampleCount).map(index => {
      const envelope =
        Math.min(RAMP_SAMPLE_COUNT, index + 1, sampleCount - index) / RAMP_SAMPLE_COUNT;
      const angleRad = (2 * Math.PI * TONE_FREQUENCY_HZ * (index + 0.5)) / SAMPLE_RATE_HZ;
      return TONE_AMPLITUDE * envelope * Math.sin(angleRad);
    }),
  );
}

/** The unit is a whole number of samples, so the 1:3:7 ratios are exact at every speed. */
export function renderMorseWav(words: readonly MorseWord[], wordsPerMinute: number) {
  const samplesPerUnit = Math.round(getUnitDurationMs(wordsPerMinute) * SAMPLES_PER_MS);
  const { elements, durationUnits } = layOutElements(words);
  const samples = new Int16Array(
    (LEAD_IN_MS + TAIL_MS) * SAMPLES_PER_MS + durationUnits * samplesPerUnit,
  );
  const tonesByLength: Record<number, Int16Array> = {};
  for (const { startUnits, endUnits } of elements) {
    const sampleCount = (endUnits - startUnits) * samplesPerUnit;
    const tone = (tonesByLength[sampleCount] ??= synthesizeTone(sampleCount));
    samples.set(tone, LEAD_IN_MS * SAMPLES_PER_MS + startUnits * samplesPerUnit);
  }
  return encodeWav(samples, SAMPLE_RATE_HZ);
}
