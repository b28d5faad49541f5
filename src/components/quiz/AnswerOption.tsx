import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export type OptionStatus = 'idle' | 'selected' | 'correct' | 'wrong';

const STATUS_COLORS: Record<
  OptionStatus,
  Record<'border' | 'fill' | 'marker' | 'letter', ColorName>
> = {
  idle: { border: 'border', fill: 'page', marker: 'card', letter: 'text' },
  selected: { border: 'primary', fill: 'tint', marker: 'primary', letter: 'onPrimary' },
  correct: { border: 'success', fill: 'successTint', marker: 'page', letter: 'text' },
  wrong: { border: 'danger', fill: 'dangerTint', marker: 'page', letter: 'text' },
};

interface AnswerOptionProps {
  letter: string;
  text: string;
  status: OptionStatus;
  /** Absent once the answer is final. */
  onPress?(): void;
}

export function AnswerOption({ letter, text, status, onPress }: AnswerOptionProps) {
  const { t } = useTranslation('quiz');
  const { colors } = useTheme();
  const { border, fill, marker, letter: letterColor } = STATUS_COLORS[status];
  const style = [
    layout.row,
    styles.option,
    { borderColor: colors[border], backgroundColor: colors[fill] },
  ];
  const content = (
    <>
      <View style={[layout.centered, styles.marker, { backgroundColor: colors[marker] }]}>
        <AppText variant="label" color={letterColor} isCompact>
          {letter}
        </AppText>
      </View>
      <AppText style={layout.fill}>{text}</AppText>
      {status === 'correct' && <Icon name="check-circle" size={22} color="success" />}
      {status === 'wrong' && <Icon name="close-circle" size={22} color="danger" />}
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
  return (
    <View
      accessible
      aria-label={status === 'idle' ? text : t(`option.${status}`, { text })}
      style={style}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  marker: { width: 30, height: 30, borderRadius: RADIUS.round },
});
