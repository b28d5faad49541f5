import { examFormatCatalog, questionSummaryCatalog } from '../../../src/catalog/questions';
import { createRange } from '../../../src/domain/arrays';
import { parseBackup } from '../../../src/store/backup/backupFile';
import { requestRestore } from '../../../src/store/backup/backupStatusSlice';
import { appendAttempts } from '../../../src/store/progress/attemptLogSlices';
import { questionStatsSlice } from '../../../src/store/progress/questionStatsSlice';
import { ATTEMPTS_PER_SHARD } from '../../../src/store/progress/recordAttempts';
import { openTestStore } from '../../support/openTestStore';
import { createStorage, failReads, parseStoredValues } from '../../support/storage';

const FINISHED_AT_MS = Date.parse('2027-01-04T12:00:00Z');
const QUESTION_IDS = questionSummaryCatalog.listAll().map(question => question.id);
const EXAM = {
  id: 'exam',
  config: { mode: 'exam', formatId: examFormatCatalog.listAll()[0].id },
  startedAtMs: FINISHED_AT_MS - 1000,
  finishedAtMs: FINISHED_AT_MS,
  correctCount: 0,
  totalCount: 50,
  isPassed: false,
};

/** The exam repeats 20 of these 30 questions. */
const PRACTICE_ATTEMPTS = createRange(ATTEMPTS_PER_SHARD + 180).map(index => ({
  id: `practice-${index}`,
  questionId: QUESTION_IDS[index % 30],
  isCorrect: index % 7 !== 0,
  answeredAtMs: EXAM.startedAtMs - 1000 + index,
  mode: 'category',
}));

/** Only the first item has an answer, which is wrong. */
const EXAM_ATTEMPTS = createRange(EXAM.totalCount).map(index => ({
  id: `exam-${index}`,
  questionId: QUESTION_IDS[10 + index],
  isCorrect: false,
  answeredAtMs: index === 0 ? FINISHED_AT_MS - 1 : FINISHED_AT_MS,
  mode: 'exam',
}));

const LOGGED_ATTEMPTS = [...PRACTICE_ATTEMPTS, ...EXAM_ATTEMPTS];
const ANSWERED_ATTEMPTS = [...PRACTICE_ATTEMPTS, EXAM_ATTEMPTS[0]];
const FIRST_SHARD_KEY = 'attemptArchive/practice-0';

beforeEach(() => jest.useFakeTimers({ now: FINISHED_AT_MS }));

function computeStats(attempts) {
  return questionStatsSlice.reducer({}, appendAttempts(attempts));
}

function createLegacyValues() {
  const entries = [
    ['settings', {}],
    ['quizHistory/2027-01', [EXAM]],
    [FIRST_SHARD_KEY, LOGGED_ATTEMPTS.slice(0, ATTEMPTS_PER_SHARD)],
    [`attemptArchive/practice-${ATTEMPTS_PER_SHARD}`, LOGGED_ATTEMPTS.slice(ATTEMPTS_PER_SHARD)],
    ...Object.entries(computeStats(LOGGED_ATTEMPTS)).map(([subject, stats]) => [
      `questionStats/${subject}`,
      stats,
    ]),
  ];
  return Object.fromEntries(entries.map(([key, data]) => [key, { version: 1, data }]));
}

async function loadState(storage) {
  const store = await openTestStore(storage);
  await jest.advanceTimersByTimeAsync(0);
  return store.getState();
}

function listStoredAttempts(storage) {
  return Object.entries(parseStoredValues(storage))
    .filter(([key]) => /^(attemptArchive|recentAttempts)/.test(key))
    .flatMap(([, value]) => value.data);
}

test('an upgrade takes the unanswered items of an exam out of the stored totals', async () => {
  const storage = createStorage(createLegacyValues());
  await loadState(storage);

  expect((await loadState(storage)).questionStats).toEqual(computeStats(ANSWERED_ATTEMPTS));
});

test('an upgrade keeps exactly the answers in the log', async () => {
  const storage = createStorage(createLegacyValues());

  await loadState(storage);

  expect(listStoredAttempts(storage)).toEqual(ANSWERED_ATTEMPTS);
});

test("an upgrade keeps the exam's score", async () => {
  const { quizHistory } = await loadState(createStorage(createLegacyValues()));

  expect(quizHistory).toEqual({ '2027-01': [EXAM] });
});

test('the launch after an upgrade reads no archived shard', async () => {
  const storage = createStorage(createLegacyValues());
  await loadState(storage);
  const getItem = jest.spyOn(storage, 'getItem');

  await loadState(storage);

  expect(getItem).not.toHaveBeenCalledWith(FIRST_SHARD_KEY);
});

test('the log is left whole while one of its shards is unreadable', async () => {
  const storage = createStorage(createLegacyValues());

  await loadState(failReads(storage, FIRST_SHARD_KEY));

  expect(listStoredAttempts(storage)).toEqual(LOGGED_ATTEMPTS);
});

test('a restored backup of release 1.0 is repaired too', async () => {
  const values = createLegacyValues();
  const fileText = JSON.stringify({
    type: 'rubban-backup',
    appVersion: '1.0.0',
    exportedAt: new Date().toISOString(),
    valueCount: Object.keys(values).length,
    values,
  });
  const store = await openTestStore();

  store.dispatch(requestRestore(parseBackup(fileText).value.entries));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().questionStats).toEqual(computeStats(ANSWERED_ATTEMPTS));
});
