import { useState } from 'react';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import { parsePosition } from '../../../../../domain/geodesy/parsePosition';
import { createWaypoint, type Waypoint } from '../../../../../domain/passages/passage';
import { parseBoundedQuantity } from '../../../../../domain/text/parseBoundedQuantity';

const MINUTE_FRACTION_DIGIT_COUNT = 3;

function createFormState(waypoints: readonly Waypoint[], index: number) {
  const waypoint = waypoints[index];
  const texts = {
    name: waypoint?.name ?? '',
    position: waypoint ? formatPosition(waypoint, MINUTE_FRACTION_DIGIT_COUNT) : '',
    order: String(index + 1),
  };
  return { index, waypoint, texts, initialTexts: texts, isSubmitted: false, isApplied: false };
}

export type WaypointForm = ReturnType<typeof useWaypointForm>;

/** The state of `WaypointSheet`. An `index` past the last waypoint means a new one. */
export function useWaypointForm(waypoints: readonly Waypoint[]) {
  const [isVisible, setIsVisible] = useState(false);
  const [state, setState] = useState(() => createFormState(waypoints, waypoints.length));
  const { waypoint, texts, initialTexts } = state;
  const maxOrder = waypoints.length + (waypoint ? 0 : 1);
  const order = parseBoundedQuantity(texts.order, { min: 1, max: maxOrder });

  /** Reopening the same waypoint keeps what was typed before the sheet was closed. */
  function openForm(index: number) {
    const isSameWaypoint = index === state.index && waypoints[index] === waypoint;
    if (!isSameWaypoint || state.isApplied) setState(createFormState(waypoints, index));
    setIsVisible(true);
  }

  function finishForm() {
    setState({ ...state, isApplied: true });
    setIsVisible(false);
  }

  function parseWaypoint(): Waypoint | null {
    // The text is rounded, so an unedited position keeps its stored value.
    if (waypoint && texts.position === initialTexts.position)
      return createWaypoint(waypoint, texts.name);
    const position = parsePosition(texts.position);
    return position.ok ? createWaypoint(position.value, texts.name) : null;
  }

  return {
    ...state,
    isVisible,
    maxOrder,
    newIndex: order.ok && Number.isInteger(order.value) ? order.value - 1 : null,
    openForm,
    parseWaypoint,
    finishForm,
    closeForm: () => setIsVisible(false),
    showErrors: () => setState({ ...state, isSubmitted: true }),
    updateTexts: (changes: Partial<typeof texts>) =>
      setState({ ...state, texts: { ...texts, ...changes } }),
  };
}
