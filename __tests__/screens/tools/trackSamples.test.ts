import fc from 'fast-check';
import { listTraceRuns } from '../../../src/screens/tools/AnchorWatch/plot/trackSamples';
import { assertProperty } from '../../support/assertProperty';

const findMaxDistanceM = samples => Math.max(...samples.map(sample => sample.distanceM));

test('the trace keeps the furthest and the latest sample', () => {
  assertProperty(
    fc.property(fc.array(fc.nat(500), { minLength: 1, size: 'large' }), distancesM => {
      const samples = distancesM.map((distanceM, index) => ({ distanceM, timeMs: index * 5000 }));
      const [run] = listTraceRuns(samples, 60_000, 300_000);
      expect(findMaxDistanceM(run)).toBe(findMaxDistanceM(samples));
      expect(run.at(-1)).toBe(samples.at(-1));
    }),
  );
});

test('the trace breaks at a gap in the fixes', () => {
  const samples = [0, 10, 400, 410].map(timeS => ({ distanceM: 30, timeMs: timeS * 1000 }));
  expect(listTraceRuns(samples, 1000, 300_000)).toEqual([samples.slice(0, 2), samples.slice(2)]);
});
