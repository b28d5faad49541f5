import { useMemo } from 'react';
import { useTextScale } from '../../../../../components/common/useTextScale';
import { Diagram } from '../../../../../components/diagrams/Diagram';
import { ShapeCanvas } from '../../../../../components/diagrams/ShapeCanvas';
import { buildRectPath } from '../../../../../components/diagrams/vectorShape';
import { useFigureWidth } from '../../../../../components/frame/useContentWidth';
import type { SkyDay } from '../../../../../domain/celestial/computeSkyDay';
import type { ClockZone } from '../../../../../domain/clockZone';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';
import { buildBodyShapes } from '../../shared/bodyShapes';
import { buildDayShapes } from './dayShapes';
import { buildAxisLabels, buildEventLabels, buildLabelClipPath } from './skyChartLabels';
import { AXIS_HEIGHT, CHART_WIDTH, createSkyChartScale, PLOT_HEIGHT } from './skyChartScale';

const AXIS_PATH = buildRectPath({
  x: 0,
  y: PLOT_HEIGHT,
  width: CHART_WIDTH,
  height: AXIS_HEIGHT + 1,
});

interface SkyChartProps {
  skyDay: SkyDay;
  zone: ClockZone;
  cursor: { timeMs: number; sunAltitudeDeg: number; moonAltitudeDeg: number };
  description: string;
}

/** The altitudes of the Sun and Moon through one day, over the bands of twilight. */
export function SkyChart({ skyDay, zone, cursor, description }: SkyChartProps) {
  const { name: themeName, colors } = useTheme();
  const skyColors = SKY_COLORS[themeName];
  const displayWidth = useFigureWidth();
  const textScale = useTextScale();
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
  const dayShapes = useMemo(
    () => buildDayShapes(skyDay, scale, clipPath, themeName),
    [skyDay, scale, clipPath, themeName],
  );
  const x = scale.getX(cursor.timeMs);
  const cursorShapes = [
    {
      clipPath,
      shapes: [{ d: `M${x} 0V${PLOT_HEIGHT}`, stroke: colors.accent, strokeWidth: 1.25 }],
    },
    ...buildBodyShapes('moon', { x, y: scale.getY(cursor.moonAltitudeDeg) }, themeName),
    ...buildBodyShapes('sun', { x, y: scale.getY(cursor.sunAltitudeDeg) }, themeName),
    { d: AXIS_PATH, fill: colors.slate },
  ];

  return (
    <Diagram
      width={CHART_WIDTH}
      height={PLOT_HEIGHT + AXIS_HEIGHT}
      displayWidth={displayWidth}
      description={description}
      labels={labels}
      renderCanvas={canvasScale => (
        <ShapeCanvas backdropShapes={dayShapes} shapes={cursorShapes} scale={canvasScale} />
      )}
    />
  );
}
