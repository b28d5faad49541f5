import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';
import { soundPatternSchema } from './soundPattern';

export const signalSchema = z.strictObject({
  id: z.string(),
  /** `underway` and `anchored` are the signals for restricted visibility. */
  group: z.enum(['manoeuvring', 'channel', 'underway', 'anchored', 'distress']),
  ...defineBilingualFields('name', 'meaning', 'note'),
  citation: z.string(),
  pattern: soundPatternSchema,
  /** Restricted to the characters of an Android resource name. */
  audioFile: z.string().regex(/^[a-z0-9_]+\.wav$/),
  repetition: z.enum(['withinTwoMinutes', 'withinOneMinute', 'aboutOneMinute']).optional(),
  /** The flashes that may accompany the blasts: those of Rule 34(b) or of Rule 34(d). */
  lightSignal: z.enum(['manoeuvre', 'doubt']).optional(),
  /** True if the Rules prescribe no pattern, so that a question must not ask for this one. */
  isExample: z.boolean().default(false),
});

export type Signal = z.infer<typeof signalSchema>;
export type SignalGroup = Signal['group'];

/** Returns the other signals that cannot be distinguished from `signal` by ear. */
export function listSignalsWithSamePattern(signals: readonly Signal[], signal: Signal): Signal[] {
  return signals.filter(({ id, pattern }) => id !== signal.id && pattern === signal.pattern);
}
