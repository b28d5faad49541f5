import fc from 'fast-check';
import { formatLimit } from '../../src/domain/text/formatNumbers';
import { unitPreferencesSchema } from '../../src/domain/units/unitPreferencesSchema';
import {
  BEAUFORT_FORCES,
  FORCE_LIMITS,
  getBeaufortForce,
  getForceRange,
} from '../../src/domain/weather/getBeaufortForce';
import { getDouglasState, STATE_LIMITS } from '../../src/domain/weather/getDouglasState';
import { createUnitFormatter, formatMeasure } from '../../src/i18n/formatMeasure';
import { getTranslator } from '../../src/i18n/getTranslator';
import { assertProperty } from '../support/assertProperty';

const RUN_COUNT = 2000;
const listUnits = quantity => unitPreferencesSchema.shape[quantity].options;

/** Offsets of every size from 0 to 1, so that many readings round onto their limit. */
const offsetArbitrary = fc
  .tuple(fc.integer({ min: -100, max: 100 }), fc.integer({ min: 2, max: 7 }))
  .map(([mantissa, exponent]) => mantissa / 10 ** exponent);

function createReadingArbitrary(limits) {
  return fc
    .tuple(fc.constantFrom(...limits), offsetArbitrary)
    .map(([limit, offset]) => Math.max(0, limit.value + offset));
}

test.each([
  ['3', 'nm', '3 أميال بحرية'],
  ['12', 'nm', '12 ميلًا بحريًا'],
  ['100', 'nm', '100 ميل بحري'],
  ['103', 'nm', '103 أميال بحرية'],
  ['3.5', 'nm', '3.5 ميل بحري'],
  ['4–6', 'kn', '4–6 عُقد'],
  ['15', 'kn', '15 عقدة'],
  ['−4', 'ft', '−4 أقدام'],
  ['5', 'km', '5 كم'],
])('the Arabic unit agrees with %s %s', (figure, unit, expectedText) => {
  expect(formatMeasure(figure, unit, 'ar')).toBe(expectedText);
});

test.each([
  [2, 'nm', 'ميلان بحريان'],
  ['2.0', 'nm', '2.0 ميل بحري'],
  [102, 'nm', '102 ميل بحري'],
  [2, 'km', '2 كم'],
])('only exactly two of an unabbreviated unit is a dual: %s %s', (figure, unit, expectedText) => {
  expect(formatMeasure(figure, unit, 'ar', 'nominative')).toBe(expectedText);
});

test.each([
  ['debrief:finding.safeDistance', { range: 2 }, 'على بعد ميلين'],
  ['sights:plotScale', { squareNm: 2 }, 'المربع ميلان بحريان'],
])('the message %s puts a dual in its grammatical case', (key, values, expectedText) => {
  expect(getTranslator('ar').t(key, values)).toContain(expectedText);
});

test('a message inflects the unit that it names as a format', () => {
  expect(getTranslator('ar').t('sights:plotScale', { squareNm: 5 })).toBe(
    'ضلع المربع 5 أميال بحرية',
  );
});

test.each([
  ['speed', 'kn', 0.7, 0, FORCE_LIMITS, '0.7 kn'],
  ['speed', 'kn', 18.7, 0, FORCE_LIMITS, '19 kn'],
  ['depth', 'm', 2.54, 1, STATE_LIMITS, '2.54 m'],
  ['depth', 'm', 2.501, 1, STATE_LIMITS, '2.51 m'],
  ['depth', 'm', 2.46, 1, STATE_LIMITS, '2.5 m'],
])('formats a %s in %s of %d', (quantity, unit, reading, digitCount, limits, expectedText) => {
  expect(createUnitFormatter(quantity, unit, 'en').formatText(reading, digitCount, limits)).toBe(
    expectedText,
  );
});

test.each(listUnits('speed'))(
  'a wind in %s lies in the tabulated range of no other force',
  unit => {
    const { formatParts } = createUnitFormatter('speed', unit, 'en');
    const property = fc.property(createReadingArbitrary(FORCE_LIMITS), windKn => {
      const figure = Number(formatParts(windKn, 0, FORCE_LIMITS).value);
      const otherForces = BEAUFORT_FORCES.filter(force => force !== getBeaufortForce(windKn));
      return otherForces
        .map(force => getForceRange(force, unit))
        .every(({ minSpeed, maxSpeed }) => figure < minSpeed || figure > (maxSpeed ?? Infinity));
    });
    assertProperty(property, RUN_COUNT);
  },
);

test.each(listUnits('depth'))('a wave in %s lies in the range of its sea state', unit => {
  const { formatParts, convertToDisplay } = createUnitFormatter('depth', unit, 'en');
  const shownLimits = STATE_LIMITS.map(({ value }) => Number(formatLimit(convertToDisplay(value))));
  const property = fc.property(createReadingArbitrary(STATE_LIMITS), waveM => {
    const figure = Number(formatParts(waveM, 1, STATE_LIMITS).value);
    return shownLimits.filter(limit => figure > limit).length === getDouglasState(waveM);
  });
  assertProperty(property, RUN_COUNT);
});

describe.each(
  ['speed', 'distance', 'depth'].flatMap(quantity =>
    listUnits(quantity).map(unit => [quantity, unit]),
  ),
)('a %s in %s near any limit', (quantity, unit) => {
  const { formatParts, convertToDisplay } = createUnitFormatter(quantity, unit, 'en');
  const caseArbitrary = fc
    .record({
      limit: fc.record({
        value: fc.integer({ min: 20, max: 20_000 }).map(stepCount => stepCount / 20),
        comparison: fc.constantFrom('>', '>='),
        fractionDigitCount: fc.constantFrom(0, 2),
      }),
      offset: offsetArbitrary,
      maxDigitCount: fc.constantFrom(0, 1, 2),
    })
    .map(({ limit, offset, maxDigitCount }) => {
      const reading = limit.value + offset;
      const digitCount = Math.min(maxDigitCount, limit.fractionDigitCount);
      return {
        limit,
        reading,
        digitCount,
        figure: Number(formatParts(reading, digitCount, [limit]).value),
      };
    });

  test('is shown on its own side of the shown limit', () => {
    const property = fc.property(caseArbitrary, ({ limit, reading, figure }) => {
      const shownLimit = Number(formatParts(limit.value, limit.fractionDigitCount).value);
      const isAbove = (left, right) => (limit.comparison === '>' ? left > right : left >= right);
      return isAbove(figure, shownLimit) === isAbove(reading, limit.value);
    });
    assertProperty(property, RUN_COUNT);
  });

  test('is shown to within 0.6 of its last usual digit', () => {
    const property = fc.property(
      caseArbitrary,
      ({ reading, digitCount, figure }) =>
        Math.abs(figure - convertToDisplay(reading)) * 10 ** digitCount < 0.601,
    );
    assertProperty(property, RUN_COUNT);
  });
});

test.each([
  ['nm', 'ميلًا'],
  ['km', 'كم'],
] as const)('a compact Arabic distance in %s has a one-word unit', (unit, expectedUnit) => {
  const { formatCompactParts } = createUnitFormatter('distance', unit, 'ar');
  expect(formatCompactParts(214, 0).unit).toBe(expectedUnit);
});
