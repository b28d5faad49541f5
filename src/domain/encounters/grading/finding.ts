/** A `remark` is lawful but could be better. Only a `fail` fails the run. */
type Verdict = 'pass' | 'remark' | 'fail';

type Criterion =
  'timing' | 'size' | 'side' | 'distance' | 'standOn' | 'speed' | 'signals' | 'waterway';

const FINDING_KINDS = {
  early: ['timing', 'pass'],
  ratherLate: ['timing', 'remark'],
  late: ['timing', 'fail'],
  noAction: ['timing', 'fail'],
  actionUndone: ['timing', 'fail'],
  needlessAction: ['timing', 'remark'],
  substantial: ['size', 'pass'],
  modest: ['size', 'remark'],
  tooSmall: ['size', 'fail'],
  turnedToStarboard: ['side', 'pass'],
  notToStarboard: ['side', 'fail'],
  notCrossedAhead: ['side', 'pass'],
  riskyPortTurn: ['side', 'remark'],
  crossedAhead: ['side', 'fail'],
  crossedClearAhead: ['side', 'remark'],
  eitherSide: ['side', 'pass'],
  noBarredTurn: ['side', 'pass'],
  portForPortVessel: ['side', 'fail'],
  portForVesselAhead: ['side', 'fail'],
  towardsVesselAbaft: ['side', 'fail'],
  bothSidesBarred: ['side', 'remark'],
  blindTurn: ['side', 'remark'],
  safeDistance: ['distance', 'pass'],
  smallDistance: ['distance', 'remark'],
  unsafeDistance: ['distance', 'fail'],
  collision: ['distance', 'fail'],
  stoodOn: ['standOn', 'pass'],
  actedWhenPermitted: ['standOn', 'pass'],
  actedForAnother: ['standOn', 'pass'],
  permittedOvertaking: ['standOn', 'pass'],
  actedSoon: ['standOn', 'remark'],
  actedDuringGiveWay: ['standOn', 'remark'],
  notStoodOn: ['standOn', 'fail'],
  stoodOnTooLong: ['standOn', 'fail'],
  stoodOnInDoubt: ['timing', 'fail'],
  slowed: ['speed', 'pass'],
  notSlowed: ['speed', 'fail'],
  manoeuvresSignalled: ['signals', 'pass'],
  manoeuvreNotSignalled: ['signals', 'fail'],
  falseSignal: ['signals', 'fail'],
  needlessSignal: ['signals', 'remark'],
  doubtSignalled: ['signals', 'pass'],
  doubtNotSignalled: ['signals', 'fail'],
  fogSignalled: ['signals', 'pass'],
  fogNotSignalled: ['signals', 'fail'],
  signalNotInSight: ['signals', 'fail'],
  overtakingSignalled: ['signals', 'pass'],
  overtakingNotSignalled: ['signals', 'fail'],
  overtakingNotAnswered: ['signals', 'fail'],
  keptToStarboard: ['waterway', 'pass'],
  wrongSideOfChannel: ['waterway', 'fail'],
  leftChannel: ['waterway', 'fail'],
  followedFlow: ['waterway', 'pass'],
  enteredZone: ['waterway', 'remark'],
  againstFlow: ['waterway', 'fail'],
  crossedSquarely: ['waterway', 'pass'],
  crossedObliquely: ['waterway', 'remark'],
} as const satisfies Record<string, [Criterion, Verdict]>;

type FindingKind = keyof typeof FINDING_KINDS;

interface Occurrence {
  /** When it happened. A finding about the whole run has no time. */
  timeS?: number;
  /** The range that the finding's text quotes. */
  rangeNm?: number;
}

/** One point of a debrief. */
export interface Finding extends Occurrence {
  kind: FindingKind;
  criterion: Criterion;
  verdict: Verdict;
  citation: string;
}

export function createFinding(
  kind: FindingKind,
  citation: string,
  { timeS, rangeNm }: Occurrence = {},
): Finding {
  const [criterion, verdict] = FINDING_KINDS[kind];
  return { kind, criterion, verdict, citation, timeS, rangeNm };
}

export function countVerdicts(findings: readonly Finding[], verdict: Verdict): number {
  return findings.filter(finding => finding.verdict === verdict).length;
}
