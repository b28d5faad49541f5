import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { basemap } from '../../../../catalog/basemap';
import { Diagram } from '../../../../components/diagrams/Diagram';
import {
  areLabelsOverlapping,
  type SizedLabel,
} from '../../../../components/diagrams/layOutLabels';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import { NM_PER_DEGREE } from '../../../../domain/geodesy/angles';
import type { Position } from '../../../../domain/geodesy/position';
import { computeOffsetNm } from '../../../../domain/radar/computeOffsetNm';
import { extractCoast } from '../../../../domain/radar/extractCoast';
import { addVectors, type PlaneVector } from '../../../../domain/radar/planeVector';
import type { MapLabel } from '../../../../map/basemap/mapLabel';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { usePlaceLabels } from '../../../shared/map/usePlaceLabels';
import { formatPoint } from './buildTargetLayers';
import { createViewProjection, isInsideCanvas, type ScopeView } from './scopeView';

/** The coast's paths are rebuilt when own ship has moved this many points, and shifted until then. */
const ORIGIN_STEP = 48;
const LABEL_STYLE = { width: 90, fontSize: 11, weight: 'regular' } as const;

interface ChartProps extends ScopeView {
  /** The origin of the coast's paths. Null without own position. */
  originLat: number | null;
  originLon: number | null;
  /** The origin's offset from own ship on a north-up canvas. */
  shiftX: number;
  shiftY: number;
}

function buildCoastPaths(origin: Position, radiusNm: number, unitsPerNm: number) {
  const { landRings, isletRings, coastlines } = extractCoast(basemap, origin, radiusNm);
  const formatOffset = ({ east, north }: PlaneVector) =>
    formatPoint({ x: east * unitsPerNm, y: -north * unitsPerNm });
  const buildPath = (lines: PlaneVector[][]) =>
    lines.map(line => `M${line.map(formatOffset).join('L')}`).join('');
  return {
    land: buildPath(landRings),
    islets: buildPath(isletRings),
    coastline: buildPath(coastlines),
  };
}

/** Names the ports and islands on the canvas. A name gives way to an earlier one that it overlaps. */
function layOutPlaceLabels(places: MapLabel[], chart: ChartProps, color: string): SizedLabel[] {
  const { originLat: lat, originLon: lon, shiftX, shiftY, unitsPerNm } = chart;
  if (lat === null || lon === null) return [];
  const projection = createViewProjection(chart);
  const shiftNm = { east: shiftX / unitsPerNm, north: -shiftY / unitsPerNm };
  const labels: SizedLabel[] = [];
  for (const place of places) {
    if (place.kind === 'land' || place.kind === 'water') continue;
    const point = projection.getPoint(addVectors(shiftNm, computeOffsetNm({ lat, lon }, place)));
    if (!isInsideCanvas(point, chart, LABEL_STYLE.width / 2)) continue;
    const label = { ...point, ...LABEL_STYLE, text: place.text, color };
    if (!labels.some(other => areLabelsOverlapping(other, label))) labels.push(label);
  }
  return labels;
}

const Chart = memo(function Chart(props: ChartProps) {
  const { originLat, originLon, shiftX, shiftY } = props;
  const { width, height, centerX, centerY, unitsPerNm, upBearingDeg } = props;
  const colors = RADAR_COLORS[useTheme().name];
  const gradientId = useSvgId();
  const labels = layOutPlaceLabels(usePlaceLabels(), props, colors.placeName);
  const cornerDistance = Math.hypot(
    Math.max(centerX, width - centerX),
    Math.max(centerY, height - centerY),
  );
  const radiusNm = (cornerDistance + ORIGIN_STEP) / unitsPerNm;
  const paths = useMemo(
    () =>
      originLat === null || originLon === null
        ? null
        : buildCoastPaths({ lat: originLat, lon: originLon }, radiusNm, unitsPerNm),
    [originLat, originLon, radiusNm, unitsPerNm],
  );

  return (
    <Diagram
      width={width}
      height={height}
      labels={labels}
      isTextSizeFixed
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={centerX}
          cy={centerY}
          r={cornerDistance}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colors.sea} />
          <Stop offset={0.8} stopColor={colors.deepSea} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {paths && (
        <G
          fill="none"
          strokeLinejoin="round"
          transform={`translate(${centerX} ${centerY}) rotate(${-upBearingDeg}) translate(${shiftX} ${shiftY})`}
        >
          <Path d={paths.coastline} stroke={colors.ring} strokeWidth={9} strokeOpacity={0.14} />
          <Path d={paths.land} fill={colors.land} fillRule="evenodd" />
          <Path d={paths.islets} fill={colors.land} />
          <Path d={paths.coastline} stroke={colors.coast} strokeWidth={0.9} />
        </G>
      )}
    </Diagram>
  );
});

/** The sea and the coast. They are redrawn only when they move by a whole point. */
export function ChartLayer({ view, position }: { view: ScopeView; position: Position | null }) {
  if (!position) return <Chart {...view} originLat={null} originLon={null} shiftX={0} shiftY={0} />;
  const stepDeg = ORIGIN_STEP / view.unitsPerNm / NM_PER_DEGREE;
  const lat = Math.round(position.lat / stepDeg) * stepDeg;
  const lon = Math.round(position.lon / stepDeg) * stepDeg;
  const { east, north } = computeOffsetNm(position, { lat, lon });
  return (
    <Chart
      {...view}
      originLat={lat}
      originLon={lon}
      shiftX={Math.round(east * view.unitsPerNm)}
      shiftY={Math.round(-north * view.unitsPerNm)}
    />
  );
}
