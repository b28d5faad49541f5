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

interface CursorMarksProps {
  port: Port;
  days: readonly TideDay[];
  extremeLabels: readonly ExtremeLabel[];
  cursorMs: SharedValue<number>;
  scale: SceneScale;
}

/** The cursor's line, on which the Sun and the water level move on the UI thread. */
export function CursorMarks({ port, days, extremeLabels, cursorMs, scale }: CursorMarksProps) {
  const styles = useStyles();
  const sunColor = SKY_COLORS[useTheme().name].sun;
  const { cursorX: left, top, axisY, getY, getSkyY } = scale;
  const { startMs } = getItemAt(days, 0);
  const waterYs = {
    startMs,
    stepMs: TIDE_STEP_MS,
    values: new Float32Array(joinDayCurves(days).heightsM.map(getY)),
  };
  const sunAltitudesDeg = days.flatMap(day =>
    getSkyOutline(port, day).sunAltitudesDeg.slice(0, -1),
  );
  const sunYs = {
    startMs,
    stepMs: SUN_STEP_MS,
    values: new Float32Array(sunAltitudesDeg.map(getSkyY)),
  };
  const sunOpacities = {
    ...sunYs,
    values: sunYs.values.map((y, index) =>
      getSunOpacity(startMs + index * SUN_STEP_MS, y, extremeLabels, scale),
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
      <View style={[styles.line, { left, top: top + SPACING.sm, height: axisY - top }]} />
      <Animated.View
        style={[
          styles.sun,
          { left, backgroundColor: sunColor, boxShadow: `0 0 22px 8px ${sunColor}88` },
          sunStyle,
        ]}
      />
      <Animated.View style={[styles.dot, { left }, dotStyle]} />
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
