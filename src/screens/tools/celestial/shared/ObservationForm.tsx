import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Screen } from '../../../../components/common/Screen';
import type { Observation } from '../../../../domain/celestial/observation';
import { TEXTBOOK_OBSERVATION } from '../../../../domain/celestial/textbookExample';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { readChosenPosition } from '../../../../store/position/readChosenPosition';
import { createObservation, type ObservationFormState } from './useObservationForm';

export interface SubmissionProps {
  isSubmitted: boolean;
  /** With true, every field shows its error. */
  setIsSubmitted(isSubmitted: boolean): void;
}

interface ObservationFormProps {
  title: string;
  renderFields(isSubmitted: boolean): ReactNode;
  renderButton(submission: SubmissionProps): ReactNode;
  onShowExample(observation: Observation): void;
}

/** The fields and the button are components of their own, so that a keystroke does not render the screen. */
export function ObservationForm({
  title,
  renderFields,
  renderButton,
  onShowExample,
}: ObservationFormProps) {
  const { t } = useTranslation('sights');
  const [isSubmitted, setIsSubmitted] = useState(false);
  return (
    <Screen title={title} footer={renderButton({ isSubmitted, setIsSubmitted })}>
      {renderFields(isSubmitted)}
      <Button
        variant="text"
        icon="book-open-variant"
        label={t('showExample')}
        onPress={() => onShowExample(TEXTBOOK_OBSERVATION)}
      />
    </Screen>
  );
}

interface FormValues<Reading> {
  observationState: ObservationFormState;
  /** Null while one of its fields is invalid. */
  reading: Reading | null;
}

function isFormValid({ observationState, reading }: FormValues<unknown>): boolean {
  const { form, drForm, coarsePosition } = observationState;
  const hasPosition = (drForm ? drForm.values : coarsePosition) !== null;
  return form.values !== null && hasPosition && reading !== null;
}

/** Shows nothing while every field is valid. */
export function InvalidFormMessage(values: FormValues<unknown>) {
  const { t } = useTranslation('sights');
  if (isFormValid(values)) return null;
  return (
    <AppText aria-live="polite" variant="caption" color="danger" isCentered isCompact>
      {t('invalidForm')}
    </AppText>
  );
}

interface ObservationButtonProps<Reading> extends Pick<SubmissionProps, 'setIsSubmitted'> {
  label: string;
  getValues(): FormValues<Reading>;
  onSubmit(observation: Observation, reading: Reading): void;
}

export function ObservationButton<Reading>(props: ObservationButtonProps<Reading>) {
  const { label, getValues, setIsSubmitted, onSubmit } = props;
  const dispatch = useAppDispatch();

  function submitObservation() {
    const values = getValues();
    const observation = createObservation(values.observationState, dispatch(readChosenPosition()));
    Keyboard.dismiss();
    setIsSubmitted(!isFormValid(values));
    if (observation && values.reading !== null) onSubmit(observation, values.reading);
  }

  return <Button label={label} onPress={submitObservation} />;
}
