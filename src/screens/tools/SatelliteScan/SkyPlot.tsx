import { lruMemoize } from '@reduxjs/toolkit';
import { memo, useMemo } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { useTextScale } from '../../../components/common/useTextScale';
import { Diagram } from '../../../components/diagrams/Diagram';
import type { Point } from '../../../components/diagrams/polarGeometry';
import { useSvgId } from '../../../components/diagrams/useSvgId';
import { SCOPE_CENTER, SCOPE_RADIUS, SCOPE_SIZE } from '../../../components/radar/radarProjection';
import { ScopeGrid } from '../../../components/radar/ScopeGrid';
import { getItemAt, groupItems } from '../../../domain/arrays';
import { isSameSky, type Satellite } from '../../../domain/satellites/satellite';
import { useTranslation } from '../../../i18n/useTranslation';
import { getConstellationColor } from '../../../styles/constellationColors';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';
import type { PlotFrame } from '../shared/ScopePicture';
import { SatelliteMarkers } from './SatelliteMarker';
import { getSkyPoint, HALO_DIAMETER, layOutSkyLabels, RING_ELEVATIONS_DEG } from './skyGeometry';

const FONT_SIZE = 10;

type PlottedSatellite = Satellite & Point;

type SkyMarks = Parameters<typeof layOutSkyLabels>[0];

function areMarksEqual(first: SkyMarks, second: SkyMarks): boolean {
  return (
    first.length === second.length &&
    first.every((mark, index) => shallowEqual(mark, second[index]))
  );
}

/** A change of status moves no label. */
const getLabelLayout = lruMemoize(
  ({ marks, fontSize }: { marks: SkyMarks; fontSize: number }) => layOutSkyLabels(marks, fontSize),
  (first, second) => first.fontSize === second.fontSize && areMarksEqual(first.marks, second.marks),
);

/** A glow that is brightest at the zenith. */
function SkyDome() {
  const gradientId = useSvgId();
  const { primary } = useTheme().colors;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={primary} stopOpacity={0.4} />
          <Stop offset={1} stopColor={primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={SCOPE_CENTER.x}
        cy={SCOPE_CENTER.y}
        r={SCOPE_RADIUS}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

/** `satellites` share a constellation and a status. Those used in the fix have a halo. */
const SatelliteGroup = memo(
  function SatelliteGroup({ satellites }: { satellites: PlottedSatellite[] }) {
    const { constellation, status } = getItemAt(satellites, 0);
    const color = getConstellationColor(constellation, useTheme().name);
    return (
      <>
        {status === 'used' && (
          <Path
            d={satellites.map(({ x, y }) => `M${x} ${y}h0.01`).join('')}
            stroke={color}
            strokeOpacity={0.16}
            strokeWidth={HALO_DIAMETER}
            strokeLinecap="round"
          />
        )}
        <SatelliteMarkers constellation={constellation} status={status} points={satellites} />
      </>
    );
  },
  (previous, next) => isSameSky(previous.satellites, next.satellites),
);

interface SkyPlotProps extends PlotFrame {
  satellites: readonly Satellite[];
}

/** The sky as on a chart: north up, east to the right, and the horizon at the rim. */
export function SkyPlot({ satellites, size, minFontSize }: SkyPlotProps) {
  const { t } = useTranslation('satellites');
  const { colors, name: themeName } = useTheme();
  const fontSize = Math.max(minFontSize, FONT_SIZE * useTextScale());
  const plottedSatellites = satellites.flatMap(satellite =>
    satellite.lookAngles ? { ...satellite, ...getSkyPoint(satellite.lookAngles) } : [],
  );
  const groups = groupItems(plottedSatellites, item => `${item.constellation}:${item.status}`);
  const { ringLabels, nameLabels } = getLabelLayout({
    // A predicted satellite has only its catalogue name, which is too long.
    marks: plottedSatellites.map(({ x, y, name, status }) => ({
      x,
      y,
      name: status === 'predicted' ? null : name,
    })),
    fontSize,
  });
  const labels = useMemo(() => {
    const createLabels = (texts: typeof ringLabels, color: string) =>
      texts.map(({ x, y, text }) => ({ x, y, text, color, fontSize, weight: 'regular' }) as const);
    return [...createLabels(ringLabels, colors.muted), ...createLabels(nameLabels, colors.text)];
  }, [colors, fontSize, nameLabels, ringLabels]);
  return (
    <Diagram
      width={SCOPE_SIZE}
      height={SCOPE_SIZE}
      displayWidth={size}
      description={t('skyDescription', { satelliteCount: satellites.length })}
      labels={labels}
      isTextSizeFixed
    >
      <SkyDome />
      <ScopeGrid ringCount={RING_ELEVATIONS_DEG.length + 1} minFontSize={minFontSize} />
      <Path
        d={ringLabels.map(({ x, y }) => `M${x - fontSize / 2} ${y}h${fontSize}`).join('')}
        stroke={RADAR_COLORS[themeName].scope}
        strokeWidth={fontSize + 2}
        strokeLinecap="round"
      />
      {Array.from(groups, ([key, group]) => (
        <SatelliteGroup key={key} satellites={group} />
      ))}
    </Diagram>
  );
}
