import { useTranslation } from 'react-i18next';
import { Grid } from '../../../../components/common/Grid';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { hasDisc } from '../../../../domain/celestial/body';
import { LIMBS } from '../../../../domain/celestial/correctAltitude';
import {
  createSextantReading,
  defineSextantFields,
  INDEX_SIDES,
} from '../../../../domain/celestial/observationFields';
import { TEXTBOOK_SEXTANT_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useForm } from '../../../../hooks/useForm';
import { useUnits } from '../../../../hooks/useUnits';
import { ObservationForm } from '../shared/ObservationForm';
import { useObservationForm } from '../shared/useObservationForm';

export function SightFormScreen() {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const observationState = useObservationForm();
  const form = useForm('sextantReading', defineSextantFields(useUnits('depth').unit));

  return (
    <ObservationForm
      title={t('sight')}
      submitLabel={t('reduce')}
      observationState={observationState}
      reading={form.values && createSextantReading(form.values)}
      textbookReading={TEXTBOOK_SEXTANT_READING}
      onValidate={form.submitForm}
      onSubmit={params => navigation.navigate('SightWorking', params)}
    >
      <Section title={t('sextantAltitude')}>
        <Grid>
          <QuantityField label={t('degrees')} unit="°" {...form.getFieldProps('degrees')} />
          <QuantityField label={t('minutes')} unit="′" {...form.getFieldProps('minutes')} />
        </Grid>
      </Section>
      {hasDisc(observationState.body) && (
        <Segments
          label={t('limb')}
          options={LIMBS.map(value => ({ value, label: t(`limb.${value}`) }))}
          {...form.getChoiceProps('limb')}
        />
      )}
      <QuantityField label={t('indexError')} unit="′" {...form.getFieldProps('indexErrorArcmin')} />
      <Segments
        label={t('indexSide')}
        options={INDEX_SIDES.map(value => ({ value, label: t(`indexSide.${value}`) }))}
        {...form.getChoiceProps('indexSide')}
      />
      <QuantityField label={t('eyeHeight')} {...form.getFieldProps('eyeHeightM')} />
    </ObservationForm>
  );
}
