import { nanoid } from '@reduxjs/toolkit';
import { createDraft } from '../../domain/passages/passageDraft';
import { createImportedPlan } from '../../domain/routeFiles/createImportedPlan';
import { parseRouteArchive, parseRouteText } from '../../domain/routeFiles/parseRouteFile';
import {
  MAX_ROUTE_FILE_BYTES,
  type FileRoute,
  type RouteFileResult,
} from '../../domain/routeFiles/routeFile';
import { runTask } from '../../services/runTask';
import type { AppThunk } from '../createAppStore';
import { setPassageDraft } from './passageDraftsSlice';

export interface PickedRouteFile {
  fileName: string;
  result: RouteFileResult;
}

/** Opens the file picker and parses the file. Resolves to null if the user cancels. */
export function pickRouteFile(
  onProgress: (fraction: number) => void,
): AppThunk<Promise<PickedRouteFile | null>> {
  return async (_dispatch, _getState, { files, logger }) => {
    const pick = await files
      .pickTextOrZipFile(MAX_ROUTE_FILE_BYTES)
      .catch(error => logger.logError('passage.pickFile', error));
    if (!pick) return { fileName: '', result: { ok: false, errorCode: 'unreadable' } };
    if (!pick.ok) {
      const { errorCode } = pick;
      return errorCode === 'cancelled' ? null : { fileName: '', result: { ok: false, errorCode } };
    }
    const file = pick.value;
    const result = await runTask(
      'bytes' in file ? parseRouteArchive(file.bytes) : parseRouteText(file.text),
      onProgress,
    );
    if (!result.ok && result.cause) logger.logError('passage.parseFile', result.cause);
    return { fileName: file.name, result };
  };
}

/** Stores `route` as a new draft, and returns its id. */
export function importRoute(route: FileRoute, fileName: string): AppThunk<string> {
  return (dispatch, getState) => {
    const { plan, importWarnings } = createImportedPlan(route, fileName, Date.now());
    const passageId = nanoid();
    const draft = { ...createDraft(plan, getState().preferences.units), importWarnings };
    dispatch(setPassageDraft({ passageId, draft }));
    return passageId;
  };
}
