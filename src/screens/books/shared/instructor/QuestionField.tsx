import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../../../../protocol/instructor';
import { IconButton } from '../../../../components/common/IconButton';
import { TextField } from '../../../../components/common/TextField';
import { SPACING } from '../../../../styles/metrics';

interface QuestionFieldProps {
  value: string;
  isAnswering: boolean;
  onChangeText(text: string): void;
  onSend(): void;
  onStop(): void;
}

export function QuestionField({ isAnswering, onSend, onStop, ...inputProps }: QuestionFieldProps) {
  const { t } = useTranslation('instructor');
  const { length } = inputProps.value.trim();
  const isTooLong = length > MAX_QUESTION_LENGTH;
  return (
    <View style={styles.field}>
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
              onPress={isAnswering ? onStop : onSend}
            />
          </View>
        }
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.sm },
  input: { maxHeight: 120 },
  button: { marginVertical: SPACING.xs, marginEnd: -SPACING.xs },
});
