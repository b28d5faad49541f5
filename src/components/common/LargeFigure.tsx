import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import type { TextVariant } from '../../styles/typography';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  /** The colour of the value, for one that passes a limit. */
  color?: ColorName;
}

const SIZE_VARIANTS = {
  small: { value: 'heading', unit: 'caption' },
  medium: { value: 'title', unit: 'caption' },
  large: { value: 'display', unit: 'body' },
  hero: { value: 'hero', unit: 'title' },
} satisfies Record<string, Record<'value' | 'unit', TextVariant>>;

export type FigureSize = keyof typeof SIZE_VARIANTS;

interface LargeFigureProps extends Figure {
  size?: FigureSize;
  /** The colour of the label and the unit. */
  labelColor?: ColorName;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Returns a figure as a screen reader speaks it. */
export function describeFigure({ label, value, unit = '' }: Figure): string {
  return `${label}: ${value} ${unit}`.trim();
}

/** One reading: a label above a large value with a small unit. */
export const LargeFigure = memo(function LargeFigure({
  label,
  value,
  unit = '',
  color = 'text',
  size = 'large',
  labelColor = 'muted',
  isCentered,
  style,
}: LargeFigureProps) {
  const variants = SIZE_VARIANTS[size];
  const isAlreadyLarge = size === 'large' || size === 'hero';
  return (
    <View accessible aria-label={describeFigure({ label, value, unit })} style={style}>
      <AppText variant="caption" color={labelColor} isCentered={isCentered}>
        {label}
      </AppText>
      <View style={[styles.value, isCentered && styles.centered]}>
        <AppText
          variant={variants.value}
          weight="semibold"
          color={color}
          isCentered={isCentered}
          isCompact={isAlreadyLarge}
        >
          {value}
        </AppText>
        {unit !== '' && (
          <AppText
            variant={variants.unit}
            weight="regular"
            color={labelColor}
            isCompact={isAlreadyLarge}
          >
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  centered: { justifyContent: 'center' },
});
