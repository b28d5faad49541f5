import type { LightsRound } from '../../../domain/lights/lightsDrill';
import type { Vessel } from '../../../domain/lights/vessel';
import type { Score } from '../../../domain/progress/score';
import type { Verdict } from '../../../domain/quiz/verdict';
import { getTranslator } from '../../../i18n/getTranslator';
import type { QuestionViewProps } from '../../shared/QuestionView';

export interface DrillAnswer {
  /** The vessel that was shown. */
  vessel: Vessel;
  verdict: Verdict;
}

export function scoreAnswers(answers: readonly DrillAnswer[]): Score {
  return {
    correctCount: answers.filter(({ verdict }) => verdict === 'correct').length,
    totalCount: answers.length,
  };
}

export function buildVesselOption({ nameEn, nameAr }: Vessel) {
  return { textEn: nameEn, textAr: nameAr };
}

export function buildRoundQuestion({ view, options }: LightsRound): QuestionViewProps['question'] {
  const { vessel, bearingDeg, isMakingWay } = view;
  return {
    promptEn: getTranslator('en').t('lightsDrill.prompt', { ns: 'quiz' }),
    promptAr: getTranslator('ar').t('lightsDrill.prompt', { ns: 'quiz' }),
    options: options.map(buildVesselOption),
    figure: { kind: 'lights', vesselId: vessel.id, bearingDeg, isMakingWay },
  };
}
