import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { advanceTime, launchApp, openTab, pressButton } from './app';
import { createFeedServices } from './feeds';

/** Three minutes ago the target was 2 NM north of the stand-in receiver, heading for it at 20 kn. */
export function createReport(changes = {}) {
  const position = { lat: 25.35 + 2 / 60, lon: 55.1 };
  const motion = { sogKn: 20, cogDeg: 180, headingDeg: null };
  const ts = (Date.now() - 3 * MINUTE_MS) / SECOND_MS;
  return { mmsi: '470123000', name: 'EXAMPLE', ...position, ...motion, ts, ...changes };
}

export function serveVessels(vessels, changes = {}) {
  const getSnapshot = tiles => ({ isReceiving: true, coveredTiles: tiles, vessels, ...changes });
  return createFeedServices({ vessels: { getSnapshot } });
}

export async function emitFix({ location }, changes = {}) {
  act(() => location.emitFix(changes));
  await advanceTime(SECOND_MS);
}

export async function openRadar(serviceOverrides) {
  const app = await launchApp(serviceOverrides);
  await openTab('Tools');
  await pressButton(/GPS radar/);
  await emitFix(app.services);
  return app;
}

/** Returns the orientation, the range and the number of targets, as a screen reader hears them. */
export function getScopeSummary() {
  return screen.getByLabelText(/^Radar picture/).props['aria-label'].match(/: (.*)\. /)[1];
}
