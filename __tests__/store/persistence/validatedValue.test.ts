import CRC32 from 'crc-32';
import { z } from 'zod';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { MARKING_DELAY_MS } from '../../../src/store/persistence/startLoading';
import { decodeStoredValue, findKeyFormat } from '../../../src/store/persistence/storageFormat';
import {
  decodeValidatedValue,
  encodeValidatedValue,
  isValidatedOnWrite,
  SCHEMAS_CHECKSUM,
} from '../../../src/store/persistence/validatedValue';
import { STORAGE_FORMATS } from '../../../src/store/storageFormats';
import { markRuleRead, readRulesFormat } from '../../../src/store/study/readRulesSlice';
import { openTestStore } from '../../support/openTestStore';
import { createStorage, failReads, readCurrentFixtures } from '../../support/storage';

const MARKED_FORMATS = STORAGE_FORMATS.filter(isValidatedOnWrite);
const MARKED_TEXT = encodeValidatedValue(readRulesFormat, ['rule-5']);

beforeEach(() => jest.useFakeTimers());

function listFailures(store) {
  return store.getState().storageStatus.readFailures.map(({ key, cause }) => [key, cause]);
}

test('SCHEMAS_CHECKSUM is that of the current schemas', () => {
  const jsonSchemas = MARKED_FORMATS.map(format =>
    z.toJSONSchema(format.getSchema(), { unrepresentable: 'any' }),
  );

  // After changing a stored schema, copy the expected value into validatedValue.ts.
  expect(SCHEMAS_CHECKSUM).toBe(CRC32.str(JSON.stringify(jsonSchemas)) >>> 0);
});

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

  test('is not written while it is unreadable', async () => {
    const storage = createStorage(values);
    await openTestStore(failReads(storage, 'readRuleIds'));

    await jest.advanceTimersByTimeAsync(MARKING_DELAY_MS);

    expect(JSON.parse(storage.values.readRuleIds)).toEqual(values.readRuleIds);
  });
});
