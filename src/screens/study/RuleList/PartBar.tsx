import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { RULE_PARTS, type Rule } from '../../../domain/rules/rule';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

interface PartBarProps {
  currentPart: Rule['part'];
  onSelect(part: Rule['part']): void;
}

export function PartBar({ currentPart, onSelect }: PartBarProps) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  return (
    <View role="radiogroup" aria-label={t('parts')} style={styles.bar}>
      {RULE_PARTS.map(part => (
        <Touchable
          key={part}
          role="radio"
          isRepeatable
          aria-label={t(`part.${part}`)}
          aria-checked={part === currentPart}
          onPress={() => onSelect(part)}
          style={styles.target}
        >
          <View style={[layout.centered, styles.segment, part === currentPart && styles.current]}>
            <AppText variant="label" color={part === currentPart ? 'onPrimary' : 'muted'} isCompact>
              {part === 'annexes' ? t('part.annexes') : part}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  segment: { flexGrow: 1, borderRadius: RADIUS.sm },
  current: { backgroundColor: colors.primary },
}));
