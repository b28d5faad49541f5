import { z } from 'zod';
import { createRange } from '../arrays';
import type { TimeInterval } from './timeInterval';

const soundKindSchema = z.enum([
  'short',
  'prolonged',
  'rapid',
  'continuous',
  'dot',
  'dash',
  'horn',
  'stroke',
  'bell',
  'gong',
  'gun',
]);
const tokenSchema = z.union([soundKindSchema, z.literal('pause')]);

/** Sound kinds and pauses separated by spaces, such as "prolonged pause prolonged". */
export const soundPatternSchema = z
  .string()
  .refine(
    pattern => pattern.split(' ').every(token => tokenSchema.safeParse(token).success),
    `Expected tokens from: ${soundKindSchema.options.join(', ')}, pause`,
  );

export type SoundKind = z.infer<typeof soundKindSchema>;
export type Instrument = 'whistle' | 'horn' | 'bell' | 'gong' | 'gun';

interface SoundDefinition {
  instrument: Instrument;
  durationMs: number;
  /** The silence before the next sound. */
  gapMs: number;
  /** Evenly spaced over `durationMs`. Absent for a sustained sound. */
  strikeCount?: number;
}

/** Durations follow Rule 32(b) and (c) and Rule 35(g). */
const SOUND_DEFINITIONS: Record<SoundKind, SoundDefinition> = {
  short: { instrument: 'whistle', durationMs: 1000, gapMs: 1000 },
  prolonged: { instrument: 'whistle', durationMs: 5000, gapMs: 1000 },
  rapid: { instrument: 'whistle', durationMs: 900, gapMs: 300 },
  continuous: { instrument: 'whistle', durationMs: 15_000, gapMs: 0 },
  dot: { instrument: 'whistle', durationMs: 500, gapMs: 500 },
  dash: { instrument: 'whistle', durationMs: 1500, gapMs: 500 },
  horn: { instrument: 'horn', durationMs: 3000, gapMs: 1000 },
  stroke: { instrument: 'bell', durationMs: 800, gapMs: 200, strikeCount: 1 },
  bell: { instrument: 'bell', durationMs: 5000, gapMs: 600, strikeCount: 25 },
  gong: { instrument: 'gong', durationMs: 5000, gapMs: 600, strikeCount: 16 },
  gun: { instrument: 'gun', durationMs: 2000, gapMs: 0, strikeCount: 1 },
};

/** Added to a blast's own gap, this gives the 2 seconds of Rule 35(b). */
const PAUSE_MS = 1000;
/** Bluetooth outputs drop the first samples while they wake. */
const LEAD_IN_MS = 300;
const SUSTAINED_TAIL_MS = 300;
const STRUCK_TAIL_MS = 1200;

export interface SoundEvent extends TimeInterval {
  kind: SoundKind;
  instrument: Instrument;
  /** Empty for a sustained sound. */
  strikeTimesMs: number[];
}

export interface SoundTimeline {
  events: SoundEvent[];
  /** The length of the audio file, including the decay of the last sound. */
  durationMs: number;
}

/** The single source of timing for both the audio files and the drawn timeline. */
export function buildSoundTimeline(pattern: string): SoundTimeline {
  const timeline: SoundTimeline = { events: [], durationMs: 0 };
  let startMs = LEAD_IN_MS;
  for (const token of pattern.split(' ')) {
    const kind = tokenSchema.parse(token);
    if (kind === 'pause') {
      startMs += PAUSE_MS;
      continue;
    }
    const { instrument, durationMs, gapMs, strikeCount = 0 } = SOUND_DEFINITIONS[kind];
    const endMs = startMs + durationMs;
    const strikeTimesMs = createRange(strikeCount).map(
      index => startMs + (index * durationMs) / strikeCount,
    );
    timeline.events.push({ kind, instrument, startMs, endMs, strikeTimesMs });
    timeline.durationMs = endMs + (strikeCount > 0 ? STRUCK_TAIL_MS : SUSTAINED_TAIL_MS);
    startMs = endMs + gapMs;
  }
  return timeline;
}

interface SoundRun {
  kind: SoundKind;
  repeatCount: number;
}

/** Run-length encodes the sounds of `pattern`, ignoring pauses. */
export function listSoundRuns(pattern: string): SoundRun[] {
  const runs: SoundRun[] = [];
  for (const { kind } of buildSoundTimeline(pattern).events) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.kind === kind) lastRun.repeatCount++;
    else runs.push({ kind, repeatCount: 1 });
  }
  return runs;
}
