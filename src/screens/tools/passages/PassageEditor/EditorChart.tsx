import { memo, useEffect, useState } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Position } from '../../../../domain/geodesy/position';
import { getWeatherLevel } from '../../../../domain/passages/assessWeather';
import { moveWaypoint, splitLeg } from '../../../../domain/passages/editWaypoints';
import { updateLegs, type Leg } from '../../../../domain/passages/legs';
import {
  createWaypoint,
  MAX_WAYPOINT_COUNT,
  type Waypoint,
} from '../../../../domain/passages/passage';
import type { HandleDrag, MapHandle } from '../../../../map/handleDrag';
import { listTrackPositions } from '../../../../map/route/routeLayout';
import { useCameraFit, type MapCamera } from '../../../../map/useMapCamera';
import { ROUTE_FIT_OPTIONS, RouteMap, useRouteDescription } from '../shared/RouteMap';
import { landChecker } from '../shared/useLandIntervals';
import type { DraftProps } from './usePassageEditor';
import type { PassageReport } from './usePassageReport';

/** Leaves room around a single waypoint in which to tap the second. */
const SINGLE_WAYPOINT_MARGIN_DEG = 1;
const FITTED_CHORD_COUNT = 16;
const DRAG_PAUSE_MS = 100;

function listFittedPositions(waypoints: readonly Position[], legs: readonly Leg[]): Position[] {
  if (legs.length > 0) return listTrackPositions(legs, FITTED_CHORD_COUNT);
  return waypoints.flatMap(({ lat, lon }) => [
    { lat, lon: lon - SINGLE_WAYPOINT_MARGIN_DEG },
    { lat, lon: lon + SINGLE_WAYPOINT_MARGIN_DEG },
  ]);
}

/** Returns the waypoint that a handle edits. For a leg, it is the one at its end. */
function getWaypointIndex({ kind, index }: MapHandle): number {
  return kind === 'leg' ? index + 1 : index;
}

function applyDrag(waypoints: Waypoint[], { handle, position }: HandleDrag): Waypoint[] {
  if (handle.kind === 'waypoint') return moveWaypoint(waypoints, handle.index, position);
  return waypoints.length < MAX_WAYPOINT_COUNT
    ? splitLeg(waypoints, handle.index, position)
    : waypoints;
}

/** Returns the route through `waypoints`. Only the legs before the dragged ones keep their weather. */
function estimateRoute(
  report: PassageReport,
  waypoints: readonly Waypoint[],
  draggedIndex: number,
) {
  const legs = updateLegs(report.legs, waypoints);
  return {
    waypoints,
    legs,
    landIntervals: legs.map(leg => landChecker.findResult(leg)),
    assessments: report.assessments.slice(0, Math.max(draggedIndex - 1, 0)),
  };
}

interface EditorChartProps extends DraftProps {
  camera: MapCamera;
  insets: EdgeInsets;
  report: PassageReport;
  /** The waypoint whose sheet is open. */
  editedIndex: number | undefined;
  onAdd(waypoint: Waypoint): void;
  onEditWaypoint(index: number): void;
  /** Called at each step of a drag, which outdates `report`. */
  onDragStep(): void;
  /** Called with the waypoints to report on when a drag pauses, and with null when it ends. */
  onPreview(waypoints: Waypoint[] | null): void;
}

/** Holds a drag, so that only the chart renders while the finger moves. */
export const EditorChart = memo(function EditorChart({
  camera,
  insets,
  report,
  draft,
  onChange,
  editedIndex,
  onAdd,
  onEditWaypoint,
  onDragStep,
  onPreview,
}: EditorChartProps) {
  const [drag, setDrag] = useState<{ index: number; waypoints: Waypoint[] } | null>(null);
  const { waypoints, legs, landIntervals, assessments } =
    drag && drag.waypoints !== report.waypoints
      ? estimateRoute(report, drag.waypoints, drag.index)
      : report;
  const legStyles = legs.map((_, index) => getWeatherLevel(assessments[index]));
  const description = useRouteDescription(report.waypoints.length, report.legs);
  const fittedPositions = listFittedPositions(report.waypoints, report.legs);
  useCameraFit(camera, fittedPositions, insets.top, ROUTE_FIT_OPTIONS);

  useEffect(() => {
    if (!drag) return undefined;
    const timer = setTimeout(() => onPreview(drag.waypoints), DRAG_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drag, onPreview]);

  function changeDrag(nextDrag: HandleDrag | null) {
    setDrag(
      nextDrag && {
        index: getWaypointIndex(nextDrag.handle),
        waypoints: applyDrag(draft.waypoints, nextDrag),
      },
    );
    if (nextDrag) onDragStep();
    else onPreview(null);
  }

  return (
    <RouteMap
      camera={camera}
      insets={insets}
      description={description}
      waypoints={waypoints}
      legs={legs}
      landIntervals={landIntervals}
      assessments={assessments}
      formats={report.formats}
      legStyles={legStyles}
      selectedIndex={drag?.index ?? editedIndex}
      isUnderWay={false}
      onPressPosition={position => onAdd(createWaypoint(position))}
      handleEvents={{
        onPress: handle => onEditWaypoint(getWaypointIndex(handle)),
        onDragChange: changeDrag,
        onDrop: finalDrag => onChange({ waypoints: applyDrag(draft.waypoints, finalDrag) }),
      }}
    />
  );
});
