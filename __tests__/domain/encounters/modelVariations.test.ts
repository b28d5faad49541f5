import fc from 'fast-check';
import { scenarioCatalog } from '../../../src/catalog/encounters';
import { createRange } from '../../../src/domain/arrays';
import { predictApproach } from '../../../src/domain/encounters/geometry';
import { gradeRun } from '../../../src/domain/encounters/grading/gradeRun';
import { getTurnSignalId, STEP_S } from '../../../src/domain/encounters/order';
import { STANDARDS } from '../../../src/domain/encounters/standards';
import { assertProperty } from '../../support/assertProperty';
import { listFailures, listFindings, runScenario } from '../../support/encounters';

const RUNS_PER_SCENARIO = 4;

/** Each scenario whose model answer manoeuvres, with the first such order as `action`. */
const CASES = scenarioCatalog.listAll().flatMap(scenario => {
  const action = scenario.modelOrders.find(order => !order.signalId);
  return action ? { ...scenario, ...scenario.expectedRulings[0], action } : [];
});
const TURN_CASES = CASES.filter(({ action }) => action.turnDeg);
/** All other scenarios: the model answer keeps course and speed. */
const HOLD_ON_CASES = scenarioCatalog
  .listAll()
  .filter(({ modelOrders }) => modelOrders.every(order => order.signalId))
  .map(scenario => ({ ...scenario, ...scenario.expectedRulings[0] }));

const TURN_ARBITRARY = fc.record({ turnDeg: fc.constantFrom(-90, -40, -20, 20, 40, 90) });
const COMMAND_ARBITRARY = fc.oneof(
  TURN_ARBITRARY,
  fc.record({ speed: fc.constantFrom('half', 'slow', 'stop') }),
);

function generateDurationS(minS, maxS) {
  return fc
    .integer({ min: minS / STEP_S, max: maxS / STEP_S })
    .map(stepCount => stepCount * STEP_S);
}

/** Returns the failures of `manoeuvres`, properly signalled, with the model's other signals. */
function gradeManoeuvres({ id, modelOrders, visibility, own }, manoeuvres) {
  const isSignalled = visibility !== 'fog' && !own.vesselId.startsWith('sailing');
  const orders = [
    ...modelOrders.filter(({ signalId }) => signalId && !signalId.startsWith('altering')),
    ...manoeuvres,
    ...manoeuvres
      .filter(({ turnDeg }) => turnDeg && isSignalled)
      .map(({ timeS, turnDeg }) => ({ timeS, signalId: getTurnSignalId(turnDeg) })),
  ];
  return listFailures(
    id,
    orders.sort((left, right) => left.timeS - right.timeS),
  ).join('; ');
}

function buildResumption({ turnDeg }, timeS) {
  return turnDeg ? { timeS, turnDeg: -turnDeg } : { timeS, speed: 'full' };
}

function splitTurn({ timeS, turnDeg }, intervalS) {
  return createRange(Math.abs(turnDeg) / 10).map(index => ({
    timeS: timeS + index * intervalS,
    turnDeg: Math.sign(turnDeg) * 10,
  }));
}

/** Returns when own ship has swung 10° under `turn`. */
function findVisibleTimeS({ id, own: { courseDeg } }, turn) {
  return runScenario(id, [turn]).frames.find(
    ({ own }) => Math.abs(own.headingDeg - courseDeg) >= 10,
  ).timeS;
}

function findClearTimeS({ id, modelOrders }) {
  const { targetReports } = gradeRun(runScenario(id, modelOrders));
  return Math.max(...targetReports.map(report => report.closestTimeS));
}

function assertForAll(arbitrary, check) {
  assertProperty(fc.property(arbitrary, check), RUNS_PER_SCENARIO);
}

describe('a spoiled model answer fails under the right rule', () => {
  // In a channel, even a brief turn opens a safe distance.
  test.each(CASES.filter(({ waterway, action }) => waterway?.kind !== 'channel' || action.speed))(
    '$id: undone early',
    scenario => {
      const { action } = scenario;
      assertForAll(generateDurationS(5, scenario.standard === 'close' ? 15 : 45), durationS => {
        const resumption = buildResumption(action, action.timeS + durationS);
        expect(gradeManoeuvres(scenario, [action, resumption])).toMatch(/Rule (8\(d\)|14\(a\))/);
      });
    },
  );

  describe.each(TURN_CASES.filter(({ waterway }) => waterway?.kind !== 'channel'))(
    '$id',
    scenario => {
      const { action } = scenario;
      const direction = Math.sign(action.turnDeg);

      test('split into small turns', () => {
        assertForAll(generateDurationS(35, 60), intervalS => {
          expect(gradeManoeuvres(scenario, splitTurn(action, intervalS))).toContain('Rule 8(b)');
        });
      });

      test('split, and followed by a bold turn', () => {
        assertForAll(generateDurationS(35, 60), intervalS => {
          const turns = splitTurn(action, intervalS);
          const boldTurn = { timeS: turns.at(-1).timeS + intervalS, turnDeg: direction * 30 };
          expect(gradeManoeuvres(scenario, [...turns, boldTurn])).toContain('Rule 8(b)');
        });
      });

      test('split, after a bold order that is mostly countermanded', () => {
        const boldTurn = { timeS: action.timeS, turnDeg: direction * 60 };
        const correction = {
          timeS: findVisibleTimeS(scenario, boldTurn),
          turnDeg: direction * -50,
        };
        assertForAll(generateDurationS(35, 60), intervalS => {
          const turns = splitTurn({ ...action, timeS: correction.timeS + intervalS }, intervalS);
          expect(gradeManoeuvres(scenario, [boldTurn, correction, ...turns])).toContain(
            'Rule 8(b)',
          );
        });
      });
    },
  );

  const BARRED_TURN_CITATIONS = [
    ['Rule 14(a)', ({ duty }) => duty === 'bothAlter'],
    ['Rule 17(c)', ({ duty, citation }) => duty === 'standOn' && citation === 'Rule 15'],
    ['Rule 19(d)', ({ duty, id }) => duty === 'avoid' && id !== 'overtaking-in-fog'],
  ];
  describe.each(BARRED_TURN_CITATIONS)('%s', (expectedCitation, isApplicable) => {
    test.each(TURN_CASES.filter(isApplicable))('$id: led by the wrong turn', scenario => {
      const { timeS, turnDeg } = scenario.action;
      const wrongTurn = { timeS, turnDeg: -Math.sign(turnDeg) * 60 };
      const visibleTimeS = findVisibleTimeS(scenario, wrongTurn);
      assertForAll(generateDurationS(0, 30), delayS => {
        const correction = { timeS: visibleTimeS + delayS, turnDeg: turnDeg - wrongTurn.turnDeg };
        expect(gradeManoeuvres(scenario, [wrongTurn, correction])).toContain(expectedCitation);
      });
    });
  });

  const DELAY_CITATIONS = {
    giveWay: 'Rule 16',
    bothAlter: 'Rule 8(a)',
    unassigned: 'Rule 8(a)',
    notImpede: 'Rule 8(f)(i)',
    standOn: 'Rule 17(b)',
    avoid: 'Rule 19',
  };
  test.each(CASES)('$id: delayed', scenario => {
    const { id, action, duty, standard } = scenario;
    // A stand-on vessel is too late only once its action cannot give a safe distance.
    const limitMinutes = STANDARDS[standard].lateMinutes / (duty === 'standOn' ? 3 : 1);
    const { frames } = runScenario(id);
    const lateFrame = frames.find(
      ({ own, targets, timeS }) =>
        timeS > action.timeS && predictApproach(own, targets[0]).tcpaMinutes < limitMinutes,
    );
    assertForAll(generateDurationS(0, 30), delayS => {
      const timeS = (lateFrame ?? frames.at(-1)).timeS + delayS;
      expect(gradeManoeuvres(scenario, [{ ...action, timeS }])).toContain(DELAY_CITATIONS[duty]);
    });
  });

  test.each(CASES.filter(({ citation }) => citation === 'Rule 19(e)'))(
    '$id: speed resumed in fog',
    scenario => {
      const speedArbitrary = fc.constantFrom('slow', 'half', 'full');
      assertProperty(
        fc.property(generateDurationS(35, 420), speedArbitrary, (timeS, speed) => {
          expect(gradeManoeuvres(scenario, [scenario.action, { timeS, speed }])).toContain(
            'Rule 19(e)',
          );
        }),
        40,
      );
    },
  );

  test.each(HOLD_ON_CASES.filter(({ duty }) => duty === 'standOn'))(
    '$id: not held on',
    scenario => {
      // A vessel that is asked to permit overtaking may slow down or move to starboard.
      const commandArbitrary = COMMAND_ARBITRARY.filter(
        ({ turnDeg }) => scenario.waterway?.kind !== 'channel' || turnDeg < 0,
      );
      // Before the give-way vessel has had time to act, or after it has.
      const timeArbitrary = fc
        .oneof(generateDurationS(0, 55), generateDurationS(240, 300))
        .filter(timeS => timeS < 60 || scenario.targets[0].avoidanceTimeS !== undefined);
      assertForAll(fc.tuple(timeArbitrary, commandArbitrary), ([timeS, command]) => {
        expect(gradeManoeuvres(scenario, [{ timeS, ...command }])).toContain('Rule 17(a)(i)');
      });
    },
  );

  test.each(HOLD_ON_CASES.filter(({ duty }) => duty === 'monitor'))(
    '$id: a manoeuvre without a risk draws a remark',
    ({ id, modelOrders }) => {
      assertForAll(fc.tuple(generateDurationS(0, 300), COMMAND_ARBITRARY), ([timeS, command]) => {
        const run = runScenario(id, [...modelOrders, { timeS, ...command }]);
        expect(listFindings(run, 'remark')).toContain('needlessAction, Rule 7(d)');
      });
    },
  );

  test.each(HOLD_ON_CASES.filter(({ modelOrders }) => modelOrders.length > 0))(
    '$id: the signal is delayed',
    scenario => {
      const { id, modelOrders, visibility } = scenario;
      const clearTimeS = findClearTimeS(scenario);
      assertForAll(generateDurationS(0, 55), leadTimeS => {
        const orders = modelOrders.map(order => ({ ...order, timeS: clearTimeS - leadTimeS }));
        expect(listFailures(id, orders).join()).toContain(
          visibility === 'fog' ? 'Rule 35(a)' : 'Rule 34(c)(ii)',
        );
      });
    },
  );
});

describe('a lawful variation of the model answer passes', () => {
  test.each(CASES)('$id: a little sooner or later', scenario => {
    assertForAll(generateDurationS(-20, 20), shiftS => {
      const manoeuvres = scenario.modelOrders
        .filter(order => !order.signalId)
        .map(order => ({ ...order, timeS: order.timeS + shiftS }));
      expect(gradeManoeuvres(scenario, manoeuvres)).toBe('');
    });
  });

  test.each(TURN_CASES.filter(({ waterway, targets }) => !waterway && targets.length === 1))(
    '$id: a bolder turn, ordered in two quick steps',
    scenario => {
      const { action } = scenario;
      assertForAll(fc.tuple(generateDurationS(0, 30), fc.nat(15)), ([delayS, extraDeg]) => {
        const turnDeg = Math.sign(action.turnDeg) * (extraDeg + 1);
        expect(gradeManoeuvres(scenario, [action, { timeS: action.timeS + delayS, turnDeg }])).toBe(
          '',
        );
      });
    },
  );

  test.each(CASES.filter(({ waterway }) => !waterway))('$id: resumed once past', scenario => {
    const { action } = scenario;
    const clearTimeS = findClearTimeS(scenario);
    assertForAll(generateDurationS(5, 60), delayS => {
      const resumption = buildResumption(action, clearTimeS + delayS);
      expect(gradeManoeuvres(scenario, [action, resumption])).toBe('');
    });
  });

  describe.each(HOLD_ON_CASES)('$id', scenario => {
    test('held on, with a helm order that is cancelled at once', () => {
      assertForAll(fc.tuple(generateDurationS(60, 300), TURN_ARBITRARY), ([timeS, turn]) => {
        const orders = [...scenario.modelOrders, { timeS, ...turn }, buildResumption(turn, timeS)];
        expect(listFailures(scenario.id, orders)).toEqual([]);
      });
    });

    test('held on, and slowed once past', () => {
      const clearTimeS = findClearTimeS(scenario);
      assertForAll(generateDurationS(20, 60), delayS => {
        expect(gradeManoeuvres(scenario, [{ timeS: clearTimeS + delayS, speed: 'half' }])).toBe('');
      });
    });
  });
});
