import { configureStore, Tuple } from '@reduxjs/toolkit';
import { createContext } from 'react';
import { createSelectorHook, createStoreHook, type ReactReduxContextValue } from 'react-redux';
import {
  interpolateFrame,
  updateSession,
  type Session,
  type SessionAction,
} from '../../../../domain/encounters/session';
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
      return { ...state, ...observeSession(updateSession(state.session, action)) };
    },
    middleware: () => new Tuple(),
    devTools: false,
  });
}

export type BridgeStore = ReturnType<typeof createBridgeStore>;

export const BridgeContext = createContext<ReactReduxContextValue | null>(null);
export const useBridgeSelector = createSelectorHook(BridgeContext).withTypes<BridgeState>();
export const useBridgeStore = createStoreHook(BridgeContext).withTypes<BridgeStore>();

export function selectPassingNm({ session }: BridgeState): number {
  return STANDARDS[session.setup.standard].passingNm;
}

/** Returns the selected target, unless the radar cannot detect it. */
export function selectEcho({ frame, selectedIndex = -1 }: BridgeState): Target | undefined {
  const target = frame.targets[selectedIndex];
  return target?.record.isHiddenFromRadar ? undefined : target;
}
