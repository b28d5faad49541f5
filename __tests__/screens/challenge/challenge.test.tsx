import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getByArabicText,
  pressButton,
  pressElement,
  pressRadio,
} from '../../support/app';
import {
  LEADERBOARD_EVENT,
  LOBBY_EVENT,
  openChallengeScreen,
  QUESTION,
  QUESTION_EVENT,
} from '../../support/challengeScreen';

async function submitJoinForm(code = 'K7RM') {
  const app = await openChallengeScreen();
  fireEvent.changeText(screen.getByLabelText('Join code'), code);
  fireEvent.changeText(screen.getByLabelText('Nickname'), ' Salem ');
  await pressButton('Join the challenge');
  return app;
}

test('a build without a server says so', async () => {
  await openChallengeScreen({ baseUrl: null });
  expect(screen.getByText('Not available in this version')).toBeOnTheScreen();
});

test('joining sends only a random id, the normalized code and the nickname', async () => {
  const { getSocket, deliverEvents } = await submitJoinForm('k٧rm');
  await deliverEvents();
  expect(getSocket().sentMessages).toEqual([
    { type: 'join', playerId: expect.any(String), code: 'K7RM', nick: 'Salem' },
  ]);
});

test.each([
  ['challenge_full', /is full/],
  ['challenge_locked', /is locked/],
  ['nick_taken', /nickname is taken/],
  ['server_busy', /The service is busy/],
  ['invalid_message', /could not do that/],
  ['code_of_a_newer_server', /Something went wrong at our end/],
])(
  'a join refused with %s shows its message and keeps the form',
  async (errorCode, expectedText) => {
    await (await submitJoinForm()).deliverEvents({ type: 'error', errorCode });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('K7RM')).toBeOnTheScreen();
  },
);

test('a join without a reply fails after 10 seconds', async () => {
  await submitJoinForm();
  await advanceTime(10_000);
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a retry after a timeout reuses its playerId', async () => {
  const { getSocket, deliverEvents } = await submitJoinForm();
  await deliverEvents();
  const [expectedRequest] = getSocket().sentMessages;
  await advanceTime(10_000);
  await pressButton('Join the challenge');
  await deliverEvents();
  expect(getSocket().sentMessages).toEqual([expectedRequest]);
});

test.each([
  ['You were removed', { type: 'error', errorCode: 'removed' }],
  ['The challenge was cut off', { type: 'error', errorCode: 'server_restarted' }],
  ['The host left', { type: 'end', reason: 'host_left', players: [], questions: [] }],
  ['The host lost connection', { ...LOBBY_EVENT, isHostConnected: false }],
])('a player in the lobby is told "%s"', async (expectedText, event) => {
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, event);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a question shows the server’s time left', async () => {
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, QUESTION_EVENT);
  expect(screen.getByLabelText('Time left: 0:18')).toBeOnTheScreen();
});

test('a question is shown in the player’s language', async () => {
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, QUESTION_EVENT);
  await pressButton('Switch to Arabic');
  expect(getByArabicText(QUESTION.promptAr)).toBeOnTheScreen();
});

test('a question with an unknown id and figure is shown as text', async () => {
  const question = { ...QUESTION_EVENT.question, id: 'newer-001', figure: { kind: 'newer' } };
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, { ...QUESTION_EVENT, question });
  expect(screen.getByText(QUESTION.promptEn)).toBeOnTheScreen();
});

test('a question with a sound can be played', async () => {
  const question = {
    ...QUESTION_EVENT.question,
    figure: { kind: 'sound', signalId: 'altering-to-starboard' },
  };
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, { ...QUESTION_EVENT, question });
  expect(screen.getByRole('button', { name: /^Play/ })).toBeOnTheScreen();
});

test('choice is the original index of the option tapped', async () => {
  const { getSocket, deliverEvents } = await submitJoinForm();
  await deliverEvents(LOBBY_EVENT, QUESTION_EVENT);
  await pressElement(screen.getAllByRole('radio')[0]);
  expect(getSocket().sentMessages.at(-1)).toEqual({
    type: 'answer',
    questionId: QUESTION.id,
    choice: 2,
  });
});

test('an answer that the server never acknowledged is reported', async () => {
  const { deliverEvents } = await submitJoinForm();
  await deliverEvents(LOBBY_EVENT, QUESTION_EVENT);
  await pressRadio(QUESTION.options[0].textEn);
  await deliverEvents(LEADERBOARD_EVENT);
  expect(screen.getByText('Your answer to question 4 did not arrive in time')).toBeOnTheScreen();
});

test('each option shows how many players chose it', async () => {
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, QUESTION_EVENT, LEADERBOARD_EVENT);
  const [correctOption, , otherOption] = QUESTION.options;
  expect(screen.getByLabelText(`${otherOption.textEn}. Chosen by 2`)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`Correct answer: ${correctOption.textEn}. Chosen by 7`),
  ).toBeOnTheScreen();
});

test('the Quiz hub leads back into a running challenge', async () => {
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, QUESTION_EVENT);
  await pressButton('Back');
  await pressButton('Return to the challenge');
  expect(screen.getByText(QUESTION.promptEn)).toBeOnTheScreen();
});

test('a spectator cannot answer, and is told when they can', async () => {
  await (
    await submitJoinForm()
  ).deliverEvents(LOBBY_EVENT, { ...QUESTION_EVENT, isSpectator: true });
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByText('You play from the next question')).toBeOnTheScreen();
});

test('the next question closes a rule that the player opened', async () => {
  const { deliverEvents } = await submitJoinForm();
  await deliverEvents(LOBBY_EVENT, QUESTION_EVENT, LEADERBOARD_EVENT);
  await pressButton(/^Rule 5/);
  await deliverEvents({ ...QUESTION_EVENT, index: 4 });
  expect(await screen.findByRole('heading', { name: 'Question 5 of 10' })).toBeOnTheScreen();
});

test('a question that arrives in the background is shown only on return', async () => {
  const { services, deliverEvents } = await submitJoinForm();
  await deliverEvents(LOBBY_EVENT, QUESTION_EVENT);
  await act(async () => services.lifecycle.setInForeground(false));
  await deliverEvents(LEADERBOARD_EVENT, { ...QUESTION_EVENT, index: 4 });
  expect(screen.getByRole('heading', { name: 'Question 4 of 10' })).toBeOnTheScreen();
  await act(async () => services.lifecycle.setInForeground(true));
  expect(screen.getByRole('heading', { name: 'Question 5 of 10' })).toBeOnTheScreen();
});

test('a typed join code survives a look at the host’s form', async () => {
  await openChallengeScreen();
  fireEvent.changeText(screen.getByLabelText('Join code'), 'K7RM');
  await pressRadio('Host');
  await pressRadio('Join');
  expect(screen.getByLabelText('Join code')).toHaveDisplayValue('K7RM');
});

test('the screen stays awake only during a challenge', async () => {
  const { services, deliverEvents } = await submitJoinForm();
  await deliverEvents(LOBBY_EVENT);
  await pressButton('Leave the challenge');
  await pressButton('Leave now');
  expect(services.keepAwake.setEnabled.mock.calls.slice(-2)).toEqual([[true], [false]]);
});

test('a figure with an unknown record id is replaced by a notice', async () => {
  const question = { ...QUESTION_EVENT.question, figure: { kind: 'shape', shapeId: 'newer' } };
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, { ...QUESTION_EVENT, question });
  expect(screen.getByText('Picture or sound not available')).toBeOnTheScreen();
});

test('a disconnected host is reported once the open question has closed', async () => {
  const { deliverEvents } = await submitJoinForm();
  await deliverEvents({ ...LOBBY_EVENT, isHostConnected: false }, QUESTION_EVENT);
  expect(screen.queryByText(/The host lost connection/)).toBeNull();
  await deliverEvents(LEADERBOARD_EVENT);
  expect(screen.getByText(/The host lost connection/)).toBeOnTheScreen();
});
