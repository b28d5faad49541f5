import { weakMapMemoize } from '@reduxjs/toolkit';
import { vesselCatalog } from '../../../../catalog/vessels';
import { gradeRun } from '../../../../domain/encounters/grading/gradeRun';
import type { Order } from '../../../../domain/encounters/order';
import type { EncounterSource } from '../../../../domain/encounters/savedRun';
import { simulateRun } from '../../../../domain/encounters/simulation';
import { loadEncounter } from './useEncounter';

/** The bridge grades a run to record it, and the debrief reuses that result. */
export const gradeEncounter = weakMapMemoize(
  (source: EncounterSource, orders: readonly Order[]) => {
    const run = simulateRun(loadEncounter(source).setup, orders, vesselCatalog.getById);
    return { run, debrief: gradeRun(run) };
  },
);
