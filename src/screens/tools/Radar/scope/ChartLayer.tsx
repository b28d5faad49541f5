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
import { useRadarSelector } from '../useRadar';
import { formatPoint } from './buildTargetLayers';
import { createViewProjection, isInsideCanvas, type ScopeView } from './scopeView';

/** The coast's paths are rebuilt when own ship has moved this many points, and shifted until then. */
const ORIGIN_STEP = 48;
const LABEL_STYLE = { width: 90, fontSize: 11, weight: 'regular' } as const;

/** The centre of the extracted coast, with its offset from own ship on a north-up canvas. */
interface ChartOrigin extends Position {
  shiftX: number;
  shiftY: number;
}

function locateOrigin(position: Position, unitsPerNm: number): ChartOrigin {
  const stepDeg = ORIGIN_STEP / unitsPerNm / NM_PER_DEGREE;
  const lat = Math.round(position.lat / stepDeg) * stepDeg;
  const lon = Math.round(position.lon / stepDeg) * stepDeg;
  const { east, north } = computeOffsetNm(position, { lat, lon });
  return {
    lat,
    lon,
    shiftX: Math.round(east * unitsPerNm),
    shiftY: Math.round(-north * unitsPerNm),
  };
}

function computeCornerDistance({ width, height, centerX, centerY }: ScopeView): number {
  return Math.hypot(Math.max(centerX, width - centerX), Math.max(centerY, height - centerY));
}

/** Names the ports and islands on the canvas. A name gives way to an earlier one that it overlaps. */
function layOutPlaceLabels(
  places: MapLabel[],
  origin: ChartOrigin,
  view: ScopeView,
  color: string,
): SizedLabel[] {
  const { unitsPerNm } = view;
  const projection = createViewProjection(view);
  const shiftNm = { east: origin.shiftX / unitsPerNm, north: -origin.shiftY / unitsPerNm };
  const radiusDeg = (computeCornerDistance(view) + ORIGIN_STEP) / unitsPerNm / NM_PER_DEGREE;
  const labels: SizedLabel[] = [];
  for (const place of places) {
    if (Math.abs(place.lat - origin.lat) > radiusDeg) continue;
    if (place.kind === 'land' || place.kind === 'water') continue;
    const point = projection.getPoint(addVectors(shiftNm, computeOffsetNm(origin, place)));
    if (!isInsideCanvas(point, view, LABEL_STYLE.width / 2)) continue;
    const label = { ...point, ...LABEL_STYLE, text: place.text, color };
    if (!labels.some(other => areLabelsOverlapping(other, label))) labels.push(label);
  }
  return labels;
}

/** The land around a position, which is drawn at the origin. */
function Coast(props: Position & { radius: number; unitsPerNm: number }) {
  const { lat, lon, radius, unitsPerNm } = props;
  const colors = RADAR_COLORS[useTheme().name];
  const coast = extractCoast(basemap, { lat, lon }, radius / unitsPerNm);
  const formatOffset = ({ east, north }: PlaneVector) =>
    formatPoint({ x: east * unitsPerNm, y: -north * unitsPerNm });
  const buildPath = (lines: PlaneVector[][]) =>
    lines.map(line => `M${line.map(formatOffset).join('L')}`).join('');
  const coastline = buildPath(coast.coastlines);
  return (
    <>
      <Path d={coastline} stroke={colors.ring} strokeWidth={9} strokeOpacity={0.14} />
      <Path d={buildPath(coast.landRings)} fill={colors.land} fillRule="evenodd" />
      <Path d={buildPath(coast.isletRings)} fill={colors.land} />
      <Path d={coastline} stroke={colors.coast} strokeWidth={0.9} />
    </>
  );
}

/** The sea and the coast. They are redrawn only when they move by a whole point. */
export function ChartLayer({ view }: { view: ScopeView }) {
  const { width, height, centerX, centerY, unitsPerNm, upBearingDeg } = view;
  const colors = RADAR_COLORS[useTheme().name];
  const gradientId = useSvgId();
  const places = usePlaceLabels();
  const origin = useRadarSelector(
    ({ ownPosition: { position } }) => position && locateOrigin(position, unitsPerNm),
  );
  const cornerDistance = computeCornerDistance(view);

  return (
    <Diagram
      width={width}
      height={height}
      displayWidth={width}
      labels={origin ? layOutPlaceLabels(places, origin, view, colors.placeName) : undefined}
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
      {origin && (
        <G
          fill="none"
          strokeLinejoin="round"
          transform={`translate(${centerX} ${centerY}) rotate(${-upBearingDeg}) translate(${origin.shiftX} ${origin.shiftY})`}
        >
          <Coast
            lat={origin.lat}
            lon={origin.lon}
            radius={cornerDistance + ORIGIN_STEP}
            unitsPerNm={unitsPerNm}
          />
        </G>
      )}
    </Diagram>
  );
}
