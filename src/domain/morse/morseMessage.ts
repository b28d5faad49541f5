import type { MorseSymbol, MorseWord } from './morseCode';

/** Bounds the rendered audio: 80 zeros at 5 words a minute last 7 minutes and take 6.8 MB. */
export const MAX_MESSAGE_LENGTH = 80;

function isUnknownSymbol({ character, code }: MorseSymbol): boolean {
  return character === null || code === null;
}

/** Returns the distinct characters or code groups of the input that the code table lacks. */
export function listUnknownInputs(words: readonly MorseWord[]): string[] {
  const unknownSymbols = words.flat().filter(isUnknownSymbol);
  return [...new Set(unknownSymbols.map(({ character, code }) => character ?? code))];
}

/** A character with no code is kept, in square brackets. */
export function formatMorseCode(words: readonly MorseWord[]): string {
  return words
    .map(word => word.map(({ character, code }) => code ?? `[${character}]`).join(' '))
    .join(' / ');
}

/** A code group with no character is kept, in square brackets. */
export function formatMorseText(words: readonly MorseWord[]): string {
  return words
    .map(word => word.map(({ character, code }) => character ?? `[${code}]`).join(''))
    .join(' ');
}
