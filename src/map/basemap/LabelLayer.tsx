import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useObservable } from '../../components/common/useObservable';
import { useTextScale } from '../../components/common/useTextScale';
import type { Rect } from '../../domain/map/viewport';
import type { Observable } from '../../domain/observable';
import { TEXT_VARIANTS } from '../../styles/typography';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
import { createLabelScene, drawLabelScene, selectLabels, type LabelSpace } from './labelScene';
import { createSpriteFactory } from './labelSprite';
import type { MapLabel } from './mapLabel';

/** Larger labels would leave no room for each other, and most would be omitted. */
const MAX_LABEL_SCALE = 1.5;

/** The next map of the same style reuses the sprites. */
const getSpriteFactory = lruMemoize(createSpriteFactory, { equalityCheck: shallowEqual });

interface LabelLayerProps extends Omit<LabelSpace, 'obstacleRects'> {
  labels: readonly MapLabel[];
  obstacles: Observable<readonly Rect[]>;
}

export function LabelLayer({ labels, insets, markerPoints, lines, obstacles }: LabelLayerProps) {
  const obstacleRects = useObservable(obstacles);
  const { skia, palette, fonts, coarseViewport } = useMapContext();
  const fontSize = TEXT_VARIANTS.micro.fontSize * Math.min(useTextScale(), MAX_LABEL_SCALE);
  const nearbyLabels = useMemo(
    () => selectLabels(labels, coarseViewport),
    [coarseViewport, labels],
  );
  const scene =
    fonts &&
    createLabelScene(skia, nearbyLabels, {
      createSprite: getSpriteFactory(skia, { fonts: fonts.provider, fontSize, palette }),
      palette,
      insets,
      obstacleRects,
      markerPoints,
      lines,
    });
  useMapLayer('labels', scene, drawLabelScene);
  return null;
}
