import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { COUNT_UP_DURATION_MS } from '../../../../components/quiz/result/ScoreRing';
import { useEntranceProgress } from '../../../../components/quiz/useEntranceProgress';
import { VerdictMark } from '../../../../components/quiz/VerdictMark';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { useTheme } from '../../../../styles/theme';
import { sortBySeverity, VERDICT_STYLES } from './verdictStyles';

const RING_SIZE = 60;
const RING_RADIUS = 27;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 8;

/** The verdict, in a ring that has one segment for each finding. */
export function DebriefSummary({ debrief }: { debrief: Debrief }) {
  const { t } = useTranslation('debrief');
  const { t: translateResult } = useTranslation('result');
  const { colors } = useTheme();
  const { isPassed, correctCount, totalCount, findings } = debrief;
  const progress = useEntranceProgress(COUNT_UP_DURATION_MS);
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.round(180 * progress.get()) - 262}deg` }],
  }));
  return (
    <View style={layout.row}>
      <View aria-hidden style={[layout.centered, styles.ring]}>
        <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <G
              transform={`translate(${RING_SIZE / 2} ${RING_SIZE / 2})`}
              fill="none"
              strokeWidth={4.5}
              strokeLinecap="round"
            >
              {sortBySeverity(findings).map(({ verdict }, index) => (
                <Circle
                  key={index}
                  r={RING_RADIUS}
                  stroke={colors[VERDICT_STYLES[verdict].tone]}
                  strokeDasharray={[
                    Math.max(CIRCUMFERENCE / totalCount - SEGMENT_GAP, 1),
                    CIRCUMFERENCE,
                  ]}
                  transform={`rotate(${(-360 * (index + 1)) / totalCount})`}
                />
              ))}
            </G>
          </Svg>
        </Animated.View>
        <VerdictMark verdict={isPassed ? 'correct' : 'wrong'} size={38} />
      </View>
      <View style={layout.fill}>
        <AppText role="heading" variant="title" isCompact>
          {translateResult(`outcome.exam.${isPassed ? 'passed' : 'failed'}`)}
        </AppText>
        <AppText variant="label" weight="regular" color="muted" isCompact>
          {t('score', { correctCount, totalCount })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE },
});
