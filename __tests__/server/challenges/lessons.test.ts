import { MAX_RESULT_COUNT } from '../../../server/challenges/ResultCache';
import { questionCatalog, questionSummaryCatalog } from '../../../src/catalog/questions';
import {
  MAX_PLAYER_COUNT,
  MAX_QUESTION_COUNT,
} from '../../../src/domain/challenge/challengeSettings';
import { MAX_VALUE_BYTES } from '../../../src/store/persistence/storageFormat';
import {
  disconnectClient,
  getCorrectChoice,
  getWrongChoice,
  openTestChallenge,
  readErrorCode,
  sendEntryRequest,
  submitAnswer,
} from '../../support/challengeServer';
import { startTestServer } from '../../support/server';

const FIRST_ID = 'rule-19-002';
const SECOND_ID = 'rule-17-001';

function openLesson(playerCount) {
  return openTestChallenge({
    playerCount,
    settings: { questionIds: [FIRST_ID, SECOND_ID, FIRST_ID] },
  });
}

test('questionIds are asked in order, each once', async () => {
  const { host } = await openLesson(0);
  for (const type of ['start', 'next', 'next']) host.sendMessage({ type });
  expect((await host.readMessage('end')).questions).toMatchObject([
    { questionId: FIRST_ID, topic: { kind: 'rule', id: 'rule-19' } },
    { questionId: SECOND_ID, topic: { kind: 'rule', id: 'rule-17' } },
  ]);
});

test('a lesson with an unknown question is refused', async () => {
  const request = { type: 'host', questionIds: [FIRST_ID, 'newer-001'] };
  expect(await readErrorCode(await sendEntryRequest(await startTestServer(), request))).toBe(
    'unknown_questions',
  );
});

describe('the results', () => {
  async function playLesson(lastCommands = []) {
    const challenge = await openLesson(2);
    const { host, players, askQuestion, sendJoin } = challenge;
    await submitAnswer(players[0], await askQuestion('start'), getWrongChoice(FIRST_ID));
    await submitAnswer(players[1], await askQuestion());
    await (await sendJoin('Vega')).readMessage('question');
    for (const command of [{ type: 'reveal' }, ...lastCommands, { type: 'next' }])
      host.sendMessage(command);
    return { ...challenge, results: await host.readMessage('end') };
  }

  test('give the host every answer', async () => {
    expect((await playLesson()).results.answerSheets).toEqual([
      { nick: 'Cadet 1', choices: ['unanswered', getCorrectChoice(SECOND_ID)] },
      { nick: 'Cadet 0', choices: [getWrongChoice(FIRST_ID), 'unanswered'] },
      { nick: 'Vega', choices: ['absent', 'unanswered'] },
    ]);
  });

  test('give a player only their own answers, also on reconnection', async () => {
    const { players, sendResume } = await playLesson();
    for (const client of [players[0], await sendResume(players[0])]) {
      expect((await client.readMessage('end')).answerSheets).toMatchObject([{ nick: 'Cadet 0' }]);
    }
  });

  test('stay cached while another address ends more challenges than the cache holds', async () => {
    const { testServer, host, sendResume } = await playLesson();
    for (let index = 0; index < MAX_RESULT_COUNT; index++) {
      const otherHost = await sendEntryRequest(
        testServer,
        { type: 'host' },
        { localAddress: '127.0.0.2' },
      );
      otherHost.sendMessage({ type: 'end' });
      await otherHost.readMessage('end');
    }
    const events = await (await sendResume(host)).drainMessages();
    expect(events.map(({ type }) => type)).toEqual(['history', 'end']);
  });

  test('omit a removed player from every count', async () => {
    const { results } = await playLesson([{ type: 'remove', nick: 'Cadet 1' }]);
    expect(results.questions).toMatchObject([
      { totalCount: 1 },
      { correctCount: 0, totalCount: 2 },
    ]);
  });
});

test('the results of a full class and the longest questions take under half a stored value', async () => {
  const countBytes = value => Buffer.byteLength(JSON.stringify(value));
  const questionIds = questionSummaryCatalog
    .listAll()
    .map(({ id }) => ({ id, byteCount: countBytes(questionCatalog.getById(id)) }))
    .sort((left, right) => right.byteCount - left.byteCount)
    .slice(0, MAX_QUESTION_COUNT)
    .map(({ id }) => id);
  const { host } = await openTestChallenge({
    playerCount: MAX_PLAYER_COUNT,
    settings: { questionIds },
  });
  for (const type of ['start', ...questionIds.map(() => 'next')]) host.sendMessage({ type });
  const results = await host.readMessage('end');
  expect(results.questions).toHaveLength(MAX_QUESTION_COUNT);
  expect(countBytes(results)).toBeLessThan(MAX_VALUE_BYTES / 2);
});

describe.each([
  ['leaves', ({ players }) => players[0].sendMessage({ type: 'leave' })],
  ['disconnects', ({ players }) => players[0].socket.terminate()],
  ['is removed', ({ host }) => host.sendMessage({ type: 'remove', nick: 'Cadet 0' })],
])('a player who answers, %s and rejoins under another nickname', (_name, dropPlayer) => {
  async function rejoinLesson() {
    const challenge = await openLesson(2);
    await submitAnswer(challenge.players[0], await challenge.askQuestion('start'));
    dropPlayer(challenge);
    await challenge.host.readMessage('lobby');
    const client = await challenge.sendJoin('Vega');
    return { ...challenge, client, question: await client.readMessage('question') };
  }

  test('cannot answer that question again', async () => {
    const { client, question } = await rejoinLesson();
    client.sendMessage({ type: 'answer', questionId: FIRST_ID, choice: 0 });
    expect(question.isSpectator).toBe(true);
    expect(await readErrorCode(client)).toBe('question_closed');
  });

  test('is not waited for, and can answer the next question', async () => {
    const { client, host, players, askQuestion } = await rejoinLesson();
    await submitAnswer(players[1], { questionId: FIRST_ID });
    await host.readMessage('leaderboard');
    expect(await submitAnswer(client, await askQuestion())).toMatchObject({
      questionId: SECOND_ID,
    });
  });
});

test('a question does not wait for a player who withdraws from another socket', async () => {
  const { testServer, code, host, players, askQuestion } = await openLesson(2);
  await submitAnswer(players[0], await askQuestion('start'));
  await disconnectClient(players[1], host);
  await sendEntryRequest(testServer, { type: 'withdraw', code, playerId: players[1].playerId });
  expect((await host.readMessage('leaderboard')).players).toMatchObject([{ nick: 'Cadet 0' }]);
});
