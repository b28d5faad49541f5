import { Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { basemap } from '../../../../catalog/basemap';
import { AppText } from '../../../../components/common/AppText';
import {
  areLabelsOverlapping,
  LABEL_LINE_SPACING,
  type SizedLabel,
} from '../../../../components/diagrams/layOutLabels';
import { NM_PER_DEGREE } from '../../../../domain/geodesy/angles';
import type { Position } from '../../../../domain/geodesy/position';
import { computeOffsetNm } from '../../../../domain/radar/computeOffsetNm';
import type { MapLabel } from '../../../../map/basemap/mapLabel';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { usePlaceLabels } from '../../../shared/map/usePlaceLabels';
import { useRadarSelector } from '../useRadar';
import { recordChart } from './recordChart';
import {
  computeCornerDistance,
  createViewProjection,
  isInsideCanvas,
  type ScopeView,
} from './scopeView';

const LABEL_SIZE = { width: 90, fontSize: 11 };
const LABEL_LINE_HEIGHT = LABEL_SIZE.fontSize * LABEL_LINE_SPACING;

/** Rounds `position` to a point of the canvas. */
function roundPosition({ lat, lon }: Position, unitsPerNm: number): Position {
  const unitsPerDeg = unitsPerNm * NM_PER_DEGREE;
  return {
    lat: Math.round(lat * unitsPerDeg) / unitsPerDeg,
    lon: Math.round(lon * unitsPerDeg) / unitsPerDeg,
  };
}

/** Names the ports and islands on the canvas. A name gives way to an earlier one that it overlaps. */
function layOutPlaceLabels(
  places: MapLabel[],
  origin: Position,
  view: ScopeView,
  color: string,
): SizedLabel[] {
  const projection = createViewProjection(view);
  const radiusDeg = computeCornerDistance(view) / view.unitsPerNm / NM_PER_DEGREE;
  const minLat = origin.lat - radiusDeg;
  const maxLat = origin.lat + radiusDeg;
  const labels: SizedLabel[] = [];
  for (const place of places.filter(({ lat }) => lat >= minLat && lat <= maxLat)) {
    if (place.kind === 'land' || place.kind === 'water') continue;
    const point = projection.getPoint(computeOffsetNm(origin, place));
    if (!isInsideCanvas(point, view, LABEL_SIZE.width / 2)) continue;
    const label = { ...point, ...LABEL_SIZE, text: place.text, color };
    if (!labels.some(other => areLabelsOverlapping(other, label))) labels.push(label);
  }
  return labels;
}

/** The sea, the coast and the places. They are redrawn only when they move by a whole point. */
export function ChartLayer({ view }: { view: ScopeView }) {
  const colors = RADAR_COLORS[useTheme().name];
  const places = usePlaceLabels();
  const origin = useRadarSelector(
    ({ ownPosition: { position } }) => position && roundPosition(position, view.unitsPerNm),
  );
  const labels = origin ? layOutPlaceLabels(places, origin, view, colors.placeName) : [];

  return (
    <>
      <SkiaPictureView
        picture={recordChart(Skia, { basemap, origin, view, colors })}
        style={StyleSheet.absoluteFill}
      />
      {labels.map(({ x, y, text, color }, index) => (
        <AppText
          key={index}
          allowFontScaling={false}
          weight="regular"
          isCentered
          style={[styles.label, { left: x, top: y, color }]}
        >
          {text}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    ...LABEL_SIZE,
    position: 'absolute',
    marginLeft: -LABEL_SIZE.width / 2,
    marginTop: -LABEL_LINE_HEIGHT / 2,
    lineHeight: LABEL_LINE_HEIGHT,
  },
});
