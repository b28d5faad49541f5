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
  textbookReading: Reading;
  /** Shows the errors of the fields in `children`. */
  onValidate(): void;
  onSubmit(params: { observation: Observation; reading: Reading }): void;
  children: ReactNode;
}

export function ObservationForm<Reading>(props: ObservationFormProps<Reading>) {
  const { title, submitLabel, observationState, reading, textbookReading, onSubmit, children } =
    props;
  const { observation, form } = observationState;
  const { t } = useTranslation('sights');
  const isValid = observation !== null && reading !== null;

  function submitObservation() {
    Keyboard.dismiss();
    form.submitForm();
    props.onValidate();
    if (isValid) onSubmit({ observation, reading });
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
        onPress={() => onSubmit({ observation: TEXTBOOK_OBSERVATION, reading: textbookReading })}
      />
    </Screen>
  );
}
