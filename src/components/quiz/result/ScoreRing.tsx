import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { RESULT_COLORS } from '../../../styles/quizColors';
import { useTheme } from '../../../styles/theme';
import { TEXT_VARIANTS } from '../../../styles/typography';
import { AppText, TextSpan } from '../../common/AppText';
import { LanguageScope } from '../../common/LanguageScope';
import { LeftToRight } from '../../common/LeftToRight';
import { useIsMotionReduced } from '../../common/useIsMotionReduced';
import { useSvgId } from '../../diagrams/useSvgId';

export const COUNT_UP_DURATION_MS = 900;
export const COUNT_UP_STEP_MS = 30;
const COUNT_UP_STEP_COUNT = COUNT_UP_DURATION_MS / COUNT_UP_STEP_MS;
/** These are in canvas units, with the origin at the ring's centre. */
const CANVAS_SIZE = 220;
const RING_RADIUS = 92;
const RING_WIDTH = 14;
const MARK_LABEL_RADIUS = 114;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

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
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={id} x2={0} y2={1}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <G
          transform={`translate(${size / 2} ${size / 2}) scale(${scale}) rotate(-90)`}
          strokeLinecap="round"
        >
          <Circle
            r={RING_RADIUS + RING_WIDTH / 2}
            fill={isNight ? colors.page : RESULT_COLORS.ringGround}
            fillOpacity={0.5}
          />
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.text}
            strokeOpacity={0.17}
            strokeWidth={RING_WIDTH}
          />
          {shownFraction !== null && shownFraction > 0 && (
            <Circle
              r={RING_RADIUS}
              fill="none"
              stroke={`url(#${id})`}
              strokeWidth={isNight && !isPassed ? RING_WIDTH / 3 : RING_WIDTH}
              strokeDasharray={[shownFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
          {passMark && (
            <G transform={`rotate(${passMark.fraction * 360})`}>
              <Path
                d="M84 0H100"
                stroke={RESULT_COLORS.ringGround}
                strokeWidth={8}
                strokeLinecap="butt"
              />
              <Path d="M81 0H106" stroke={colors.text} strokeWidth={3} />
            </G>
          )}
        </G>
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
          <AppText allowFontScaling={false} weight="semibold" isCentered style={getFont(13)}>
            {passMark.label}
          </AppText>
        </View>
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  markLabel: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
