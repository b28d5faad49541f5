import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid } from '../../../components/common/Grid';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { QuantityField } from '../../../components/fields/QuantityField';
import type { PlotQuantity } from '../../../domain/plotting/gradePlot';
import {
  isAspectSideMissing,
  PLOT_ANSWER_LIMITS,
  type PlotDraft,
} from '../../../domain/plotting/plotDraft';
import { sideSchema, type Side } from '../../../domain/plotting/plottingProblem';
import { useAppDispatch } from '../../../hooks/useStore';
import { setAspectSide, setPlotAnswer } from '../../../store/plotting/plottingSlice';
import { layout } from '../../../styles/layout';
import { QUANTITY_UNITS, usePlotText, type SolvedProblem } from './usePlotText';

const MAX_ANSWER_LENGTH = 12;

interface AnswerFieldsProps extends SolvedProblem {
  draft: PlotDraft;
  isSubmitted: boolean;
}

export function AnswerFields({ draft, isSubmitted, ...solvedProblem }: AnswerFieldsProps) {
  const { t } = useTranslation('plotting');
  const { figures } = usePlotText(solvedProblem);
  const dispatch = useAppDispatch();

  function renderField(quantity: PlotQuantity, messages?: { hint: string; error?: string }) {
    return (
      <QuantityField
        label={t(`quantity.${quantity}`, figures)}
        unit={t(`unit.${QUANTITY_UNITS[quantity]}`)}
        value={draft.texts[quantity] ?? ''}
        onChangeText={text => dispatch(setPlotAnswer({ quantity, text }))}
        maxLength={MAX_ANSWER_LENGTH}
        isSubmitted={isSubmitted}
        {...PLOT_ANSWER_LIMITS[quantity]}
        {...messages}
      />
    );
  }

  return (
    <Section title={t('answers')}>
      <View style={layout.column}>
        <Grid>
          {renderField('cpaNm')}
          {renderField('tcpaMinutes')}
          {renderField('targetCourseDeg')}
          {renderField('targetSpeedKn')}
        </Grid>
        {renderField('aspectDeg', {
          hint: t('aspectHint'),
          error: isSubmitted && isAspectSideMissing(draft) ? t('sideMissing') : undefined,
        })}
        <Segments<Side | 'none'>
          label={t('aspectSide')}
          options={sideSchema.options.map(side => ({ value: side, label: t(`side.${side}`) }))}
          value={draft.aspectSide ?? 'none'}
          onChange={side => side !== 'none' && dispatch(setAspectSide(side))}
        />
        {renderField('newCourseDeg', { hint: t('newCourseHint', figures) })}
      </View>
    </Section>
  );
}
