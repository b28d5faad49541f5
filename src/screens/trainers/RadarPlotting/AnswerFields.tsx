import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid } from '../../../components/common/Grid';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { QuantityField } from '../../../components/fields/QuantityField';
import type { PlotQuantity } from '../../../domain/plotting/gradePlot';
import { isAspectSideMissing, type PlotFields } from '../../../domain/plotting/plotFields';
import { sideSchema, type Side } from '../../../domain/plotting/plottingProblem';
import type { Form } from '../../../hooks/useForm';
import { layout } from '../../../styles/layout';
import { QUANTITY_UNITS, usePlotText, type SolvedProblem } from './usePlotText';

const MAX_ANSWER_LENGTH = 12;

interface AnswerFieldsProps extends SolvedProblem {
  form: Form<PlotFields>;
}

export function AnswerFields({ form, ...solvedProblem }: AnswerFieldsProps) {
  const { t } = useTranslation('plotting');
  const { figures } = usePlotText(solvedProblem);

  function renderField(quantity: PlotQuantity, messages?: { hint: string; error?: string }) {
    return (
      <QuantityField
        label={t(`quantity.${quantity}`, figures)}
        unit={t(`unit.${QUANTITY_UNITS[quantity]}`)}
        maxLength={MAX_ANSWER_LENGTH}
        {...form.getFieldProps(quantity)}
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
          error:
            form.isSubmitted && isAspectSideMissing(form.results) ? t('sideMissing') : undefined,
        })}
        <Segments<Side | 'none'>
          label={t('aspectSide')}
          options={sideSchema.options.map(side => ({ value: side, label: t(`side.${side}`) }))}
          {...form.getChoiceProps('aspectSide')}
        />
        {renderField('newCourseDeg', { hint: t('newCourseHint', figures) })}
      </View>
    </Section>
  );
}
