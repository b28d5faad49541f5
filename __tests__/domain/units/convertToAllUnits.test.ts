import {
  convertToAllUnits,
  formatConvertedValue,
} from '../../../src/domain/units/convertToAllUnits';

test.each([
  ['speed', 1, 'kn', { kn: '1', kmh: '1.852', mps: '0.5144444', mph: '1.150779' }],
  [
    'distance',
    1,
    'nm',
    { nm: '1', cable: '10', km: '1.852', mi: '1.150779', m: '1852', shackle: '67.51239' },
  ],
  ['depth', 10, 'fathom', { m: '18.288', ft: '60', fathom: '10' }],
  ['pressure', 1, 'inhg', { hpa: '33.8639', inhg: '1', mmhg: '25.4' }],
  ['pressure', 1013.25, 'hpa', { hpa: '1013.25', inhg: '29.9213', mmhg: '760' }],
  ['pressure', 760, 'mmhg', { hpa: '1013.25', inhg: '29.9213', mmhg: '760' }],
])('%s: %d %s is converted to every unit', (quantity, sourceValue, sourceUnit, expectedTexts) => {
  const conversions = convertToAllUnits(quantity, sourceValue, sourceUnit);
  const entries = conversions.map(({ unit, value }) => [unit, formatConvertedValue(value)]);
  expect(Object.fromEntries(entries)).toEqual(expectedTexts);
});

test.each([
  [0, '0'],
  [1000, '1000'],
  [1_852_000_000, '1852000000'],
  [5.4e-8, '0.000000054'],
  [0.99999999, '1'],
])('%d is formatted as %s', (value, expectedText) => {
  expect(formatConvertedValue(value)).toBe(expectedText);
});
