import { useMemo } from 'react';
import { useTextScale } from '../../components/common/useTextScale';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../styles/typography';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { loadSkia } from '../skia';
import { createLabelScene, drawLabelScene, type MapLabel } from './labelScene';

export function LabelLayer({ labels }: { labels: readonly MapLabel[] }) {
  const { useFonts } = loadSkia();
  const { skia, palette } = useMapContext();
  const fonts = useFonts({
    [FONT_FAMILIES.semibold]: [require('../../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf')],
  });
  const fontSize = TEXT_VARIANTS.micro.fontSize * useTextScale();
  const scene = useMemo(
    () => fonts && createLabelScene(skia, labels, { fonts, fontSize, palette }),
    [fonts, fontSize, labels, palette, skia],
  );
  return scene && <MapLayer scene={scene} drawScene={drawLabelScene} />;
}
