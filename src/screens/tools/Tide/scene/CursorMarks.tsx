import { View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getItemAt } from '../../../../domain/arrays';
import { SUN_STEP_MS } from '../../../../domain/celestial/skyOutline';
import type { Port } from '../../../../domain/tides/port';
import { TIDE_STEP_MS } from '../../../../domain/tides/tideCurve';
import { joinDayCurves, type TideDay } from '../../../../domain/tides/tideDay';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { createThemedStyles, useTheme } from '../../../../styles/theme';
import type { ExtremeLabel } from './layOutExtremeLabels';
import type { SceneScale } from './sceneScale';
import { getSkyOutline } from './tile';

const LINE_WIDTH = 2;
const DOT_SIZE = 20;
const SUN_SIZE = 26;

/** Values at equal steps of time. */
interface TimeSeries {
  startMs: number;
  stepMs: number;
  /** A typed array reaches the UI thread in one copy. */
  values: Float32Array;
}

function interpolateTimeSeries({ startMs, stepMs, values }: TimeSeries, timeMs: number): number {
  'worklet';
  const stepCount = clamp((timeMs - startMs) / stepMs, 0, values.length - 1);
  const previousValue = values[Math.floor(stepCount)] ?? 0;
  const nextValue = values[Math.ceil(stepCount)] ?? 0;
  return previousValue + (nextValue - previousValue) * (stepCount % 1);
}

/** The Sun fades out at the horizon, and where a label would cover a part of it. */
function getSunOpacity(
  timeMs: number,
  y: number,
  labels: readonly ExtremeLabel[],
  scale: SceneScale,
) {
  const { crestY, labelWidth, unitsPerMs } = scale;
  const opacity = clamp((crestY - y) / (SUN_SIZE / 2), 0, 1);
  const coversSun = ({ centerMs, top }: ExtremeLabel) =>
    top < y + SUN_SIZE / 2 &&
    Math.abs(centerMs - timeMs) * unitsPerMs < (labelWidth + SUN_SIZE) / 2;
  return opacity > 0 && labels.some(coversSun) ? 0 : opacity;
}

interface MarkSources {
  port: Port;
  days: readonly TideDay[];
  extremeLabels: readonly ExtremeLabel[];
  scale: SceneScale;
}

function createWaterSeries({ days }: MarkSources): TimeSeries {
  const { startMs, heightsM } = joinDayCurves(days);
  return { startMs, stepMs: TIDE_STEP_MS, values: new Float32Array(heightsM) };
}

function createSunSeries({ port, days, scale }: MarkSources): TimeSeries {
  const altitudesDeg = days.flatMap(day => getSkyOutline(port, day).sunAltitudesDeg.slice(0, -1));
  const values = new Float32Array(altitudesDeg.map(scale.getSkyY));
  return { startMs: getItemAt(days, 0).startMs, stepMs: SUN_STEP_MS, values };
}

function useMarkStyles({ cursorX: left }: SceneScale) {
  const styles = useStyles();
  const sunColor = SKY_COLORS[useTheme().name].sun;
  return {
    sun: [styles.sun, { left, backgroundColor: sunColor, boxShadow: `0 0 22px 8px ${sunColor}88` }],
    dot: [styles.dot, { left }],
  };
}

function StillMarks({ timeMs, ...sources }: MarkSources & { timeMs: number }) {
  const { extremeLabels, scale } = sources;
  const styles = useMarkStyles(scale);
  const waterY = scale.getY(interpolateTimeSeries(createWaterSeries(sources), timeMs));
  const sunY = interpolateTimeSeries(createSunSeries(sources), timeMs);
  const opacity = getSunOpacity(timeMs, sunY, extremeLabels, scale);
  return (
    <>
      <View style={[styles.sun, { opacity, transform: [{ translateY: sunY }] }]} />
      <View style={[styles.dot, { transform: [{ translateY: waterY }] }]} />
    </>
  );
}

function MovingMarks({ cursorMs, ...sources }: MarkSources & { cursorMs: SharedValue<number> }) {
  const { extremeLabels, scale } = sources;
  const styles = useMarkStyles(scale);
  const heightsM = createWaterSeries(sources);
  const waterYs = { ...heightsM, values: heightsM.values.map(scale.getY) };
  const sunYs = createSunSeries(sources);
  const sunOpacities = {
    ...sunYs,
    values: sunYs.values.map((y, index) =>
      getSunOpacity(sunYs.startMs + index * sunYs.stepMs, y, extremeLabels, scale),
    ),
  };
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: interpolateTimeSeries(waterYs, cursorMs.get()) }],
  }));
  const sunStyle = useAnimatedStyle(() => ({
    opacity: interpolateTimeSeries(sunOpacities, cursorMs.get()),
    transform: [{ translateY: interpolateTimeSeries(sunYs, cursorMs.get()) }],
  }));
  return (
    <>
      <Animated.View style={[styles.sun, sunStyle]} />
      <Animated.View style={[styles.dot, dotStyle]} />
    </>
  );
}

interface CursorMarksProps extends MarkSources {
  cursorMs: SharedValue<number>;
  /** The time under the cursor until the first scroll, from which the marks move on the UI thread. */
  stillMs: number | null;
}

/** The cursor's line, with the Sun and the water level on it. */
export function CursorMarks({ cursorMs, stillMs, ...sources }: CursorMarksProps) {
  const styles = useStyles();
  const { cursorX: left, top, axisY } = sources.scale;
  return (
    <>
      <View style={[styles.line, { left, top: top + SPACING.sm, height: axisY - top }]} />
      {stillMs === null ? (
        <MovingMarks {...sources} cursorMs={cursorMs} />
      ) : (
        <StillMarks {...sources} timeMs={stillMs} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    width: LINE_WIDTH,
    marginLeft: -LINE_WIDTH / 2,
    backgroundColor: colors.accent,
  },
  sun: {
    position: 'absolute',
    top: 0,
    width: SUN_SIZE,
    height: SUN_SIZE,
    margin: -SUN_SIZE / 2,
    borderRadius: RADIUS.round,
  },
  dot: {
    position: 'absolute',
    top: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
