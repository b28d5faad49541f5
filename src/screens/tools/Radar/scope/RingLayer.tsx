import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import { getPolarPoint, listBearingsDeg } from '../../../../components/diagrams/polarGeometry';
import { createRange } from '../../../../domain/arrays';
import { padNumber, roundDecimal } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { buildCirclePath, formatPoint } from './buildTargetLayers';
import { getOuterRadius, isInsideCanvas, type ScopeView } from './scopeView';

const TICK_STEP_DEG = 5;
const LABEL_STEP_DEG = 30;
const TICK_LENGTHS = { minor: 4, major: 9 };
const LABEL_OFFSET = 13;
/** A label whose centre is nearer than this to the canvas's edge would be cut. */
const LABEL_MARGIN = 12;
/** At the bottom of a framed view, with the part that the sheet covers. */
const CAPTION_HEIGHT = 56;

interface RingLayerProps extends ScopeView {
  /** The direction on the canvas in which the rings are labelled. */
  labelAngleDeg: number;
}

/** The range rings and, unless the view is framed, the bearing scale on the outer one. */
export const RingLayer = memo(function RingLayer({ labelAngleDeg, ...view }: RingLayerProps) {
  const { t } = useTranslation('radar');
  const colors = RADAR_COLORS[useTheme().name];
  const { width, height, unitsPerNm, upBearingDeg, ringStepNm, ringCount, isFramed } = view;
  const center = { x: view.centerX, y: view.centerY };
  const outerRadius = getOuterRadius(view);
  const rangesNm = createRange(isFramed ? ringCount : ringCount - 1).map(index =>
    roundDecimal((index + 1) * ringStepNm, 3),
  );
  const getScalePoint = (offset: number, bearingDeg: number) =>
    getPolarPoint(center, outerRadius + offset, bearingDeg - upBearingDeg);
  const buildRingPath = (radius: number) => `M${formatPoint(center)}${buildCirclePath(radius)}`;

  const tickPaths = listBearingsDeg(TICK_STEP_DEG).map(bearingDeg => {
    const length = TICK_LENGTHS[bearingDeg % LABEL_STEP_DEG === 0 ? 'major' : 'minor'];
    return `M${formatPoint(getScalePoint(0, bearingDeg))}L${formatPoint(getScalePoint(-length, bearingDeg))}`;
  });
  const rangeLabels = rangesNm.map(value => ({
    ...getPolarPoint(center, value * unitsPerNm, labelAngleDeg),
    text: t('reading', { value, unit: t('mileSymbol') }),
  }));
  const bearingLabels = listBearingsDeg(LABEL_STEP_DEG).map(bearingDeg => ({
    ...getScalePoint(LABEL_OFFSET, bearingDeg),
    text: bearingDeg === 0 ? 'N' : padNumber(bearingDeg, 3),
  }));
  const candidateLabels = isFramed
    ? rangeLabels.filter(label => label.y < height - CAPTION_HEIGHT)
    : [...rangeLabels, ...bearingLabels];
  const labels = candidateLabels
    .filter(label => isInsideCanvas(label, view, LABEL_MARGIN))
    .map((label): DiagramLabel => ({ ...label, color: colors.scale, fontSize: 11 }));

  return (
    <Diagram
      width={width}
      height={height}
      labels={labels}
      isTextSizeFixed
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={rangesNm.map(rangeNm => buildRingPath(rangeNm * unitsPerNm)).join('')}
        fill="none"
        stroke={colors.ring}
        strokeOpacity={0.45}
      />
      {!isFramed && (
        <Path
          d={buildRingPath(outerRadius) + tickPaths.join('')}
          fill="none"
          stroke={colors.scale}
          strokeOpacity={0.55}
        />
      )}
    </Diagram>
  );
});
