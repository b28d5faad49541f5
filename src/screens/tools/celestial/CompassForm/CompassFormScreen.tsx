import { useTranslation } from 'react-i18next';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { COMPASS_TYPES } from '../../../../domain/celestial/checkCompass';
import {
  COMPASS_FIELDS,
  createCompassReading,
  VARIATION_SIDES,
} from '../../../../domain/celestial/observationFields';
import { TEXTBOOK_COMPASS_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useForm } from '../../../../hooks/useForm';
import { ObservationForm } from '../shared/ObservationForm';
import { useObservationForm } from '../shared/useObservationForm';

export function CompassFormScreen() {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const observationState = useObservationForm();
  const form = useForm('compassReading', COMPASS_FIELDS);
  const compassType = form.results.compassType.value;

  return (
    <ObservationForm
      title={t('compass')}
      submitLabel={t('check')}
      observationState={observationState}
      reading={createCompassReading(form.results)}
      textbookReading={TEXTBOOK_COMPASS_READING}
      onValidate={form.submitForm}
      onSubmit={params => navigation.navigate('CompassWorking', params)}
    >
      <Segments
        label={t('compassType')}
        options={COMPASS_TYPES.map(value => ({ value, label: t(`compassType.${value}`) }))}
        {...form.getChoiceProps('compassType')}
      />
      <QuantityField
        label={t(`bearing.${compassType}`)}
        unit="°"
        {...form.getFieldProps('bearingDeg')}
      />
      {compassType === 'magnetic' && (
        <>
          <QuantityField label={t('variation')} unit="°" {...form.getFieldProps('variationDeg')} />
          <Segments
            label={t('variationSide')}
            options={VARIATION_SIDES.map(value => ({ value, label: t(`variationSide.${value}`) }))}
            {...form.getChoiceProps('variationSide')}
          />
        </>
      )}
    </ObservationForm>
  );
}
