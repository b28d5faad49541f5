import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { RESULT_COLORS } from '../../../styles/quizColors';
import { useTheme } from '../../../styles/theme';
import { TEXT_VARIANTS } from '../../../styles/typography';
import { AppText, TextSpan } from '../../common/AppText';
import { LanguageScope } from '../../common/LanguageScope';
import { LeftToRight } from '../../common/LeftToRight';
import { useIsMotionReduced } from '../../common/useIsMotionReduced';
import { buildLinePath } from '../../diagrams/buildLinePath';
import { buildGaugePath, getPolarPoint } from '../../diagrams/polarGeometry';
import { useSvgId } from '../../diagrams/useSvgId';

export const COUNT_UP_DURATION_MS = 900;
export const COUNT_UP_STEP_MS = 30;
const COUNT_UP_STEP_COUNT = COUNT_UP_DURATION_MS / COUNT_UP_STEP_MS;
/** These are in canvas units, with the origin at the ring's centre. */
const CANVAS_SIZE = 220;
const RING_RADIUS = 92;
const RING_WIDTH = 14;
const MARK_LABEL_RADIUS = 114;
const MARK_LABEL_WIDTH = 76;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const VIEW_BOX = `${-CANVAS_SIZE / 2} ${-CANVAS_SIZE / 2} ${CANVAS_SIZE} ${CANVAS_SIZE}`;
const RING_PATH = buildGaugePath({ x: 0, y: 0 }, RING_RADIUS);

interface ScoreRingProps {
  size: number;
  /** The free width on each side of the ring, for the label of `passMark`. */
  marginWidth: number;
  /** Null if nothing was scored. */
  fraction: number | null;
  isPassed: boolean;
  verdict: string;
  caption: string;
  passMark: { fraction: number; label: string } | undefined;
}

/** Returns a value that eases from 0 to 1, with one render for each step. */
function useCountUpProgress(): number {
  const [stepIndex, setStepIndex] = useState(useIsMotionReduced() ? COUNT_UP_STEP_COUNT : 0);
  const isFinished = stepIndex >= COUNT_UP_STEP_COUNT;
  useEffect(() => {
    if (isFinished) return undefined;
    const timer = setInterval(() => setStepIndex(index => index + 1), COUNT_UP_STEP_MS);
    return () => clearInterval(timer);
  }, [isFinished]);
  return isFinished ? 1 : 1 - (1 - stepIndex / COUNT_UP_STEP_COUNT) ** 2;
}

function buildMarkPath(fraction: number, radii: [number, number]): string {
  return buildLinePath(radii.map(radius => getPolarPoint({ x: 0, y: 0 }, radius, fraction * 360)));
}

/** A gauge that counts up to a score. Its text scales with `size`, not with the text setting. */
export function ScoreRing({
  size,
  marginWidth,
  fraction,
  isPassed,
  verdict,
  caption,
  passMark,
}: ScoreRingProps) {
  const id = useSvgId();
  const { name: themeName, colors } = useTheme();
  const progress = useCountUpProgress();
  const shownFraction =
    fraction && progress < 1 ? Math.floor(fraction * progress * 100) / 100 : fraction;
  const [digits = '', percentSign] = formatPercent(shownFraction).split(/(%)/);
  const isNight = themeName === 'night';
  const [startColor, endColor] = isNight
    ? [colors.text, colors.text]
    : RESULT_COLORS[isPassed ? 'passed' : 'failed'];
  const scale = size / CANVAS_SIZE;
  // The label does not outgrow the margin, in which it would wrap.
  const markFontSize = 13 * Math.min(1, marginWidth / scale / MARK_LABEL_WIDTH);
  const trackStyle = {
    width: (2 * RING_RADIUS + RING_WIDTH) * scale,
    borderWidth: RING_WIDTH * scale,
    borderColor: `${colors.text}2B`,
    backgroundColor: `${isNight ? colors.page : RESULT_COLORS.ringGround}80`,
  };

  function getFont(canvasFontSize: number, lineSpacing = 1.45) {
    const fontSize = Math.max(TEXT_VARIANTS.micro.fontSize, canvasFontSize * scale);
    return { fontSize, lineHeight: fontSize * lineSpacing };
  }

  /** Pass marks exceed 50%, so the label is on the left of the ring. */
  function getMarkLabelBox(markFraction: number) {
    const angleRad = 2 * Math.PI * markFraction;
    return {
      left: -marginWidth,
      width: marginWidth + size / 2 + Math.sin(angleRad) * MARK_LABEL_RADIUS * scale,
      top: -Math.cos(angleRad) * MARK_LABEL_RADIUS * scale,
      height: size,
    };
  }

  return (
    <LeftToRight style={[layout.centered, { width: size, height: size }]}>
      <View style={[styles.track, trackStyle]} />
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        {shownFraction !== null && shownFraction > 0 && (
          <Path
            d={RING_PATH}
            fill="none"
            stroke={`url(#${id})`}
            strokeWidth={isNight && !isPassed ? RING_WIDTH / 3 : RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[shownFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
        {passMark && (
          <>
            <Path
              d={buildMarkPath(passMark.fraction, [84, 100])}
              stroke={RESULT_COLORS.ringGround}
              strokeWidth={8}
            />
            <Path
              d={buildMarkPath(passMark.fraction, [81, 106])}
              stroke={colors.text}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </>
        )}
      </Svg>
      <AppText
        role="heading"
        allowFontScaling={false}
        weight="semibold"
        style={[getFont(17), { color: startColor }]}
      >
        {verdict}
      </AppText>
      <LanguageScope
        language="en"
        testID="score"
        aria-busy={progress < 1}
        accessible
        aria-label={formatPercent(fraction)}
      >
        <AppText
          allowFontScaling={false}
          weight="semibold"
          style={getFont(digits.length > 2 ? 52 : 62, 1.15)}
        >
          {digits}
          <TextSpan style={{ fontSize: 25 * scale }}>{percentSign}</TextSpan>
        </AppText>
      </LanguageScope>
      <AppText allowFontScaling={false} style={getFont(15)}>
        {caption}
      </AppText>
      {passMark && (
        <View style={[styles.markLabel, getMarkLabelBox(passMark.fraction)]}>
          <AppText
            allowFontScaling={false}
            weight="semibold"
            isCentered
            style={getFont(markFontSize)}
          >
            {passMark.label}
          </AppText>
        </View>
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.round },
  markLabel: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
