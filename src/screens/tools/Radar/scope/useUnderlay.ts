import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTextScale } from '../../../../components/common/useTextScale';
import { drawCenteredTexts } from '../../../../components/diagrams/drawCenteredTexts';
import { drawGroupShape, recordShapes } from '../../../../components/diagrams/recordShapes';
import { recordPicture } from '../../../../components/diagrams/skia';
import type { VectorShape } from '../../../../components/diagrams/vectorShape';
import type { Bounds } from '../../../../domain/map/mercator';
import { useMapFonts } from '../../../../map/useMapFonts';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { isBoxClear } from './layOutCallouts';
import { listBearingLabels, SCALE_FONT_SIZE } from './layOutScaleLabels';
import { listRingShapes } from './listRingShapes';
import type { ScopeView } from './scopeView';

/** Records what lies below the targets: the rings, the bearings that are not covered, and `shapes`. */
export function useUnderlay(
  view: ScopeView,
  labelAngleDeg: number,
  coveredBoxes: Bounds[],
  shapes: VectorShape[],
): SkPicture {
  const colors = RADAR_COLORS[useTheme().name];
  const textScale = useTextScale();
  const typeface = useMapFonts()?.semibold;
  const rings = useMemo(
    () => recordShapes(Skia, listRingShapes(view, labelAngleDeg, textScale, colors)),
    [colors, labelAngleDeg, textScale, view],
  );
  const labels = useMemo(
    () => (view.isFramed ? [] : listBearingLabels(view, textScale)),
    [textScale, view],
  );
  const clearLabels = labels.filter(({ box }) => isBoxClear(box, coveredBoxes));
  const labelStyle = typeface && {
    typeface,
    fontSize: SCALE_FONT_SIZE * textScale,
    color: colors.scale,
  };
  return recordPicture(Skia, canvas => {
    canvas.drawPicture(rings);
    if (labelStyle) drawCenteredTexts(Skia, canvas, clearLabels, labelStyle);
    drawGroupShape(Skia, canvas, { shapes });
  });
}
