import { defineNumberField } from '../forms/fields';
import type { ParseResult } from '../parseResult';
import { normalizeDigits } from '../text/digits';
import { MINUTES_PER_HOUR } from '../time';
import { getAnswerSide } from './answerFormats';
import { MINUTES_PER_DAY } from './phrase';
import type { Answer, AnswerValues } from './problem';

export type AnswerTexts = Record<string, string>;

const CLOCK_PATTERN = /^(\d{1,2})[:.,h ]?([0-5]\d)$/;

/** Parses 0939, 939 or 09:39 as minutes after midnight. */
function parseClock(text: string): ParseResult<number, 'not_a_time'> {
  const match = CLOCK_PATTERN.exec(normalizeDigits(text).trim());
  const value = match && Number(match[1]) * MINUTES_PER_HOUR + Number(match[2]);
  return value !== null && value <= MINUTES_PER_DAY
    ? { ok: true, value }
    : { ok: false, errorCode: 'not_a_time' };
}

export const CLOCK_FIELD = { parse: parseClock };
export const ARCMIN_FIELD = defineNumberField({ min: 0, max: 60 });

/** The field of an answer's number or, in `degreesMinutes` notation, of its whole degrees. */
export function defineMagnitudeField({ format }: Answer<string>) {
  return defineNumberField({
    min: 0,
    max: format.max,
    isInteger: format.notation === 'degreesMinutes',
  });
}

/** Returns the keys of an answer's inputs in `AnswerTexts`. */
export function getFieldNames({ name }: Answer<string>) {
  return { magnitude: name, arcmin: `${name}.arcmin`, side: `${name}.side` };
}

function readMagnitude(answer: Answer<string>, texts: AnswerTexts): number | undefined {
  const { notation } = answer.format;
  const names = getFieldNames(answer);
  const field = notation === 'clock' ? CLOCK_FIELD : defineMagnitudeField(answer);
  const result = field.parse(texts[names.magnitude] ?? '');
  if (!result.ok) return undefined;
  if (notation !== 'degreesMinutes') return result.value;
  const arcmin = ARCMIN_FIELD.parse(texts[names.arcmin] ?? '');
  return arcmin.ok ? result.value + arcmin.value / 60 : undefined;
}

/** Returns undefined if any part of the answer is missing or invalid. */
export function readAnswer(answer: Answer<string>, texts: AnswerTexts): number | undefined {
  const magnitude = readMagnitude(answer, texts);
  if (magnitude === undefined || !getAnswerSide(magnitude, answer.format)) return magnitude;
  const side = texts[getFieldNames(answer).side];
  return [magnitude, -magnitude].find(value => getAnswerSide(value, answer.format) === side);
}

export function isSideMissing(answer: Answer<string>, texts: AnswerTexts): boolean {
  return readMagnitude(answer, texts) !== undefined && readAnswer(answer, texts) === undefined;
}

export function areAnswersComplete(
  answers: readonly Answer<string>[],
  texts: AnswerTexts,
): boolean {
  return answers.every(answer => readAnswer(answer, texts) !== undefined);
}

export function readAnswers<Name extends string>(
  answers: readonly Answer<Name>[],
  texts: AnswerTexts,
) {
  const values: AnswerValues<Name> = {};
  for (const answer of answers) values[answer.name] = readAnswer(answer, texts);
  return values;
}
