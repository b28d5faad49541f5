import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { parseDrillAnswer } from '../../../domain/morse/morseDrill';
import { useAppSelector } from '../../../hooks/useStore';

interface DrillAnswerFormProps {
  groupLength: number;
  onSubmit(answer: string): void;
}

export function DrillAnswerForm({ groupLength, onSubmit }: DrillAnswerFormProps) {
  const { t } = useTranslation('morse');
  const output = useAppSelector(state => state.preferences.morse.output);
  const [text, setText] = useState('');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const result = parseDrillAnswer(text, groupLength);

  function submitAnswer() {
    if (result.ok) onSubmit(result.value);
    else setIsErrorShown(true);
  }

  return (
    <>
      <TextField
        label={t('drill.answer')}
        hint={t('drill.answerHint')}
        error={
          isErrorShown && !result.ok
            ? t(`drill.${result.errorCode}`, { length: groupLength })
            : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitAnswer}
        // The keyboard could scroll the lamp out of view while it is sending.
        autoFocus={output === 'sound'}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        keyboardType="ascii-capable"
        textDirection="ltr"
      />
      <Button label={t('drill.check')} onPress={submitAnswer} />
    </>
  );
}
