import { memo } from 'react';
import { View } from 'react-native';
import { AppText, TextSpan } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { useListItem } from '../../../components/frame/ListDetailLayout';
import type { MasteryStatus } from '../../../domain/progress/mastery';
import { formatCitation } from '../../../domain/rules/formatCitation';
import type { RuleHeading } from '../../../domain/rules/rule';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { RulePicture } from '../../shared/RulePicture';

const RING_SIZE = 42;
const NOTE_COLORS = { mastered: 'success', needsReview: 'warning', read: 'muted' } as const;

interface RuleRowProps {
  rule: RuleHeading;
  fraction: number;
  status: MasteryStatus | undefined;
  isRead: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const RuleRow = memo(function RuleRow({
  rule,
  fraction,
  status,
  isRead,
  isFirst,
  isLast,
}: RuleRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const { isSelected, onPress } = useListItem(rule.id, () =>
    navigation.navigate('RuleDetail', { ruleId: rule.id }),
  );
  const note = status ?? (isRead ? 'read' : undefined);
  const percent = formatPercent(fraction);
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        layout.row,
        styles.row,
        isTextLarge && styles.textOnly,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      {!isTextLarge && (
        <View style={styles.thumbnail}>
          <RulePicture ruleId={rule.id} aspectRatio={1.5} />
        </View>
      )}
      <View style={layout.fill}>
        <AppText variant="subheading" color={isSelected ? 'primary' : 'text'}>
          {getText(rule, 'title')}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatCitation({ ruleId: rule.id }, language) + (note ? ' · ' : '')}
          {note && (
            <TextSpan weight="semibold" color={NOTE_COLORS[note]}>
              {t(note)}
            </TextSpan>
          )}
        </AppText>
      </View>
      {fraction > 0 || status ? (
        <View role="img" aria-label={t('mastery', { percent })}>
          {status === 'mastered' ? (
            <View style={[layout.centered, styles.masteredMark]}>
              <Icon name="check-bold" size={22} color="page" />
            </View>
          ) : (
            <ProgressRing
              fraction={fraction}
              size={RING_SIZE}
              color={status ? 'accent' : 'primary'}
            >
              <AppText variant="label" isCompact>
                {parseFloat(percent)}
              </AppText>
            </ProgressRing>
          )}
        </View>
      ) : (
        isSelected === undefined && <Icon name="chevron-right" size={22} color="muted" />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    marginBottom: 1,
    padding: SPACING.sm,
    paddingEnd: SPACING.md,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.tint },
  textOnly: { paddingStart: SPACING.md },
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  thumbnail: { width: 76, overflow: 'hidden', borderRadius: RADIUS.sm },
  masteredMark: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.success,
  },
}));
