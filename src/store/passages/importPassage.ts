import { nanoid } from '@reduxjs/toolkit';
import type { ParseResult } from '../../domain/parseResult';
import { createWaypoint, MAX_NAME_LENGTH, normalizeName } from '../../domain/passages/passage';
import { createDraft, createEmptyPlan } from '../../domain/passages/passageDraft';
import { parseRouteFile } from '../../domain/routeFiles/parseRouteFile';
import {
  MAX_ROUTE_FILE_BYTES,
  type FileErrorCode,
  type FileFailureDetails,
  type RouteFileWarning,
} from '../../domain/routeFiles/routeFile';
import type { AppThunk } from '../createAppStore';
import { setPassageDraft } from './passageDraftsSlice';

export type ImportWarning = RouteFileWarning | 'shortened_names';
type ImportResult = ParseResult<
  { passageId: string; warnings: ImportWarning[] },
  FileErrorCode,
  FileFailureDetails
>;

/** Opens the file picker and stores the route as a new draft. Resolves to null if the user cancels. */
export function importPassage(): AppThunk<Promise<ImportResult | null>> {
  return async (dispatch, getState, { files, logger }) => {
    const pick = await files
      .pickTextFile(MAX_ROUTE_FILE_BYTES)
      .catch(error => logger.logError('passage.pickFile', error));
    if (!pick) return { ok: false, errorCode: 'unreadable' };
    if (!pick.ok)
      return pick.errorCode === 'cancelled' ? null : { ok: false, errorCode: pick.errorCode };
    const result = parseRouteFile(pick.value.text);
    if (!result.ok) {
      if (result.cause) logger.logError('passage.parseFile', result.cause);
      return result;
    }

    const route = result.value;
    const plan = {
      ...createEmptyPlan(Date.now()),
      name: normalizeName(route.name || pick.value.name.replace(/\.\w+$/, '')),
      waypoints: route.waypoints.map(waypoint => createWaypoint(waypoint, waypoint.name)),
    };
    const passageId = nanoid();
    dispatch(
      setPassageDraft({ passageId, draft: createDraft(plan, getState().preferences.units) }),
    );

    const warnings: ImportWarning[] = route.warning ? [route.warning] : [];
    if ([route, ...route.waypoints].some(({ name }) => name.length > MAX_NAME_LENGTH)) {
      warnings.push('shortened_names');
    }
    return { ok: true, value: { passageId, warnings } };
  };
}
