import { z } from 'zod';
import type { ParseResult } from '../parseResult';
import { normalizeDigits, removeDirectionalControls } from '../text/digits';

export const MAX_SHIP_NAME_LENGTH = 40;

/** A ship's MMSI starts with 2 to 7, a handheld's with 8 and a tender's with 98. */
const MMSI_PATTERN = /^(?:[2-8]\d|98)\d{7}$/;
const CALL_SIGN_PATTERN = /^[A-Z\d]{3,8}$/;
const PERSON_COUNT_PATTERN = /^0*[1-9]\d{0,3}$/;

/** Each field is optional. */
export const shipProfileSchema = z.object({
  name: z.string().nullable(),
  callSign: z.string().nullable(),
  /** The radar takes the target with this MMSI as own ship. */
  mmsi: z.string().nullable(),
  personCount: z.int().positive().nullable(),
});

export type ShipProfile = z.infer<typeof shipProfileSchema>;

type FieldResult<Value> = ParseResult<Value | null, 'invalid'>;

function parseCode(text: string, pattern: RegExp): FieldResult<string> {
  const code = normalizeDigits(removeDirectionalControls(text)).trim().toUpperCase();
  if (code === '') return { ok: true, value: null };
  return pattern.test(code) ? { ok: true, value: code } : { ok: false, errorCode: 'invalid' };
}

function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

function parseShipName(text: string): FieldResult<string> {
  const name = removeDirectionalControls(text).replace(/\s+/g, ' ').trim();
  if (name.length > MAX_SHIP_NAME_LENGTH) return { ok: false, errorCode: 'invalid' };
  return { ok: true, value: name || null };
}

function parsePersonCount(text: string): FieldResult<number> {
  const result = parseCode(text, PERSON_COUNT_PATTERN);
  if (!result.ok) return result;
  return { ok: true, value: result.value === null ? null : Number(result.value) };
}

export const SHIP_PROFILE_FIELDS = {
  name: { parse: parseShipName },
  callSign: { parse: (text: string) => parseCode(removeSeparators(text), CALL_SIGN_PATTERN) },
  mmsi: { parse: (text: string) => parseCode(removeSeparators(text), MMSI_PATTERN) },
  personCount: { parse: parsePersonCount },
};
