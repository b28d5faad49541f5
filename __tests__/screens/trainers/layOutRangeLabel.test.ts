import { layOutRangeLabel } from '../../../src/screens/trainers/simulator/EncounterDebrief/layOutRangeLabel';

const PLOT_SIZE = { width: 400, height: 300 };

test.each([
  ['between distant ships', { x: 300, y: 100 }, { x: 100, y: 100 }, { x: 200, y: 100 }],
  [
    'beyond own ship if the ships are close',
    { x: 200, y: 100 },
    { x: 172, y: 100 },
    { x: 256, y: 100 },
  ],
  [
    'beyond the target if own ship is at an edge',
    { x: 380, y: 100 },
    { x: 352, y: 100 },
    { x: 296, y: 100 },
  ],
  ['beside ships that have collided', { x: 200, y: 100 }, { x: 200, y: 100 }, { x: 256, y: 100 }],
])('the range is shown %s', (_, own, target, expectedCenter) => {
  const center = layOutRangeLabel(own, target, PLOT_SIZE);

  expect(center.x).toBeCloseTo(expectedCenter.x, 1);
  expect(center.y).toBeCloseTo(expectedCenter.y, 1);
});
