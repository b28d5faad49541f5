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

/** The fields and the button each read the drafts, so that a keystroke does not render the screen. */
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

interface ObservationButtonProps<Reading> extends SubmissionProps {
  label: string;
  observationState: ObservationFormState;
  /** Null while one of its fields is invalid. */
  reading: Reading | null;
  onSubmit(observation: Observation, reading: Reading): void;
}

export function ObservationButton<Reading>(props: ObservationButtonProps<Reading>) {
  const { label, observationState, reading, isSubmitted, setIsSubmitted, onSubmit } = props;
  const { t } = useTranslation('sights');
  const dispatch = useAppDispatch();
  const { form, drForm, coarsePosition } = observationState;
  const hasPosition = (drForm ? drForm.values : coarsePosition) !== null;
  const isValid = form.values !== null && hasPosition && reading !== null;

  function submitObservation() {
    const observation = createObservation(observationState, dispatch(readChosenPosition()));
    Keyboard.dismiss();
    setIsSubmitted(!isValid);
    if (observation && reading !== null) onSubmit(observation, reading);
  }

  return (
    <>
      {isSubmitted && !isValid && (
        <AppText aria-live="polite" variant="caption" color="danger" isCentered isCompact>
          {t('invalidForm')}
        </AppText>
      )}
      <Button label={label} onPress={submitObservation} />
    </>
  );
}
