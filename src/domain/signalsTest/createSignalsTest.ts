import { createRange, getItemAt, groupItems } from '../arrays';
import type { FlagEntry } from '../flags/flag';
import { CHARACTERS_BY_SET } from '../morse/morseDrill';
import { OPTION_COUNT } from '../quiz/question';
import { sampleItems, shuffleItems, type RandomSource } from '../random';
import {
  SIGNALS_PARTS,
  type ChoiceItem,
  type SignalsItem,
  type SignalsMode,
  type SignalsPart,
  type SignalsTest,
} from './signalsTest';

const FULL_TEST_COUNTS: Record<SignalsPart, number> = {
  lamp: 4,
  key: 3,
  decode: 3,
  encode: 2,
  meaning: 4,
  lifeSaving: 4,
};
export const FULL_TEST_ITEM_COUNT = Object.values(FULL_TEST_COUNTS).reduce(
  (total, itemCount) => total + itemCount,
);
const PRACTICE_ITEM_COUNT = 8;
const MORSE_GROUP_LENGTHS = { lamp: 5, key: 3 };

/** Indexes into three distinct characters. Each pattern has a repeat, and so needs a substitute. */
const HOIST_PATTERNS = ['0012', '0102', '0112', '0120', '0121', '0122', '0011', '0101', '0110'];

/** Flag R has no meaning alone. */
const UNASKED_FLAG_ID = 'letter-r';

/** Signals whose meanings overlap, so that one is never a wrong option for another. */
const OVERLAPPING_IDS = [
  ['signal-nc', 'signal-cb'],
  ['signal-ac', 'signal-ae'],
  ['signal-pp', 'signal-ir'],
  ['signal-pp', 'signal-uy'],
  ['signal-ry', 'signal-ir'],
  ['letter-f', 'letter-k'],
  ['letter-g', 'letter-p'],
];

interface ChoiceSignal {
  id: string;
  /** Wrong options come from the same group. */
  group: string;
  meaningEn: string;
}

interface SignalsContext {
  flagEntries: readonly FlagEntry[];
  lifeSavingSignals: readonly ChoiceSignal[];
  random: RandomSource;
}

function drawHoistGroup(characters: readonly string[], random: RandomSource): string {
  const distinctCharacters = sampleItems(characters, 3, random);
  const pattern = getItemAt(sampleItems(HOIST_PATTERNS, 1, random), 0);
  return [...pattern].map(index => distinctCharacters[Number(index)]).join('');
}

/** An option that states part of the meaning of `signal` is not wrong. */
function isWrongOption(option: ChoiceSignal, signal: ChoiceSignal): boolean {
  return (
    option.group === signal.group &&
    !signal.meaningEn.includes(option.meaningEn) &&
    !OVERLAPPING_IDS.some(ids => ids.includes(option.id) && ids.includes(signal.id))
  );
}

/** Samples up to `itemCount` of `signals`, no two with the same meaning. */
function sampleMeanings(signals: readonly ChoiceSignal[], itemCount: number, random: RandomSource) {
  const signalsByMeaning = groupItems(shuffleItems(signals, random), signal => signal.meaningEn);
  return [...signalsByMeaning.values()].slice(0, itemCount).map(synonyms => getItemAt(synonyms, 0));
}

function drawChoiceItems(
  part: ChoiceItem['part'],
  signals: readonly ChoiceSignal[],
  itemCount: number,
  random: RandomSource,
): ChoiceItem[] {
  return sampleMeanings(signals, itemCount, random).map(signal => {
    const candidates = signals.filter(option => isWrongOption(option, signal));
    const options = [signal, ...sampleMeanings(candidates, OPTION_COUNT - 1, random)];
    return {
      part,
      signalId: signal.id,
      optionIds: shuffleItems(options, random).map(({ id }) => id),
    };
  });
}

function drawItems(part: SignalsPart, itemCount: number, context: SignalsContext): SignalsItem[] {
  const { flagEntries, lifeSavingSignals, random } = context;
  const { letters, numerals, mixed } = CHARACTERS_BY_SET;
  switch (part) {
    case 'lamp':
    case 'key':
      return createRange(itemCount).map(() => ({
        part,
        group: sampleItems(mixed, MORSE_GROUP_LENGTHS[part], random).join(''),
      }));
    case 'decode':
    case 'encode':
      return createRange(itemCount).map(index => ({
        part,
        group: drawHoistGroup(index % 2 === 0 ? letters : numerals, random),
      }));
    case 'meaning': {
      const signals = flagEntries
        .filter(({ id, kind }) => ['letter', 'signal'].includes(kind) && id !== UNASKED_FLAG_ID)
        .map(({ id, kind, meaningEn }) => ({ id, group: kind, meaningEn }));
      return drawChoiceItems(part, signals, itemCount, random);
    }
    case 'lifeSaving':
      return drawChoiceItems(part, lifeSavingSignals, itemCount, random);
  }
}

export function createSignalsTest(mode: SignalsMode, context: SignalsContext): SignalsTest {
  const items =
    mode === 'full'
      ? SIGNALS_PARTS.flatMap(part => drawItems(part, FULL_TEST_COUNTS[part], context))
      : drawItems(mode, PRACTICE_ITEM_COUNT, context);
  return { items, answers: [], itemIndex: 0, draft: '', playCount: 0 };
}
