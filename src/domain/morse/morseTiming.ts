import type { TimeInterval } from '../sounds/timeInterval';
import { MINUTE_MS } from '../time';
import type { MorseWord } from './morseCode';

// The ratios of the International Code of Signals (Pub. 102), with the dot as the unit.
const DOT_UNITS = 1;
const DASH_UNITS = 3;
const ELEMENT_GAP_UNITS = 1;
const CHARACTER_GAP_UNITS = 3;
const WORD_GAP_UNITS = 7;
/** Speed is defined by the word PARIS, including its word gap. */
const STANDARD_WORD_UNITS = 50;

/** Time for the listener to prepare before the first element. */
export const LEAD_IN_MS = 750;
/** Covers the delay before the lamp's animation starts, so that the last flash is never cut short. */
export const TAIL_MS = 750;

interface MorseElement {
  startUnits: number;
  endUnits: number;
}

export function getUnitDurationMs(wordsPerMinute: number): number {
  return MINUTE_MS / (STANDARD_WORD_UNITS * wordsPerMinute);
}

/** Returns the dots and dashes of `words`. Throws if a character has no code. */
export function layOutElements(words: readonly MorseWord[]) {
  const elements: MorseElement[] = [];
  let endUnits = 0;
  let gapUnits = 0;
  for (const word of words) {
    for (const { character, code } of word) {
      if (code === null) throw new RangeError(`Character "${character}" has no Morse code`);
      for (const element of code) {
        const startUnits = endUnits + gapUnits;
        endUnits = startUnits + (element === '.' ? DOT_UNITS : DASH_UNITS);
        elements.push({ startUnits, endUnits });
        gapUnits = ELEMENT_GAP_UNITS;
      }
      gapUnits = CHARACTER_GAP_UNITS;
    }
    gapUnits = WORD_GAP_UNITS;
  }
  return { elements, durationUnits: endUnits };
}

export function buildLampTimeline(words: readonly MorseWord[], wordsPerMinute: number) {
  const { elements, durationUnits } = layOutElements(words);
  const convertToMs = (units: number) => LEAD_IN_MS + units * getUnitDurationMs(wordsPerMinute);
  const flashes = elements.map(({ startUnits, endUnits }): TimeInterval => ({
    startMs: convertToMs(startUnits),
    endMs: convertToMs(endUnits),
  }));
  return { flashes, durationMs: convertToMs(durationUnits) + TAIL_MS };
}
