import { fitProjection } from '../../../src/components/construction/fitProjection';
import {
  layOutShapeLabels,
  listShapeObstacles,
} from '../../../src/components/construction/layOutShapeLabels';
import { sumCoverageCost } from '../../../src/components/construction/obstacles';
import {
  createLine,
  createMark,
  createPoint,
  listRectanglePoints,
} from '../../../src/domain/problems/shapes';
import { createVector, ZERO_VECTOR } from '../../../src/domain/radar/planeVector';

const box = { left: 0, top: 0, right: 320, bottom: 320 };
const projection = fitProjection(listRectanglePoints(-1, -1, 1, 1), box);

function layOutLabel(shape, otherShapes = []) {
  const options = { projection, box, fontSize: 12, formatPhrase: String };
  return layOutShapeLabels([shape, ...otherShapes], options).labels.get(shape);
}

test.each([0, 30, 60, 90, 120, 150])(
  'a label clears a line that crosses its own at %i°',
  angleDeg => {
    const [line, crossingLine] = [20, 20 + angleDeg].map(directionDeg =>
      createLine('ink', [createVector(directionDeg, -1), createVector(directionDeg, 1)]),
    );

    const label = layOutLabel({ ...line, label: 'إجابتك 321°' }, [crossingLine]);

    expect(sumCoverageCost(label, listShapeObstacles(crossingLine, projection))).toBe(0);
  },
);

test('the long label of a mark at the edge stays on the canvas, clear of its line', () => {
  const point = createPoint(1, 0);
  const line = createLine('ink', [ZERO_VECTOR, point]);

  const label = layOutLabel(createMark('ink', 'fix', point, 'الموقع المرصود'), [line]);

  expect(label.x + label.width / 2).toBeLessThan(box.right);
  expect(sumCoverageCost(label, listShapeObstacles(line, projection))).toBe(0);
});

test('a line that leaves the canvas is labelled at the middle of its visible part', () => {
  const line = createLine('error', [ZERO_VECTOR, createPoint(500, 0)], { label: 'Your 1434' });

  expect(layOutLabel(line).x).toBeCloseTo(240);
});

test('a mark outside the canvas has no label', () => {
  expect(layOutLabel(createMark('ink', 'dot', createPoint(0, -2), 'P'))).toBeUndefined();
});

test('a turned label does not cover a line that only crosses its level bounds', () => {
  const obstacle = { start: { x: 20, y: -40 }, end: { x: 40, y: -20 }, halfWidth: 1, weight: 1 };
  const label = { x: 0, y: 0, width: 100, height: 12 };

  expect(sumCoverageCost({ ...label, rotationDeg: 45 }, [obstacle])).toBe(0);
  expect(sumCoverageCost({ ...label, rotationDeg: -45 }, [obstacle])).toBeGreaterThan(0);
});
