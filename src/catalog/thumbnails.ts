import { getThumbnailKey, type ThumbnailKind, type ThumbnailSize } from '../domain/thumbnail';

interface ThumbnailImage {
  aspectRatio: number;
  /** The bundler's asset id for each theme. */
  assetIds: Record<'light' | 'dark' | 'night', number>;
}

export function getThumbnail(kind: ThumbnailKind, id: string, size: ThumbnailSize): ThumbnailImage {
  const key = getThumbnailKey(kind, id, size);
  const loadImage = require('../../generated/thumbnail-index.js')[key];
  if (!loadImage) throw new Error(`Unknown thumbnail "${key}"`);
  return loadImage();
}
