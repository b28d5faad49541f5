import { createAnswer, type Answer } from '../problems/problem';
import { getDirectionDeg, getMagnitude, subtractVectors } from '../radar/planeVector';
import type { PlotSolution } from './solvePlot';

/** Each stage has one thing to draw, stored as a direction and a length, and figures to type. */
export const PLOT_STAGES = [
  { id: 'relativeTrack', drawnNames: ['trackDeg'], typedNames: ['cpaNm', 'tcpaMinutes'] },
  {
    id: 'pointW',
    drawnNames: ['pointWDeg', 'pointWNm'],
    typedNames: ['targetCourseDeg', 'targetSpeedKn', 'aspectDeg'],
  },
  { id: 'newVector', drawnNames: ['newVectorDeg', 'newVectorNm'], typedNames: ['newCourseDeg'] },
] as const;

export const TYPED_NAMES = PLOT_STAGES.flatMap(stage => stage.typedNames);

export type PlotStage = (typeof PLOT_STAGES)[number];
export type PlotAnswerName = PlotStage['drawnNames' | 'typedNames'][number];

/** Returns the answers `names` of `solution`, each with its tolerance. */
export function listPlotAnswers<Name extends PlotAnswerName>(
  solution: PlotSolution,
  names: readonly Name[],
): Answer<Name>[] {
  const sideOWNm = subtractVectors(solution.pointWNm, solution.pointONm);
  const answers: Answer<PlotAnswerName>[] = [
    createAnswer(
      'trackDeg',
      'trueBearing',
      getDirectionDeg(subtractVectors(solution.pointANm, solution.pointONm)),
      2,
    ),
    createAnswer('cpaNm', 'distance', solution.cpaNm, 0.2),
    createAnswer('tcpaMinutes', 'duration', solution.tcpaMinutes, 2),
    createAnswer('pointWDeg', 'trueBearing', getDirectionDeg(sideOWNm), 5),
    createAnswer('pointWNm', 'shortDistance', getMagnitude(sideOWNm), 0.2),
    createAnswer('targetCourseDeg', 'trueBearing', solution.targetCourseDeg, 5),
    createAnswer('targetSpeedKn', 'speed', solution.targetSpeedKn, 1),
    createAnswer('aspectDeg', 'aspect', solution.aspectDeg, 5),
    createAnswer('newVectorDeg', 'trueBearing', solution.newCourseDeg, 5),
    createAnswer('newVectorNm', 'shortDistance', getMagnitude(sideOWNm), 0.2),
    createAnswer('newCourseDeg', 'trueBearing', solution.newCourseDeg, 5),
  ];
  return answers.filter((answer): answer is Answer<Name> =>
    names.some(name => name === answer.name),
  );
}
