import { act, fireEvent, screen } from '@testing-library/react-native';
import { askedQuestionSchema, solutionSchema } from '../../../protocol/challengeEvents';
import { questionCatalog } from '../../../src/catalog/questions';
import { DEFAULT_CHALLENGE_SETTINGS } from '../../../src/domain/challenge/challengeSettings';
import storedReports from '../../fixtures/storage/classReports.v1.json';
import {
  advanceTime,
  getByArabicText,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  restartApp,
} from '../../support/app';
import { createScriptedServer } from '../../support/createScriptedServer';

const QUESTION = questionCatalog.getById('rule-05-001');
const STANDINGS = [{ rank: 1, nick: 'Salem', score: 0, correctCount: 0, latestPoints: 0 }];
const LOBBY_EVENT = {
  type: 'lobby',
  code: 'K7RM',
  serverId: 'server',
  settings: DEFAULT_CHALLENGE_SETTINGS,
  isLocked: false,
  isHostConnected: true,
  players: [{ nick: 'Salem', score: 0, status: 'connected' }],
};
const QUESTION_EVENT = {
  type: 'question',
  index: 3,
  questionId: QUESTION.id,
  question: askedQuestionSchema.parse(QUESTION),
  optionOrder: [2, 0, 3, 1],
  remainingMs: 18_000,
};
const LEADERBOARD_EVENT = {
  type: 'leaderboard',
  questionId: QUESTION.id,
  ...solutionSchema.parse(QUESTION),
  correctIndex: 0,
  choiceCounts: [7, 0, 2, 1],
  players: STANDINGS,
};

async function openChallengeScreen(server = createScriptedServer()) {
  const { services, store } = await launchApp({ server });
  await openTab('Quiz');
  await pressButton(/^Group challenge/);
  const getSocket = () => server.sockets.at(-1);
  const deliverEvents = (...events) =>
    act(async () => {
      if (getSocket().readyState === 0) getSocket().acceptConnection();
      for (const event of events) getSocket().deliverMessage(event);
    });
  return { services, store, getSocket, deliverEvents };
}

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

test('a set that was saved without a dropped question is hosted after a restart', async () => {
  const server = createScriptedServer();
  const app = await openChallengeScreen(server);
  await pressRadio('Host');
  await pressRadio('5');
  const [, ...expectedIds] = app.store.getState().questionSets.draft.questionIds;
  await pressButton('Preview and save');
  await pressButton('Drop question 1');
  fireEvent.changeText(screen.getByLabelText('Name of this set'), 'Week 3');
  await pressButton('Save the set');
  await pressRadio('10');

  await restartApp(app, { server });
  await openTab('Quiz');
  await pressButton(/^Group challenge/);
  await pressRadio('Host');
  await pressRadio(/Week 3/);
  await pressButton('Get a code');
  await app.deliverEvents();
  expect(app.getSocket().sentMessages[0].questionIds).toEqual(expectedIds);
});

test('a closed report stays among the past classes until it is deleted', async () => {
  const { deliverEvents } = await openChallengeScreen();
  await pressRadio('Host');
  await pressButton('Get a code');
  await deliverEvents(LOBBY_EVENT, {
    type: 'end',
    ...Object.values(storedReports)[0].data.results,
  });
  await pressButton('Close');
  await pressRadio('Host');
  await pressButton(/Past classes/);
  await pressButton(/2 cadets/);
  expect(screen.getByText('Re-teach Rule 5')).toBeOnTheScreen();
  await pressButton('Delete this report');
  await pressButton('Delete');
  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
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

test('the host’s settings and lobby commands reach the server', async () => {
  const { getSocket, deliverEvents } = await openChallengeScreen();
  await pressRadio('Host');
  await pressElement(screen.getByRole('checkbox', { name: 'Buoyage' }));
  await pressRadio('5');
  await pressRadio('45');
  await pressButton('Get a code');
  await deliverEvents(LOBBY_EVENT);
  await pressElement(screen.getByRole('switch'));
  await pressButton('Remove Salem');
  await pressButton('Remove player');
  expect(getSocket().sentMessages.filter(message => message.type !== 'ping')).toMatchObject([
    { type: 'host', categories: ['buoyage'], questionCount: 5, secondsPerQuestion: 45 },
    { type: 'lock', isLocked: true },
    { type: 'remove', nick: 'Salem' },
  ]);
});

test('a figure with an unknown record id is replaced by a notice', async () => {
  const question = { ...QUESTION_EVENT.question, figure: { kind: 'shape', shapeId: 'newer' } };
  await (await submitJoinForm()).deliverEvents(LOBBY_EVENT, { ...QUESTION_EVENT, question });
  expect(screen.getByText('Picture or sound not available')).toBeOnTheScreen();
});

test('the host’s Arabic answer count refers to the players', async () => {
  const { deliverEvents } = await openChallengeScreen();
  await pressRadio('Host');
  await pressButton('Get a code');
  await deliverEvents(LOBBY_EVENT, QUESTION_EVENT, { type: 'progress', answerCount: 1 });
  await pressButton('Switch to Arabic');
  expect(getByArabicText('أجاب 1 من 1')).toBeOnTheScreen();
});

test('a disconnected host is reported once the open question has closed', async () => {
  const { deliverEvents } = await submitJoinForm();
  await deliverEvents({ ...LOBBY_EVENT, isHostConnected: false }, QUESTION_EVENT);
  expect(screen.queryByText(/The host lost connection/)).toBeNull();
  await deliverEvents(LEADERBOARD_EVENT);
  expect(screen.getByText(/The host lost connection/)).toBeOnTheScreen();
});
