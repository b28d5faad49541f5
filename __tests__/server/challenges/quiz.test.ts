import { ANSWER_GRACE_MS } from '../../../server/challenges/LiveQuiz';
import { questionCatalog } from '../../../src/catalog/questions';
import {
  getCorrectChoice,
  getWrongChoice,
  openTestChallenge,
  readErrorCode,
  submitAnswer,
} from '../../support/challengeServer';
import { startTestServer } from '../../support/server';

test('start sends the host and the players the same question', async () => {
  const { players, askQuestion } = await openTestChallenge({ playerCount: 1 });
  const event = await askQuestion('start');
  expect(event).toMatchObject({ index: 0, remainingMs: 30_000 });
  expect([...event.optionOrder].sort()).toEqual([0, 1, 2, 3]);
  expect(await players[0].readMessage('question')).toEqual(event);
});

test('a question carries every field except those of its solution', async () => {
  const event = await (await openTestChallenge()).askQuestion('start');
  const { correctIndex, explainEn, explainAr, citation, ...expectedQuestion } =
    questionCatalog.getById(event.questionId);
  expect(event.question).toEqual(expectedQuestion);
});

test('a figure is sent with its question and with the results', async () => {
  const figure = { kind: 'flags', flagIds: ['a'] };
  const questions = [{ ...questionCatalog.listAll()[0], figure }];
  const testServer = await startTestServer({ sources: { questions } });
  const { host, askQuestion } = await openTestChallenge({ testServer });
  expect((await askQuestion('start')).question.figure).toEqual(figure);
  host.sendMessage({ type: 'next' });
  expect((await host.readMessage('end')).questions).toMatchObject([{ figure }]);
});

test('the host’s settings choose the category, count and time', async () => {
  const settings = { categories: ['sounds'], questionCount: 1, secondsPerQuestion: 15 };
  const { host, askQuestion } = await openTestChallenge({ settings });
  expect(await askQuestion('start')).toMatchObject({
    question: { category: 'sounds' },
    remainingMs: 15_000,
  });
  host.sendMessage({ type: 'next' });
  expect(await host.readMessage('end')).toMatchObject({ reason: 'completed' });
});

test('questionCount is reduced to the questions available', async () => {
  const questions = questionCatalog.listAll().slice(0, 3);
  const testServer = await startTestServer({ sources: { questions } });
  const player = await (await openTestChallenge({ testServer })).sendJoin('Vega');
  expect((await player.readMessage('lobby')).settings.questionCount).toBe(3);
});

test('the last answer closes the question, which is scored for accuracy and then speed', async () => {
  const { host, players, clock, askQuestion } = await openTestChallenge({ playerCount: 3 });
  const event = await askQuestion('start');
  await submitAnswer(players[0], event, getWrongChoice(event.questionId));
  await submitAnswer(players[2], event);
  clock.advanceTime(6000);
  await submitAnswer(players[1], event);
  const leaderboard = await host.readMessage('leaderboard');
  expect(leaderboard.choiceCounts[leaderboard.correctIndex]).toBe(2);
  expect(leaderboard.players).toMatchObject([
    { nick: 'Cadet 2', score: 1100 },
    { nick: 'Cadet 1', score: 1080 },
    { nick: 'Cadet 0', score: 0 },
  ]);
});

test('only the first answer is scored', async () => {
  const { host, players, askQuestion } = await openTestChallenge({ playerCount: 2 });
  const event = await askQuestion('start');
  await submitAnswer(players[0], event);
  await submitAnswer(players[0], event);
  const reply = await submitAnswer(players[0], event, getWrongChoice(event.questionId));
  expect(reply.choice).toBe(getCorrectChoice(event.questionId));
  host.sendMessage({ type: 'reveal' });
  expect((await host.readMessage('leaderboard')).players[0].score).toBe(1100);
});

test('a score does not reveal the answer while the question is open', async () => {
  const { players, askQuestion, sendResume } = await openTestChallenge({ playerCount: 2 });
  await submitAnswer(players[0], await askQuestion('start'));
  const lobby = await (await sendResume(players[0])).readMessage('lobby');
  expect(lobby.players[0].score).toBe(0);
});

test('an answer counts within the grace period and is refused after it', async () => {
  const { host, players, clock, askQuestion } = await openTestChallenge({ playerCount: 2 });
  const { questionId, remainingMs } = await askQuestion('start');
  clock.advanceTime(remainingMs + ANSWER_GRACE_MS - 1);
  await submitAnswer(players[0], { questionId });
  clock.advanceTime(1);
  players[1].sendMessage({ type: 'answer', questionId, choice: getCorrectChoice(questionId) });
  expect(await readErrorCode(players[1])).toBe('question_closed');
  expect((await host.readMessage('leaderboard')).players).toMatchObject([
    { score: 1000 },
    { score: 0 },
  ]);
});

test('a duplicate start or next skips no question', async () => {
  const { host } = await openTestChallenge();
  for (const type of ['start', 'start', 'next', 'next']) host.sendMessage({ type, index: 0 });
  const questions = (await host.drainMessages()).filter(event => event.type === 'question');
  expect(questions.map(event => event.index)).toEqual([0, 1]);
});

test('a player who leaves keeps their result, and no question waits for them', async () => {
  const { host, players, askQuestion } = await openTestChallenge({ playerCount: 2 });
  await submitAnswer(players[0], await askQuestion('start'));
  players[0].sendMessage({ type: 'leave' });
  await host.readMessage('lobby');
  const event = await askQuestion();
  await host.drainMessages();
  await submitAnswer(players[1], event, getWrongChoice(event.questionId));
  expect((await host.readMessage('leaderboard')).players[0]).toMatchObject({
    nick: 'Cadet 0',
    score: 1100,
  });
});

test('ending early omits the open question, and its points', async () => {
  const { host, players, askQuestion } = await openTestChallenge({ playerCount: 2 });
  await submitAnswer(players[0], await askQuestion('start'));
  await submitAnswer(players[1], await askQuestion());
  host.sendMessage({ type: 'end' });
  expect(await players[1].readMessage('end')).toMatchObject({
    reason: 'host_ended',
    players: [{ score: 1100 }, { score: 0 }],
    questions: [{ correctCount: 1, totalCount: 2 }],
  });
});
