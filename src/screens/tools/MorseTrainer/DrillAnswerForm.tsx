import { Button } from '../../../components/common/Button';
import { ValidatedField } from '../../../components/fields/ValidatedField';
import { parseDrillAnswer } from '../../../domain/morse/morseDrill';
import { useForm } from '../../../hooks/useForm';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { DRAFT_IDS } from './draftIds';

interface DrillAnswerFormProps {
  groupLength: number;
  onSubmit(answer: string): void;
}

export function DrillAnswerForm({ groupLength, onSubmit }: DrillAnswerFormProps) {
  const { t } = useTranslation('morse');
  const output = useAppSelector(state => state.preferences.morse.output);
  const form = useForm(DRAFT_IDS.drill, {
    answer: { parse: (text: string) => parseDrillAnswer(text, groupLength) },
  });

  function submitAnswer() {
    const values = form.submitForm();
    if (values) onSubmit(values.answer);
  }

  return (
    <>
      <ValidatedField
        label={t('drill.answer')}
        hint={t('drill.answerHint')}
        describeError={errorCode => t(`drill.${errorCode}`, { length: groupLength })}
        onSubmitEditing={submitAnswer}
        // The keyboard could scroll the lamp out of view while it is sending.
        autoFocus={output === 'sound'}
        autoCapitalize="characters"
        enterKeyHint="done"
        keyboardType="ascii-capable"
        {...form.getFieldProps('answer')}
      />
      <Button label={t('drill.check')} onPress={submitAnswer} />
    </>
  );
}
