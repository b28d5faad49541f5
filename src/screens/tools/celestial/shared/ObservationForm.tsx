import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Screen } from '../../../../components/common/Screen';
import type { Observation } from '../../../../domain/celestial/observation';
import { TEXTBOOK_OBSERVATION } from '../../../../domain/celestial/textbookExample';
import { ObservationFields } from './ObservationFields';
import type { ObservationFormState } from './useObservationForm';

interface ObservationFormProps<Reading> {
  title: string;
  submitLabel: string;
  observationState: ObservationFormState;
  /** Null while a field in `children` is invalid. */
  reading: Reading | null;
  /** The forms of the fields in `children`. */
  forms: { submitForm(): unknown }[];
  onSubmit(observation: Observation, reading: Reading): void;
  onShowExample(observation: Observation): void;
  children: ReactNode;
}

export function ObservationForm<Reading>(props: ObservationFormProps<Reading>) {
  const { title, submitLabel, observationState, reading, forms, onSubmit, children } = props;
  const { observation, form } = observationState;
  const { t } = useTranslation('sights');
  const isValid = observation !== null && reading !== null;

  function submitObservation() {
    Keyboard.dismiss();
    for (const { submitForm } of [form, ...forms]) submitForm();
    if (isValid) onSubmit(observation, reading);
  }

  const footer = (
    <>
      {form.isSubmitted && !isValid && (
        <AppText aria-live="polite" variant="caption" color="danger" isCentered isCompact>
          {t('invalidForm')}
        </AppText>
      )}
      <Button label={submitLabel} onPress={submitObservation} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ObservationFields {...observationState} />
      {children}
      <Button
        variant="text"
        icon="book-open-variant"
        label={t('showExample')}
        onPress={() => props.onShowExample(TEXTBOOK_OBSERVATION)}
      />
    </Screen>
  );
}
