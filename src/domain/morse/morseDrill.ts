import { z } from 'zod';
import { createRange } from '../arrays';
import type { ParseResult } from '../parseResult';
import { sampleItems, type RandomSource } from '../random';
import { normalizeMorseText } from './morseCode';
import type { MorseSettings } from './morseSettings';

export const DRILL_ROUND_COUNT = 10;

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const NUMERALS = [...'0123456789'];
export const CHARACTERS_BY_SET = {
  letters: LETTERS,
  numerals: NUMERALS,
  mixed: [...LETTERS, ...NUMERALS],
};

export const morseDrillSchema = z
  .object({
    /** The characters sent in each round. */
    groups: z.array(z.string().regex(/^[A-Z0-9]+$/)).min(1),
    answers: z.array(z.string()),
    /** Equal to the length of `groups` once the drill is finished. */
    roundIndex: z.int().min(0),
  })
  .refine(drill => drill.roundIndex <= drill.groups.length, 'roundIndex exceeds groups.length');

export type MorseDrill = z.infer<typeof morseDrillSchema>;

type DrillAnswerErrorCode = 'invalid_character' | 'wrong_length';

export function createDrill(
  { characterSet, groupLength }: MorseSettings,
  random: RandomSource,
): MorseDrill {
  const groups = createRange(DRILL_ROUND_COUNT).map(() =>
    sampleItems(CHARACTERS_BY_SET[characterSet], groupLength, random).join(''),
  );
  return { groups, answers: [], roundIndex: 0 };
}

/** Answers are scored by index, so "?" must stand for each character that was missed. */
export function parseDrillAnswer(
  text: string,
  groupLength: number,
): ParseResult<string, DrillAnswerErrorCode> {
  const answer = normalizeMorseText(text).replace(/\s/g, '');
  if (/[^A-Z0-9?]/.test(answer)) return { ok: false, errorCode: 'invalid_character' };
  if (answer.length !== groupLength) return { ok: false, errorCode: 'wrong_length' };
  return { ok: true, value: answer };
}

/** Scores the answered rounds, with one point for each character. */
export function scoreDrill({ groups, answers }: MorseDrill) {
  const receivedText = answers.join('');
  const sentCharacters = [...groups.slice(0, answers.length).join('')];
  const misses = sentCharacters.filter((character, index) => character !== receivedText[index]);
  return {
    correctCount: sentCharacters.length - misses.length,
    totalCount: sentCharacters.length,
    missedCharacters: [...new Set(misses)].sort().join(''),
  };
}

/** Finishes early by dropping the unanswered rounds. Returns null if there is nothing to score. */
export function endDrill({ groups, answers }: MorseDrill): MorseDrill | null {
  if (answers.length === 0) return null;
  return { groups: groups.slice(0, answers.length), answers, roundIndex: answers.length };
}
