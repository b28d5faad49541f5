import { scenarioCatalog } from '../../src/catalog/encounters';
import { vesselCatalog } from '../../src/catalog/vessels';
import { gradeRun } from '../../src/domain/encounters/grading/gradeRun';
import { createShip } from '../../src/domain/encounters/ship';
import { simulateRun } from '../../src/domain/encounters/simulation';
import { createVector } from '../../src/domain/radar/planeVector';

export const CARGO_SHIP = 'power-driven-50m-or-more';

/** `bearingDeg` and `rangeNm` are from the origin. */
export function buildShip({ vesselId = CARGO_SHIP, bearingDeg = 0, rangeNm = 0, ...record } = {}) {
  return createShip(
    { vesselId, courseDeg: 0, speedKn: 12, ...record },
    vesselCatalog.getById(vesselId),
    createVector(bearingDeg, rangeNm),
  );
}

export function buildTurn(minute, turnDeg) {
  return [{ timeS: minute * 60, turnDeg }];
}

export function buildSpeedChange(minute, speed) {
  return [{ timeS: minute * 60, speed }];
}

export function buildSignal(minute, signalId) {
  return [{ timeS: minute * 60, signalId }];
}

export function buildSignalledTurn(minute, turnDeg) {
  return [
    ...buildTurn(minute, turnDeg),
    ...buildSignal(minute, turnDeg > 0 ? 'altering-to-starboard' : 'altering-to-port'),
  ];
}

export function runScenario(scenarioId, orders = []) {
  return simulateRun(scenarioCatalog.getById(scenarioId), orders.flat(), vesselCatalog.getById);
}

/** Returns each finding with `verdict`, as "kind, citation". */
export function listFindings(run, verdict) {
  return gradeRun(run)
    .findings.filter(finding => finding.verdict === verdict)
    .map(finding => `${finding.kind}, ${finding.citation}`);
}

export function listFailures(scenarioId, orders) {
  return listFindings(runScenario(scenarioId, orders), 'fail');
}
