import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';
import { useIosAnnouncement } from './useIosAnnouncement';

export interface TextFieldProps extends InputBoxProps {
  label: string;
  /** Shown inside the field, after the text. */
  unit?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Memoized, because a form renders all of its fields on each keystroke. */
export const TextField = memo(function TextField({
  label,
  unit,
  hint,
  error,
  trailing,
  ...inputProps
}: TextFieldProps) {
  useIosAnnouncement(error);
  const caption = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <InputBox
        aria-label={label}
        isInvalid={error !== undefined}
        trailing={
          trailing ??
          (unit !== undefined && (
            <AppText color="muted" isCompact>
              {unit}
            </AppText>
          ))
        }
        {...inputProps}
      />
      {caption !== undefined && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={error === undefined ? 'muted' : 'danger'}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
