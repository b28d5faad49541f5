import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureRow } from '../../../components/common/FigureRow';
import { Icon } from '../../../components/common/Icon';
import { describeFigure } from '../../../components/common/LargeFigure';
import { Touchable } from '../../../components/common/Touchable';
import { computeAccuracy, sumScores } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { MINUTE_MS } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNowMs } from '../../../hooks/useNowMs';
import {
  selectCategoryScores,
  selectStreakDayCount,
} from '../../../store/progress/progressSelectors';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

export function StatsPanel() {
  const styles = useStyles();
  const { t } = useTranslation(['stats', 'quiz', 'common']);
  const navigation = useAppNavigation();
  const nowMs = useNowMs(MINUTE_MS);
  const dayCount = useActiveSelector(state => selectStreakDayCount(state, nowMs));
  const score = sumScores(useActiveSelector(selectCategoryScores));
  const figures = [
    { label: t('currentStreak'), value: String(dayCount), unit: t('dayUnit', { count: dayCount }) },
    { label: t('answers'), value: String(score.totalCount) },
    { label: t('quiz:accuracy'), value: formatPercent(computeAccuracy(score)) },
  ];
  return (
    <Touchable
      aria-label={t('title')}
      aria-valuetext={figures.map(describeFigure).join(t('common:listSeparator'))}
      onPress={() => navigation.navigate('Stats')}
      style={styles.panel}
    >
      <View aria-hidden style={layout.fill}>
        <FigureRow surface="headerPanel" figures={figures} />
      </View>
      <Icon name="chevron-right" size={22} color="onHeaderMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.headerPanel,
  },
}));
