import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { Screen } from '../../../components/common/Screen';
import { Table } from '../../../components/common/Table';
import { PLOT_FIELDS, readPlotAnswers, type PlotTexts } from '../../../domain/plotting/plotFields';
import { formatPlotTime, PLOT_INTERVAL_MINUTES } from '../../../domain/plotting/plottingProblem';
import { formatBearing, formatDecimal } from '../../../domain/text/formatNumbers';
import { useForm } from '../../../hooks/useForm';
import { useAppDispatch } from '../../../hooks/useStore';
import { submitPlot } from '../../../store/plotting/playPlot';
import { PLOT_DRAFT_ID } from '../../../store/plotting/plottingSlice';
import { AnswerFields } from './AnswerFields';
import { PlotScope } from './PlotScope';
import { usePlotText, type SolvedProblem } from './usePlotText';

const PlotSituation = memo(function PlotSituation(solvedProblem: SolvedProblem) {
  const { problem } = solvedProblem;
  const { t } = useTranslation('plotting');
  const { figures } = usePlotText(solvedProblem);
  return (
    <>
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
      <AppText variant="caption" color="muted">
        {t('instructions', figures)}
      </AppText>
    </>
  );
});

export function PlotExercise({
  initialTexts,
  ...solvedProblem
}: SolvedProblem & { initialTexts: PlotTexts }) {
  const { t } = useTranslation('plotting');
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const fieldsTopRef = useRef(0);
  const form = useForm(PLOT_DRAFT_ID, PLOT_FIELDS, initialTexts);

  function submitAnswers() {
    form.submitForm();
    if (readPlotAnswers(form.texts)) dispatch(submitPlot(form.texts));
    else scrollRef.current?.scrollTo({ y: fieldsTopRef.current, animated: false });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('situation')}
      scrollRef={scrollRef}
      figure={<PlotScope {...solvedProblem} step="echoes" description={t('scopeDescription')} />}
      footer={<Button icon="check" label={t('submit')} onPress={submitAnswers} />}
    >
      <PlotSituation {...solvedProblem} />
      <View onLayout={({ nativeEvent }) => (fieldsTopRef.current = nativeEvent.layout.y)}>
        <AnswerFields {...solvedProblem} form={form} />
      </View>
    </Screen>
  );
}
