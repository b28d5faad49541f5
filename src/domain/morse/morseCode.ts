import { normalizeDigits, removeDirectionalControls } from '../text/digits';

/** International Morse code, with "." for a dot and "-" for a dash. */
export const MORSE_CODES: Readonly<Record<string, string>> = {
  A: '.-',
  B: '-...',
  C: '-.-.',
  D: '-..',
  E: '.',
  F: '..-.',
  G: '--.',
  H: '....',
  I: '..',
  J: '.---',
  K: '-.-',
  L: '.-..',
  M: '--',
  N: '-.',
  O: '---',
  P: '.--.',
  Q: '--.-',
  R: '.-.',
  S: '...',
  T: '-',
  U: '..-',
  V: '...-',
  W: '.--',
  X: '-..-',
  Y: '-.--',
  Z: '--..',
  0: '-----',
  1: '.----',
  2: '..---',
  3: '...--',
  4: '....-',
  5: '.....',
  6: '-....',
  7: '--...',
  8: '---..',
  9: '----.',
  É: '..-..',
  '.': '.-.-.-',
  ',': '--..--',
  ':': '---...',
  '?': '..--..',
  "'": '.----.',
  '-': '-....-',
  '/': '-..-.',
  '(': '-.--.',
  ')': '-.--.-',
  '"': '.-..-.',
  '=': '-...-',
  '+': '.-.-.',
  '@': '.--.-.',
};

/** Procedure signals: letters that are sent as one group, and written in angle brackets. */
const PROCEDURE_SIGNAL_CODES = {
  '<SOS>': '...---...',
  '<AS>': '.-...',
  '<HH>': '........',
  '<KA>': '-.-.-',
  '<SK>': '...-.-',
  '<SN>': '...-.',
};

const CODES_BY_CHARACTER: Readonly<Record<string, string>> = {
  ...MORSE_CODES,
  ...PROCEDURE_SIGNAL_CODES,
};
const CHARACTER_PATTERN = new RegExp(`${Object.keys(PROCEDURE_SIGNAL_CODES).join('|')}|.`, 'gu');

const CHARACTERS_BY_CODE = new Map(
  Object.entries(CODES_BY_CHARACTER).map(([character, code]) => [code, character]),
);

/** A null field marks input that has no counterpart in the code table. */
export type MorseSymbol =
  { character: string; code: string | null } | { character: null; code: string };

export type MorseWord = MorseSymbol[];

/** Converts to upper case, and replaces the digits and punctuation that keyboards substitute. */
export function normalizeMorseText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFC')
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/،/g, ',')
    .replace(/؟/g, '?');
}

/** An em dash is one dash, except in a group with a hyphen, where smart punctuation made it of two. */
function expandEmDashes(group: string): string {
  return group.replace(/—/g, group.includes('-') ? '--' : '-');
}

function normalizeMorseCode(text: string): string {
  return removeDirectionalControls(text)
    .replace(/[^\s/|]+/g, expandEmDashes)
    .replace(/…/g, '...')
    .replace(/[·•∙]/g, '.')
    .replace(/[_−–ـ]/g, '-');
}

function splitOnWhitespace(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function encodeMorse(text: string): MorseWord[] {
  return splitOnWhitespace(normalizeMorseText(text)).map(word =>
    (word.match(CHARACTER_PATTERN) ?? []).map(character => ({
      character,
      code: CODES_BY_CHARACTER[character] ?? null,
    })),
  );
}

/** A space ends a character. A slash, a bar, a line break or three spaces end a word. */
export function decodeMorse(text: string): MorseWord[] {
  return normalizeMorseCode(text)
    .split(/[/|\n]| {3}/)
    .map(word =>
      splitOnWhitespace(word).map(code => ({
        character: CHARACTERS_BY_CODE.get(code) ?? null,
        code,
      })),
    )
    .filter(word => word.length > 0);
}
