import { RadarAlerts } from '../../../src/domain/radar/RadarAlerts';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';

const TARGET = { id: '470123000', risk: 'close' };
const SIGNAL = { mmsi: '970010001' };

test.each([
  [1, []],
  [3, [TARGET]],
])(
  'a close approach that returns after %i minutes gives the new targets %j',
  (minuteCount, expectedTargets) => {
    const alerts = new RadarAlerts();
    alerts.recordApproaches([TARGET], 0);
    expect(alerts.recordApproaches([TARGET], minuteCount * MINUTE_MS)).toEqual(expectedTargets);
  },
);

test('a distress alert is due every 10 seconds', () => {
  const alerts = new RadarAlerts();
  const dueFlags = [0, 9, 10].map(
    timeS => alerts.recordDistressSignals([SIGNAL], timeS * SECOND_MS).isAlertDue,
  );
  expect(dueFlags).toEqual([true, false, true]);
});

test('an acknowledgement covers only its own beacon', () => {
  const alerts = new RadarAlerts();
  const otherSignal = { mmsi: '972010001' };
  alerts.acknowledgeDistress(SIGNAL.mmsi);
  expect(alerts.recordDistressSignals([SIGNAL, otherSignal], 0)).toEqual({
    unacknowledgedSignals: [otherSignal],
    isAlertDue: true,
  });
});

test('an acknowledgement ends with its signal', () => {
  const alerts = new RadarAlerts();
  alerts.acknowledgeDistress(SIGNAL.mmsi);
  alerts.recordDistressSignals([], 0);
  expect(alerts.recordDistressSignals([SIGNAL], SECOND_MS).isAlertDue).toBe(true);
});
