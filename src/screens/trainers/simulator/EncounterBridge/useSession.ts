import { useEffect, useEffectEvent, useReducer } from 'react';
import { vesselCatalog } from '../../../../catalog/vessels';
import { gradeRun } from '../../../../domain/encounters/grading/gradeRun';
import type { Setup } from '../../../../domain/encounters/scenario';
import { createSession, updateSession } from '../../../../domain/encounters/session';
import { createInitialFrame, simulateRun } from '../../../../domain/encounters/simulation';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import { useAppDispatch } from '../../../../hooks/useStore';
import { recordTrainerResult } from '../../../../store/progress/recordTrainerResult';
import type { EncounterSource } from '../shared/useEncounter';
import { useTicker } from '../shared/useTicker';

const RANDOM_ITEM_ID = 'random';

/** Runs the clock unless `isSuspended`. At the end, records the result and opens the debrief. */
export function useSession(source: EncounterSource, setup: Setup, isSuspended: boolean) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [session, dispatchSession] = useReducer(updateSession, undefined, () =>
    createSession(setup, createInitialFrame(setup, vesselCatalog.getById)),
  );
  const { orders, isPaused, isComplete } = session;
  const isRunning = useTicker(!isPaused && !isComplete && !isSuspended, realDurationS =>
    dispatchSession({ type: 'advanceClock', realDurationS }),
  );
  useKeepAwake(isRunning);

  const finishRun = useEffectEvent(() => {
    const { correctCount, totalCount } = gradeRun(
      simulateRun(setup, orders, vesselCatalog.getById),
    );
    const itemId = 'seed' in source ? RANDOM_ITEM_ID : source.scenarioId;
    dispatch(recordTrainerResult({ trainer: 'simulator', itemId, correctCount, totalCount }));
    navigation.replace('EncounterDebrief', { source, orders });
  });
  useEffect(() => {
    if (isComplete) finishRun();
  }, [isComplete]);

  return { session, dispatchSession, isRunning };
}
