import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { Direction } from '../../domain/language';
import { useLanguage } from '../../i18n/useLanguage';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { FONT_FAMILIES, MAX_TEXT_SCALE, TEXT_VARIANTS } from '../../styles/typography';

export interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Overrides the language's direction, for positions, codes and Morse. */
  textDirection?: Direction;
}

/** The frame and text style that every field shares. */
export function InputBox({
  leading,
  trailing,
  isInvalid,
  textDirection,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { name: themeName, colors, textScale } = useTheme();
  const { direction } = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const writingDirection = textDirection ?? direction;

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        keyboardAppearance={themeName === 'light' ? 'light' : 'dark'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        selectionColor={`${colors.primary}99`}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            fontSize: TEXT_VARIANTS.body.fontSize * textScale,
            // Unlike on Text, textAlign on TextInput is physical.
            textAlign: writingDirection === 'rtl' ? 'right' : 'left',
            writingDirection,
          },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
  },
}));
