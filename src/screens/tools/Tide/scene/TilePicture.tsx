import { memo } from 'react';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import { createRange, getItemAt } from '../../../../domain/arrays';
import { SUN_STEP_MS } from '../../../../domain/celestial/skyOutline';
import { createSeededRandom } from '../../../../domain/random';
import { getCurvePoint, sliceCurve, type TidePoint } from '../../../../domain/tides/tideCurve';
import { joinDayCurves } from '../../../../domain/tides/tideDay';
import { HOUR_MS } from '../../../../domain/time';
import { containsTime } from '../../../../domain/timeZones';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { useTheme } from '../../../../styles/theme';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { getScaleColor } from '../../../../styles/weatherColors';
import { listDaysInRange } from './sceneScale';
import { getSkyOutline, getTileX, type SceneTile } from './tile';

const STAR_COUNT = 110;
const MAX_STARLIT_SUN_ALTITUDE_DEG = -10;
const AFTERGLOW_RADIUS_MS = 3 * HOUR_MS;
/** Each tile runs on beneath the next, so that no seam shows between them. */
const OVERLAP_WIDTH = 1;

const random = createSeededRandom(STAR_COUNT);
/** As fractions of a day's sky. */
const STARS = createRange(STAR_COUNT).map(() => ({ x: random(), y: random() }));

/** Returns the tile's range with all that can show across its edges. */
function getPaddedRange({ range }: SceneTile) {
  return { startMs: range.startMs - AFTERGLOW_RADIUS_MS, endMs: range.endMs + AFTERGLOW_RADIUS_MS };
}

function listSunSamples(tile: SceneTile) {
  const range = getPaddedRange(tile);
  return listDaysInRange(tile.days, range)
    .flatMap(day =>
      getSkyOutline(tile.port, day)
        .sunAltitudesDeg.slice(0, -1)
        .map((altitudeDeg, index) => ({ timeMs: day.startMs + index * SUN_STEP_MS, altitudeDeg })),
    )
    .filter(({ timeMs }) => containsTime(range, timeMs))
    .map(({ timeMs, altitudeDeg }) => ({
      x: getTileX(timeMs, tile),
      y: tile.scale.getSkyY(altitudeDeg),
      altitudeDeg,
    }));
}

function buildStarPath(tile: SceneTile): string {
  const { top, axisY } = tile.scale;
  return listDaysInRange(tile.days, tile.range)
    .flatMap(day => {
      const { sunAltitudesDeg } = getSkyOutline(tile.port, day);
      const stepCount = sunAltitudesDeg.length - 1;
      return STARS.filter(
        ({ x }) =>
          getItemAt(sunAltitudesDeg, Math.round(x * stepCount)) < MAX_STARLIT_SUN_ALTITUDE_DEG,
      ).map(star => {
        const x = getTileX(day.startMs + star.x * stepCount * SUN_STEP_MS, tile);
        return `M${Math.round(x)},${Math.round(top + star.y * (axisY - top))}h0.1`;
      });
    })
    .join('');
}

function SkyGroup(tile: SceneTile) {
  const themeName = useTheme().name;
  const colors = SKY_COLORS[themeName];
  const { zenith } = TIDE_COLORS[themeName];
  const id = useSvgId();
  const { height, top, crestY, axisY, unitsPerMs } = tile.scale;
  const width = tile.scale.width + OVERLAP_WIDTH;
  const samples = listSunSamples(tile);
  const colorsByAltitude = [
    { value: -18, color: colors.astronomical },
    { value: -8, color: colors.nautical },
    { value: 0, color: colors.civil },
    { value: 30, color: colors.dayHorizon },
  ];
  const hourStops = samples
    .map(({ altitudeDeg }, index) => ({
      offset: index / (samples.length - 1),
      color: getScaleColor(colorsByAltitude, altitudeDeg),
    }))
    .filter(
      ({ color }, index, stops) =>
        color !== stops[index - 1]?.color || color !== stops[index + 1]?.color,
    );
  const horizonCrossingXs = samples.flatMap(({ x, altitudeDeg }, index) => {
    const next = samples[index + 1];
    return next && altitudeDeg * next.altitudeDeg < 0
      ? x + ((next.x - x) * altitudeDeg) / (altitudeDeg - next.altitudeDeg)
      : [];
  });

  return (
    <>
      <Defs>
        <LinearGradient
          id={`${id}hours`}
          gradientUnits="userSpaceOnUse"
          x1={samples[0]?.x}
          y1={0}
          x2={samples.at(-1)?.x}
          y2={0}
        >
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
        d={buildStarPath(tile)}
        stroke={colors.label}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeOpacity={0.7}
      />
      <Path
        d={buildLinePath(samples)}
        fill="none"
        stroke={colors.label}
        strokeOpacity={0.45}
        strokeDasharray="2 5"
      />
    </>
  );
}

function WaterGroup(tile: SceneTile) {
  const colors = TIDE_COLORS[useTheme().name];
  const gradientId = useSvgId();
  const { height, crestY, axisY, getY } = tile.scale;
  const range = getPaddedRange(tile);
  const days = listDaysInRange(tile.days, range);
  const curve = sliceCurve(joinDayCurves(days), range);
  const projectTidePoint = ({ timeMs, heightM }: TidePoint) => ({
    x: getTileX(timeMs, tile),
    y: getY(heightM),
  });
  const curvePath = buildLinePath(
    curve.heightsM.map((_, index) => projectTidePoint(getCurvePoint(curve, index))),
  );
  const extremePath = days
    .flatMap(day => day.extremes)
    .map(extreme => `${buildLinePath([projectTidePoint(extreme)])}h0.1`)
    .join('');
  const midnightPath = days
    .map(day => `${buildLinePath([projectTidePoint(getCurvePoint(day.curve, 0))])}V${axisY}`)
    .join('');
  const tickPath = days
    .flatMap(({ startMs, endMs }) =>
      createRange((endMs - startMs) / HOUR_MS).map(hourIndex => startMs + hourIndex * HOUR_MS),
    )
    .map(timeMs => `M${getTileX(timeMs, tile).toFixed(1)},${axisY}v4`)
    .join('');
  const lineProps = { stroke: colors.curve, strokeLinecap: 'round' } as const;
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
      {/* The outline closes outside the tile, so only the curve is stroked. */}
      <Path
        d={`${curvePath}V${2 * height}H${getTileX(curve.startMs, tile)}Z`}
        fill={`url(#${gradientId})`}
        {...lineProps}
        strokeWidth={2.5}
      />
      <Path d={tickPath} {...lineProps} strokeOpacity={0.4} />
      <Path d={midnightPath} {...lineProps} strokeOpacity={0.3} strokeDasharray="3 5" />
      <Path d={extremePath} {...lineProps} strokeWidth={9} />
    </>
  );
}

/** A tile's water under its sky. */
export const TilePicture = memo(function TilePicture(tile: SceneTile) {
  return (
    <Svg width={tile.scale.width + OVERLAP_WIDTH} height={tile.scale.height}>
      <SkyGroup {...tile} />
      <WaterGroup {...tile} />
    </Svg>
  );
});
