import CRC32 from 'crc-32';
import { z } from 'zod';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { chapterCatalog } from '../../../src/catalog/books';
import { examFormatCatalog } from '../../../src/catalog/questions';
import { ruleHeadingCatalog } from '../../../src/catalog/rules';
import { requestRestore } from '../../../src/store/backup/backupStatusSlice';
import { createAppStore } from '../../../src/store/createAppStore';
import { WRITE_RETRY_DELAY_MS } from '../../../src/store/persistence/createWriteQueue';
import { MARKING_DELAY_MS } from '../../../src/store/persistence/startLoading';
import { startPersistence } from '../../../src/store/persistence/startPersistence';
import {
  decodeStoredValue,
  encodeStoredValue,
  findKeyFormat,
  listStateEntries,
  MAX_VALUE_BYTES,
} from '../../../src/store/persistence/storageFormat';
import {
  decodeValidatedValue,
  encodeValidatedValue,
  isValidatedOnWrite,
  SCHEMAS_CHECKSUM,
} from '../../../src/store/persistence/validatedValue';
import { quizzesFormat } from '../../../src/store/quiz/quizzesSlice';
import { resetProgress } from '../../../src/store/rootReducer';
import { STORAGE_FORMATS } from '../../../src/store/storageFormats';
import { markRuleRead, readRulesFormat } from '../../../src/store/study/readRulesSlice';
import RELEASED_BACKUP from '../../fixtures/backups/ee4e726.json';
import { createTestServices } from '../../support/createTestServices';
import { openTestStore } from '../../support/openTestStore';
import { createStorage, failReads, readCurrentFixtures } from '../../support/storage';

const MARKED_FORMATS = STORAGE_FORMATS.filter(isValidatedOnWrite);
const MARKED_TEXT = encodeValidatedValue(readRulesFormat, ['rule-5']);

beforeEach(() => jest.useFakeTimers());

function listFailures(store) {
  return store.getState().storageStatus.readFailures.map(({ key, cause }) => [key, cause]);
}

/** Returns the JSON Schema of `format`, with the source of each refinement, which JSON Schema omits. */
function describeSchema(format) {
  return z.toJSONSchema(format.getSchema(), {
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema }) {
      const refinements = (zodSchema.def.checks ?? []).flatMap(check => check.def?.fn ?? []);
      if (refinements.length > 0) jsonSchema.refinements = refinements.map(String);
    },
  });
}

/** Returns copies of `data` in each of which one nested value is undefined, or one number is not finite. */
function listVariants(data) {
  if (typeof data === 'number') return [NaN, Infinity];
  if (typeof data !== 'object' || data === null) return [];
  const isArray = Array.isArray(data);
  return Object.entries(data).flatMap(([key, value]) =>
    [undefined, ...listVariants(value)].map(variant =>
      Object.assign(isArray ? [...data] : { ...data }, { [key]: variant }),
    ),
  );
}

test('SCHEMAS_CHECKSUM is that of the current schemas, and of the ids that they accept', () => {
  const catalogIds = [chapterCatalog, examFormatCatalog, ruleHeadingCatalog].map(catalog =>
    catalog.listAll().map(({ id }) => id),
  );
  const description = JSON.stringify([MARKED_FORMATS.map(describeSchema), catalogIds]);

  // After changing a stored schema, copy the expected value into validatedValue.ts.
  expect(SCHEMAS_CHECKSUM).toBe(CRC32.str(description) >>> 0);
});

test('the checksum covers a refinement', () => {
  expect(JSON.stringify(describeSchema(quizzesFormat))).toContain('quiz.items.length');
});

test.each(Object.entries(readCurrentFixtures(MARKED_FORMATS)))(
  'a field of %s that JSON does not preserve loads as it would without the mark',
  (key, { data }) => {
    const format = findKeyFormat(MARKED_FORMATS, key);

    for (const variant of listVariants(data)) {
      const text = encodeValidatedValue(format, variant);
      const unmarkedText = encodeStoredValue(format, variant);
      if (text === unmarkedText) continue;
      expect(decodeValidatedValue(format, text)).toEqual(decodeStoredValue(format, unmarkedText));
    }
  },
);

test.each(Object.entries(readCurrentFixtures(MARKED_FORMATS)))(
  'the marked value of %s loads as validation would load it',
  (key, { data }) => {
    const format = findKeyFormat(MARKED_FORMATS, key);
    const text = encodeValidatedValue(format, data);

    expect(decodeValidatedValue(format, text)).toEqual(decodeStoredValue(format, text));
  },
);

test('a change is stored with the mark', async () => {
  const storage = createFakeStorage();
  (await openTestStore(storage)).dispatch(markRuleRead('rule-5'));
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.values.readRuleIds).toBe(MARKED_TEXT);
});

test('a value that was invalid when it was written is reported as corrupt', async () => {
  const text = encodeValidatedValue(readRulesFormat, ['rule-5', 6]);

  const store = await openTestStore(createFakeStorage({ readRuleIds: text }));

  expect(store.getState().readRuleIds).toEqual(['rule-5']);
  expect(listFailures(store)).toEqual([['readRuleIds', 'corrupt']]);
});

test('a truncated marked value is reported as corrupt', async () => {
  const store = await openTestStore(createFakeStorage({ readRuleIds: MARKED_TEXT.slice(0, -4) }));

  expect(listFailures(store)).toEqual([['readRuleIds', 'corrupt']]);
});

test('a value with the mark of another release is validated', async () => {
  const storage = createStorage({
    readRuleIds: { version: 1, validatedBy: `1.0.9/${SCHEMAS_CHECKSUM}`, data: ['rule-5', 6] },
  });

  expect(listFailures(await openTestStore(storage))).toEqual([['readRuleIds', 'corrupt']]);
});

describe('an unmarked value', () => {
  const values = { readRuleIds: { version: 1, data: ['rule-5'] } };

  test('is marked after start-up', async () => {
    const storage = createStorage(values);
    await openTestStore(storage);

    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS);

    expect(storage.values).toEqual({ readRuleIds: MARKED_TEXT });
  });

  test('keeps a change that was made before its marking', async () => {
    const storage = createStorage(values);
    (await openTestStore(storage)).dispatch(markRuleRead('rule-6'));

    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS);

    expect(JSON.parse(storage.values.readRuleIds).data).toEqual(['rule-5', 'rule-6']);
  });

  test('does not return after a reset', async () => {
    const storage = createStorage(values);
    (await openTestStore(storage)).dispatch(resetProgress());

    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS);

    expect((await openTestStore(storage)).getState().readRuleIds).toEqual([]);
  });

  test('does not overwrite a restore that is in progress at its marking', async () => {
    const storage = createStorage(values);
    async function setMany(textsByKey) {
      await new Promise(resolve => setTimeout(resolve, MARKING_DELAY_MS + 1));
      await storage.setMany(textsByKey);
    }
    const store = await openTestStore({ ...storage, setMany });
    store.dispatch(
      requestRestore([{ key: 'readRuleIds', format: readRulesFormat, data: ['rule-9'] }]),
    );

    await jest.advanceTimersByTimeAsync(4 * MARKING_DELAY_MS);

    expect(JSON.parse(storage.values.readRuleIds).data).toEqual(['rule-9']);
  });

  test('is marked by the retry of a failed write', async () => {
    const storage = createStorage(values);
    const setMany = jest.fn(storage.setMany).mockRejectedValueOnce(new Error('Disk full'));
    await openTestStore({ ...storage, setMany });

    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS + WRITE_RETRY_DELAY_MS);

    expect(storage.values.readRuleIds).toBe(MARKED_TEXT);
  });

  test('is not refused as too large because of the mark', async () => {
    const ruleId = 'a'.repeat(MAX_VALUE_BYTES - encodeStoredValue(readRulesFormat, ['']).length);
    const store = await openTestStore(
      createStorage({ readRuleIds: { version: 1, data: [ruleId] } }),
    );

    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS);

    expect(store.getState().storageStatus).toMatchObject({ readFailures: [], writeFailure: null });
  });

  test('is not written while it is unreadable', async () => {
    const storage = createStorage(values);
    await openTestStore(failReads(storage, 'readRuleIds'));

    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS);

    expect(JSON.parse(storage.values.readRuleIds)).toEqual(values.readRuleIds);
  });
});

test.each([
  ['the current fixtures', readCurrentFixtures(STORAGE_FORMATS)],
  ['the values of release 1.0', RELEASED_BACKUP.values],
])('%s give the same state after their marking', async (_label, values) => {
  const storage = createStorage(values);
  async function startStore() {
    const services = createTestServices({ storage });
    const store = createAppStore(services, {});
    await startPersistence(store, services);
    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS);
    return listStateEntries(MARKED_FORMATS, store.getState());
  }

  const expectedEntries = await startStore();

  expect(storage.values.readRuleIds).toContain('validatedBy');
  expect(await startStore()).toEqual(expect.arrayContaining(expectedEntries));
});
