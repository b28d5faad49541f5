import { memo, useMemo } from 'react';
import { ClipPath, Defs, Path, Rect } from 'react-native-svg';
import { useTextScale } from '../../../../../components/common/useTextScale';
import { Diagram } from '../../../../../components/diagrams/Diagram';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';
import { useFigureWidth } from '../../../../../components/frame/useContentWidth';
import type { SkyDay } from '../../../../../domain/celestial/computeSkyDay';
import type { ClockZone } from '../../../../../domain/clockZone';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';
import { BodyMarker, buildDotPath } from '../../shared/BodyMarker';
import { SkyBackdrop } from './SkyBackdrop';
import { buildAxisLabels, buildEventLabels, buildLabelClipPath } from './skyChartLabels';
import {
  AXIS_HEIGHT,
  buildSkyPath,
  CHART_WIDTH,
  createSkyChartScale,
  PLOT_HEIGHT,
  type SkyChartScale,
} from './skyChartScale';

interface SkyChartProps {
  skyDay: SkyDay;
  zone: ClockZone;
  cursor: { timeMs: number; sunAltitudeDeg: number; moonAltitudeDeg: number };
  description: string;
}

/** All that stays the same while the cursor moves. */
const DayPaths = memo(function DayPaths({
  skyDay,
  scale,
  clipId,
}: {
  skyDay: SkyDay;
  scale: SkyChartScale;
  clipId: string;
}) {
  const skyColors = SKY_COLORS[useTheme().name];
  const { sunDay, moonDay } = skyDay;
  const eventPath = sunDay.events
    .map(({ timeMs, altitudeDeg }) =>
      buildDotPath({ x: scale.getX(timeMs), y: scale.getY(altitudeDeg) }, 3.5),
    )
    .join('');
  return (
    <>
      <SkyBackdrop sunDay={sunDay} scale={scale} />
      <Path
        d={buildSkyPath(scale, moonDay.path)}
        fill="none"
        stroke={skyColors.moonHighlight}
        strokeOpacity={0.75}
        strokeWidth={1.5}
        strokeDasharray="0.5 4.5"
        strokeLinecap="round"
        clipPath={`url(#${clipId})`}
      />
      <Path
        d={buildSkyPath(scale, sunDay.path)}
        fill="none"
        stroke={skyColors.sun}
        strokeWidth={2.5}
      />
      <Path d={eventPath} fill={skyColors.night} stroke={skyColors.sun} strokeWidth={2} />
    </>
  );
});

/** The altitudes of the Sun and Moon through one day, over the bands of twilight. */
export function SkyChart({ skyDay, zone, cursor, description }: SkyChartProps) {
  const { name: themeName, colors } = useTheme();
  const skyColors = SKY_COLORS[themeName];
  const displayWidth = useFigureWidth();
  const textScale = useTextScale();
  const clipId = useSvgId();
  const { range, sunDay, moonDay } = skyDay;
  const scale = useMemo(
    () => createSkyChartScale(range, [...sunDay.path, ...moonDay.path]),
    [range, sunDay, moonDay],
  );
  const { labels, clipPath } = useMemo(() => {
    const eventLabels = buildEventLabels(skyDay, zone, scale, skyColors.label, textScale);
    return {
      labels: [...buildAxisLabels(skyDay, zone, scale, colors.onSlateMuted), ...eventLabels],
      clipPath: buildLabelClipPath(eventLabels, textScale),
    };
  }, [skyDay, zone, scale, colors, skyColors, textScale]);
  const cursorX = scale.getX(cursor.timeMs);

  return (
    <Diagram
      width={CHART_WIDTH}
      height={PLOT_HEIGHT + AXIS_HEIGHT}
      displayWidth={displayWidth}
      description={description}
      labels={labels}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={clipPath} />
        </ClipPath>
      </Defs>
      <DayPaths skyDay={skyDay} scale={scale} clipId={clipId} />
      <Path
        d={`M${cursorX} 0V${PLOT_HEIGHT}`}
        clipPath={`url(#${clipId})`}
        stroke={colors.accent}
        strokeWidth={1.25}
      />
      <BodyMarker body="moon" center={{ x: cursorX, y: scale.getY(cursor.moonAltitudeDeg) }} />
      <BodyMarker body="sun" center={{ x: cursorX, y: scale.getY(cursor.sunAltitudeDeg) }} />
      <Rect y={PLOT_HEIGHT} width={CHART_WIDTH} height={AXIS_HEIGHT + 1} fill={colors.slate} />
    </Diagram>
  );
}
