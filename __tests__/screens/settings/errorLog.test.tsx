import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createAppStore } from '../../../src/store/createAppStore';
import { advanceTime, launchApp, openTab, pressButton } from '../../support/app';
import { createTestServices } from '../../support/createTestServices';

async function openErrorLog() {
  const { services } = await launchApp();
  await openTab('Settings');
  await pressButton(/Error log/);
  act(() => services.logger.logError('passage.import', new Error('Cannot open Layla.gpx')));
  return services;
}

test("shows an error's cause", async () => {
  await openErrorLog();
  await pressButton(/Voyage planner/);
  expect(screen.getByText('Error: Cannot open …')).toBeOnTheScreen();
});

test('an operation with an unlisted prefix has the default title', async () => {
  const { logger } = await openErrorLog();
  act(() => logger.logError('store.listener', new Error('Failed')));
  expect(screen.getByText('Unexpected error')).toBeOnTheScreen();
});

test('shares the log as a text file', async () => {
  const { files } = await openErrorLog();
  await pressButton('Share');
  expect(files.shareTextFile).toHaveBeenCalledWith(
    {
      name: 'rubban-error-log.txt',
      text: expect.stringContaining('passage.import (1x)\nError: Cannot open …'),
    },
    'text/plain',
  );
});

test('a failed share is shown, and becomes an entry', async () => {
  const { files } = await openErrorLog();
  files.shareTextFile.mockRejectedValue(new Error('No space left on device'));
  await pressButton('Share');
  expect(screen.getByText(/Could not share the log/)).toBeOnTheScreen();
  expect(screen.getByText('This log')).toBeOnTheScreen();
});

test('clears the log after a confirmation', async () => {
  await openErrorLog();
  await pressButton('Clear');
  await pressButton('Clear the log');
  expect(screen.getByText('No errors recorded')).toBeOnTheScreen();
});

test('the log is outside the storage from which backups are made', async () => {
  const { logger, storage } = await openErrorLog();
  await logger.flushEntries();
  expect(JSON.stringify(storage.values)).not.toContain('passage.import');
});

test('a crashed screen is logged', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { services } = await launchApp();
  jest.spyOn(services.logger, 'subscribe').mockImplementation(() => {
    throw new TypeError('Render failed');
  });
  await openTab('Settings');
  await pressButton(/Error log/);
  expect(services.logger.getEntries()).toMatchObject([
    { operation: 'app.render', description: 'TypeError: Render failed' },
  ]);
});

describe.each([
  ['the store does not open', () => Promise.reject(new TypeError('Cannot read'))],
  ['a provider throws', async services => createAppStore(services, { preferences: null })],
])('when %s', (_name, openStore) => {
  async function renderFailingApp() {
    jest.spyOn(console, 'error').mockImplementation();
    const services = createTestServices();
    render(<App services={services} storePromise={openStore(services)} />);
    await advanceTime(0);
    return services;
  }

  test('the error is logged', async () => {
    const { logger } = await renderFailingApp();
    expect(logger.getEntries()).toMatchObject([{ operation: 'app.launch' }]);
  });

  test('the page shows the cause', async () => {
    await renderFailingApp();
    expect(screen.getByText(/^TypeError: Cannot read/)).toBeOnTheScreen();
  });
});
