import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { readPlotAnswers } from '../../../domain/plotting/plotFields';
import { solvePlot } from '../../../domain/plotting/solvePlot';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { startRandomPlot } from '../../../store/plotting/playPlot';
import { PlotDebrief } from './PlotDebrief';
import { PlotExercise } from './PlotExercise';

export function RadarPlottingScreen() {
  const { t } = useTranslation('plotting');
  const dispatch = useAppDispatch();
  const { problem, answerTexts, isGraded } = useAppSelector(state => state.plotting);
  const solution = problem && solvePlot(problem);
  const hasSolution = Boolean(solution);

  useEffect(() => {
    if (!hasSolution) dispatch(startRandomPlot());
  }, [dispatch, hasSolution]);

  if (!problem || !solution) {
    return (
      <Screen title={t('title')}>
        <EmptyState title={t('preparing')} />
      </Screen>
    );
  }
  const answers = isGraded && readPlotAnswers(answerTexts);
  return answers ? (
    <PlotDebrief problem={problem} solution={solution} answers={answers} />
  ) : (
    <PlotExercise problem={problem} solution={solution} initialTexts={answerTexts} />
  );
}
