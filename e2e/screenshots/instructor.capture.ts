import { SOCKET_PATH } from '../../protocol/socket';
import { openApp, openTab, pressButton } from '../app';
import { setConnected } from '../challenge';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

const EVENTS_BY_STATE = {
  stalled: [
    { type: 'token', text: 'Call the master at once if visibility is' },
    { type: 'error', errorCode: 'answer_stalled' },
  ],
  truncated: [
    { type: 'token', text: 'Call the master at once if visibility is' },
    { type: 'error', errorCode: 'answer_truncated' },
  ],
  busy: [{ type: 'error', errorCode: 'server_busy' }],
  unconfigured: [{ type: 'error', errorCode: 'instructor_unavailable' }],
  queued: [{ type: 'queued', position: 12 }],
};

async function openInstructor(page) {
  await openApp(page);
  await openTab(page, 'Books');
  await pressButton(page, 'Start reading');
  await pressButton(page, 'Ask instructor');
}

async function sendQuestion(page) {
  await page.getByLabel('Your question').fill('When must I call the master?');
  await pressButton(page, 'Send question');
}

test('answer', async ({ page }) => {
  await openInstructor(page);
  await captureScreen(page, 'instructor-start');
  await setConnected(page, false);
  await sendQuestion(page);
  await captureScreen(page, 'instructor-offline');
  await setConnected(page, true);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'instructor-streaming');
  await page.getByText('Passages used').evaluate(node => node.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'instructor-answer');
});

test('server failures and the queue', async ({ page }) => {
  const replies = Object.values(EVENTS_BY_STATE);
  await page.routeWebSocket(`**${SOCKET_PATH}`, socket =>
    socket.onMessage(() => {
      for (const event of replies.shift()) socket.send(JSON.stringify(event));
    }),
  );
  await openInstructor(page);
  for (const stateName of Object.keys(EVENTS_BY_STATE)) {
    await sendQuestion(page);
    await captureScreen(page, `instructor-${stateName}`);
  }
});
