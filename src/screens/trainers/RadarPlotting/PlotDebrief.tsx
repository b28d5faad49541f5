import { useState } from 'react';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { gradePlot } from '../../../domain/plotting/gradePlot';
import type { AnswerTexts } from '../../../domain/problems/answerFields';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { startRandomPlot } from '../../../store/plotting/playPlot';
import { ActionPair } from '../shared/problemFrame/ActionPair';
import { PlotMarks } from './PlotMarks';
import { PlotSolutionView } from './PlotSolutionView';
import type { SolvedPlot } from './usePlotText';

/** The marks, followed by the worked construction. */
export function PlotDebrief({ plot, answerTexts }: { plot: SolvedPlot; answerTexts: AnswerTexts }) {
  const { t } = useTranslation(['plotting', 'problems']);
  const dispatch = useAppDispatch();
  const hasConstruction = useAppSelector(state => state.plotting.hasConstruction);
  const [isSolutionShown, setIsSolutionShown] = useState(false);
  const grade = gradePlot(plot.problem, plot.solution, answerTexts, hasConstruction);
  const startNextProblem = () => dispatch(startRandomPlot());

  if (isSolutionShown)
    return (
      <PlotSolutionView
        plot={plot}
        grade={grade}
        onBack={() => setIsSolutionShown(false)}
        onNextProblem={startNextProblem}
      />
    );
  return (
    <ResultScreen
      title={t('title')}
      score={grade.score}
      // An unlawful turn is never praised, however good the other marks are.
      criticalError={
        grade.isTurnUnlawful ? { value: t('wrongTurn'), caption: t('wrongTurnCaption') } : undefined
      }
      footer={
        <ActionPair
          secondary={{
            icon: 'arrow-right',
            label: t('problems:nextProblem'),
            onPress: startNextProblem,
          }}
          primary={{ label: t('showConstruction'), onPress: () => setIsSolutionShown(true) }}
        />
      }
    >
      <PlotMarks plot={plot} grade={grade} />
    </ResultScreen>
  );
}
