import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import { armWatch } from '../../src/store/anchor/anchorSlice';
import { openAppStore } from '../../src/store/openAppStore';
import { createTestServices } from './createTestServices';

export const ANCHOR_CIRCLE = { lat: 25.35, lon: 55.1, radiusM: 50 };

/** Delivers fixes east of the anchor. No time passes, so no timer runs. */
export function emitFixes({ location }, distanceM, { fixCount = 1, accuracyM = 5 } = {}) {
  const position = computeDestination(ANCHOR_CIRCLE, 90, distanceM);
  for (let index = 0; index < fixCount; index++) location.emitFix({ ...position, accuracyM });
}

/** Arms a watch without rendering anything. */
export async function openArmedStore(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  const store = await openAppStore(services);
  store.dispatch(armWatch(ANCHOR_CIRCLE));
  await jest.advanceTimersByTimeAsync(0);
  return { services, store };
}
