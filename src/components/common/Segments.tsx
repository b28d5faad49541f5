import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[layout.centered, styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'muted'}
                isCentered
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: colors.card },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, padding: SPACING.xs, borderRadius: RADIUS.md - 3 },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)' },
}));
