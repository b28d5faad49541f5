import type { ParseResult } from '../parseResult';
import type { RandomSource } from '../random';
import { normalizeDigits } from '../text/digits';

/** A–Z and 2–9 without O and I, which look like 0 and 1. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 4;

/** Never issued, so that it is an unknown code on every server. */
const RESERVED_CODE = 'ZZZ9';

/** Accepts any case, Arabic digits, and spaces or hyphens between the characters. */
export function normalizeChallengeCode(text: string): string {
  return normalizeDigits(text).replace(/[\s-]/g, '').toUpperCase();
}

/** A code with O, I, 0 or 1 passes, and the server reports it as unknown. */
export function parseChallengeCode(
  text: string,
): ParseResult<string, 'code_length' | 'code_characters'> {
  const code = normalizeChallengeCode(text);
  if (/[^A-Z0-9]/.test(code)) return { ok: false, errorCode: 'code_characters' };
  if (code.length !== CODE_LENGTH) return { ok: false, errorCode: 'code_length' };
  return { ok: true, value: code };
}

export function drawChallengeCode(
  isInUse: (code: string) => boolean,
  random: RandomSource,
): string {
  const drawCharacter = () => CODE_ALPHABET.charAt(Math.floor(random() * CODE_ALPHABET.length));
  for (;;) {
    const code = Array.from({ length: CODE_LENGTH }, drawCharacter).join('');
    if (code !== RESERVED_CODE && !isInUse(code)) return code;
  }
}
