import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Screen } from '../../../../components/common/Screen';
import type { Observation } from '../../../../domain/celestial/observation';
import { TEXTBOOK_OBSERVATION } from '../../../../domain/celestial/textbookExample';
import { ObservationFields } from './ObservationFields';
import type { ObservationDraftState } from './useObservationDraft';

interface ObservationFormProps<Reading> {
  title: string;
  submitLabel: string;
  draftState: ObservationDraftState;
  /** Null while a field in `children` is invalid. */
  reading: Reading | null;
  textbookReading: Reading;
  onSubmit(params: { observation: Observation; reading: Reading }): void;
  children: ReactNode;
}

export function ObservationForm<Reading>(props: ObservationFormProps<Reading>) {
  const { title, submitLabel, draftState, reading, textbookReading, onSubmit, children } = props;
  const { observation, isSubmitted, markSubmitted } = draftState;
  const { t } = useTranslation('sights');
  const isValid = observation !== null && reading !== null;

  function submitForm() {
    markSubmitted();
    if (isValid) onSubmit({ observation, reading });
  }

  const footer = (
    <>
      {isSubmitted && !isValid && (
        <AppText aria-live="polite" variant="caption" color="danger" isCentered isCompact>
          {t('invalidForm')}
        </AppText>
      )}
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ObservationFields {...draftState} />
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
