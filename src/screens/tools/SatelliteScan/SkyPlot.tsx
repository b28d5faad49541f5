import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, G, Path, RadialGradient, Stop, Text } from 'react-native-svg';
import { useTextScale } from '../../../components/common/useTextScale';
import { Diagram } from '../../../components/diagrams/Diagram';
import type { Point } from '../../../components/diagrams/polarGeometry';
import { useSvgId } from '../../../components/diagrams/useSvgId';
import { SCOPE_CENTER, SCOPE_RADIUS, SCOPE_SIZE } from '../../../components/radar/radarProjection';
import { ScopeGrid } from '../../../components/radar/ScopeGrid';
import { getItemAt, groupItems } from '../../../domain/arrays';
import type { Satellite } from '../../../domain/satellites/satellite';
import { getConstellationColor } from '../../../styles/constellationColors';
import { useTheme } from '../../../styles/theme';
import { FONT_FAMILIES } from '../../../styles/typography';
import { SatelliteMarkers } from './SatelliteMarker';
import { findRingLabelPoint, getSkyPoint } from './skyGeometry';

const RING_ELEVATIONS_DEG = [30, 60];
const FONT_SIZE = 9;
const NAME_GAP = 8;
const HALO_DIAMETER = 22;
/** Half the width of a ring's label plus half that of a satellite's name, with a gap. */
const LABEL_CLEARANCE_EM = 2.4;

type PlottedSatellite = Satellite & Point;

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
}

/** The sky as on a chart: north up, east to the right, and the horizon at the rim. */
export const SkyPlot = memo(function SkyPlot({ satellites }: { satellites: readonly Satellite[] }) {
  const { t } = useTranslation('satellites');
  const { colors } = useTheme();
  const fontSize = FONT_SIZE * useTextScale();
  const plottedSatellites = satellites.flatMap(satellite =>
    satellite.lookAngles ? { ...satellite, ...getSkyPoint(satellite.lookAngles) } : [],
  );
  const groups = groupItems(plottedSatellites, item => `${item.constellation}:${item.status}`);
  // A predicted satellite has only its catalogue name, which is too long.
  const namedSatellites = plottedSatellites.filter(({ status }) => status !== 'predicted');
  const obstacles = [
    ...plottedSatellites,
    ...namedSatellites.map(({ x, y }) => ({ x, y: y + NAME_GAP + fontSize / 2 })),
  ];
  return (
    <Diagram
      width={SCOPE_SIZE}
      height={SCOPE_SIZE}
      description={t('skyDescription', { satelliteCount: satellites.length })}
    >
      <SkyDome />
      <ScopeGrid ringCount={RING_ELEVATIONS_DEG.length + 1} />
      {Array.from(groups, ([key, group]) => (
        <SatelliteGroup key={key} satellites={group} />
      ))}
      <G fontFamily={FONT_FAMILIES.regular} fontSize={fontSize} textAnchor="middle">
        {RING_ELEVATIONS_DEG.map(elevationDeg => {
          const { x, y } = findRingLabelPoint(
            elevationDeg,
            obstacles,
            LABEL_CLEARANCE_EM * fontSize,
          );
          return (
            <Text key={elevationDeg} x={x} y={y + fontSize / 3} fill={colors.muted}>
              {`${elevationDeg}°`}
            </Text>
          );
        })}
        {namedSatellites.map(({ id, name, x, y }) => (
          <Text key={id} x={x} y={y + NAME_GAP + fontSize} fill={colors.text}>
            {name}
          </Text>
        ))}
      </G>
    </Diagram>
  );
});
