import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import { encodeSart } from '../../../dev/nmea/createSampleStream';
import {
  encodeAidReport,
  encodePositionReport,
  encodeRmc,
  encodeVoyageData,
} from '../../../dev/nmea/encodeSentences';
import { createRange } from '../../../src/domain/arrays';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { openAppStore } from '../../../src/store/openAppStore';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { enableGateway } from '../../../src/store/shipData/gatewaySlice';
import { advanceTime, openTab, pressButton } from '../../support/app';
import { createTestServices } from '../../support/createTestServices';
import { createReport, getScopeSummary, serveVessels } from '../../support/radar';
import { openTabFromRail } from '../../support/rail';

const OWN_SHIP = { mmsi: '470555000', lat: 25.35, lon: 55.1, sogKn: 0, cogDeg: null };
const TARGET = {
  mmsi: '470123000',
  name: 'AL DANA',
  lat: 25.37,
  lon: 55.1,
  sogKn: 12,
  cogDeg: 180,
};

/** Starts the app connected to a gateway. The phone has no fix of its own. */
async function launchAboard(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  const store = await openAppStore(services);
  store.dispatch(updatePreferences({ hasSeenWelcome: true }));
  store.dispatch(enableGateway({ host: 'gateway.invalid', port: 10110 }));
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} storePromise={Promise.resolve(store)} />
    </Profiler>,
  );
  await advanceTime(SECOND_MS);
  return { services, store, onCommit };
}

async function receiveLines({ services }, ...lines) {
  await act(async () => services.gateway.sendText(lines.join('')));
  await advanceTime(SECOND_MS);
}

async function openRadarAboard(app) {
  await openTab('Tools');
  await pressButton(/GPS radar/);
  await receiveLines(app, encodeRmc(OWN_SHIP));
  await advanceTime(SECOND_MS);
  return app;
}

test('without a server, a target keeps the name that was heard before the radar opened', async () => {
  const app = await launchAboard();
  await receiveLines(app, encodeVoyageData(TARGET));
  await receiveLines(await openRadarAboard(app), encodePositionReport(TARGET));
  expect(screen.getByRole('button', { name: /AL DANA · Close approach/ })).toBeOnTheScreen();
  expect(screen.getByText('Ship’s AIS')).toBeOnTheScreen();
});

test('a gateway that sends only a position does not read as an empty sea', async () => {
  await openRadarAboard(await launchAboard());
  expect(screen.getByText('No AIS from the ship')).toBeOnTheScreen();
  expect(getScopeSummary()).toMatch('No data');
});

test("a VDO sentence removes own ship from the feed's targets", async () => {
  const app = await openRadarAboard(await launchAboard(serveVessels([createReport(OWN_SHIP)])));
  expect(getScopeSummary()).toMatch('1 target');
  await receiveLines(app, encodePositionReport(OWN_SHIP, 'VDO'));
  await advanceTime(SECOND_MS);
  expect(getScopeSummary()).toMatch('0 targets');
});

test('targets are marked as old when the connection is lost', async () => {
  const app = await openRadarAboard(await launchAboard());
  await receiveLines(app, encodePositionReport(TARGET));
  await act(async () => app.services.gateway.setReachable(false));
  expect(screen.getByText('Old report')).toBeOnTheScreen();
});

test('a virtual aid is listed by its type, and is not counted', async () => {
  const app = await openRadarAboard(await launchAboard());
  const aid = { ...TARGET, mmsi: '994706001', name: 'WRECK', aidTypeCode: 20, isVirtual: true };
  await receiveLines(app, encodeAidReport(aid));
  expect(screen.getByText(/^North cardinal mark \(virtual\)/)).toBeOnTheScreen();
  expect(getScopeSummary()).toMatch('0 targets');
});

test.each([
  ['a close approach', 0, encodePositionReport(TARGET)],
  ['a SART test', 0, encodeSart(true)],
  ['an active SART', 1, encodeSart(false)],
])('with the approach alert off, %s plays %i sounds', async (_name, expectedCount, lines) => {
  const app = await openRadarAboard(await launchAboard());
  await act(async () =>
    app.store.dispatch(updatePreferences({ radar: { isApproachAlertEnabled: false } })),
  );
  await receiveLines(app, lines);
  expect(app.services.audio.loadWav).toHaveBeenCalledTimes(expectedCount);
});

test('a SART alerts without own position', async () => {
  const app = await launchAboard();
  await openTab('Tools');
  await pressButton(/GPS radar/);
  await receiveLines(app, encodeSart(false));
  expect(app.services.audio.listPlayingClips()).toHaveLength(1);
});

test('an acknowledged SART is silent and stays listed', async () => {
  const app = await openRadarAboard(await launchAboard());
  await receiveLines(app, encodeSart(false));
  await pressButton('Acknowledge and silence');
  expect(screen.getByRole('button', { name: /AIS-SART · Distress signal/ })).toBeOnTheScreen();
  await advanceTime(11 * SECOND_MS);
  expect(app.services.audio.listPlayingClips()).toEqual([]);
});

describe('500 targets that report every second', () => {
  const TRAFFIC_LINES = createRange(500).map(index =>
    encodePositionReport({ ...TARGET, mmsi: String(470_000_000 + index), lon: 55 + index / 2500 }),
  );

  /** Each second brings the reports, a fix from the ship and a fix from the phone. */
  async function countCommits(app, secondCount) {
    app.onCommit.mockClear();
    for (let index = 0; index < secondCount; index++) {
      await act(async () => app.services.location.emitFix());
      await receiveLines(app, encodeRmc(OWN_SHIP), ...TRAFFIC_LINES);
    }
    return app.onCommit.mock.calls.length;
  }

  test('cost one commit a second', async () => {
    const app = await openRadarAboard(await launchAboard());
    await countCommits(app, 2);
    expect(await countCommits(app, 5)).toBe(5);
  });

  test('mount only the first rows of the list', async () => {
    await countCommits(await openRadarAboard(await launchAboard()), 1);
    expect(screen.getAllByRole('button', { name: /^MMSI 470/ }).length).toBeLessThanOrEqual(10);
  });

  test('cost no commit behind another tab', async () => {
    const app = await openRadarAboard(await launchAboard());
    await openTabFromRail('Settings');
    await countCommits(app, 2);
    expect(await countCommits(app, 5)).toBe(0);
  });
});

test("a silent target's row advances, and is marked as old after 3 minutes", async () => {
  const app = await openRadarAboard(await launchAboard());
  await receiveLines(app, encodePositionReport(TARGET));

  for (let index = 0; index < 36; index++) {
    await advanceTime(4 * SECOND_MS);
    await receiveLines(app, encodeRmc(OWN_SHIP));
  }

  expect(
    screen.getByRole('button', { name: /0\.60 NM · CPA 0\.00 NM · in 3 min · Old report$/ }),
  ).toBeOnTheScreen();
});

test("the Tools home's tile gives a close approach", async () => {
  const app = await launchAboard();
  await openTab('Tools');

  await receiveLines(app, encodeRmc(OWN_SHIP), encodePositionReport(TARGET));

  expect(screen.getByRole('button', { name: 'GPS radar' })).toHaveTextContent(
    /0\.00NMCPA in [56] min/,
  );
});

test("the Tools home's tile counts the last minute to the CPA in seconds", async () => {
  const app = await launchAboard();
  await openTab('Tools');

  await receiveLines(app, encodeRmc(OWN_SHIP), encodePositionReport({ ...TARGET, lat: 25.352 }));

  expect(screen.getByRole('button', { name: 'GPS radar' })).toHaveTextContent(/CPA in 3\d s/);
});

test("the Tools home's tile does not round a close approach up to the CPA limit", async () => {
  const app = await launchAboard();
  await openTab('Tools');
  const lon = 55.1 + 0.997 / 60 / Math.cos((25.36 * Math.PI) / 180);

  await receiveLines(app, encodeRmc(OWN_SHIP), encodePositionReport({ ...TARGET, lon }));

  expect(screen.getByRole('button', { name: 'GPS radar' })).toHaveTextContent(/0\.997NM/);
});

test('reports that begin minutes after the Tools home opened keep their time of receipt', async () => {
  const app = await launchAboard();
  await openTab('Tools');
  await advanceTime(4 * MINUTE_MS);
  await act(async () => app.store.dispatch(enableGateway({ host: 'other.invalid', port: 10110 })));
  await advanceTime(SECOND_MS);
  await receiveLines(app, encodeRmc(OWN_SHIP), encodePositionReport(TARGET));

  await pressButton(/GPS radar/);

  expect(screen.getByRole('button', { name: /^MMSI 470123000.* in 6\smin$/ })).toBeOnTheScreen();
});
