import { useMemo } from 'react';
import { useTextScale } from '../../components/common/useTextScale';
import { FONT_FAMILIES, MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../../styles/typography';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { loadSkia } from '../skia';
import { createLabelScene, drawLabelScene, selectLabels, type LabelSpace } from './labelScene';
import { createSpriteFactory } from './labelSprite';
import type { MapLabel } from './mapLabel';

export function LabelLayer({ labels, space }: { labels: readonly MapLabel[]; space: LabelSpace }) {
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
        ...space,
      }),
    [coarseViewport, createSprite, labels, palette, skia, space],
  );
  return scene && <MapLayer scene={scene} drawScene={drawLabelScene} />;
}
