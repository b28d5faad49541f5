import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import { createRange, getItemAt } from '../../../../domain/arrays';
import { type SkyOutline, SUN_STEP_MS } from '../../../../domain/celestial/skyOutline';
import { normalizeSignedAngle } from '../../../../domain/geodesy/angles';
import { createSeededRandom } from '../../../../domain/random';
import { getCurvePoint, type TidePoint } from '../../../../domain/tides/tideCurve';
import type { TideDay } from '../../../../domain/tides/tideDay';
import { HOUR_MS } from '../../../../domain/time';
import { containsTime } from '../../../../domain/timeZones';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { getScaleColor } from '../../../../styles/weatherColors';
import { MoonDisc } from '../../shared/moon/MoonDisc';
import type { SceneScale } from './sceneScale';

const STAR_COUNT = 110;
const MAX_STARLIT_SUN_ALTITUDE_DEG = -10;
const AFTERGLOW_RADIUS_MS = 3 * HOUR_MS;
/** At most the height of the cursor's badge, so that no sliver shows as it passes behind. */
const MOON_SIZE = 30;
/** Nearer to the Sun, the Moon is not seen. */
const MIN_VISIBLE_ELONGATION_DEG = 20;
/** Each day runs on beneath the next, so that no seam shows between them. */
const OVERLAP_WIDTH = 1;

const random = createSeededRandom(STAR_COUNT);
/** As fractions of a day's sky. */
const STARS = createRange(STAR_COUNT).map(() => ({ x: random(), y: random() }));

interface DayPictureProps {
  day: TideDay;
  sky: SkyOutline;
  isSouthUp: boolean;
  scale: SceneScale;
}

function SkyGroup({ sky: { sunAltitudesDeg }, scale }: DayPictureProps) {
  const themeName = useTheme().name;
  const colors = SKY_COLORS[themeName];
  const { zenith } = TIDE_COLORS[themeName];
  const id = useSvgId();
  const { height, top, crestY, axisY, unitsPerMs, getSkyY } = scale;
  const stepCount = sunAltitudesDeg.length - 1;
  const stepWidth = SUN_STEP_MS * unitsPerMs;
  const width = stepCount * stepWidth + OVERLAP_WIDTH;
  const colorsByAltitude = [
    { value: -18, color: colors.astronomical },
    { value: -8, color: colors.nautical },
    { value: 0, color: colors.civil },
    { value: 30, color: colors.dayHorizon },
  ];
  const hourStops = sunAltitudesDeg
    .map((altitudeDeg, index) => ({
      offset: index / stepCount,
      color: getScaleColor(colorsByAltitude, altitudeDeg),
    }))
    .filter(
      ({ color }, index, stops) =>
        color !== stops[index - 1]?.color || color !== stops[index + 1]?.color,
    );
  const sunPoints = sunAltitudesDeg.map((altitudeDeg, index) => ({
    x: index * stepWidth,
    y: getSkyY(altitudeDeg),
  }));
  const horizonCrossingXs = sunAltitudesDeg.flatMap((altitudeDeg, index) => {
    const nextDeg = sunAltitudesDeg[index + 1] ?? altitudeDeg;
    return altitudeDeg * nextDeg < 0
      ? (index + altitudeDeg / (altitudeDeg - nextDeg)) * stepWidth
      : [];
  });
  const starPath = STARS.map(({ x, y }) => ({ step: x * stepCount, y: top + y * (axisY - top) }))
    .filter(
      ({ step }) => getItemAt(sunAltitudesDeg, Math.round(step)) < MAX_STARLIT_SUN_ALTITUDE_DEG,
    )
    .map(({ step, y }) => `M${(step * stepWidth).toFixed(1)},${y.toFixed(1)}h0.1`)
    .join('');

  return (
    <>
      <Defs>
        <LinearGradient id={`${id}hours`} x1={0} y1={0} x2={1} y2={0}>
          {hourStops.map(({ offset, color }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
        <LinearGradient id={`${id}zenith`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={zenith} />
          <Stop offset={top / axisY} stopColor={zenith} stopOpacity={0.78} />
          <Stop offset={(crestY + axisY) / 2 / axisY} stopColor={colors.day} stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id={`${id}afterglow`}>
          <Stop offset={0} stopColor={colors.afterglow} stopOpacity={0.9} />
          <Stop offset={0.45} stopColor={colors.afterglow} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.afterglow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}hours)`} />
      <Rect width={width} height={axisY} fill={`url(#${id}zenith)`} />
      {horizonCrossingXs.map(x => (
        <Ellipse
          key={x}
          cx={x}
          cy={(3 * crestY + axisY) / 4}
          rx={AFTERGLOW_RADIUS_MS * unitsPerMs}
          ry={(axisY - crestY) * 0.55}
          fill={`url(#${id}afterglow)`}
        />
      ))}
      <Path
        d={starPath}
        stroke={colors.label}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeOpacity={0.7}
      />
      <Path
        d={buildLinePath(sunPoints)}
        fill="none"
        stroke={colors.label}
        strokeOpacity={0.45}
        strokeDasharray="2 5"
      />
    </>
  );
}

function WaterGroup({ day, scale }: DayPictureProps) {
  const colors = TIDE_COLORS[useTheme().name];
  const gradientId = useSvgId();
  const { height, crestY, axisY, unitsPerMs, getY } = scale;
  const projectTidePoint = ({ timeMs, heightM }: TidePoint) => ({
    x: (timeMs - day.startMs) * unitsPerMs,
    y: getY(heightM),
  });
  const curvePath = buildLinePath(
    day.curve.heightsM.map((_, index) => projectTidePoint(getCurvePoint(day.curve, index))),
  );
  const extremePath = day.extremes
    .map(extreme => `${buildLinePath([projectTidePoint(extreme)])}h0.1`)
    .join('');
  const tickPath = createRange((day.endMs - day.startMs) / HOUR_MS)
    .map(hourIndex => `M${(hourIndex * HOUR_MS * unitsPerMs).toFixed(1)},${axisY}v4`)
    .join('');
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={crestY}
          x2={0}
          y2={height}
        >
          <Stop offset={0} stopColor={colors.surface} />
          <Stop offset={1} stopColor={colors.depth} />
        </LinearGradient>
      </Defs>
      <Path d={`${curvePath}h${OVERLAP_WIDTH}V${height}H0Z`} fill={`url(#${gradientId})`} />
      <G fill="none" stroke={colors.curve} strokeLinecap="round">
        <Path d={tickPath} strokeOpacity={0.4} />
        <Path
          d={`M0.5,${getY(getCurvePoint(day.curve, 0).heightM)}V${axisY}`}
          strokeOpacity={0.3}
          strokeDasharray="3 5"
        />
        <Path d={curvePath} strokeWidth={2.5} />
        <Path d={extremePath} strokeWidth={9} />
      </G>
    </>
  );
}

/** One day's water under its sky. The Moon stands at the time of its meridian passage. */
export const DayPicture = memo(function DayPicture(props: DayPictureProps) {
  const { day, sky, isSouthUp, scale } = props;
  const width = (day.endMs - day.startMs) * scale.unitsPerMs;
  const isMoonShown =
    containsTime(day, sky.moonPassageMs) &&
    Math.abs(normalizeSignedAngle(sky.moonElongationDeg)) > MIN_VISIBLE_ELONGATION_DEG;
  const moonLeft = (sky.moonPassageMs - day.startMs) * scale.unitsPerMs - MOON_SIZE / 2;
  const moonBox = { left: Math.min(Math.max(moonLeft, 0), width - MOON_SIZE), top: scale.top };
  return (
    <>
      <Svg width={width + OVERLAP_WIDTH} height={scale.height}>
        <SkyGroup {...props} />
        <WaterGroup {...props} />
      </Svg>
      {isMoonShown && (
        <View style={[styles.moon, moonBox]}>
          <MoonDisc elongationDeg={sky.moonElongationDeg} isSouthUp={isSouthUp} size={MOON_SIZE} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  moon: { position: 'absolute' },
});
