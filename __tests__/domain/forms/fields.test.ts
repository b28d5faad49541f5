import fc from 'fast-check';
import {
  collectValues,
  defineChoiceField,
  defineMeasureField,
  defineNumberField,
  parseFields,
} from '../../../src/domain/forms/fields';
import { assertProperty } from '../../support/assertProperty';

const FIELDS = {
  order: defineNumberField({ min: 1, isInteger: true }),
  side: defineChoiceField(['east', 'west']),
};

test('collects the value of each field', () => {
  expect(collectValues(parseFields(FIELDS, { order: '٣', side: 'west' }))).toEqual({
    order: 3,
    side: 'west',
  });
});

test('collects nothing while one field is invalid', () => {
  expect(collectValues(parseFields(FIELDS, { order: '2.5', side: 'west' }))).toBeNull();
});

test('a stored choice that no longer exists reads as the first option', () => {
  expect(FIELDS.side.parse('north').value).toBe('east');
});

test('a measure is read in the base unit', () => {
  expect(defineMeasureField('depth', 'ft').parse('100').value).toBeCloseTo(30.48, 9);
});

test('a stored unit of another quantity is ignored', () => {
  expect(defineMeasureField('depth', 'ft').changeUnit('kn').unit).toBe('ft');
});

test('an accepted measure is within its limits in every unit', () => {
  const unitArbitrary = fc.constantFrom('m', 'ft', 'fathom');
  assertProperty(
    fc.property(unitArbitrary, fc.integer({ min: 0, max: 4000 }), (unit, tenthCount) => {
      const result = defineMeasureField('depth', unit, { min: 2, max: 100 }).parse(
        String(tenthCount / 10),
      );
      expect(!result.ok || (result.value >= 2 && result.value <= 100)).toBe(true);
    }),
  );
});
