import fc from 'fast-check';
import {
  areLabelsOverlapping,
  estimateTextSize,
  layOutLabels,
} from '../../../src/components/diagrams/layOutLabels';
import { assertProperty } from '../../support/assertProperty';

const CANVAS = { width: 320, height: 200 };

function createLabel(x, overrides = {}) {
  return { x, y: 100, text: '12:00', color: 'black', ...overrides };
}

test('labels with room double at 200% text', () => {
  const labels = layOutLabels([createLabel(60), createLabel(200)], CANVAS, 2);
  expect(labels.map(label => label.fontSize)).toEqual([24, 24]);
});

test('neighbouring labels stop growing before they overlap', () => {
  const [first, second] = layOutLabels([createLabel(100), createLabel(156)], CANVAS, 2);
  expect(first.fontSize).toBeCloseTo(18);
  expect(areLabelsOverlapping(first, second)).toBe(false);
});

test('an axis drops every second tick to make room', () => {
  const ticks = [50, 100, 150, 200, 250].map(x => createLabel(x, { isOptional: true }));
  expect(layOutLabels(ticks, CANVAS, 2).map(label => label.x)).toEqual([50, 150, 250]);
});

test('at 100% text no label moves', () => {
  expect(layOutLabels([createLabel(0)], CANVAS, 1)).toMatchObject([{ x: 0, fontSize: 12 }]);
});

test('an enlarged label stays inside the canvas', () => {
  const labelArbitrary = fc.record({
    x: fc.nat(CANVAS.width),
    y: fc.nat(CANVAS.height),
    text: fc.string({ minLength: 1, maxLength: 60 }),
  });
  assertProperty(
    fc.property(labelArbitrary, original => {
      const [label] = layOutLabels([original], CANVAS, 2);
      const { width, height } = estimateTextSize(label);
      expect(Math.abs(label.x - 160) + width / 2).toBeLessThan(160.001);
      expect(Math.abs(label.y - 100) + height / 2).toBeLessThan(100.001);
    }),
  );
});
