import { useEffect, useMemo } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { solvePlot } from '../../../domain/plotting/solvePlot';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { startRandomPlot } from '../../../store/plotting/playPlot';
import { PlotDebrief } from './PlotDebrief';
import { PlotExercise } from './PlotExercise';

export function RadarPlottingScreen() {
  const { t } = useTranslation('plotting');
  const dispatch = useAppDispatch();
  const { problem, answerTexts, isGraded } = useAppSelector(state => state.plotting);
  const plot = useMemo(() => {
    const solution = problem && solvePlot(problem);
    return solution ? { problem, solution } : null;
  }, [problem]);
  const hasSolution = plot !== null;

  useEffect(() => {
    if (!hasSolution) dispatch(startRandomPlot());
  }, [dispatch, hasSolution]);

  if (!plot) {
    return (
      <Screen title={t('title')}>
        <EmptyState title={t('preparing')} />
      </Screen>
    );
  }
  return isGraded ? (
    <PlotDebrief plot={plot} answerTexts={answerTexts} />
  ) : (
    <PlotExercise plot={plot} initialTexts={answerTexts} />
  );
}
