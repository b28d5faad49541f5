import { Image, StyleSheet } from 'react-native';
import { getThumbnail } from '../../catalog/thumbnails';
import type { ThumbnailKind } from '../../domain/thumbnail';
import { useTheme } from '../../styles/theme';

interface ThumbnailProps {
  kind: ThumbnailKind;
  id: string;
  isLarge?: boolean;
  /** Crops the picture about its centre. */
  aspectRatio?: number;
}

/** A decorative picture from scripts/thumbnails, as wide as its parent. */
export function Thumbnail({ kind, id, isLarge, aspectRatio }: ThumbnailProps) {
  const image = getThumbnail(kind, id, isLarge ? 'large' : 'small');
  return (
    <Image
      source={image.assetIds[useTheme().name]}
      fadeDuration={0}
      style={[styles.image, { aspectRatio: aspectRatio ?? image.aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  // Without a `height`, an image takes that of its asset.
  image: { width: '100%', height: 'auto' },
});
