import { planTrainer } from '../../../src/domain/progress/planTrainer';
import { DAY_MS, getLocalDate } from '../../../src/domain/time';

const NOW_MS = Date.parse('2027-01-08T12:00Z');
const ENTRIES = [{ trainer: 'simulator' }, { trainer: 'oral' }, { trainer: 'plotting' }];

test.each([
  [{}, 'simulator', false],
  [{ simulator: 1 }, 'oral', false],
  [{ simulator: 1, oral: 2, plotting: 3 }, 'plotting', false],
  [{ simulator: 1, oral: 0 }, 'oral', true],
])('with days since use of %j, the step is %s and isDone is %s', (dayCounts, trainer, isDone) => {
  const stats = Object.fromEntries(
    Object.entries(dayCounts).map(([name, dayCount]) => [
      name,
      { latestByItemId: { item: { finishedAtMs: NOW_MS - dayCount * DAY_MS } } },
    ]),
  );
  expect(planTrainer(ENTRIES, stats, getLocalDate(NOW_MS))).toEqual({ trainer, isDone });
});
