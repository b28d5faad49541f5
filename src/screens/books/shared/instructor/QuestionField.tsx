import { StyleSheet, View } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../../../../protocol/instructor';
import { IconButton } from '../../../../components/common/IconButton';
import { TextField } from '../../../../components/common/TextField';
import { useDraftText } from '../../../../hooks/useDraft';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';

interface QuestionFieldProps {
  chapterId: string;
  isAnswering: boolean;
  onSend(question: string): void;
  onStop(): void;
}

export function QuestionField({ chapterId, isAnswering, onSend, onStop }: QuestionFieldProps) {
  const { t } = useTranslation('instructor');
  const [draft, setDraft] = useDraftText(`instructor/${chapterId}`);
  const { length } = draft.trim();
  const isTooLong = length > MAX_QUESTION_LENGTH;

  function sendDraft() {
    onSend(draft.trim());
    setDraft('');
  }

  return (
    <TextField
      multiline
      label={t('question')}
      error={isTooLong ? t('tooLong', { max: MAX_QUESTION_LENGTH, length }) : undefined}
      style={styles.input}
      trailing={
        <View style={styles.button}>
          <IconButton
            icon={isAnswering ? 'stop' : 'send'}
            color="onPrimary"
            background="primary"
            label={t(isAnswering ? 'stop' : 'send')}
            isDisabled={!isAnswering && (length === 0 || isTooLong)}
            onPress={isAnswering ? onStop : sendDraft}
          />
        </View>
      }
      value={draft}
      onChangeText={setDraft}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120 },
  button: { marginVertical: SPACING.xs, marginEnd: -SPACING.xs },
});
