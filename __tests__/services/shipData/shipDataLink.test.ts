import { encodePositionReport, encodeRmc } from '../../../dev/nmea/encodeSentences';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { IDLE_TIMEOUT_MS } from '../../../src/services/shipData/openGatewayStream';
import { disableGateway } from '../../../src/store/shipData/gatewaySlice';
import { launchPositionStore } from '../../support/ownPosition';

const OWN_SHIP = { mmsi: '470555000', lat: 26.5, lon: 56.25, sogKn: 9, cogDeg: 80, headingDeg: 82 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchConnected() {
  const app = await launchPositionStore();
  await app.connectGateway();
  return app;
}

async function receiveText(text) {
  const { gateway, shipData } = await launchConnected();
  gateway.sendText(text);
  jest.advanceTimersByTime(SECOND_MS);
  return shipData.getSnapshot();
}

test('nothing is contacted until an address is set', async () => {
  const { gateway } = await launchPositionStore();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(gateway.listAttempts()).toEqual([]);
});

test('a restarted app connects by itself', async () => {
  const { storage } = await launchConnected();
  expect((await launchPositionStore({ storage })).gateway.isConnected()).toBe(true);
});

test('nothing is contacted after disconnecting', async () => {
  const { gateway, store } = await launchConnected();
  gateway.setReachable(false);
  store.dispatch(disableGateway());
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(gateway.listAttempts()).toHaveLength(1);
});

test('an unreachable gateway is retried after 1, 2, 4, 8 and then every 15 seconds', async () => {
  const { gateway } = await launchConnected();
  gateway.setReachable(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(gateway.listAttempts()).toHaveLength(8);
});

test('a silent connection is replaced', async () => {
  const { gateway } = await launchConnected();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + SECOND_MS);
  expect(gateway.listAttempts()).toHaveLength(2);
});

test("a pilot plug's VDO alone gives the fix, the heading and the MMSI", async () => {
  expect(await receiveText(encodePositionReport(OWN_SHIP, 'VDO'))).toMatchObject({
    fix: { lat: 26.5, sogKn: 9, cogDeg: 80 },
    headingDeg: 82,
    ownMmsi: '470555000',
  });
});

test("another vessel's report gives no fix", async () => {
  const snapshot = await receiveText(encodePositionReport(OWN_SHIP, 'VDM'));
  expect(snapshot).toMatchObject({ status: 'receiving', fix: null, ownMmsi: null });
});

test("RMC is not displaced by a later VDO from the transponder's antenna", async () => {
  const text = encodeRmc(OWN_SHIP) + encodePositionReport({ ...OWN_SHIP, lat: 26.501 }, 'VDO');
  expect((await receiveText(text)).fix.lat).toBe(26.5);
});

test('a void RMC ends the fix at once', async () => {
  expect((await receiveText(encodeRmc(OWN_SHIP) + encodeRmc(null))).fix).toBeNull();
});

test('a thousand sentences in a second notify a subscriber once', async () => {
  const { gateway, shipData, sendShipFix } = await launchConnected();
  const onChange = jest.fn();
  sendShipFix(OWN_SHIP);
  shipData.subscribe({ onChange });
  gateway.sendText(encodeRmc(OWN_SHIP).repeat(1000));
  jest.advanceTimersByTime(SECOND_MS);
  expect(onChange).toHaveBeenCalledTimes(1);
});
