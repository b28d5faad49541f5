import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { getPolarPoint, listBearingsDeg } from '../../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../../components/diagrams/ShapeCanvas';
import { ORIGIN, type VectorShape } from '../../../../components/diagrams/vectorShape';
import { usePane } from '../../../../components/frame/pane';
import { layOutSectorArcs } from '../../../../components/lights/sectorArcs';
import { toDegrees } from '../../../../domain/geodesy/angles';
import { isBearingInArc, type Light } from '../../../../domain/lights/light';
import { padNumber } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../styles/theme';
import { useBearingDeg, useBearingSelector, type BearingStore } from './bearingStore';
import {
  DIAL_CENTER,
  DIAL_SIZE,
  FACE_RADIUS,
  listArcShapes,
  listFaceShapes,
  listObserverShapes,
} from './dialShapes';
import { useImmediateDrag } from './useDrag';

const PANE_WIDTH_FRACTION = 0.37;
/** In points. */
const MAX_SIZE = 230;
/** The readout beside the dial, with the sheet's padding. */
const MIN_REMAINING_WIDTH = 212;
/** In units of `DIAL_SIZE`: 11 points on a phone. */
const LABEL_FONT_SIZE = 18;
const MIN_LABEL_FONT_SIZE = 10;
const MAX_LABEL_FONT_SIZE = 13;
/** In ems. */
const LABEL_SIZE = { width: 2.2, height: 1.4 };

interface SectorViewProps {
  lights: readonly Light[];
  bearingStore: BearingStore;
}

/** Stands upright at the edge of the face, because a rotated 090 reads as 060. */
function ScaleLabel({ bearingDeg, scale }: { bearingDeg: number; scale: number }) {
  const fontSize = Math.max(
    MIN_LABEL_FONT_SIZE,
    Math.min(LABEL_FONT_SIZE * scale, MAX_LABEL_FONT_SIZE),
  );
  const width = LABEL_SIZE.width * fontSize;
  const lineHeight = LABEL_SIZE.height * fontSize;
  const edge = getPolarPoint(DIAL_CENTER, FACE_RADIUS, bearingDeg);
  const direction = getPolarPoint(ORIGIN, 1, bearingDeg);
  const left = edge.x * scale + ((direction.x - 1) * width) / 2;
  const top = edge.y * scale + ((direction.y - 1) * lineHeight) / 2;
  return (
    <AppText
      allowFontScaling={false}
      color="onSlateMuted"
      isCentered
      style={[styles.label, { left, top, width, fontSize, lineHeight }]}
    >
      {padNumber(bearingDeg, 3)}
    </AppText>
  );
}

interface DialCanvasProps {
  bearingStore: BearingStore;
  backdropShapes: VectorShape[];
  scale: number;
}

function DialCanvas({ bearingStore, backdropShapes, scale }: DialCanvasProps) {
  const shapes = listObserverShapes(useBearingDeg(bearingStore), useTheme().colors);
  return <ShapeCanvas backdropShapes={backdropShapes} shapes={shapes} scale={scale} />;
}

/** Renders only when an arc comes into sight or leaves it. */
function Dial({ lights, bearingStore, scale }: SectorViewProps & { scale: number }) {
  const { colors } = useTheme();
  const arcs = layOutSectorArcs(lights);
  // One digit for each arc.
  const sightFlags = useBearingSelector(bearingStore, bearingDeg =>
    arcs.map(({ light }) => Number(isBearingInArc(light, bearingDeg))).join(''),
  );
  const arcShapes = arcs.flatMap((arc, index) => listArcShapes(arc, sightFlags[index] === '1'));
  const backdropShapes = listFaceShapes(colors).concat(arcShapes);
  return <DialCanvas bearingStore={bearingStore} backdropShapes={backdropShapes} scale={scale} />;
}

/** A square plan of each light's arc, bow up. A touch moves the observer. */
export function SectorView({ lights, bearingStore }: SectorViewProps) {
  const { t } = useTranslation('lights');
  const { width } = usePane();
  const size = Math.round(
    Math.min(width * PANE_WIDTH_FRACTION, width - MIN_REMAINING_WIDTH, MAX_SIZE),
  );
  const scale = size / DIAL_SIZE;
  const gesture = useImmediateDrag(({ x, y }) =>
    bearingStore.setBearing(toDegrees(Math.atan2(x - size / 2, size / 2 - y))),
  );
  return (
    <GestureDetector gesture={gesture}>
      <LeftToRight
        accessible
        role="img"
        aria-label={t('sectorDescription')}
        collapsable={false}
        style={[styles.dial, { width: size, height: size }]}
      >
        <Dial lights={lights} bearingStore={bearingStore} scale={scale} />
        {listBearingsDeg(90).map(bearingDeg => (
          <ScaleLabel key={bearingDeg} bearingDeg={bearingDeg} scale={scale} />
        ))}
      </LeftToRight>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'flex-start' },
  label: { position: 'absolute', pointerEvents: 'none' },
});
