import { useCallback, useState } from 'react';
import { getItemAt } from '../../../../../domain/arrays';
import { insertWaypoint, removeWaypoint } from '../../../../../domain/passages/editWaypoints';
import { MAX_WAYPOINT_COUNT, type Waypoint } from '../../../../../domain/passages/passage';
import type { DraftProps } from '../../shared/usePassageDraft';

export function useWaypointEdits({ draft: { waypoints }, onChange }: DraftProps) {
  const [deletions, setDeletions] = useState<{ waypoint: Waypoint; index: number }[]>([]);
  const lastDeletion = waypoints.length < MAX_WAYPOINT_COUNT ? deletions.at(-1) : undefined;

  function appendWaypoint(waypoint: Waypoint) {
    onChange({ waypoints: [...waypoints, waypoint] });
  }

  /** Removes the waypoint at `index`, if there is one, and inserts `waypoint` at `newIndex`. */
  const replaceWaypoint = useCallback(
    (index: number, newIndex: number, waypoint: Waypoint) => {
      onChange({ waypoints: insertWaypoint(removeWaypoint(waypoints, index), newIndex, waypoint) });
    },
    [onChange, waypoints],
  );

  const deleteWaypoint = useCallback(
    (index: number) => {
      setDeletions([...deletions, { waypoint: getItemAt(waypoints, index), index }]);
      onChange({ waypoints: removeWaypoint(waypoints, index) });
    },
    [deletions, onChange, waypoints],
  );

  function undoDeletion() {
    if (!lastDeletion) return;
    setDeletions(deletions.slice(0, -1));
    onChange({ waypoints: insertWaypoint(waypoints, lastDeletion.index, lastDeletion.waypoint) });
  }

  return { lastDeletion, appendWaypoint, replaceWaypoint, deleteWaypoint, undoDeletion };
}
