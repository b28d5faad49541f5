import { useCallback, useMemo, useState } from 'react';
import { getTrueBearingDeg } from '../../../../domain/encounters/geometry';
import type { Setup } from '../../../../domain/encounters/scenario';
import { listSightings, type Sighting } from '../../../../domain/encounters/sightings';
import type { Frame } from '../../../../domain/encounters/simulation';
import { normalizeSignedAngle } from '../../../../domain/geodesy/angles';
import { createBridgeProjection } from '../shared/scene/bridgeProjection';

interface CompassBearing {
  targetIndex: number;
  timeS: number;
  bearingDeg: number;
}

/** The view is `offsetDeg` from the bearing of the tracked target, or else from the bow. */
interface ViewDirection {
  trackedIndex?: number;
  offsetDeg: number;
}

export type Lookout = ReturnType<typeof useLookout>;

/** Links the bridge view to the radar: both share one selected target. */
export function useLookout(frame: Frame, setup: Setup) {
  const { own, targets, timeS } = frame;
  const sightings = listSightings(frame, setup);
  const detectedIndices = targets.flatMap(({ record }, index) =>
    !record.isHiddenFromRadar || sightings.some(sighting => sighting.targetIndex === index)
      ? index
      : [],
  );
  const [selectedIndex, setSelectedIndex] = useState(detectedIndices[0]);
  const [direction, setDirection] = useState<ViewDirection>({ offsetDeg: 0 });
  const [isMagnified, setIsMagnified] = useState(false);
  const [bearings, setBearings] = useState<CompassBearing[]>([]);

  const trackedTarget = targets[direction.trackedIndex ?? -1];
  const referenceDeg = trackedTarget ? getTrueBearingDeg(own, trackedTarget) : own.headingDeg;
  const lookDeg = referenceDeg + direction.offsetDeg;
  const projection = useMemo(
    () => createBridgeProjection(lookDeg, isMagnified),
    [lookDeg, isMagnified],
  );
  const getOffCenterDeg = (sighting: Sighting) =>
    Math.abs(normalizeSignedAngle(sighting.trueBearingDeg - projection.lookDeg));
  const [centralSighting] = sightings
    .filter(sighting => getOffCenterDeg(sighting) <= projection.fieldDeg / 2)
    .sort((left, right) => getOffCenterDeg(left) - getOffCenterDeg(right));
  const bearingSighting =
    centralSighting ?? sightings.find(sighting => sighting.targetIndex === selectedIndex);

  function selectTarget(index: number | undefined) {
    setSelectedIndex(index);
    setDirection({ trackedIndex: index, offsetDeg: 0 });
  }

  function selectNextTarget() {
    if (selectedIndex !== undefined && !trackedTarget) selectTarget(selectedIndex);
    else
      selectTarget(
        detectedIndices.find(index => index > (selectedIndex ?? -1)) ?? detectedIndices[0],
      );
  }

  function lookAhead() {
    setDirection({ offsetDeg: 0 });
    setIsMagnified(false);
  }

  function toggleBinoculars() {
    if (!isMagnified && centralSighting) selectTarget(centralSighting.targetIndex);
    setIsMagnified(!isMagnified);
  }

  function takeBearing() {
    if (!bearingSighting) return;
    const { targetIndex, trueBearingDeg } = bearingSighting;
    selectTarget(targetIndex);
    setBearings([...bearings, { targetIndex, timeS, bearingDeg: trueBearingDeg }]);
  }

  const panView = useCallback(
    (angleDeg: number) =>
      setDirection(previous => ({ ...previous, offsetDeg: previous.offsetDeg + angleDeg })),
    [],
  );

  return {
    sightings,
    projection,
    selectedIndex,
    selectedBearings: bearings.filter(bearing => bearing.targetIndex === selectedIndex),
    hasDetectedTarget: detectedIndices.length > 0,
    canTakeBearing: bearingSighting !== undefined,
    selectTarget,
    selectNextTarget,
    lookAhead,
    toggleBinoculars,
    takeBearing,
    panView,
  };
}
