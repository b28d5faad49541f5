import { memo } from 'react';
import { Defs, Line, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';
import { createRange, groupItems } from '../../../../../domain/arrays';
import type { SunDay } from '../../../../../domain/celestial/computeSunDay';
import { createSeededRandom } from '../../../../../domain/random';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';
import { buildDotPath } from '../../shared/BodyMarker';
import { CHART_WIDTH, PLOT_HEIGHT, type SkyChartScale } from './skyChartScale';

/** Keeps a seam from showing between two bands. */
const BAND_OVERLAP = 0.5;
const STAR_COUNT = 90;
const AFTERGLOW_WIDTH = 110;
const AFTERGLOW_HEIGHT = 56;

const random = createSeededRandom(57);
const STARS = createRange(STAR_COUNT).map(() => ({
  x: random() * CHART_WIDTH,
  heightFraction: random(),
  radius: 0.35 + 0.6 * random(),
}));

function buildBandPath({ startX, endX }: { startX: number; endX: number }): string {
  return `M${startX - BAND_OVERLAP} 0V${PLOT_HEIGHT}H${endX + BAND_OVERLAP}V0Z`;
}

/** The bands of day, twilight and night, with the sea below the horizon, as SVG elements. */
export const SkyBackdrop = memo(function SkyBackdrop({
  sunDay,
  scale,
}: {
  sunDay: SunDay;
  scale: SkyChartScale;
}) {
  const colors = SKY_COLORS[useTheme().name];
  const daylightId = useSvgId();
  const afterglowId = useSvgId();
  const horizonY = scale.getY(0);
  const bands = sunDay.lightPeriods.map(({ level, startMs, endMs }) => ({
    level,
    startX: scale.getX(startMs),
    endX: scale.getX(endMs),
  }));
  const darkBands = bands.filter(({ level }) => level !== 'day' && level !== 'civil');
  const visibleStars = STARS.filter(({ x }) =>
    darkBands.some(({ startX, endX }) => x >= startX && x < endX),
  );
  const crossings = sunDay.events.filter(({ kind }) => kind !== 'meridianPassage');

  return (
    <>
      <Defs>
        <LinearGradient id={daylightId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.15} stopColor={colors.day} />
          <Stop offset={horizonY / PLOT_HEIGHT} stopColor={colors.dayHorizon} />
          <Stop offset={(horizonY + 1) / PLOT_HEIGHT} stopColor={colors.day} />
        </LinearGradient>
        <RadialGradient id={afterglowId}>
          <Stop offset={0} stopColor={colors.afterglow} stopOpacity={0.95} />
          <Stop offset={0.4} stopColor={colors.afterglow} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors.afterglow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {[...groupItems(bands, band => band.level)].map(([level, levelBands]) => (
        <Path
          key={level}
          d={levelBands.map(buildBandPath).join('')}
          fill={level === 'day' ? `url(#${daylightId})` : colors[level]}
        />
      ))}
      <Path
        d={visibleStars
          .map(({ x, heightFraction, radius }) =>
            buildDotPath({ x, y: heightFraction * horizonY }, radius),
          )
          .join('')}
        fill={colors.label}
        fillOpacity={0.75}
      />
      {crossings.map(({ timeMs }) => (
        <Rect
          key={timeMs}
          x={scale.getX(timeMs) - AFTERGLOW_WIDTH / 2}
          y={horizonY - AFTERGLOW_HEIGHT}
          width={AFTERGLOW_WIDTH}
          height={2 * AFTERGLOW_HEIGHT}
          fill={`url(#${afterglowId})`}
        />
      ))}
      <Rect
        y={horizonY}
        width={CHART_WIDTH}
        height={PLOT_HEIGHT - horizonY}
        fill={colors.sea}
        opacity={0.6}
      />
      <Line
        x2={CHART_WIDTH}
        y1={horizonY}
        y2={horizonY}
        stroke={colors.label}
        strokeOpacity={0.5}
      />
    </>
  );
});
