import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Touchable } from '../../../components/common/Touchable';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { selectReadiness, selectStreakDayCount } from '../../../store/progress/progressSelectors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { ReadinessExplanation } from './ReadinessExplanation';

function StreakButton({ nowMs }: { nowMs: number }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const dayCount = useActiveSelector(state => selectStreakDayCount(state, nowMs));
  return (
    <Touchable
      aria-label={t('streak', { dayCount })}
      onPress={() => navigation.navigate('Stats')}
      style={[layout.centered, styles.streakTarget]}
    >
      <View style={styles.streak}>
        <Icon name="fire" size={18} color="warning" />
        <AppText variant="label" weight="bold" color="warning" isCompact>
          {dayCount}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ReadinessPanelProps {
  nowMs: number;
  examDayCount: number | null;
}

export function ReadinessPanel({ nowMs, examDayCount }: ReadinessPanelProps) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readiness = useActiveSelector(selectReadiness);
  const { knownCount, questionCount } = readiness.bankMastery;
  const percent = formatPercent(readiness.fraction);
  return (
    <View style={[layout.tightRow, styles.panel]}>
      <Touchable
        aria-label={t('readinessLabel', { percent })}
        onPress={() => setIsSheetOpen(true)}
        style={[layout.row, layout.fill]}
      >
        <ProgressRing
          fraction={readiness.fraction}
          size={62}
          color="headerHighlight"
          trackColor="header"
        >
          <AppText variant="label" weight="bold" color="onHeader" isCompact>
            {percent}
          </AppText>
        </ProgressRing>
        <View style={layout.fill}>
          <AppText variant="subheading" color="onHeader" isCompact>
            {t('readiness')}&nbsp;
            <Icon name="information-outline" size={15} color="onHeaderMuted" />
          </AppText>
          <AppText variant="caption" color="onHeaderMuted" isCompact>
            {t('knownCount', { knownCount, questionCount })}
          </AppText>
        </View>
      </Touchable>
      <StreakButton nowMs={nowMs} />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('readinessTitle', { percent })}
        onClose={() => setIsSheetOpen(false)}
      >
        <ReadinessExplanation readiness={readiness} examDayCount={examDayCount} />
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.headerPanel },
  streakTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
}));
