import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { createRange } from '../../../src/domain/arrays';
import { BACKUP_FORMATS, isBackupKey } from '../../../src/store/backup/backupFormats';
import { WRITE_RETRY_DELAY_MS } from '../../../src/store/persistence/createWriteQueue';
import { MAX_VALUE_BYTES } from '../../../src/store/persistence/storageFormat';
import { encodeValidatedValue } from '../../../src/store/persistence/validatedValue';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { ATTEMPTS_PER_SHARD, recordAttempts } from '../../../src/store/progress/recordAttempts';
import { resetProgress } from '../../../src/store/rootReducer';
import { markRuleRead, readRulesFormat } from '../../../src/store/study/readRulesSlice';
import { openTestStore } from '../../support/openTestStore';
import { createStorage, readCurrentFixtures } from '../../support/storage';

const READ_RULE_5 = encodeValidatedValue(readRulesFormat, ['rule-5']);

beforeEach(() => jest.useFakeTimers());

async function dispatchAndFlush(store, action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

function createFullShard() {
  return createRange(ATTEMPTS_PER_SHARD).map(index => ({
    id: `quiz-${index}`,
    questionId: 'rule-05-001',
    isCorrect: true,
    answeredAtMs: index,
    mode: 'timed',
  }));
}

test('a change survives a restart', async () => {
  const storage = createFakeStorage();
  await dispatchAndFlush(await openTestStore(storage), updatePreferences({ language: 'ar' }));

  expect((await openTestStore(storage)).getState().preferences.language).toBe('ar');
});

test('writes only the slices that changed', async () => {
  const storage = createFakeStorage();
  await dispatchAndFlush(await openTestStore(storage), markRuleRead('rule-5'));

  expect(storage.values).toEqual({ readRuleIds: READ_RULE_5, dailyPlan: expect.any(String) });
});

test('start-up rewrites no value that it loaded', async () => {
  const storage = createStorage(readCurrentFixtures(BACKUP_FORMATS));
  const setMany = jest.spyOn(storage, 'setMany');
  // Before the deadline of the fixtures' exam, which would otherwise be handed in.
  jest.setSystemTime(Date.parse('2027-01-08T04:15:00Z'));

  await openTestStore(storage);
  await jest.advanceTimersByTimeAsync(0);

  const writtenKeys = setMany.mock.calls.flatMap(([textsByKey]) => Object.keys(textsByKey));
  expect(writtenKeys.filter(isBackupKey)).toEqual([]);
});

describe('a value that does not load', () => {
  test('is never overwritten if a newer release wrote it', async () => {
    const newerValue = JSON.stringify({ version: 2, data: {} });
    const storage = createFakeStorage({ readRuleIds: newerValue });

    await dispatchAndFlush(await openTestStore(storage), markRuleRead('rule-1'));

    expect(storage.values).toEqual({ readRuleIds: newerValue, dailyPlan: expect.any(String) });
  });

  test.each(['getItem', 'getAllKeys'])('is never overwritten after %s fails', async methodName => {
    const storage = createFakeStorage({ readRuleIds: READ_RULE_5 });
    const failingStorage = {
      ...storage,
      [methodName]: () => Promise.reject(new Error('I/O error')),
    };

    await dispatchAndFlush(await openTestStore(failingStorage), markRuleRead('rule-1'));

    expect(storage.values).toMatchObject({ readRuleIds: READ_RULE_5 });
  });

  test('is never overwritten if its recovery copy cannot be written', async () => {
    const storage = createFakeStorage({ readRuleIds: '{' });
    storage.setWritable(false);
    const store = await openTestStore(storage);
    storage.setWritable(true);

    await dispatchAndFlush(store, markRuleRead('rule-1'));

    expect(storage.values).toEqual({ readRuleIds: '{', dailyPlan: expect.any(String) });
  });
});

describe('a failed write', () => {
  async function failWrite() {
    const storage = createFakeStorage();
    const store = await openTestStore(storage);
    storage.setWritable(false);
    await dispatchAndFlush(store, markRuleRead('rule-5'));
    return { storage, store };
  }

  test('is reported', async () => {
    const { store } = await failWrite();

    expect(store.getState().storageStatus.writeFailure).toBe('unwritable');
  });

  test('is retried', async () => {
    const { storage } = await failWrite();

    storage.setWritable(true);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(storage.values.readRuleIds).toBe(READ_RULE_5);
  });
});

test('keeps the stored value when the new one is too large to read back', async () => {
  const storage = createFakeStorage({ readRuleIds: READ_RULE_5 });
  const store = await openTestStore(storage);

  await dispatchAndFlush(store, markRuleRead('x'.repeat(MAX_VALUE_BYTES)));

  expect(storage.values.readRuleIds).toBe(READ_RULE_5);
  expect(store.getState().storageStatus.writeFailure).toBe('too_large');
});

describe('a full shard of the attempt log', () => {
  test('moves to a key of its own', async () => {
    const storage = createFakeStorage();

    await dispatchAndFlush(await openTestStore(storage), recordAttempts(createFullShard()));

    expect(JSON.parse(storage.values['attemptArchive/quiz-0']).data).toEqual(createFullShard());
  });

  test('is erased by a reset after a restart', async () => {
    const storage = createFakeStorage();
    await dispatchAndFlush(await openTestStore(storage), recordAttempts(createFullShard()));

    await dispatchAndFlush(await openTestStore(storage), resetProgress());

    expect(Object.keys(storage.values)).not.toContain('attemptArchive/quiz-0');
  });
});
