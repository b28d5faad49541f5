import { createRange } from '../../src/domain/arrays';
import { createSeededRandom } from '../../src/domain/random';
import { SECOND_MS } from '../../src/domain/time';

export const SAMPLE_RATE_HZ = 16_000;

/** Annex III 1(b): 130 to 350 Hz for a vessel of 75 to 200 m. */
export const WHISTLE_FUNDAMENTAL_HZ = 150;
export const HORN_FUNDAMENTAL_HZ = 460;

const MAX_HARMONIC_HZ = 3800;
/** A phone speaker reproduces little below 400 Hz, so the resonance lies above that. */
const HORN_RESONANCE_HZ = 620;
const ATTACK_SECONDS = 0.05;
const RELEASE_SECONDS = 0.06;
const ECHOES = [
  { delayMs: 0, gain: 1 },
  { delayMs: 71, gain: 0.1 },
  { delayMs: 133, gain: 0.05 },
  { delayMs: 211, gain: 0.025 },
];
const STRIKE_DURATION_MS = 4000;
const NOISE_SEED = 35;

type Mode = [frequencyHz: number, gain: number, decaySeconds: number];

/** Hum, prime, tierce, quint, nominal and upper partials. Close pairs beat, as in a cast bell. */
const BELL_MODES: Mode[] = [
  [588, 0.3, 0.6],
  [1171, 0.8, 0.4],
  [1174, 0.3, 0.4],
  [1405, 0.7, 0.3],
  [1772, 0.25, 0.2],
  [2351, 1, 0.22],
  [2356, 0.35, 0.22],
  [3127, 0.45, 0.12],
  [3541, 0.5, 0.09],
  [4876, 0.35, 0.05],
  [6310, 0.25, 0.02],
];

/** The dense, low modes of a plate: Rule 33(a) requires a tone that is unlike the bell's. */
const GONG_MODES: Mode[] = [
  [147, 0.5, 0.8],
  [233, 0.6, 0.7],
  [341, 0.8, 0.55],
  [419, 1, 0.45],
  [426, 0.6, 0.45],
  [517, 0.9, 0.35],
  [631, 0.8, 0.3],
  [743, 0.6, 0.25],
  [887, 0.5, 0.2],
  [1039, 0.35, 0.16],
  [1291, 0.2, 0.12],
  [1613, 0.12, 0.1],
];

export function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / SECOND_MS);
}

function sampleWaveform(durationMs: number, getAmplitude: (timeSeconds: number) => number) {
  return new Float32Array(countSamples(durationMs)).map((_, index) =>
    getAmplitude(index / SAMPLE_RATE_HZ),
  );
}

/** Adds `source` into `target` from `startMs`, truncating it at the end of `target`. */
export function mixSamples(target: Float32Array, source: Float32Array, startMs: number, gain = 1) {
  const region = target.subarray(countSamples(startMs)).subarray(0, source.length);
  region.set(region.map((amplitude, index) => amplitude + gain * (source[index] ?? 0)));
}

/** A diaphragm horn: a harmonic series through one resonance, followed by faint echoes. */
export function synthesizeBlast(fundamentalHz: number, durationMs: number): Float32Array {
  const harmonics = createRange(Math.floor(MAX_HARMONIC_HZ / fundamentalHz)).map(index => {
    const ratio = ((index + 1) * fundamentalHz) / HORN_RESONANCE_HZ;
    // Quadratic phases lower the crest factor, which makes the blast louder at the same peak.
    return { order: index + 1, gain: ratio / (1 + ratio ** 2.6), phaseRad: 0.3 * index ** 2 };
  });
  const directSound = sampleWaveform(durationMs, timeSeconds => {
    const remainingSeconds = durationMs / SECOND_MS - timeSeconds;
    const envelope = Math.min(1, timeSeconds / ATTACK_SECONDS, remainingSeconds / RELEASE_SECONDS);
    // The pitch follows the air pressure: 6% flat at each end, with a slight flutter between.
    const glideSeconds =
      0.06 * 0.07 * (Math.exp(-timeSeconds / 0.07) - Math.exp(-remainingSeconds / 0.07));
    const flutterRad = 0.04 * Math.sin(31 * timeSeconds) + 0.1 * Math.sin(7.3 * timeSeconds);
    const angleRad = 2 * Math.PI * fundamentalHz * (timeSeconds + glideSeconds) + flutterRad;
    let sum = 0;
    for (const { order, gain, phaseRad } of harmonics)
      sum += gain * Math.sin(order * angleRad + phaseRad);
    return envelope * sum;
  });
  const echoDurationMs = Math.max(...ECHOES.map(echo => echo.delayMs));
  const blast = new Float32Array(countSamples(durationMs + echoDurationMs));
  for (const { delayMs, gain } of ECHOES) mixSamples(blast, directSound, delayMs, gain);
  return blast;
}

function synthesizeModes(modes: Mode[]): Float32Array {
  return sampleWaveform(STRIKE_DURATION_MS, timeSeconds => {
    let sum = 0;
    for (const [frequencyHz, gain, decaySeconds] of modes) {
      // Using frequencyHz as the phase decorrelates the modes, which would otherwise peak together.
      const angleRad = 2 * Math.PI * frequencyHz * timeSeconds + frequencyHz;
      sum += gain * Math.exp(-timeSeconds / decaySeconds) * Math.sin(angleRad);
    }
    return sum;
  });
}

export const synthesizeBellStrike = () => synthesizeModes(BELL_MODES);
export const synthesizeGongStrike = () => synthesizeModes(GONG_MODES);

/** A saturated burst of white noise, followed by slowly decaying low-pass noise. */
export function synthesizeGunshot(): Float32Array {
  const random = createSeededRandom(NOISE_SEED);
  let lowPassNoise = 0;
  return sampleWaveform(STRIKE_DURATION_MS, timeSeconds => {
    const noise = 2 * random() - 1;
    lowPassNoise += 0.12 * (noise - lowPassNoise);
    return Math.tanh(
      3 * noise * Math.exp(-timeSeconds / 0.03) + 6 * lowPassNoise * Math.exp(-timeSeconds / 0.45),
    );
  });
}
