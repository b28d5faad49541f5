import fc from 'fast-check';
import {
  listLineObstacles,
  sumCoverageCost,
} from '../../../../src/components/construction/obstacles';
import { getPolarPoint } from '../../../../src/components/diagrams/polarGeometry';
import { layOutPlotLabels } from '../../../../src/screens/tools/celestial/Sights/plot/layOutPlotLabels';
import { assertProperty } from '../../../support/assertProperty';

const DR_POINT = { x: 130, y: 170 };
const FIX_POINT = { x: 230, y: 110 };
const STAR_NAMES = ['منكب الجوزاء', 'صدر ذات الكرسي', 'فم الحوت'];

function createLine(text, azimuthDeg) {
  const terminalPoint = getPolarPoint(FIX_POINT, 12, azimuthDeg);
  const points = [-90, 90].map(turnDeg => getPolarPoint(terminalPoint, 640, azimuthDeg + turnDeg));
  return { text, color: 'black', terminalPoint, points };
}

test('no name of three well-spread stars touches a line of position', () => {
  assertProperty(
    fc.property(fc.nat(359), firstAzimuthDeg => {
      const lines = STAR_NAMES.map((name, index) =>
        createLine(name, firstAzimuthDeg + 120 * index),
      );
      const obstacles = lines.flatMap(line => listLineObstacles(line.points, 1));

      const { lineLabels } = layOutPlotLabels(lines, DR_POINT, FIX_POINT);

      expect(lineLabels.map(label => sumCoverageCost(label, obstacles))).toEqual([0, 0, 0]);
    }),
  );
});
