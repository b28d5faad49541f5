import { getItemAt } from '../../arrays';
import type { Score } from '../../progress/score';
import { listAcceptedRulings } from '../rules/engagement';
import type { Ruling } from '../rules/ruling';
import type { Run } from '../simulation';
import type { Target } from '../targetBehaviour';
import { countVerdicts, createFinding, type Finding } from './finding';
import { gradeAvoidingAction, gradeDistance } from './gradeAvoidingAction';
import { gradeFogSpeed } from './gradeFogSpeed';
import { findBarredTurn, gradeFogSide, gradeSide } from './gradeSide';
import { gradeOvertakingSignals, gradeSignals } from './gradeSignals';
import { gradeStandOn } from './gradeStandOn';
import { gradeWaterway } from './gradeWaterway';
import { listManoeuvres } from './manoeuvres';
import { buildTargetHistory, type TargetHistory } from './targetHistory';

export interface TargetReport {
  target: Target;
  /** The time of the closest approach, at which the duty ends. */
  closestTimeS: number;
  findings: Finding[];
}

export interface Debrief extends Score {
  isPassed: boolean;
  remarkCount: number;
  /** The findings of every target, then the general ones. */
  findings: Finding[];
  targetReports: TargetReport[];
  /** The findings that concern no single target. */
  generalFindings: Finding[];
}

/** Own ship has to act unless it is the stand-on vessel and the target gives way. */
function requiresAction({ closestSample: { target } }: TargetHistory): boolean {
  return target.engagement?.ruling.duty !== 'standOn' || target.record.avoidanceTimeS === undefined;
}

function gradeUnderRuling(
  history: TargetHistory,
  ruling: Ruling,
  engagedHistories: TargetHistory[],
): Finding[] {
  if (ruling.duty === 'avoid') {
    const barredSides = engagedHistories.map(
      ({ samples }) => findBarredTurn(getItemAt(samples, 0))?.side,
    );
    return [
      ...(ruling.situation === 'radarContact' ? gradeAvoidingAction(history, ruling) : []),
      ...gradeFogSide(history, barredSides.includes('port') && barredSides.includes('starboard')),
      ...gradeFogSpeed(history),
    ];
  }
  const hasOtherDuty = engagedHistories.some(
    engaged => engaged !== history && requiresAction(engaged),
  );
  return [
    ...(ruling.duty === 'standOn'
      ? gradeStandOn(history, hasOtherDuty)
      : gradeAvoidingAction(history, ruling)),
    ...gradeSide(history, ruling),
  ];
}

/** Borderline geometry is graded by the accepted reading that favours the cadet. */
function gradeDuty(history: TargetHistory, engagedHistories: TargetHistory[]): Finding[] {
  const { engagement } = history.closestSample.target;
  if (!engagement) return [];
  const candidates = listAcceptedRulings(engagement)
    .map(ruling => gradeUnderRuling(history, ruling, engagedHistories))
    .sort(
      (left, right) =>
        countVerdicts(left, 'fail') - countVerdicts(right, 'fail') ||
        countVerdicts(left, 'remark') - countVerdicts(right, 'remark'),
    );
  // A finding without a time of its own concerns the first manoeuvre, or the lack of one.
  const { timeS } = history.manoeuvres[0]?.frame ?? history.closestSample;
  return getItemAt(candidates, 0).map(finding => ({ ...finding, timeS: finding.timeS ?? timeS }));
}

export function gradeRun(run: Run): Debrief {
  const manoeuvres = listManoeuvres(run);
  const histories = run.setup.targets.map((_, index) => buildTargetHistory(run, manoeuvres, index));
  const engagedHistories = histories.filter(history => history.closestSample.target.engagement);
  const targetReports = histories.map(history => ({
    target: history.closestSample.target,
    closestTimeS: history.closestSample.timeS,
    findings: [
      ...gradeDuty(history, engagedHistories),
      ...gradeOvertakingSignals(history),
      gradeDistance(history),
    ],
  }));
  const generalFindings = [
    ...gradeSignals(
      run,
      engagedHistories.flatMap(history => history.manoeuvres),
    ),
    ...gradeWaterway(run, histories),
  ];
  if (
    engagedHistories.length === 0 &&
    manoeuvres.length > 0 &&
    run.setup.waterway?.kind !== 'channel'
  ) {
    generalFindings.push(createFinding('needlessAction', 'Rule 7(d)'));
  }

  const findings = [...targetReports.flatMap(report => report.findings), ...generalFindings];
  const failureCount = countVerdicts(findings, 'fail');
  return {
    isPassed: failureCount === 0,
    correctCount: findings.length - failureCount,
    totalCount: findings.length,
    remarkCount: countVerdicts(findings, 'remark'),
    findings,
    targetReports,
    generalFindings,
  };
}
