import { lruMemoize } from '@reduxjs/toolkit';
import { recordShapes } from '../../../../../components/diagrams/recordShapes';
import type { SkiaApi } from '../../../../../components/diagrams/skia';
import { findFlashPeriodMs } from '../../../../../components/lights/lightShapes';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { buildSightedVesselShape } from '../../shared/scene/buildSightedVesselShape';
import { drawPicture } from '../canvas/drawPicture';
import { measureOffset } from '../pose';
import type { ViewFrame } from './viewFrame';
import {
  getBearingX,
  getDrawnLength,
  getWaterlineY,
  isSameDrawing,
  measureVessel,
  type ViewGeometry,
} from './viewGeometry';

interface VesselOptions {
  geometry: ViewGeometry;
  visibility: Visibility;
  /** With false, flashing lights are steady. */
  isFlashing: boolean;
}

function recordVessel(skia: SkiaApi, options: VesselOptions, sighting: Sighting) {
  const { geometry, visibility, isFlashing } = options;
  const { maxLength, maxOffsetX, scale } = measureVessel(geometry, sighting);
  const maxSize = geometry.maxVesselSize;
  const recordPhase = (phaseMs?: number) =>
    recordShapes(skia, [
      buildSightedVesselShape({ sighting, visibility, maxSize, scale, phaseMs }),
    ]);
  const periodMs =
    isFlashing && visibility === 'night' ? findFlashPeriodMs(sighting.vessel) : undefined;
  return {
    targetIndex: sighting.targetIndex,
    lengthM: sighting.vessel.hull.lengthM,
    isHullDown: sighting.hiddenHeightM > 0,
    // A tug is drawn on its bearing, except that the binoculars frame it together with its tow.
    offsetX: geometry.isMagnified ? 0 : maxOffsetX,
    maxLength,
    scale,
    picture: recordPhase(periodMs === undefined ? undefined : 0),
    /** `picture` is then the first half of the period, and this the second. */
    flash: periodMs === undefined ? undefined : { periodMs, picture: recordPhase(periodMs / 2) },
  };
}

export type RecordedVessel = ReturnType<typeof recordVessel>;

/** Returns a function that records a sighting, and reuses the result while `isSameDrawing`. */
export function createVesselRecorder(skia: SkiaApi, options: VesselOptions) {
  const recordersByTarget: ((sighting: Sighting) => RecordedVessel)[] = [];
  const recordSighting = (sighting: Sighting) => recordVessel(skia, options, sighting);
  return (sighting: Sighting) =>
    (recordersByTarget[sighting.targetIndex] ??= lruMemoize(recordSighting, isSameDrawing))(
      sighting,
    );
}

export function drawVessel(frame: ViewFrame, vessel: RecordedVessel): void {
  'worklet';
  const { canvas, geometry, pose, lookDeg, elapsedMs } = frame;
  const { flash } = vessel;
  const target = pose.targets[vessel.targetIndex] ?? pose.own;
  const { bearingDeg, distance: rangeNm } = measureOffset(pose.own, target);
  const exactScale = Math.min(
    getDrawnLength(geometry, vessel.lengthM, rangeNm) / vessel.maxLength,
    1,
  );
  const { picture } = flash && elapsedMs % flash.periodMs >= flash.periodMs / 2 ? flash : vessel;
  drawPicture(canvas, picture, {
    x: getBearingX(geometry, lookDeg, bearingDeg) - vessel.offsetX * exactScale,
    y: vessel.isHullDown ? geometry.horizonY : getWaterlineY(geometry, rangeNm),
    scaleX: exactScale / vessel.scale,
    scaleY: exactScale / vessel.scale,
  });
}
