import type { PictureArea } from '../frame/instrumentLayout';
import type { Box } from './layOutCallouts';
import { HORIZON_Y, LAMP_RADIUS, SCENE_FRAME, SCENE_SIZE } from './sceneFrame';
import type { VesselFrame } from './vesselPlacement';

/** In units of `SCENE_SIZE`. */
const SIDE_MARGIN = 10;
const MAX_EXTRA_HEIGHT = 70;
/** In points. */
const LABEL_MARGIN = 6;

/** All lengths are in points. */
export interface SceneLayout {
  frame: VesselFrame;
  horizonY: number;
  lampRadius: number;
  labelBounds: Box;
}

/**
 * Fits a scene to the uncovered part of `area`. Relative to `lampRadius`, `frame` is never smaller
 * than `SCENE_FRAME`, so lamps that a `NightScene` separates stay separate.
 */
export function layOutScene({ width, height, insets }: PictureArea): SceneLayout {
  const innerWidth = width - insets.left - insets.right;
  const innerHeight = height - insets.top - insets.bottom;
  const scale = Math.min(innerWidth / SCENE_SIZE.width, innerHeight / SCENE_SIZE.height);
  const spareHeight = innerHeight - SCENE_SIZE.height * scale;
  const extraHeight = Math.min(spareHeight, MAX_EXTRA_HEIGHT * scale);
  const originY = insets.top + (spareHeight + extraHeight) / 2;
  return {
    frame: {
      centerX: insets.left + innerWidth / 2,
      waterlineY: originY + SCENE_FRAME.waterlineY * scale,
      width: innerWidth - 2 * SIDE_MARGIN * scale,
      height: SCENE_FRAME.height * scale + extraHeight,
    },
    horizonY: originY + HORIZON_Y * scale,
    lampRadius: LAMP_RADIUS * scale,
    labelBounds: {
      left: insets.left + LABEL_MARGIN,
      right: width - insets.right - LABEL_MARGIN,
      top: insets.top,
      bottom: height - insets.bottom - LABEL_MARGIN,
    },
  };
}
