import { flagCatalog, listEntryFlags } from '../../src/catalog/flags';
import { signalCatalog } from '../../src/catalog/signals';
import { describeHoist } from '../../src/components/flags/describeHoist';
import { getFlagEntryId } from '../../src/domain/flags/flag';
import { MORSE_CODES } from '../../src/domain/morse/morseCode';

const entries = flagCatalog.listAll();
const flags = entries.filter(entry => entry.kind !== 'signal');

test('a set has A to Z, ten numerals, three substitutes and the answering pennant', () => {
  expect(flags.map(flag => flag.character ?? flag.id)).toEqual([
    ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ1234567890',
    'substitute-1',
    'substitute-2',
    'substitute-3',
    'answering-pennant',
  ]);
});

test('a typed character or code resolves to its own entry', () => {
  const codedEntries = entries.filter(entry => entry.character ?? entry.code);
  expect(codedEntries.map(entry => getFlagEntryId(entry.character ?? entry.code))).toEqual(
    codedEntries.map(entry => entry.id),
  );
});

test.each(flags)('the description of $id names exactly the colours drawn', flag => {
  const namedColors = describeHoist([flag], 'en').match(/\b(red|blue|yellow|black|white)\b/g);
  expect(new Set(namedColors)).toEqual(new Set(flag.design.colors));
});

test.each(['en', 'ar'])('every flag and signal has a distinct description in %s', language => {
  const descriptions = entries.map(entry => describeHoist(listEntryFlags(entry), language));
  expect(new Set(descriptions).size).toBe(entries.length);
});

test('the letters restricted by sound are those with an asterisk in Pub. 102', () => {
  const restrictedFlags = flags.filter(flag => flag.isSoundRestricted);
  expect(restrictedFlags.map(flag => flag.character).join('')).toBe('BCDEGHISTZ');
});

test('a signal of two equal letters is drawn with the first substitute', () => {
  const signalFlags = listEntryFlags(flagCatalog.getById('signal-pp'));
  expect(signalFlags.map(flag => flag.id)).toEqual(['letter-p', 'substitute-1']);
});

test.each(flags.filter(flag => flag.soundSignalId))(
  '$id links to the sound signal that has its Morse pattern',
  flag => {
    const expectedBlasts = [...MORSE_CODES[flag.character]].map(element =>
      element === '.' ? 'short' : 'prolonged',
    );
    expect(signalCatalog.getById(flag.soundSignalId).pattern).toBe(expectedBlasts.join(' '));
  },
);
