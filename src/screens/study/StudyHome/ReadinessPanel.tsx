import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Touchable } from '../../../components/common/Touchable';
import { usePane } from '../../../components/frame/pane';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { countDaysBetween, getLocalDate } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectReadiness, selectStreakDayCount } from '../../../store/progress/progressSelectors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { ReadinessExplanation } from './ReadinessExplanation';

/** A narrower screen needs the caption's room for the countdown. */
const MIN_STREAK_CAPTION_WIDTH = 360;

function useExamCountdown(today: string): string {
  const { t } = useTranslation('plan');
  const { examId, examDate } = useAppSelector(state => state.preferences.study);
  const exam = examId ? t(`examName.${examId}`) : t('exam');
  if (examDate === null) return examId ? exam : t('planExam');
  const dayCount = countDaysBetween(today, examDate);
  if (dayCount < 0) return t('examPassed');
  return dayCount === 0 ? t('examToday') : t('examCountdown', { exam, count: dayCount });
}

function StreakButton({ nowMs }: { nowMs: number }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const dayCount = useActiveSelector(state => selectStreakDayCount(state, nowMs));
  const hasCaption = usePane().width >= MIN_STREAK_CAPTION_WIDTH;
  if (dayCount === 0) return null;
  return (
    <Touchable
      aria-label={t('streak', { dayCount })}
      onPress={() => navigation.navigate('Stats')}
      style={styles.streak}
    >
      <Icon name="fire" size={26} color="award" />
      <View>
        <AppText variant="subheading" weight="bold" color="onHeader" isCompact>
          {dayCount}
        </AppText>
        {hasCaption && (
          <AppText variant="micro" color="onHeaderMuted" isCompact>
            {t('streakCaption')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** The countdown and, once there are any, the questions known and the streak. */
export function ReadinessPanel({ nowMs }: { nowMs: number }) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countdown = useExamCountdown(getLocalDate(nowMs));
  const readiness = useActiveSelector(selectReadiness);
  const hasAnswers = readiness.bankMastery.unseenCount < readiness.bankMastery.questionCount;
  const percent = formatPercent(readiness.fraction);
  return (
    <View style={layout.tightRow}>
      <Touchable
        onPress={() => (hasAnswers ? setIsSheetOpen(true) : navigation.navigate('ExamSetup'))}
        style={styles.summary}
      >
        <View style={layout.tightRow}>
          <AppText variant="heading" color="onHeader" isCompact style={layout.shrink}>
            {countdown}
          </AppText>
          {!hasAnswers && <Icon name="chevron-right" size={22} color="onHeader" />}
        </View>
        {hasAnswers && (
          <View style={layout.tightRow}>
            <View style={styles.bar}>
              <ProgressBar
                fraction={readiness.fraction}
                color="headerHighlight"
                trackColor="headerPanel"
              />
            </View>
            <AppText variant="caption" color="onHeaderMuted" isCompact style={layout.shrink}>
              {t('knownPercent', { percent })}
            </AppText>
          </View>
        )}
      </Touchable>
      <StreakButton nowMs={nowMs} />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('readinessTitle', { percent })}
        onClose={() => setIsSheetOpen(false)}
      >
        <ReadinessExplanation readiness={readiness} />
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  bar: { flex: 1, minWidth: 32, maxWidth: 112 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.headerPanel,
  },
}));
