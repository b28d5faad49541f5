import { ruleSceneCatalog } from '../../src/catalog/rules';
import { createRange } from '../../src/domain/arrays';
import { classifyEncounter } from '../../src/domain/encounters/rules/classifyEncounter';
import {
  computeTrack,
  getPose,
  getPosterFrame,
  LAST_FRAME,
} from '../../src/domain/rules/ruleScene';
import { buildShip } from '../support/encounters';

const SCENES = ruleSceneCatalog.listAll();
const HULL_LENGTH = 67;

function listPoses(ship) {
  const track = computeTrack(ship);
  return createRange(LAST_FRAME + 1).map(frame => getPose(track, frame));
}

function computeLeastDistance(ship, otherShip) {
  const otherTrack = listPoses(otherShip);
  return Math.min(
    ...listPoses(ship).map(({ x, y }, frame) =>
      Math.hypot(x - otherTrack[frame].x, y - otherTrack[frame].y),
    ),
  );
}

function convertShip({ hull, x, y, headingDeg, speed }) {
  const vesselId = hull === 'sailing' ? 'sailing' : undefined;
  return {
    ...buildShip({ vesselId, courseDeg: headingDeg, speedKn: speed }),
    positionNm: { east: x / 200, north: -y / 200 },
  };
}

test.each(SCENES.filter(scene => scene.collision))(
  'in $id the ships collide without their orders',
  ({ ships }) => {
    expect(computeLeastDistance(...ships.map(ship => ({ ...ship, orders: [] })))).toBeLessThan(5);
  },
);

test.each(SCENES.filter(scene => scene.ships.length > 1))(
  'in $id the ships pass clear',
  ({ ships: [own, ...others] }) => {
    expect(Math.min(...others.map(other => computeLeastDistance(own, other)))).toBeGreaterThan(
      HULL_LENGTH,
    );
  },
);

test.each([
  ['rule-7', 'own', 'giveWay', 'Rule 15'],
  ['rule-8', 'ownGiveWay', 'giveWay', 'Rule 15'],
  ['rule-12', 'ownGiveWay', 'giveWay', 'Rule 12(a)(i)'],
  ['rule-13', 'ownGiveWay', 'giveWay', 'Rule 13(a)'],
  ['rule-14', 'ownAlter', 'bothAlter', 'Rule 14(a)'],
  ['rule-15', 'ownGiveWay', 'giveWay', 'Rule 15'],
  ['rule-16', 'ownGiveWay', 'giveWay', 'Rule 15'],
  ['rule-17', 'ownStandOn', 'standOn', 'Rule 15'],
  ['rule-18', 'ownGiveWay', 'giveWay', 'Rule 18(a)(iv)'],
])('in %s the role %s is the duty %s under %s', (sceneId, role, duty, citation) => {
  const { ships, windFromDeg } = ruleSceneCatalog.getById(sceneId);

  const ruling = classifyEncounter(...ships.map(convertShip), { visibility: 'day', windFromDeg });

  expect({ ...ruling, role: ships[0].role }).toMatchObject({ role, duty, citation });
});

test.each(['rule-7', 'rule-8', 'rule-12', 'rule-15', 'rule-16', 'rule-18'])(
  'in %s own ship does not cross ahead',
  sceneId => {
    const [ownTrack, otherTrack] = ruleSceneCatalog.getById(sceneId).ships.map(listPoses);

    const posesAhead = ownTrack.filter((pose, frame) =>
      otherTrack.slice(frame).some(({ x, y }) => Math.hypot(x - pose.x, y - pose.y) < 10),
    );

    expect(posesAhead).toEqual([]);
  },
);

test.each(SCENES)('in the still of $id no label covers a track', scene => {
  const { ships, collision } = scene;
  const labels = ships
    .filter(ship => ship.role !== 'other')
    .map(ship => ({
      ...listPoses(ship)[getPosterFrame(scene)],
      labelOffset: ship.labelOffset,
      width: ship.role === 'own' ? 44 : 104,
      height: 26,
    }))
    .concat(collision ? { ...collision, width: 76, height: 34 } : []);
  const poses = ships.flatMap(listPoses);

  const coveringLabels = labels.filter(({ x, y, labelOffset, width, height }) =>
    poses.some(
      pose =>
        Math.abs(x + labelOffset.x - pose.x) < width / 2 &&
        Math.abs(y + labelOffset.y - pose.y) < height / 2,
    ),
  );

  expect(coveringLabels).toEqual([]);
});

test('every first alteration is at least 30° to starboard', () => {
  const turnsDeg = SCENES.flatMap(scene => scene.ships).flatMap(
    ship => ship.orders[0]?.turnDeg ?? [],
  );

  expect(Math.min(...turnsDeg)).toBeGreaterThanOrEqual(30);
});
