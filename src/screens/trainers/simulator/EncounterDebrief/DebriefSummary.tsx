import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { useTransitionValue } from '../../../../components/common/useTransitionValue';
import { getPolarPoint } from '../../../../components/diagrams/polarGeometry';
import { COUNT_UP_DURATION_MS } from '../../../../components/quiz/result/ScoreRing';
import { VerdictMark } from '../../../../components/quiz/VerdictMark';
import { groupItems } from '../../../../domain/arrays';
import type { Finding } from '../../../../domain/encounters/grading/finding';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { useTheme } from '../../../../styles/theme';
import { sortBySeverity, VERDICT_STYLES } from './verdictStyles';

const RING_SIZE = 60;
const RING_RADIUS = 27;
const RING_CENTER = { x: RING_SIZE / 2, y: RING_SIZE / 2 };
const SEGMENT_GAP_DEG = 17;
const MIN_SEGMENT_DEG = 2;

/** Returns one path for each verdict. The worst findings come first, anticlockwise from the top. */
function buildSegmentPaths(findings: readonly Finding[]) {
  const pitchDeg = 360 / findings.length;
  const sweepDeg = Math.max(pitchDeg - SEGMENT_GAP_DEG, MIN_SEGMENT_DEG);
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0 ${Number(sweepDeg > 180)} 1`;
  const segments = sortBySeverity(findings).map(({ verdict }, index) => {
    const centerDeg = -(index + 0.5) * pitchDeg;
    const start = getPolarPoint(RING_CENTER, RING_RADIUS, centerDeg - sweepDeg / 2);
    const end = getPolarPoint(RING_CENTER, RING_RADIUS, centerDeg + sweepDeg / 2);
    return { verdict, d: `M${start.x} ${start.y}${arc} ${end.x} ${end.y}` };
  });
  return [...groupItems(segments, segment => segment.verdict)].map(([verdict, members]) => ({
    tone: VERDICT_STYLES[verdict].tone,
    d: members.map(segment => segment.d).join(''),
  }));
}

/** The verdict, in a ring that has one segment for each finding. */
export function DebriefSummary({ debrief }: { debrief: Debrief }) {
  const { t } = useTranslation('debrief');
  const { t: translateResult } = useTranslation('result');
  const { colors } = useTheme();
  const { isPassed, correctCount, totalCount, findings } = debrief;
  const progress = useTransitionValue(1, COUNT_UP_DURATION_MS, 0);
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-180deg', '0deg'] });
  return (
    <View style={layout.row}>
      <View aria-hidden style={[layout.centered, styles.ring]}>
        <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
          <Svg
            width={RING_SIZE}
            height={RING_SIZE}
            fill="none"
            strokeWidth={4.5}
            strokeLinecap="round"
          >
            {buildSegmentPaths(findings).map(({ tone, d }) => (
              <Path key={tone} d={d} stroke={colors[tone]} />
            ))}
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
