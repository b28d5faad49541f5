import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

const designSchema = z.strictObject({
  outline: z.enum(['rectangle', 'swallowtail', 'pennant', 'triangle']),
  pattern: z.enum([
    'vertical',
    'horizontal',
    'quarters',
    'checks',
    'cross',
    'saltire',
    'disc',
    'diamond',
    'nested',
    'diagonal',
    'diagonalStripes',
    'triangles',
    'insetTriangle',
  ]),
  /** The first is the field. Bands run from the hoist or the top, and triangles clockwise. */
  colors: z.array(z.enum(['red', 'blue', 'yellow', 'black', 'white'])).min(1),
});

const entryFields = {
  id: z.string(),
  ...defineBilingualFields('name', 'meaning'),
  citation: z.string().optional(),
  note: z.strictObject(defineBilingualFields('text')).optional(),
  /** The whistle signal that has the same pattern as the flag's Morse code. */
  soundSignalId: z.string().optional(),
};

const flagFields = {
  ...entryFields,
  /** What an observer sees, without the flag's name. */
  ...defineBilingualFields('appearance'),
  design: designSchema,
};

const characterFlagSchema = z.strictObject({
  ...flagFields,
  kind: z.enum(['letter', 'numeral']),
  character: z.string().regex(/^[A-Z0-9]$/),
  phonetic: z.string(),
  pronunciation: z.string(),
  /** By sound, the signal may be made only in compliance with the collision rules. */
  isSoundRestricted: z.boolean(),
});

export const flagSchema = z.discriminatedUnion('kind', [
  characterFlagSchema,
  z.strictObject({ ...flagFields, kind: z.enum(['substitute', 'answering']) }),
]);

export const flagSignalSchema = z.strictObject({
  ...entryFields,
  kind: z.literal('signal'),
  code: z.string().regex(/^[A-Z]{2}$/),
  topic: z.enum(['emergency', 'warning', 'harbor', 'communication']),
});

export type FlagDesign = z.infer<typeof designSchema>;
export type CharacterFlag = z.infer<typeof characterFlagSchema>;
export type Flag = z.infer<typeof flagSchema>;
type FlagSignal = z.infer<typeof flagSignalSchema>;
export type FlagEntry = Flag | FlagSignal;

export const ANSWERING_PENNANT_ID = 'answering-pennant';
export const SUBSTITUTE_IDS = ['substitute-1', 'substitute-2', 'substitute-3'];

export function getCharacterKind(character: string): CharacterFlag['kind'] {
  return /\d/.test(character) ? 'numeral' : 'letter';
}

/** Returns the id that the flag of one character, or the signal of a longer `code`, would have. */
export function getFlagEntryId(code: string): string {
  return `${code.length === 1 ? getCharacterKind(code) : 'signal'}-${code.toLowerCase()}`;
}
