import { useTranslation } from 'react-i18next';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { COMPASS_TYPES } from '../../../../domain/celestial/checkCompass';
import {
  COMPASS_FIELDS,
  createCompassReading,
} from '../../../../domain/celestial/observationFields';
import { TEXTBOOK_COMPASS_READING } from '../../../../domain/celestial/textbookExample';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useForm } from '../../../../hooks/useForm';
import { ObservationForm } from '../shared/ObservationForm';
import { useObservationForm } from '../shared/useObservationForm';
import { useVariationForm, VariationFields } from './VariationFields';

export function CompassFormScreen() {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const observationState = useObservationForm('observation');
  const variation = useVariationForm(observationState);
  const form = useForm('compassReading', COMPASS_FIELDS);
  const compassType = form.results.compassType.value;

  return (
    <ObservationForm
      title={t('compass')}
      submitLabel={t('check')}
      observationState={observationState}
      reading={createCompassReading(form.values, variation.form.values)}
      forms={[form, variation.form]}
      onSubmit={(observation, reading) =>
        navigation.navigate('CompassWorking', { observation, reading })
      }
      onShowExample={observation =>
        navigation.navigate('CompassWorking', { observation, reading: TEXTBOOK_COMPASS_READING })
      }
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
      {compassType === 'magnetic' && <VariationFields {...variation} />}
    </ObservationForm>
  );
}
