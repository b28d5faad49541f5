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
import { useTranslation } from '../../../../i18n/useTranslation';
import { ObservationFields } from '../shared/ObservationFields';
import {
  InvalidFormMessage,
  ObservationButton,
  ObservationForm,
  type SubmissionProps,
} from '../shared/ObservationForm';
import { useObservationForm } from '../shared/useObservationForm';
import { useVariationForm, VariationFields } from './VariationFields';

const DRAFT_IDS = { observation: 'observation', reading: 'compassReading' };

function BodyFields({ isSubmitted }: { isSubmitted: boolean }) {
  return (
    <ObservationFields {...useObservationForm(DRAFT_IDS.observation)} isSubmitted={isSubmitted} />
  );
}

function LocalVariationFields({ isSubmitted }: { isSubmitted: boolean }) {
  const { coarsePosition, coarseTimeMs } = useObservationForm(DRAFT_IDS.observation);
  return <VariationFields {...{ coarsePosition, coarseTimeMs, isSubmitted }} />;
}

function BearingFields({ isSubmitted }: { isSubmitted: boolean }) {
  const { t } = useTranslation('sights');
  const form = useForm(DRAFT_IDS.reading, COMPASS_FIELDS);
  const compassType = form.results.compassType.value;
  return (
    <>
      <Segments
        label={t('compassType')}
        options={COMPASS_TYPES.map(value => ({ value, label: t(`compassType.${value}`) }))}
        {...form.getChoiceProps('compassType')}
      />
      <QuantityField
        label={t(`bearing.${compassType}`)}
        unit="°"
        {...form.getFieldProps('bearingDeg')}
        isSubmitted={isSubmitted}
      />
      {compassType === 'magnetic' && <LocalVariationFields isSubmitted={isSubmitted} />}
    </>
  );
}

function CheckButton({ isSubmitted, setIsSubmitted }: SubmissionProps) {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  const observationState = useObservationForm(DRAFT_IDS.observation);
  const variation = useVariationForm(observationState);
  const form = useForm(DRAFT_IDS.reading, COMPASS_FIELDS);
  const values = {
    observationState,
    reading: createCompassReading(form.values, variation.form.values),
  };
  return (
    <>
      {isSubmitted && <InvalidFormMessage {...values} />}
      <ObservationButton
        label={t('check')}
        getValues={() => values}
        setIsSubmitted={setIsSubmitted}
        onSubmit={(observation, reading) =>
          navigation.navigate('CompassWorking', { observation, reading })
        }
      />
    </>
  );
}

export function CompassFormScreen() {
  const { t } = useTranslation('sights');
  const navigation = useAppNavigation();
  return (
    <ObservationForm
      title={t('compass')}
      renderFields={isSubmitted => (
        <>
          <BodyFields isSubmitted={isSubmitted} />
          <BearingFields isSubmitted={isSubmitted} />
        </>
      )}
      renderButton={submission => <CheckButton {...submission} />}
      onShowExample={observation =>
        navigation.navigate('CompassWorking', { observation, reading: TEXTBOOK_COMPASS_READING })
      }
    />
  );
}
