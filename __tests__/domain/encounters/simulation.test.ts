import fc from 'fast-check';
import { scenarioCatalog } from '../../../src/catalog/encounters';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { getApparentVessel } from '../../../src/domain/encounters/appearance';
import { gradeRun } from '../../../src/domain/encounters/grading/gradeRun';
import { SPEED_SETTINGS, WHISTLE_SIGNAL_IDS } from '../../../src/domain/encounters/order';
import { predictTrialRangeNm } from '../../../src/domain/encounters/predictTrialRangeNm';
import { createRandomSetup, findModelRun } from '../../../src/domain/encounters/randomEncounter';
import {
  createSession,
  findLatestOwnSignal,
  updateSession,
} from '../../../src/domain/encounters/session';
import { applyCommand, isTurning } from '../../../src/domain/encounters/ship';
import { moveShip } from '../../../src/domain/encounters/shipMotion';
import { getLeastRangeNm } from '../../../src/domain/encounters/simulation';
import { getVisibleLights } from '../../../src/domain/lights/getVisibleLights';
import { assertProperty } from '../../support/assertProperty';
import { buildShip, buildTurn, CARGO_SHIP, runScenario } from '../../support/encounters';

const TANKER = 'constrained-by-draught';

describe('ship motion', () => {
  function measureDurationS(vesselId, command, isComplete) {
    let ship = applyCommand(buildShip({ vesselId }), command);
    let durationS = 0;
    for (; !isComplete(ship); durationS += 5) ship = moveShip(ship, 5, undefined);
    return durationS;
  }
  const measureTurnS = vesselId =>
    measureDurationS(vesselId, { turnDeg: 90 }, ship => !isTurning(ship));
  const measureStopS = speed => measureDurationS(CARGO_SHIP, { speed }, ship => ship.speedKn === 0);

  test('a coaster turns 90° in one to two minutes', () => {
    expect(Math.ceil(measureTurnS(CARGO_SHIP) / 60)).toBe(2);
  });

  test('a longer ship turns more slowly', () => {
    expect(measureTurnS(TANKER)).toBeGreaterThan(measureTurnS(CARGO_SHIP));
  });

  test('astern propulsion stops a ship in under half the time of coasting', () => {
    expect(measureStopS('astern')).toBeLessThan(measureStopS('stop') / 2);
  });

  test('a sailing vessel loses way head to wind', () => {
    expect(moveShip(buildShip({ vesselId: 'sailing', speedKn: 6 }), 5, 10).speedKn).toBeLessThan(6);
  });

  test('a trial manoeuvre predicts the distance at which the run passes', () => {
    const { frames } = runScenario('starboard-bow-by-day', buildTurn(0, 50));
    const [{ own, targets }] = frames;
    const expectedRangeNm = Math.min(
      ...frames.map(frame => getLeastRangeNm(frame.own, frame.targets[0])),
    );
    expect(predictTrialRangeNm(applyCommand(own, { turnDeg: 50 }), targets, undefined)).toBeCloseTo(
      expectedRangeNm,
      3,
    );
  });
});

describe('appearance', () => {
  function listLightColors(rangeNm, aspectDeg) {
    const lights = getVisibleLights(getApparentVessel(buildShip(), rangeNm, undefined), aspectDeg);
    return [...new Set(lights.map(light => light.color))].sort();
  }

  test.each([
    [357, ['red', 'white']],
    [358, ['green', 'red', 'white']],
    [2, ['green', 'red', 'white']],
    [3, ['green', 'white']],
  ])('from %d° off her bow the lights are %j', (aspectDeg, expectedColors) => {
    expect(listLightColors(2, aspectDeg)).toEqual(expectedColors);
  });

  test('masthead lights are seen before sidelights', () => {
    expect(listLightColors(8, 0)).toEqual(['white']);
  });

  test.each([
    [90, -1],
    [270, 1],
  ])('with the wind from %d°, the sails are to leeward', (windFromDeg, expectedSide) => {
    const { hull } = getApparentVessel(buildShip({ vesselId: 'sailing' }), 1, windFromDeg);
    expect(Math.sign(hull.parts.find(part => part.material === 'canvas').center.starboardM)).toBe(
      expectedSide,
    );
  });
});

describe('a session', () => {
  function playSession(scenarioId, actions) {
    const { setup, frames } = runScenario(scenarioId);
    return actions.reduce(updateSession, createSession(setup, frames[0]));
  }
  const buildTick = realDurationS => ({ type: 'advanceClock', realDurationS });
  const buildOrder = command => ({ type: 'giveOrder', command });

  test('ends on the frame that its orders reproduce', () => {
    const session = playSession('fine-to-port', [
      buildTick(7.3),
      buildOrder({ turnDeg: 40 }),
      buildTick(9999),
    ]);
    expect(session.frame).toEqual(runScenario('fine-to-port', session.orders).frames.at(-1));
  });

  test('drops to real time when a signal is first heard', () => {
    expect(playSession('signal-without-echo', [buildTick(1)]).timeRate).toBe(1);
  });

  test('repeats the fog signal every 2 minutes, as two blasts once stopped', () => {
    const session = playSession('echo-port-bow', [
      buildOrder({ signalId: 'power-making-way' }),
      buildOrder({ speed: 'astern' }),
      buildTick(370),
    ]);
    expect(findLatestOwnSignal(session)).toEqual({ timeS: 360, signalId: 'power-stopped' });
  });
});

describe('a random encounter', () => {
  const createSetup = seed => createRandomSetup(seed, vesselCatalog.getById);

  test('depends only on its seed', () => {
    expect(createSetup(7)).toEqual(createSetup(7));
    expect(createSetup(7)).not.toEqual(createSetup(8));
  });

  test('always has an answer that passes without a remark', () => {
    assertProperty(
      fc.property(
        fc.nat(99_999),
        seed => findModelRun(createSetup(seed), vesselCatalog.getById) !== undefined,
      ),
      100,
    );
  });
});

test('any orders give a debrief that grades the distance from every target', () => {
  const timeS = fc.nat(300).map(stepIndex => stepIndex * 5);
  const orderArbitrary = fc.oneof(
    fc.record({ timeS, turnDeg: fc.integer({ min: -360, max: 360 }) }),
    fc.record({ timeS, speed: fc.constantFrom(...SPEED_SETTINGS) }),
    fc.record({ timeS, signalId: fc.constantFrom(...WHISTLE_SIGNAL_IDS) }),
  );
  const scenarioIds = scenarioCatalog.listAll().map(scenario => scenario.id);
  assertProperty(
    fc.property(fc.constantFrom(...scenarioIds), fc.array(orderArbitrary), (id, orders) => {
      const run = runScenario(
        id,
        [...orders].sort((left, right) => left.timeS - right.timeS),
      );
      return gradeRun(run).targetReports.every(
        report => report.findings.at(-1).criterion === 'distance',
      );
    }),
  );
});
