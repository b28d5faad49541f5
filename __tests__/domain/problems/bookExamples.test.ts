import { loadChapterBlocks } from '../../../src/catalog/books';
import { findWorkedExample } from '../../../src/catalog/workedExamples';
import { buildTransitProblem } from '../../../src/domain/problems/kinds/compassError';
import { buildCourseToSteerProblem } from '../../../src/domain/problems/kinds/courseToSteer';
import { buildDippingProblem } from '../../../src/domain/problems/kinds/dippingRange';
import { buildEtaProblem } from '../../../src/domain/problems/kinds/eta';
import {
  buildGreatCircleProblem,
  buildMercatorProblem,
} from '../../../src/domain/problems/kinds/oceanSailings';
import { buildOverheadProblem } from '../../../src/domain/problems/kinds/overheadClearance';
import {
  buildParallelProblem,
  buildPlaneProblem,
} from '../../../src/domain/problems/kinds/planeSailings';
import { buildRunningFixProblem } from '../../../src/domain/problems/kinds/runningFix';
import { buildSecondaryPortProblem } from '../../../src/domain/problems/kinds/secondaryPort';
import { buildSetAndDriftProblem } from '../../../src/domain/problems/kinds/setAndDrift';
import {
  buildTideHeightProblem,
  buildTideTimeProblem,
} from '../../../src/domain/problems/kinds/standardPort';
import { buildVerticalAngleProblem } from '../../../src/domain/problems/kinds/verticalAngle';
import { listAnswers } from '../../../src/domain/problems/problem';
import { WORKED_EXAMPLES } from '../../../src/domain/problems/workedExamples';

const toMinutes = (hour, minute) => 60 * hour + minute;
const toAngle = (degrees, arcmin) => degrees + arcmin / 60;

const TIDE_DAY = {
  portId: 'portSadaf',
  startIndex: 0,
  tides: [
    { timeMinutes: 360, heightM: 1 },
    { timeMinutes: 720, heightM: 6.4 },
  ],
};

function expectAnswers(problem, expectedValues) {
  expect(listAnswers(problem.steps).map(answer => answer.expected)).toEqual(
    expectedValues.map(value => expect.closeTo(value, 6)),
  );
}

test.each(Object.keys(WORKED_EXAMPLES))(
  'the example of %s starts at a heading in Arabic too',
  kind => {
    const { chapterId, firstBlockIndex } = findWorkedExample(kind);

    expect(loadChapterBlocks(chapterId, 'ar')[firstBlockIndex].content.text).toMatch(/^مثال محلول/);
  },
);

describe('the trainer gives the answers of the books', () => {
  test('compass error by transit', () => {
    const variation = { chartedDeg: 1.5, annualChangeArcmin: 0, yearCount: 0 };
    expectAnswers(
      buildTransitProblem({
        trueBearingDeg: 312,
        compass: { approximateErrorDeg: -1.5, variation },
      }),
      [-1.5, -3],
    );
  });

  test('course to steer', () => {
    const input = {
      trackDeg: 320,
      speedKn: 12,
      stream: { setDeg: 60, rateKn: 2.5 },
      leeway: { angleDeg: 3, windFromDeg: 225 },
      compass: null,
    };
    expectAnswers(buildCourseToSteerProblem(input), [305, 11.3]);
  });

  test('set and drift', () => {
    const input = {
      courseDeg: 250,
      speedKn: 10,
      startMinutes: 840,
      durationMinutes: 90,
      leeway: { angleDeg: 3, windFromDeg: 0 },
      trackDeg: 238,
      distanceNm: 16.2,
      firstFix: null,
    };
    expectAnswers(buildSetAndDriftProblem(input), [179, 2.7, 1.8]);
  });

  test('running fix', () => {
    const input = {
      courseDeg: 90,
      speedKn: 12,
      startMinutes: 600,
      durationMinutes: 30,
      firstBearingDeg: 60,
      secondBearingDeg: 20,
      stream: null,
      leeway: null,
    };
    expectAnswers(buildRunningFixProblem(input), [4.7]);
  });

  test('dipping range', () => {
    expectAnswers(buildDippingProblem({ light: { elevationM: 49 }, eyeHeightM: 12 }), [21.2]);
  });

  test('vertical angle', () => {
    const light = {
      elevationM: 58,
      listEntry: { structureHeightM: 20 },
      tide: { highWaterSpringsM: 2.6, heightM: 0.6 },
    };
    expectAnswers(
      buildVerticalAngleProblem({
        light,
        sextantAngleArcmin: 46.5,
        indexErrorArcmin: 1.5,
        eyeHeightM: 12,
      }),
      [2.47],
    );
  });

  test('parallel sailing', () => {
    const leg = { from: { lat: 24.5, lon: toAngle(58, 10) }, courseDeg: 90, distanceNm: 186 };
    expectAnswers(buildParallelProblem({ ...leg, unknown: 'position' }), [toAngle(61, 34.4)]);
  });

  test('plane sailing', () => {
    const leg = {
      from: { lat: toAngle(25, 10), lon: toAngle(56, 40) },
      courseDeg: 125,
      distanceNm: 85,
    };
    expectAnswers(buildPlaneProblem({ ...leg, unknown: 'position' }), [
      toAngle(24, 21.2),
      toAngle(57, 56.7),
    ]);
  });

  test('Mercator sailing', () => {
    const passage = {
      from: { lat: toAngle(22, 40), lon: 60 },
      to: { lat: toAngle(15, 20), lon: toAngle(73, 20) },
    };
    expectAnswers(buildMercatorProblem(passage), [120.1, 878]);
  });

  test('great circle', () => {
    const passage = { from: { lat: -35, lon: 20 }, to: { lat: -32, lon: 115 } };
    expectAnswers(buildGreatCircleProblem({ ...passage, hasCourse: true }), [4555, 119.4]);
  });

  test('ETA across zones', () => {
    const input = {
      departureMinutes: toMinutes(2 * 24 + 21, 30),
      distanceNm: 4555,
      speedKn: 14,
      startOffsetHours: 2,
      endOffsetHours: 8,
    };
    expectAnswers(buildEtaProblem(input), [17, toMinutes(16, 51)]);
  });

  test('height of tide', () => {
    expectAnswers(
      buildTideHeightProblem({ day: TIDE_DAY, timeMinutes: 500, offsetHours: 0 }),
      [2.8],
    );
  });

  test('time for a height', () => {
    const input = { day: TIDE_DAY, heightM: 4.6, crossing: null };
    expectAnswers(buildTideTimeProblem(input), [toMinutes(9, 39)]);
  });

  test('secondary port', () => {
    // prettier-ignore
    const input = {
      hasLowWater: true,
      highWater: {
        standard: { timeMinutes: toMinutes(15, 20), heightM: 5.9 },
        timeDifferences: [[720, 30], [1080, 54]],
        heightDifferences: [[5, -0.7], [6.5, -1.2]],
      },
      lowWater: {
        standard: { timeMinutes: toMinutes(21, 40), heightM: 1.4 },
        timeDifferences: [[1140, 46], [1500, 10]],
        heightDifferences: [[2, -0.4], [0.8, 0]],
      },
    };
    expectAnswers(buildSecondaryPortProblem(input), [
      toMinutes(16, 3),
      4.9,
      toMinutes(22, 10),
      1.2,
    ]);
  });

  test('overhead clearance', () => {
    const input = {
      tide: { day: TIDE_DAY, timeMinutes: 500 },
      chartedClearanceM: 32,
      highestTideM: 7,
      airDraughtM: 34,
      draughtM: 11,
    };
    expectAnswers(buildOverheadProblem(input), [2.8, 2.2]);
  });
});
