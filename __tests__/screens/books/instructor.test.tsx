import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openTab, pressButton, restartApp } from '../../support/app';
import { createScriptedServer } from '../../support/createScriptedServer';

const QUESTION = 'Why does a ship squat?';
const PRIVACY_NOTICE = 'Your question leaves this device';
const CONNECTION_FAILURE = 'Instructor needs a connection';

async function openSheet() {
  await openTab('Books');
  await pressButton(/Ship Handling/);
  await pressButton('Ask instructor');
}

async function launchSheet(server = createScriptedServer()) {
  const app = await launchApp({ server });
  await openSheet();
  return { ...app, sockets: server.sockets };
}

async function sendQuestion(question = QUESTION) {
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
  await pressButton('Send question');
}

async function startAnswer() {
  const app = await launchSheet();
  await sendQuestion();
  const [socket] = app.sockets;
  const deliverMessage = message => act(() => socket.deliverMessage(message));
  socket.acceptConnection();
  deliverMessage({
    type: 'sources',
    passages: [
      { type: 'rule', id: 'rule-6' },
      { type: 'chapter', id: 'newer' },
    ],
  });
  deliverMessage({ type: 'token', text: 'Pressure ' });
  return { ...app, socket, deliverMessage };
}

function expectFailure(title) {
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText('Passages that may help')).toBeOnTheScreen();
  expect(screen.getAllByText('Squat')).not.toHaveLength(0);
}

test('sends the question with its book, chapter and language, and nothing else', async () => {
  const { socket } = await startAnswer();
  const chapterId = 'handling-forces-and-the-pivot-point';
  expect(socket.sentMessages).toEqual([
    {
      type: 'ask',
      bookId: 'handling',
      chapterId,
      question: QUESTION,
      language: 'en',
      canQueue: true,
    },
  ]);
});

test('shows tokens as they arrive, then links to the excerpts used', async () => {
  const { deliverMessage } = await startAnswer();
  deliverMessage({ type: 'token', text: 'falls.' });
  expect(screen.getByText('Pressure falls.')).toBeOnTheScreen();
  deliverMessage({ type: 'done' });
  await pressButton(/Safe speed/);
  expect(screen.getByRole('heading', { name: 'Rule 6' })).toBeOnTheScreen();
});

test.each(['Stop answer', 'Close'])(
  '"%s" closes the socket without reporting a failure',
  async label => {
    const { socket } = await startAnswer();
    await pressButton(label);
    expect(socket.readyState).toBe(3);
    expect(screen.queryByText(CONNECTION_FAILURE)).toBeNull();
  },
);

test('the 20 s limit runs from the latest token, and ends with a retry', async () => {
  const { sockets, deliverMessage } = await startAnswer();
  await advanceTime(19_000);
  deliverMessage({ type: 'token', text: 'falls' });
  await advanceTime(19_000);
  expect(screen.queryByText('Try again')).toBeNull();
  await advanceTime(1000);
  expectFailure(/The answer stopped arriving/);
  await pressButton('Try again');
  sockets[1].acceptConnection();
  expect(sockets[1].sentMessages).toEqual(sockets[0].sentMessages);
});

test.each([
  ['rate_limited', /The service is busy/],
  ['server_busy', /The service is busy/],
  ['answer_truncated', /ran too long and was cut short/],
  ['answer_failed', /Something went wrong at our end/],
  ['a_newer_code', /Something went wrong at our end/],
])('error %s shows %s under the heading', async (errorCode, expectedCause) => {
  const { deliverMessage } = await startAnswer();
  deliverMessage({ type: 'error', errorCode });
  expectFailure(CONNECTION_FAILURE);
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

test('a server without an instructor says so', async () => {
  const { deliverMessage } = await startAnswer();
  deliverMessage({ type: 'error', errorCode: 'instructor_unavailable' });
  expectFailure('The instructor is unavailable');
});

test('a socket that closes before "done" is a failure', async () => {
  const { socket } = await startAnswer();
  act(() => socket.close());
  expectFailure(/The connection dropped/);
});

test('offline, it opens no socket and finds excerpts on the device', async () => {
  const { services, sockets } = await launchSheet();
  act(() => services.network.setConnected(false));
  await sendQuestion();
  expectFailure(CONNECTION_FAILURE);
  expect(screen.getByText(/This device is offline/)).toBeOnTheScreen();
  expect(sockets).toEqual([]);
});

test('a build without a server says so', async () => {
  await launchSheet({ baseUrl: null });
  await sendQuestion();
  expectFailure('The instructor is unavailable');
});

test('a question over the limit is kept, explained and not sent', async () => {
  const { sockets } = await launchSheet();
  await sendQuestion('a'.repeat(501));
  expect(
    screen.getByText('Shorten your question to 500 characters. It has 501.'),
  ).toBeOnTheScreen();
  expect(sockets).toEqual([]);
});

test('says that the question leaves the device only until one has been sent', async () => {
  const app = await launchSheet();
  expect(screen.getByText(PRIVACY_NOTICE)).toBeOnTheScreen();
  await sendQuestion();
  await restartApp(app, { server: createScriptedServer() });
  await openSheet();
  expect(screen.queryByText(PRIVACY_NOTICE)).toBeNull();
});

test('a queued question shows its position, and does not stall while the server repeats it', async () => {
  const { sockets } = await launchSheet();
  await sendQuestion();
  sockets[0].acceptConnection();
  for (const position of [4, 3]) {
    act(() => sockets[0].deliverMessage({ type: 'queued', position }));
    await advanceTime(15_000);
  }
  expect(screen.getByText('You are number 3 in the queue')).toBeOnTheScreen();
});

test('identical excerpts are listed once', async () => {
  const { deliverMessage } = await startAnswer();
  deliverMessage({ type: 'sources', passages: Array(2).fill({ type: 'rule', id: 'rule-6' }) });
  deliverMessage({ type: 'done' });
  expect(screen.getAllByText('Safe speed')).toHaveLength(1);
});
