import { createRange } from '../arrays';
import { encodeWav, quantizeSamples } from '../sounds/encodeWav';

/** iOS replaces a notification sound of 30 s or more with its default. */
export const WATCHDOG_SOUND = { fileName: 'watch-stopped.wav', durationS: 28 };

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

/** Returns alternating full-scale square waves. `durationS` is a whole number, and the result loops. */
export function renderAlarmWav(durationS = 1): Uint8Array<ArrayBuffer> {
  const cycle = PULSE_FREQUENCIES_HZ.flatMap(renderPulse);
  return encodeWav(quantizeSamples(createRange(durationS).flatMap(() => cycle)), SAMPLE_RATE_HZ);
}
