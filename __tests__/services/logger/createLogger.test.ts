import { createFakeLogFile } from '../../../dev/standIns/fakeLogFile';
import { createRange } from '../../../src/domain/arrays';
import { createLogger } from '../../../src/services/logger/createLogger';

const ERROR = new Error('Write failed');

async function listOperations(logger) {
  await logger.flushEntries();
  return logger.getEntries().map(entry => entry.operation);
}

async function createFileWithEntry(operation) {
  const file = createFakeLogFile();
  const logger = createLogger(file);
  logger.logError(operation, ERROR);
  await logger.flushEntries();
  return file;
}

test('an error at start-up joins the entries from before the restart', async () => {
  const logger = createLogger(await createFileWithEntry('test.earlier'));
  logger.logError('test.later', ERROR);
  expect(await listOperations(logger)).toEqual(['test.later', 'test.earlier']);
});

test('keeps the newest 100 entries', async () => {
  const logger = createLogger(createFakeLogFile());
  for (const index of createRange(150)) logger.logError(`test.${index}`, ERROR);
  expect(await listOperations(logger)).toEqual(
    createRange(100).map(index => `test.${149 - index}`),
  );
});

test('counts a repeated error in one entry', () => {
  const logger = createLogger(createFakeLogFile());
  for (const name of ['retry', 'other', 'retry']) logger.logError(`test.${name}`, ERROR);
  expect(logger.getEntries()).toMatchObject([
    { operation: 'test.retry', occurrenceCount: 2 },
    { operation: 'test.other', occurrenceCount: 1 },
  ]);
});

test('a cleared log stays empty after a restart', async () => {
  const file = await createFileWithEntry('test.earlier');
  const logger = createLogger(file);
  logger.clearEntries();
  await logger.flushEntries();
  expect(await listOperations(createLogger(file))).toEqual([]);
});

test('a truncated file becomes an entry', async () => {
  const logger = createLogger(createFakeLogFile({ errorLog: '[{"operation"' }));
  expect(await listOperations(logger)).toEqual(['log.read']);
});

test('a failed write is recorded in memory and not retried', async () => {
  const file = { ...createFakeLogFile(), writeText: jest.fn().mockRejectedValue(ERROR) };
  const logger = createLogger(file);
  logger.logError('test.save', ERROR);
  expect(await listOperations(logger)).toEqual(['log.write', 'test.save']);
  expect(file.writeText).toHaveBeenCalledTimes(1);
});
