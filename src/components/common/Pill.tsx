import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the pill a link or, with `isSelected`, a filter. */
  onPress?(): void;
  isSelected?: boolean;
}

export function Pill({ label, tone = 'primary', icon, onPress, isSelected }: PillProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const color = isSelected ? 'onPrimary' : foreground;
  const backgroundColor = useTheme().colors[isSelected ? foreground : background];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="caption" weight="semibold" color={color} isCompact style={layout.shrink}>
        {label}
      </AppText>
    </>
  );

  if (!onPress) return <View style={[styles.pill, { backgroundColor }]}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={SPACING.xs}
      onPress={() => onPress()}
      style={[styles.pill, styles.pressable, { backgroundColor }]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  // With its hit slop, this makes a target 48 high.
  pressable: { minHeight: 40, paddingHorizontal: SPACING.md },
});
