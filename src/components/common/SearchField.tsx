import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../styles/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<InputBoxProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Both the placeholder and the name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const hasText = value !== '';
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="magnify" color="muted" />}
      trailing={
        hasText && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginEnd: -SPACING.md },
});
