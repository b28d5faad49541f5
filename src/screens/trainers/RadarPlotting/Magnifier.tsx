import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { measureDistance } from '../../../components/construction/canvasPaths';
import { getUncoveredBox } from '../../../components/construction/fitProjection';
import type { Point } from '../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../components/diagrams/ShapeCanvas';
import { createScaleMatrix, type VectorShape } from '../../../components/diagrams/vectorShape';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

export const MAGNIFICATION = 2.5;
const LENS_SIZE = 104;
const LENS_BORDER_WIDTH = 2;
const WIDTH = 132;

interface MagnifierProps {
  area: PictureArea;
  backgroundColor: string;
  /** The canvas point under the crosshair. */
  focus: Point;
  /** The finger, and whatever else the lens must not cover. */
  avoidedPoints: readonly Point[];
  reading: string;
  /** SVG elements, in the coordinates of the canvas. */
  backdrop: ReactNode;
  /** Drawn over `backdrop`, in the same coordinates. */
  shapes: readonly VectorShape[];
}

/** Returns the magnifier's centre in the corner of `area` that is farthest from `avoidedPoints`. */
function chooseCorner(area: PictureArea, avoidedPoints: readonly Point[]): Point {
  const { left, top, right, bottom } = getUncoveredBox(area);
  const inset = WIDTH / 2 + SPACING.sm;
  const measureClearance = (center: Point) =>
    Math.min(...avoidedPoints.map(point => measureDistance(center, point)));
  return [top + inset, bottom - inset]
    .flatMap(y => [left + inset, right - inset].map(x => ({ x, y })))
    .reduce((best, center) => (measureClearance(center) > measureClearance(best) ? center : best));
}

function Crosshair() {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.hairline, styles.horizontalHairline]} />
      <View style={[styles.hairline, styles.verticalHairline]} />
    </>
  );
}

export function Magnifier({
  area,
  backgroundColor,
  focus: { x, y },
  avoidedPoints,
  reading,
  backdrop,
  shapes,
}: MagnifierProps) {
  const styles = useStyles();
  const center = chooseCorner(area, avoidedPoints);
  const side = (LENS_SIZE - 2 * LENS_BORDER_WIDTH) / MAGNIFICATION;
  const left = x - side / 2;
  const top = y - side / 2;
  return (
    <View
      testID="magnifier"
      aria-hidden
      style={[styles.magnifier, { left: center.x - WIDTH / 2, top: center.y - WIDTH / 2 }]}
    >
      <View style={[styles.lens, { backgroundColor }]}>
        <Svg width="100%" height="100%" viewBox={`${left} ${top} ${side} ${side}`}>
          {backdrop}
        </Svg>
        <ShapeCanvas
          scale={MAGNIFICATION}
          shapes={[{ transform: createScaleMatrix(1, { x: -left, y: -top }), shapes }]}
        />
        <Crosshair />
      </View>
      <AppText
        variant="micro"
        weight="semibold"
        color="onSlate"
        isCompact
        isCentered
        style={styles.reading}
      >
        {reading}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  magnifier: {
    position: 'absolute',
    width: WIDTH,
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  lens: {
    width: LENS_SIZE,
    height: LENS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: LENS_BORDER_WIDTH,
    borderRadius: RADIUS.round,
    borderColor: colors.onSlate,
  },
  hairline: { position: 'absolute', backgroundColor: colors.accent },
  horizontalHairline: { width: LENS_SIZE, height: 1 },
  verticalHairline: { width: 1, height: LENS_SIZE },
  reading: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.slate,
  },
}));
