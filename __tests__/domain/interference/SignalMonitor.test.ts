import { SignalMonitor } from '../../../src/domain/interference/SignalMonitor';
import { SECOND_MS } from '../../../src/domain/time';

test.each([
  [34, []],
  [26, ['weakSignals']],
])('the evidence when signals in use fall from 46 to %d dB-Hz', (levelDbHz, expectedKinds) => {
  const monitor = new SignalMonitor();
  for (let second = 0; second <= 60; second++) {
    const satellite = { status: 'used', cn0DbHz: second < 30 ? 46 : levelDbHz };
    monitor.addReport(Array(8).fill(satellite), second * SECOND_MS);
  }
  expect(monitor.listEvidence(60 * SECOND_MS).map(({ kind }) => kind)).toEqual(expectedKinds);
});
