import { configureStore, createSelector, lruMemoize, Tuple } from '@reduxjs/toolkit';
import { createContext, useMemo } from 'react';
import { createSelectorHook, createStoreHook, type ReactReduxContextValue } from 'react-redux';
import { predictTrialSteps } from '../../../../domain/encounters/predictTrialRangeNm';
import {
  interpolateFrame,
  updateSession,
  type Session,
  type SessionAction,
} from '../../../../domain/encounters/session';
import { applyCommand } from '../../../../domain/encounters/ship';
import { listSightings, type Sighting } from '../../../../domain/encounters/sightings';
import type { Frame } from '../../../../domain/encounters/simulation';
import { STANDARDS } from '../../../../domain/encounters/standards';
import type { Target } from '../../../../domain/encounters/targetBehaviour';

export interface BridgeState {
  session: Session;
  /** The ships at the session's exact time. */
  frame: Frame;
  sightings: Sighting[];
  /** The target that the view and the radar share. */
  selectedIndex: number | undefined;
  isMagnified: boolean;
}

type BridgeAction =
  | SessionAction
  | { type: 'setLookout'; lookout: Partial<Pick<BridgeState, 'selectedIndex' | 'isMagnified'>> };

function observeSession(session: Session) {
  const frame = interpolateFrame(session);
  return { session, frame, sightings: listSightings(frame, session.setup) };
}

/** Lists the targets that are in sight or on the radar. */
export function listDetectedIndices({
  frame,
  sightings,
}: Pick<BridgeState, 'frame' | 'sightings'>): number[] {
  return frame.targets.flatMap(({ record }, index) =>
    !record.isHiddenFromRadar || sightings.some(sighting => sighting.targetIndex === index)
      ? index
      : [],
  );
}

/** A run has a store of its own, so that a tick runs only the bridge's selectors. */
export function createBridgeStore(session: Session) {
  const observation = observeSession(session);
  const initialState: BridgeState = {
    ...observation,
    selectedIndex: listDetectedIndices(observation)[0],
    isMagnified: false,
  };
  return configureStore({
    reducer(state: BridgeState = initialState, action: BridgeAction): BridgeState {
      if (action.type === 'setLookout') return { ...state, ...action.lookout };
      const nextSession = updateSession(state.session, action);
      // A trial moves no ship.
      if (action.type === 'setTrialTurn') return { ...state, session: nextSession };
      return { ...state, ...observeSession(nextSession) };
    },
    middleware: () => new Tuple(),
    devTools: false,
  });
}

export type BridgeStore = ReturnType<typeof createBridgeStore>;

export const BridgeContext = createContext<ReactReduxContextValue | null>(null);
export const useBridgeSelector = createSelectorHook(BridgeContext).withTypes<BridgeState>();
export const useBridgeStore = createStoreHook(BridgeContext).withTypes<BridgeStore>();

function isSameObservation(left: BridgeState, right: BridgeState): boolean {
  return left.frame === right.frame && left.selectedIndex === right.selectedIndex;
}

/** For a costly selector that reads only the ships and the selection. The helm does not run it again. */
export function useObservationText(selectText: (state: BridgeState) => string): string {
  return useBridgeSelector(useMemo(() => lruMemoize(selectText, isSameObservation), [selectText]));
}

/** Own ship with the trial turn ordered, and each echo's steps through that manoeuvre. */
export const selectTrial = createSelector(
  [
    (state: BridgeState) => state.frame,
    (state: BridgeState) => state.session.trialTurnDeg,
    (state: BridgeState) => state.session.setup.windFromDeg,
  ],
  (frame, turnDeg, windFromDeg) => {
    const own = applyCommand(frame.own, { turnDeg });
    const stepsByEcho = frame.targets
      .filter(target => !target.record.isHiddenFromRadar)
      .map(echo => predictTrialSteps(own, echo, windFromDeg));
    return { own, stepsByEcho };
  },
);

export function selectPassingNm({ session }: BridgeState): number {
  return STANDARDS[session.setup.standard].passingNm;
}

/** Returns the selected target, unless the radar cannot detect it. */
export function selectEcho({ frame, selectedIndex = -1 }: BridgeState): Target | undefined {
  const target = frame.targets[selectedIndex];
  return target?.record.isHiddenFromRadar ? undefined : target;
}
