import { scenarioCatalog } from '../../src/catalog/encounters';
import { vesselCatalog } from '../../src/catalog/vessels';
import { groupItems } from '../../src/domain/arrays';
import { NO_RISK_RULING } from '../../src/domain/encounters/rules/ruling';
import { TOPICS } from '../../src/domain/encounters/scenario';
import { listSightings } from '../../src/domain/encounters/sightings';
import { createInitialFrame } from '../../src/domain/encounters/simulation';
import { getVisibleLights } from '../../src/domain/lights/getVisibleLights';
import {
  buildSignal,
  buildSignalledTurn,
  buildSpeedChange,
  buildTurn,
  listFailures,
  listFindings,
  runScenario,
} from '../support/encounters';

const SCENARIOS = scenarioCatalog.listAll();

/** Where there is no risk, only a particular mistake fails. */
const MISTAKES_BY_ID = {
  'bearing-opening': [buildSignal(1, 'altering-to-port')],
  'passing-clear-in-fog': [buildSignal(0, 'power-making-way'), buildTurn(1, 60)],
  'asked-to-agree': [],
};

function isManoeuvre(order) {
  return !order.signalId || order.signalId.startsWith('altering');
}

/** Omits the model's manoeuvre, or manoeuvres at once where the model stands on. */
function buildWrongOrders({ id, modelOrders }) {
  if (id in MISTAKES_BY_ID) return MISTAKES_BY_ID[id];
  return modelOrders.some(isManoeuvre)
    ? modelOrders.filter(order => !isManoeuvre(order))
    : buildSpeedChange(0.5, 'stop');
}

test('there are at least 100 scenarios, on every topic', () => {
  expect(SCENARIOS.length).toBeGreaterThanOrEqual(100);
  expect([...new Set(SCENARIOS.map(scenario => scenario.topic))]).toEqual(TOPICS);
});

test('each topic rises in difficulty', () => {
  for (const scenarios of groupItems(SCENARIOS, scenario => scenario.topic).values()) {
    const levels = scenarios.map(scenario => scenario.level);
    expect(levels).toEqual([...levels].sort());
  }
});

test.each(['titleEn', 'titleAr', 'briefingEn', 'briefingAr', 'lessonEn', 'lessonAr', 'targets'])(
  'no two scenarios share their %s',
  field => {
    expect(new Set(SCENARIOS.map(scenario => JSON.stringify(scenario[field]))).size).toBe(
      SCENARIOS.length,
    );
  },
);

test('at night, every target starts within range of all the lights that face own ship', () => {
  const faultyScenarios = SCENARIOS.filter(scenario => scenario.visibility === 'night').filter(
    scenario => {
      const [frame] = runScenario(scenario.id).frames;
      return listSightings(frame, scenario).some(
        ({ vessel, aspectDeg, targetIndex }) =>
          getVisibleLights(vessel, aspectDeg).length <
          getVisibleLights(frame.targets[targetIndex].vessel, aspectDeg).length,
      );
    },
  );
  expect(faultyScenarios.map(scenario => scenario.id)).toEqual([]);
});

test('only the scenarios that teach a doubt have borderline geometry', () => {
  const borderlineScenarios = SCENARIOS.filter(scenario =>
    createInitialFrame(scenario, vesselCatalog.getById).targets.some(
      target => target.engagement?.alternativeRuling,
    ),
  );
  expect(borderlineScenarios.map(scenario => scenario.id)).toEqual([
    'head-on-or-crossing',
    'edge-of-the-sector',
  ]);
});

describe.each(SCENARIOS)('$id', scenario => {
  const modelRun = runScenario(scenario.id, scenario.modelOrders);

  test('the engine gives the expected rule and duty', () => {
    const rulings = modelRun.frames
      .at(-1)
      .targets.map(target => target.engagement?.ruling ?? NO_RISK_RULING);
    expect(rulings).toMatchObject(scenario.expectedRulings);
  });

  test('the model answer passes without a remark', () => {
    expect([...listFindings(modelRun, 'fail'), ...listFindings(modelRun, 'remark')]).toEqual([]);
  });

  test('a wrong action fails', () => {
    expect(listFailures(scenario.id, buildWrongOrders(scenario))).not.toEqual([]);
  });
});

describe('alternatives to the model answer in open water', () => {
  function selectScenarios(duty, citationPattern) {
    return SCENARIOS.filter(
      ({ waterway, expectedRulings: [ruling, secondRuling] }) =>
        !waterway && !secondRuling && ruling.duty === duty && citationPattern.test(ruling.citation),
    );
  }

  test.each(selectScenarios('giveWay', /Rule 1[238]/))(
    '$id: a bold turn to either side passes',
    ({ id }) => {
      expect(
        [60, 90, -60, -90].flatMap(turnDeg => listFailures(id, buildSignalledTurn(1, turnDeg))),
      ).toEqual([]);
    },
  );

  test.each(selectScenarios('giveWay', /Rule 1[358]/))('$id: stopping early passes', ({ id }) => {
    expect(listFailures(id, buildSpeedChange(3, 'stop'))).toEqual([]);
  });

  test.each(selectScenarios('giveWay', /Rule 15/))(
    '$id: a port turn across her bow fails',
    ({ id }) => {
      expect(listFailures(id, buildSignalledTurn(3, -30))).not.toEqual([]);
    },
  );

  test.each(selectScenarios('bothAlter', /Rule 14/))(
    '$id: a port turn fails however wide',
    ({ id }) => {
      expect(listFailures(id, buildSignalledTurn(1, -90))).toContain('notToStarboard, Rule 14(a)');
    },
  );
});
