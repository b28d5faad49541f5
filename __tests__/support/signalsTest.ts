import { saveSignalsTest } from '../../src/store/signalsTest/signalsTestsSlice';

export const SIGNALS_ITEMS = {
  lamp: { part: 'lamp', group: 'K7RQA' },
  key: { part: 'key', group: 'ANE' },
  decode: { part: 'decode', group: '1100' },
  encode: { part: 'encode', group: 'ABBA' },
  meaning: {
    part: 'meaning',
    signalId: 'signal-yg',
    optionIds: ['signal-an', 'signal-yg', 'signal-dv', 'signal-qu'],
  },
  lifeSaving: {
    part: 'lifeSaving',
    signalId: 'shore-vertical-flag',
    optionIds: ['shore-red-star', 'shore-vertical-flag', 'shore-morse-sl', 'shore-white-stars'],
  },
};

/** Returns the action that stores an unanswered whole test of `items`. */
export function seedSignalsTest(items) {
  return saveSignalsTest({
    mode: 'full',
    test: { items, answers: [], itemIndex: 0, draft: '', playCount: 0 },
  });
}
