import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { Screen } from '../../../components/common/Screen';
import { Table } from '../../../components/common/Table';
import { parsePlotDraft, type PlotDraft } from '../../../domain/plotting/plotDraft';
import { formatPlotTime, PLOT_INTERVAL_MINUTES } from '../../../domain/plotting/plottingProblem';
import { formatBearing, formatDecimal } from '../../../domain/text/formatNumbers';
import { useAppDispatch } from '../../../hooks/useStore';
import { submitPlot } from '../../../store/plotting/playPlot';
import { AnswerFields } from './AnswerFields';
import { PlotScope } from './PlotScope';
import { usePlotText, type SolvedProblem } from './usePlotText';

export function PlotExercise({ draft, ...solvedProblem }: SolvedProblem & { draft: PlotDraft }) {
  const { problem } = solvedProblem;
  const { t } = useTranslation('plotting');
  const { figures } = usePlotText(solvedProblem);
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const fieldsTopRef = useRef(0);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitAnswers() {
    setIsSubmitted(true);
    if (parsePlotDraft(draft)) dispatch(submitPlot());
    else scrollRef.current?.scrollTo({ y: fieldsTopRef.current, animated: false });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('situation')}
      scrollRef={scrollRef}
      footer={<Button icon="check" label={t('submit')} onPress={submitAnswers} />}
    >
      <FigureRow
        surface="slate"
        figures={[
          { label: t('ownCourse'), value: figures.ownCourse },
          { label: t('ownSpeed'), value: String(problem.ownSpeedKn), unit: t('unit.kn') },
          { label: t('requiredCpa'), value: figures.requiredCpaNm, unit: t('unit.nm') },
        ]}
      />
      <Table
        rows={[
          [t('time'), t('bearing'), t('range')],
          ...problem.observations.map(({ bearingDeg, rangeNm }, index) => [
            formatPlotTime(problem, index * PLOT_INTERVAL_MINUTES),
            formatBearing(bearingDeg),
            formatDecimal(rangeNm, 1),
          ]),
        ]}
      />
      <PlotScope {...solvedProblem} step="echoes" description={t('scopeDescription')} />
      <AppText variant="caption" color="muted">
        {t('instructions', figures)}
      </AppText>
      <View onLayout={({ nativeEvent }) => (fieldsTopRef.current = nativeEvent.layout.y)}>
        <AnswerFields {...solvedProblem} draft={draft} isSubmitted={isSubmitted} />
      </View>
    </Screen>
  );
}
