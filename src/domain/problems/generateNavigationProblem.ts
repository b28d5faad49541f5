import { createSeededRandom } from '../random';
import { measureDifference } from './gradeProblem';
import {
  buildAmplitudeProblem,
  buildAzimuthProblem,
  buildTransitProblem,
  drawAmplitudeInput,
  drawAzimuthInput,
  drawTransitInput,
} from './kinds/compassError';
import { buildCourseToSteerProblem, drawCourseToSteerInput } from './kinds/courseToSteer';
import { buildDippingProblem, drawDippingInput } from './kinds/dippingRange';
import { buildEstimateProblem, drawEstimateInput } from './kinds/estimatedPosition';
import { buildEtaProblem, drawEtaInput } from './kinds/eta';
import { buildInterceptProblem, drawInterceptInput } from './kinds/intercept';
import { buildMeridianProblem, drawMeridianInput } from './kinds/meridianAltitude';
import {
  buildGreatCircleProblem,
  buildMercatorProblem,
  drawGreatCircleInput,
  drawMercatorInput,
} from './kinds/oceanSailings';
import { buildOverheadProblem, drawOverheadInput } from './kinds/overheadClearance';
import {
  buildParallelProblem,
  buildPlaneProblem,
  drawParallelInput,
  drawPlaneInput,
} from './kinds/planeSailings';
import { buildRunningFixProblem, drawRunningFixInput } from './kinds/runningFix';
import { buildSecondaryPortProblem, drawSecondaryPortInput } from './kinds/secondaryPort';
import { buildSetAndDriftProblem, drawSetAndDriftInput } from './kinds/setAndDrift';
import {
  buildTideHeightProblem,
  buildTideTimeProblem,
  drawTideHeightInput,
  drawTideTimeInput,
} from './kinds/standardPort';
import { buildUnderKeelProblem, drawUnderKeelInput } from './kinds/underKeelClearance';
import { buildVerticalAngleProblem, drawVerticalAngleInput } from './kinds/verticalAngle';
import { listAnswers, type AnswerValues, type Problem } from './problem';
import type { Exercise, ProblemKind, ProblemLevel } from './problemKinds';
import { createSampler, type Sampler } from './sampler';

/** Returns null if the drawn figures have no solution. */
type ProblemGenerator = (level: ProblemLevel, sampler: Sampler) => Problem | null;

function defineGenerator<Input>(
  drawInput: (level: ProblemLevel, sampler: Sampler) => Input,
  buildProblem: (input: Input) => Problem | null,
): ProblemGenerator {
  return (level, sampler) => buildProblem(drawInput(level, sampler));
}

const GENERATORS: Record<ProblemKind, ProblemGenerator> = {
  'compass-transit': defineGenerator(drawTransitInput, buildTransitProblem),
  'compass-azimuth': defineGenerator(drawAzimuthInput, buildAzimuthProblem),
  'compass-amplitude': defineGenerator(drawAmplitudeInput, buildAmplitudeProblem),
  'dr-ep': defineGenerator(drawEstimateInput, buildEstimateProblem),
  'course-to-steer': defineGenerator(drawCourseToSteerInput, buildCourseToSteerProblem),
  'set-and-drift': defineGenerator(drawSetAndDriftInput, buildSetAndDriftProblem),
  'running-fix': defineGenerator(drawRunningFixInput, buildRunningFixProblem),
  'dipping-range': defineGenerator(drawDippingInput, buildDippingProblem),
  'vertical-angle': defineGenerator(drawVerticalAngleInput, buildVerticalAngleProblem),
  'parallel-sailing': defineGenerator(drawParallelInput, buildParallelProblem),
  'plane-sailing': defineGenerator(drawPlaneInput, buildPlaneProblem),
  'mercator-sailing': defineGenerator(drawMercatorInput, buildMercatorProblem),
  'great-circle': defineGenerator(drawGreatCircleInput, buildGreatCircleProblem),
  'eta-zones': defineGenerator(drawEtaInput, buildEtaProblem),
  'tide-height': defineGenerator(drawTideHeightInput, buildTideHeightProblem),
  'tide-time': defineGenerator(drawTideTimeInput, buildTideTimeProblem),
  'secondary-port': defineGenerator(drawSecondaryPortInput, buildSecondaryPortProblem),
  'under-keel': defineGenerator(drawUnderKeelInput, buildUnderKeelProblem),
  'overhead-clearance': defineGenerator(drawOverheadInput, buildOverheadProblem),
  'meridian-altitude': defineGenerator(drawMeridianInput, buildMeridianProblem),
  intercept: defineGenerator(drawInterceptInput, buildInterceptProblem),
};

/** True if no typed answers can fit two different mistakes, or a mistake and the solution. */
function areMistakesDistinct({ steps }: Problem): boolean {
  const answers = listAnswers(steps);
  const mistakes = steps.flatMap(step => step.mistakes ?? []);
  const areApart = (left: AnswerValues, right: AnswerValues) =>
    answers.some(answer => {
      const { name, expected, tolerance } = answer;
      return (
        measureDifference(answer, left[name] ?? expected, right[name] ?? expected) > 2 * tolerance
      );
    });
  return mistakes.every(
    ({ id, values }) =>
      areApart(values, {}) &&
      mistakes.every(other => other.id === id || areApart(values, other.values)),
  );
}

/** The same `kind`, `level` and `seed` always give the same problem. */
export function generateNavigationProblem({
  kind,
  level,
  seed,
}: Omit<Exercise, 'answerTexts'>): Problem {
  const sampler = createSampler(createSeededRandom(seed));
  for (;;) {
    const problem = GENERATORS[kind](level, sampler);
    if (problem && areMistakesDistinct(problem)) return problem;
  }
}
