import { useMemo } from 'react';
import { useObservable, type Observable } from '../../components/common/observable';
import { useTextScale } from '../../components/common/useTextScale';
import type { Rect } from '../../domain/map/viewport';
import { FONT_FAMILIES, MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../../styles/typography';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { loadSkia } from '../skia';
import { createLabelScene, drawLabelScene, selectLabels, type LabelSpace } from './labelScene';
import { createSpriteFactory } from './labelSprite';
import type { MapLabel } from './mapLabel';

interface LabelLayerProps extends Omit<LabelSpace, 'obstacleRects'> {
  labels: readonly MapLabel[];
  obstacles: Observable<readonly Rect[]>;
}

export function LabelLayer({ labels, insets, markerPoints, lines, obstacles }: LabelLayerProps) {
  const obstacleRects = useObservable(obstacles);
  const { useFonts } = loadSkia();
  const { skia, palette, coarseViewport } = useMapContext();
  const fonts = useFonts({
    [FONT_FAMILIES.regular]: [require('../../../generated/fonts/IBMPlexSansArabic-Regular.ttf')],
    [FONT_FAMILIES.semibold]: [require('../../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf')],
  });
  const fontSize = TEXT_VARIANTS.micro.fontSize * Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const createSprite = useMemo(
    () => fonts && createSpriteFactory(skia, { fonts, fontSize, palette }),
    [fonts, fontSize, palette, skia],
  );
  const scene = useMemo(
    () =>
      createSprite &&
      createLabelScene(skia, selectLabels(labels, coarseViewport), {
        createSprite,
        palette,
        insets,
        obstacleRects,
        markerPoints,
        lines,
      }),
    [
      coarseViewport,
      createSprite,
      insets,
      labels,
      lines,
      markerPoints,
      obstacleRects,
      palette,
      skia,
    ],
  );
  return scene && <MapLayer scene={scene} drawScene={drawLabelScene} />;
}
