import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import { SECOND_MS } from '../../../src/domain/time';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { openArmedStore } from '../../support/anchor';
import { receiveFixes } from '../../support/anchorScreen';
import { advanceTime, openTab } from '../../support/app';
import { openTabFromRail } from '../../support/rail';

async function renderArmedApp() {
  const { services, store } = await openArmedStore();
  store.dispatch(updatePreferences({ hasSeenWelcome: true }));
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} storePromise={Promise.resolve(store)} />
    </Profiler>,
  );
  await advanceTime(SECOND_MS);
  await receiveFixes({ services }, 20);
  return { services, onCommit };
}

/** Counts the commits during 40 s of fixes, which include a heartbeat. */
async function countCommits(app, distanceM) {
  await advanceTime(2 * SECOND_MS);
  app.onCommit.mockClear();
  for (let index = 0; index < 40; index++) {
    await receiveFixes(app, distanceM + (index % 5));
    await advanceTime(SECOND_MS);
  }
  return app.onCommit.mock.calls.length;
}

test('the visible watch renders each fix', async () => {
  expect(await countCommits(await renderArmedApp(), 20)).toBeGreaterThanOrEqual(40);
});

test('while its fix is current, the visible watch makes no commit between fixes', async () => {
  const { services, onCommit } = await renderArmedApp();
  await advanceTime(2 * SECOND_MS);
  await receiveFixes({ services }, 20);
  onCommit.mockClear();
  await advanceTime(4 * SECOND_MS);
  expect(onCommit).not.toHaveBeenCalled();
});

test('behind another tab, a fix renders nothing', async () => {
  const app = await renderArmedApp();
  await openTabFromRail('Settings');
  expect(await countCommits(app, 20)).toBe(0);
});

test('a watch that returns from behind another tab shows the latest fix at once', async () => {
  const app = await renderArmedApp();
  await openTabFromRail('Settings');
  await receiveFixes(app, 35);
  await openTab('Tools');
  expect(screen.getByLabelText('Distance to anchor: 35 m')).toBeOnTheScreen();
});

test.each([
  ['holding', 20],
  ['dragging', 80],
])('in the background, a fix renders nothing while %s', async (_name, distanceM) => {
  const app = await renderArmedApp();
  await act(async () => app.services.lifecycle.setInForeground(false));
  await receiveFixes(app, distanceM, { fixCount: 3 });
  expect(await countCommits(app, distanceM)).toBe(0);
});
