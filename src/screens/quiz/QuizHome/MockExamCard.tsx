import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { useTextScale } from '../../../components/common/useTextScale';
import { computePercent } from '../../../domain/progress/score';
import { countExamQuestions, type ExamFormat } from '../../../domain/quiz/examFormat';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatTimeCount } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectExamSessions } from '../../../store/progress/progressSelectors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { ScoreSparkline, SPARKLINE_POINT_COUNT } from './ScoreSparkline';

const SPARKLINE_WIDTHS = { min: 160, max: 260 };

function LatestScore({ percent, change }: { percent: number; change: number }) {
  const styles = useStyles();
  const { t } = useTranslation('quiz');
  const changeColor = change > 0 ? 'success' : 'warning';
  return (
    <View style={styles.score}>
      <AppText variant="display" isCompact>{`${percent}%`}</AppText>
      <View style={styles.scoreCaption}>
        <AppText variant="caption" color="onHeaderMuted">
          {t('lastScore')}
        </AppText>
        {change !== 0 && (
          <>
            <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={15} color={changeColor} />
            <AppText
              aria-label={t(change > 0 ? 'scoreRise' : 'scoreFall', { change: Math.abs(change) })}
              variant="label"
              color={changeColor}
            >
              {Math.abs(change)}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

/** One control that shows an exam's latest scores and opens it. It needs the dark palette. */
export function MockExamCard({ format }: { format: ExamFormat }) {
  const styles = useStyles();
  const { t } = useTranslation('quiz');
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const textScale = useTextScale();
  const sessions = useActiveSelector(state => selectExamSessions(state, format.id));
  const percents = sessions.slice(-SPARKLINE_POINT_COUNT).map(computePercent);
  const latestPercent = percents.at(-1);

  return (
    <Touchable
      onPress={() => navigation.navigate('ExamIntro', { formatId: format.id })}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={layout.shrink}>
          <AppText variant="heading">{getText(format, 'name')}</AppText>
          <AppText variant="caption" color="onHeaderMuted">
            {[
              t('questionCount', { count: countExamQuestions(format) }),
              formatTimeCount(format.durationMinutes, 'minute', language),
            ].join(' · ')}
          </AppText>
          {latestPercent === undefined ? (
            <AppText style={styles.score}>
              {t('firstExam', { percent: format.passPercent })}
            </AppText>
          ) : (
            <LatestScore
              percent={latestPercent}
              change={Math.round(latestPercent - (percents.at(-2) ?? latestPercent))}
            />
          )}
        </View>
        {percents.length > 0 && (
          <View
            style={{
              flexGrow: 1,
              flexBasis: SPARKLINE_WIDTHS.min * textScale,
              flexShrink: 1,
              maxWidth: SPARKLINE_WIDTHS.max * textScale,
            }}
          >
            <ScoreSparkline percents={percents} passPercent={format.passPercent} />
          </View>
        )}
      </View>
      <View style={[layout.centered, styles.button]}>
        <AppText variant="subheading" color="onPrimary" isCentered isCompact>
          {t('startMock')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.header,
    boxShadow: '0 8px 20px rgba(11, 37, 69, 0.25)',
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  score: { alignItems: 'flex-start', marginTop: SPACING.sm },
  scoreCaption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.md, backgroundColor: colors.onHeader },
}));
