import { addListener } from '@reduxjs/toolkit';
import type { AppThunk } from '../createAppStore';
import { applyLoadResult } from './storageStatusSlice';

/** Resolves once every value that start-up deferred has loaded, or has failed to. */
export function waitForDeferredKeys(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().storageStatus.deferredKeys.length === 0) return;
    await new Promise<void>(resolve => {
      dispatch(
        addListener({
          actionCreator: applyLoadResult,
          effect(_action, { unsubscribe }) {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
  };
}
