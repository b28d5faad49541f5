import { useEffect, useEffectEvent } from 'react';
import { getEncounterId, type EncounterSource } from '../../../../domain/encounters/savedRun';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import { useAppDispatch } from '../../../../hooks/useStore';
import {
  discardEncounterRun,
  saveEncounterRun,
} from '../../../../store/encounters/encounterRunsSlice';
import { recordTrainerResult } from '../../../../store/progress/recordTrainerResult';
import { gradeEncounter } from '../shared/gradeEncounter';
import { useTicker } from '../shared/useTicker';
import { useBridgeSelector, useBridgeStore } from './bridgeStore';
import { TICK_INTERVAL_MS } from './useBridgeMotion';

const SAVE_INTERVAL_MS = 5000;

/** Saves the run at each order or bearing, periodically while it runs, and when its clock stops. */
function useAutosave(source: EncounterSource, isRunning: boolean) {
  const dispatch = useAppDispatch();
  const store = useBridgeStore();
  const entryCount = useBridgeSelector(
    ({ session }) => session.orders.length + session.bearings.length,
  );
  const saveRun = useEffectEvent(() => {
    const { frame, orders, bearings, isComplete } = store.getState().session;
    if (!isComplete) dispatch(saveEncounterRun({ source, timeS: frame.timeS, orders, bearings }));
  });

  useEffect(() => {
    if (entryCount > 0) saveRun();
  }, [entryCount]);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => saveRun(), SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveRun();
    };
  }, [isRunning]);
}

/**
 * Runs the clock, unless `isSuspended` or the helm shows a trial. At the end, records the result
 * and opens the debrief.
 */
export function useSession(source: EncounterSource, isSuspended: boolean) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useBridgeStore();
  const isComplete = useBridgeSelector(({ session }) => session.isComplete);
  const isStopped = useBridgeSelector(
    ({ session }) => session.isPaused || session.trialTurnDeg !== 0,
  );
  const isRunning = useTicker(
    !isStopped && !isComplete && !isSuspended,
    TICK_INTERVAL_MS,
    realDurationS => store.dispatch({ type: 'advanceClock', realDurationS }),
  );
  useKeepAwake(isRunning);
  useAutosave(source, isRunning);

  const finishRun = useEffectEvent(() => {
    const { orders } = store.getState().session;
    const { correctCount, totalCount } = gradeEncounter(source, orders).debrief;
    const itemId = getEncounterId(source);
    dispatch(recordTrainerResult({ trainer: 'simulator', itemId, correctCount, totalCount }));
    dispatch(discardEncounterRun(source));
    navigation.replace('EncounterDebrief', { source, orders });
  });
  useEffect(() => {
    if (isComplete) finishRun();
  }, [isComplete]);
}
