import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { bindUnits } from '../../i18n/noBreakSpaces';
import { useLanguage } from '../../i18n/useLanguage';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import {
  FONT_FAMILIES,
  MAX_COMPACT_TEXT_SCALE,
  MAX_TEXT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../styles/typography';
import { isolateChildren } from './isolateChildren';
import { guardPress } from './tapGuard';

export interface AppTextProps extends Omit<TextProps, 'onPress'> {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Limits enlargement, for text that has no room to wrap. */
  isCompact?: boolean;
}

function bindChildUnits(children: ReactNode): ReactNode {
  if (typeof children === 'string') return bindUnits(children);
  return Array.isArray(children) ? children.map(bindChildUnits) : children;
}

/** All of the app's text. In Arabic it keeps numbers and Latin phrases left to right. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isCompact,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors, textScale } = useTheme();
  const { language, direction, isRtl } = useLanguage();
  const metrics = TEXT_VARIANTS[variant];
  const maxScale = isCompact ? MAX_COMPACT_TEXT_SCALE : MAX_TEXT_SCALE;
  const scale = Math.min(textScale, maxScale);
  const content = bindChildUnits(children);
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? metrics.weight],
    fontSize: metrics.fontSize * scale,
    lineHeight: metrics.lineHeights[language] * scale,
    textAlign: isCentered ? 'center' : undefined,
    writingDirection: direction,
  };

  return (
    <Text maxFontSizeMultiplier={maxScale / scale} style={[textStyle, style]} {...textProps}>
      {isRtl ? isolateChildren(content) : content}
    </Text>
  );
}

interface TextSpanProps extends TextProps {
  color?: ColorName;
  weight?: FontWeight;
}

/** A run inside `AppText`, from which it inherits whatever it does not set. It can be a link. */
export function TextSpan({ color, weight, style, onPress, ...textProps }: TextSpanProps) {
  const { colors } = useTheme();
  return (
    <Text
      onPress={onPress && guardPress(onPress)}
      style={[
        color && { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
