import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import {
  buildGlowShape,
  buildGradientBand,
  buildRectPath,
  type VectorShape,
} from '../../../../components/diagrams/vectorShape';
import { createRange, getItemAt } from '../../../../domain/arrays';
import { SUN_STEP_MS } from '../../../../domain/celestial/skyOutline';
import { createSeededRandom } from '../../../../domain/random';
import { getCurvePoint, sliceCurve, type TidePoint } from '../../../../domain/tides/tideCurve';
import { joinDayCurves } from '../../../../domain/tides/tideDay';
import { HOUR_MS } from '../../../../domain/time';
import { containsTime } from '../../../../domain/timeZones';
import type { ThemeName } from '../../../../styles/colors';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { TIDE_COLORS } from '../../../../styles/tideColors';
import { getScaleColor } from '../../../../styles/weatherColors';
import { listDaysInRange, TILE_OVERLAP_WIDTH } from './sceneScale';
import { getSkyOutline, getTileX, type SceneTile } from './tile';

const STAR_COUNT = 110;
const MAX_STARLIT_SUN_ALTITUDE_DEG = -10;
const AFTERGLOW_RADIUS_MS = 3 * HOUR_MS;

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

export function buildSkyShapes(tile: SceneTile, themeName: ThemeName): VectorShape[] {
  const colors = SKY_COLORS[themeName];
  const { zenith } = TIDE_COLORS[themeName];
  const { height, top, crestY, axisY, unitsPerMs } = tile.scale;
  const width = tile.scale.width + TILE_OVERLAP_WIDTH;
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
  const afterglowRadii = { x: AFTERGLOW_RADIUS_MS * unitsPerMs, y: (axisY - crestY) * 0.55 };

  return [
    {
      d: buildRectPath({ x: 0, y: 0, width, height }),
      fill: {
        id: 'hours',
        stops: hourStops,
        start: { x: getItemAt(samples, 0).x, y: 0 },
        end: { x: getItemAt(samples, samples.length - 1).x, y: 0 },
      },
    },
    buildGradientBand('zenith', { y: 0, width, height: axisY }, [
      { offset: 0, color: zenith },
      { offset: top / axisY, color: zenith, opacity: 0.78 },
      { offset: (crestY + axisY) / 2 / axisY, color: colors.day, opacity: 0 },
    ]),
    ...horizonCrossingXs.map(x =>
      buildGlowShape(`afterglow${x}`, { x, y: (3 * crestY + axisY) / 4 }, afterglowRadii, [
        { offset: 0, color: colors.afterglow, opacity: 0.9 },
        { offset: 0.45, color: colors.afterglow, opacity: 0.3 },
        { offset: 1, color: colors.afterglow, opacity: 0 },
      ]),
    ),
    {
      d: buildStarPath(tile),
      stroke: colors.label,
      strokeWidth: 1.4,
      strokeLinecap: 'round',
      strokeOpacity: 0.7,
    },
    {
      d: buildLinePath(samples),
      stroke: colors.label,
      strokeOpacity: 0.45,
      strokeDasharray: [2, 5],
    },
  ];
}

export function buildWaterShapes(tile: SceneTile, themeName: ThemeName): VectorShape[] {
  const colors = TIDE_COLORS[themeName];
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
  const lineStyle = { stroke: colors.curve, strokeLinecap: 'round' } as const;
  return [
    {
      // The outline closes outside the tile, so only the curve is stroked.
      d: `${curvePath}V${2 * height}H${getTileX(curve.startMs, tile)}Z`,
      fill: {
        id: 'water',
        stops: [{ color: colors.surface }, { color: colors.depth }],
        start: { x: 0, y: crestY },
        end: { x: 0, y: height },
      },
      ...lineStyle,
      strokeWidth: 2.5,
    },
    { d: tickPath, ...lineStyle, strokeOpacity: 0.4 },
    { d: midnightPath, ...lineStyle, strokeOpacity: 0.3, strokeDasharray: [3, 5] },
    { d: extremePath, ...lineStyle, strokeWidth: 9 },
  ];
}
