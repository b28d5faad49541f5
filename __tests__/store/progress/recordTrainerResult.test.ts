import { recordTrainerResult } from '../../../src/store/progress/recordTrainerResult';
import { openTestStore } from '../../support/openTestStore';

const NOW_MS = new Date(2027, 0, 8, 12).getTime();

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function recordOralResults(...correctCounts) {
  const store = await openTestStore();
  for (const correctCount of correctCounts) {
    store.dispatch(
      recordTrainerResult({ trainer: 'oral', itemId: 'crossing', correctCount, totalCount: 5 }),
    );
  }
  return store.getState();
}

test('adds every result to the running totals of its trainer', async () => {
  const { trainerStats } = await recordOralResults(3, 4);

  expect(trainerStats).toEqual({
    oral: expect.objectContaining({ correctCount: 7, totalCount: 10 }),
  });
});

test('keeps only the latest result of an item', async () => {
  const { trainerStats } = await recordOralResults(5, 2);

  expect(trainerStats.oral.latestByItemId).toEqual({
    crossing: { correctCount: 2, totalCount: 5, finishedAtMs: NOW_MS },
  });
});

test('counts each result once as activity', async () => {
  const { activity, streak } = await recordOralResults(3, 4);

  expect(activity).toEqual({ '2027-01': { '2027-01-08': 2 } });
  expect(streak.currentDayCount).toBe(1);
});
