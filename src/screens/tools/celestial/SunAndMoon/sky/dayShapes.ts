import {
  buildGlowShape,
  buildRectPath,
  type Gradient,
  type VectorShape,
} from '../../../../../components/diagrams/vectorShape';
import { createRange, groupItems } from '../../../../../domain/arrays';
import type { SkyDay } from '../../../../../domain/celestial/computeSkyDay';
import type { SunDay } from '../../../../../domain/celestial/computeSunDay';
import { createSeededRandom } from '../../../../../domain/random';
import type { ThemeName } from '../../../../../styles/colors';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { buildDotPath } from '../../shared/bodyShapes';
import { buildSkyPath, CHART_WIDTH, PLOT_HEIGHT, type SkyChartScale } from './skyChartScale';

/** Keeps a seam from showing between two bands. */
const BAND_OVERLAP = 0.5;
const STAR_COUNT = 90;
const AFTERGLOW_RADII = { x: 55, y: 56 };

const random = createSeededRandom(57);
const STARS = createRange(STAR_COUNT).map(() => ({
  x: random() * CHART_WIDTH,
  heightFraction: random(),
  radius: 0.35 + 0.6 * random(),
}));

function buildBandPath({ startX, endX }: { startX: number; endX: number }): string {
  return `M${startX - BAND_OVERLAP} 0V${PLOT_HEIGHT}H${endX + BAND_OVERLAP}V0Z`;
}

/** Returns the bands of day, twilight and night, with the sea below the horizon. */
function buildBackdropShapes(
  sunDay: SunDay,
  scale: SkyChartScale,
  themeName: ThemeName,
): VectorShape[] {
  const colors = SKY_COLORS[themeName];
  const horizonY = scale.getY(0);
  // The first and the last band also fill the margins beside the time axis.
  const bands = sunDay.lightPeriods.map(({ level, startMs, endMs }, index, periods) => ({
    level,
    startX: index === 0 ? 0 : scale.getX(startMs),
    endX: index === periods.length - 1 ? CHART_WIDTH : scale.getX(endMs),
  }));
  const darkBands = bands.filter(({ level }) => level !== 'day' && level !== 'civil');
  const visibleStars = STARS.filter(({ x }) =>
    darkBands.some(({ startX, endX }) => x >= startX && x < endX),
  );
  const crossings = sunDay.events.filter(({ kind }) => kind !== 'meridianPassage');
  const daylight: Gradient = {
    id: 'daylight',
    stops: [
      { offset: 0.15, color: colors.day },
      { offset: horizonY / PLOT_HEIGHT, color: colors.dayHorizon },
      { offset: (horizonY + 1) / PLOT_HEIGHT, color: colors.day },
    ],
    start: { x: 0, y: 0 },
    end: { x: 0, y: PLOT_HEIGHT },
  };

  return [
    ...[...groupItems(bands, band => band.level)].map(([level, levelBands]) => ({
      d: levelBands.map(buildBandPath).join(''),
      fill: level === 'day' ? daylight : colors[level],
    })),
    {
      d: visibleStars
        .map(({ x, heightFraction, radius }) =>
          buildDotPath({ x, y: heightFraction * horizonY }, radius),
        )
        .join(''),
      fill: colors.label,
      fillOpacity: 0.75,
    },
    ...crossings.map(({ timeMs }) =>
      buildGlowShape(
        `afterglow${timeMs}`,
        { x: scale.getX(timeMs), y: horizonY },
        AFTERGLOW_RADII,
        [
          { offset: 0, color: colors.afterglow, opacity: 0.95 },
          { offset: 0.4, color: colors.afterglow, opacity: 0.35 },
          { offset: 1, color: colors.afterglow, opacity: 0 },
        ],
      ),
    ),
    {
      d: buildRectPath({ x: 0, y: horizonY, width: CHART_WIDTH, height: PLOT_HEIGHT - horizonY }),
      fill: colors.sea,
      fillOpacity: 0.6,
    },
    { d: `M0 ${horizonY}H${CHART_WIDTH}`, stroke: colors.label, strokeOpacity: 0.5 },
  ];
}

/** Returns all that stays the same while the cursor moves. The Moon's path shows only in `clipPath`. */
export function buildDayShapes(
  { sunDay, moonDay }: SkyDay,
  scale: SkyChartScale,
  clipPath: string,
  themeName: ThemeName,
): VectorShape[] {
  const colors = SKY_COLORS[themeName];
  const moonPath: VectorShape = {
    d: buildSkyPath(scale, moonDay.path),
    stroke: colors.moonHighlight,
    strokeOpacity: 0.75,
    strokeWidth: 1.5,
    strokeDasharray: [0.5, 4.5],
    strokeLinecap: 'round',
  };
  const eventPath = sunDay.events
    .map(({ timeMs, altitudeDeg }) =>
      buildDotPath({ x: scale.getX(timeMs), y: scale.getY(altitudeDeg) }, 3.5),
    )
    .join('');
  return [
    ...buildBackdropShapes(sunDay, scale, themeName),
    { clipPath, shapes: [moonPath] },
    { d: buildSkyPath(scale, sunDay.path), stroke: colors.sun, strokeWidth: 2.5 },
    { d: eventPath, fill: colors.night, stroke: colors.sun, strokeWidth: 2 },
  ];
}
