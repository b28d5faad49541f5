import { createRange } from '../arrays';
import { encodeWav, quantizeSamples } from '../sounds/encodeWav';

const SAMPLE_RATE_HZ = 16_000;
const PULSE_DURATION_S = 0.2;
const PULSE_PERIOD_S = 0.25;
/**
 * A 520 Hz square wave is the signal that NFPA 72 prescribes for sleeping areas. A phone's speaker
 * is louder at the higher frequency.
 */
const PULSE_FREQUENCIES_HZ = [520, 2000, 520, 2000];

function renderPulse(frequencyHz: number): number[] {
  return createRange(PULSE_PERIOD_S * SAMPLE_RATE_HZ).map(index => {
    const timeS = index / SAMPLE_RATE_HZ;
    if (timeS >= PULSE_DURATION_S) return 0;
    return (index * frequencyHz) % SAMPLE_RATE_HZ < SAMPLE_RATE_HZ / 2 ? 1 : -1;
  });
}

/** Returns one second of alternating full-scale square waves, to be looped. */
export function renderAlarmWav(): Uint8Array<ArrayBuffer> {
  return encodeWav(quantizeSamples(PULSE_FREQUENCIES_HZ.flatMap(renderPulse)), SAMPLE_RATE_HZ);
}
