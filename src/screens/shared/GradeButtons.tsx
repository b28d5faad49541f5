import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { GRADES, type CardSchedule, type Grade } from '../../domain/flashcards/cardSchedule';
import { roundInterval } from '../../domain/flashcards/roundInterval';
import { MINUTE_MS } from '../../domain/time';
import { useNowMs } from '../../hooks/useNowMs';
import { formatTimeCount } from '../../i18n/formatTimeSpan';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { TONE_COLORS, type Tone } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';

const GRADE_TONES: Record<Grade, Tone> = {
  again: 'danger',
  hard: 'warning',
  good: 'success',
  easy: 'primary',
};

interface GradeButtonsProps {
  /** Returns the schedule that `grade` would give. */
  getSchedule(grade: Grade, nowMs: number): CardSchedule;
  onGrade(grade: Grade): void;
}

/** The four grades, each with the interval after which it would show the card again. */
export function GradeButtons({ getSchedule, onGrade }: GradeButtonsProps) {
  const { t } = useTranslation('flashcards');
  const { language } = useLanguage();
  const { colors } = useTheme();
  const nowMs = useNowMs(MINUTE_MS);

  return (
    <>
      <AppText variant="caption" color="muted" isCentered isCompact>
        {t('gradePrompt')}
      </AppText>
      <View style={styles.row}>
        {GRADES.map(grade => {
          const { foreground, background } = TONE_COLORS[GRADE_TONES[grade]];
          const { unit, unitCount } = roundInterval(getSchedule(grade, nowMs).dueAtMs - nowMs);
          const name = t(`grade.${grade}`);
          const interval = formatTimeCount(unitCount, unit, language);
          return (
            <Touchable
              key={grade}
              aria-label={t('gradeLabel', { name, interval })}
              onPress={() => onGrade(grade)}
              style={[layout.centered, styles.button, { backgroundColor: colors[background] }]}
            >
              <AppText variant="subheading" color={foreground} isCentered isCompact>
                {name}
              </AppText>
              <AppText variant="caption" color={foreground} isCentered isCompact>
                {interval}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, minHeight: 60, paddingVertical: SPACING.xs, borderRadius: RADIUS.md },
});
