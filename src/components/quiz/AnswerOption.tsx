import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE, type TextVariant } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** `other` is an option that is neither chosen nor correct, once the answer is revealed. */
export type OptionStatus = 'idle' | 'selected' | 'correct' | 'wrong' | 'other';

type OptionColors = Record<'border' | 'fill' | 'text' | 'marker' | 'onMarker', ColorName>;

const STATUS_COLORS: Record<OptionStatus, OptionColors> = {
  idle: { border: 'border', fill: 'page', text: 'text', marker: 'card', onMarker: 'text' },
  selected: {
    border: 'primary',
    fill: 'tint',
    text: 'text',
    marker: 'primary',
    onMarker: 'onPrimary',
  },
  correct: {
    border: 'success',
    fill: 'successTint',
    text: 'text',
    marker: 'success',
    onMarker: 'onPrimary',
  },
  wrong: {
    border: 'danger',
    fill: 'dangerTint',
    text: 'text',
    marker: 'danger',
    onMarker: 'onPrimary',
  },
  other: { border: 'card', fill: 'card', text: 'muted', marker: 'page', onMarker: 'muted' },
};

/** With one hue, the correct option is solid, and a wrong one is dashed and struck through. */
const NIGHT_STATUS_COLORS: Record<OptionStatus, OptionColors> = {
  ...STATUS_COLORS,
  correct: { border: 'muted', fill: 'muted', text: 'onPrimary', marker: 'page', onMarker: 'text' },
  wrong: { border: 'danger', fill: 'page', text: 'text', marker: 'page', onMarker: 'danger' },
};

interface AnswerOptionProps {
  letter: string;
  text: string;
  status: OptionStatus;
  isHalfWidth: boolean;
  variant: TextVariant;
  /** Absent once the answer is final. */
  onPress?(): void;
}

/** Every status has the same size and font, so that revealing the answer moves nothing. */
export function AnswerOption({
  letter,
  text,
  status,
  isHalfWidth,
  variant,
  onPress,
}: AnswerOptionProps) {
  const { t } = useTranslation('quiz');
  const { name: themeName, colors, textScale } = useTheme();
  const isNight = themeName === 'night';
  const names = (isNight ? NIGHT_STATUS_COLORS : STATUS_COLORS)[status];
  const isStruckThrough = isNight && status === 'wrong';
  const minHeight =
    (isHalfWidth ? 64 : 52) * Math.min(Math.max(1, textScale), MAX_COMPACT_TEXT_SCALE);
  const style = [
    layout.tightRow,
    styles.option,
    isHalfWidth && styles.halfWidth,
    isStruckThrough && styles.dashed,
    { minHeight, borderColor: colors[names.border], backgroundColor: colors[names.fill] },
  ];
  const content = (
    <>
      <View style={[layout.centered, styles.marker, { backgroundColor: colors[names.marker] }]}>
        {status === 'correct' || status === 'wrong' ? (
          <Icon
            name={status === 'correct' ? 'check-bold' : 'close-thick'}
            size={18}
            color={names.onMarker}
          />
        ) : (
          <AppText variant="label" color={names.onMarker} isCompact>
            {letter}
          </AppText>
        )}
      </View>
      <AppText
        variant={variant}
        weight="regular"
        color={names.text}
        style={[layout.fill, isStruckThrough && styles.struckThrough]}
      >
        {text}
      </AppText>
    </>
  );

  if (onPress) {
    return (
      <Touchable
        role="radio"
        aria-label={text}
        aria-checked={status === 'selected'}
        onPress={onPress}
        style={style}
      >
        {content}
      </Touchable>
    );
  }
  const isUnmarked = status === 'idle' || status === 'other';
  return (
    <View accessible aria-label={isUnmarked ? text : t(`option.${status}`, { text })} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  dashed: { borderStyle: 'dashed' },
  struckThrough: { textDecorationLine: 'line-through' },
  marker: { width: 28, height: 28, borderRadius: RADIUS.round },
});
