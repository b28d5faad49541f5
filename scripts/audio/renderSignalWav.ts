import { encodeWav, quantizeSamples } from '../../src/domain/sounds/encodeWav';
import {
  buildSoundTimeline,
  type Instrument,
  type SoundEvent,
  type SoundKind,
} from '../../src/domain/sounds/soundPattern';
import {
  countSamples,
  HORN_FUNDAMENTAL_HZ,
  mixSamples,
  SAMPLE_RATE_HZ,
  synthesizeBellStrike,
  synthesizeBlast,
  synthesizeGongStrike,
  synthesizeGunshot,
  WHISTLE_FUNDAMENTAL_HZ,
} from './instruments';

/** Leaves headroom for the decay of the previous sound. */
const PEAK_AMPLITUDE = 0.85;
const FADE_OUT_MS = 250;

const SYNTHESIZERS: Record<Instrument, (durationMs: number) => Float32Array> = {
  whistle: durationMs => synthesizeBlast(WHISTLE_FUNDAMENTAL_HZ, durationMs),
  horn: durationMs => synthesizeBlast(HORN_FUNDAMENTAL_HZ, durationMs),
  bell: synthesizeBellStrike,
  gong: synthesizeGongStrike,
  gun: synthesizeGunshot,
};

const samplesByKind: Partial<Record<SoundKind, Float32Array>> = {};

function normalizePeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, amplitude) => Math.max(maximum, Math.abs(amplitude)), 0);
  return samples.map(amplitude => (amplitude * PEAK_AMPLITUDE) / peak);
}

function synthesizeEvent({ instrument, startMs, endMs, strikeTimesMs }: SoundEvent): Float32Array {
  const sound = SYNTHESIZERS[instrument](endMs - startMs);
  if (strikeTimesMs.length === 0) return sound;
  const strikes = new Float32Array(countSamples(endMs - startMs) + sound.length);
  for (const strikeTimeMs of strikeTimesMs) mixSamples(strikes, sound, strikeTimeMs - startMs);
  return strikes;
}

export function renderSignalWav(pattern: string): Uint8Array {
  const { events, durationMs } = buildSoundTimeline(pattern);
  const track = new Float32Array(countSamples(durationMs));
  for (const event of events) {
    const samples = (samplesByKind[event.kind] ??= normalizePeak(synthesizeEvent(event)));
    mixSamples(track, samples, event.startMs);
  }
  const tail = track.subarray(-countSamples(FADE_OUT_MS));
  tail.set(tail.map((amplitude, index) => amplitude * (1 - index / tail.length)));
  return encodeWav(quantizeSamples(track), SAMPLE_RATE_HZ);
}
