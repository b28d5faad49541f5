import { RESULT_LIFETIME_MS } from '../../../server/challenges/ResultCache';
import { createSeededRandom } from '../../../src/domain/random';
import { MINUTE_MS } from '../../../src/domain/time';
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

test.each(['resume', 'join'])(
  'in a full challenge, a player who drops in question 3 returns in question 4 with %s',
  async type => {
    const challenge = await openTestChallenge({ playerCount: 30 });
    const { testServer, code, serverId, host, players, clock, askQuestion } = challenge;
    for (const command of ['start', 'next', 'next']) {
      await submitAnswer(players[0], await askQuestion(command));
    }
    await disconnectClient(players[0], host);
    await askQuestion();
    clock.advanceTime(12_000);

    const { playerId } = players[0];
    const player = await sendEntryRequest(testServer, {
      type,
      code,
      serverId,
      playerId,
      nick: 'Cadet 0',
    });
    expect((await player.readMessage('lobby')).players[0].score).toBe(3300);
    expect(await player.readMessage('question')).toMatchObject({ index: 3, remainingMs: 18_000 });
  },
);

test('a new socket replaces a half-open one without disconnecting the player', async () => {
  const { host, players, sendResume } = await openTestChallenge({ playerCount: 1 });
  await sendResume(players[0]);
  await players[0].waitForClose();
  expect(await host.drainMessages()).toEqual([]);
});

test('a repeated host request returns to the same challenge', async () => {
  const { testServer, code, host } = await openTestChallenge();
  const client = await sendEntryRequest(testServer, { type: 'host', playerId: host.playerId });
  expect((await client.readMessage('lobby')).code).toBe(code);
});

test('a host who returns within 5 minutes continues', async () => {
  const { host, players, clock, sendResume } = await openTestChallenge({ playerCount: 1 });
  expect(await disconnectClient(host, players[0])).toMatchObject({ isHostConnected: false });
  clock.advanceTime(5 * MINUTE_MS - 1);
  const resumedHost = await sendResume(host);
  await resumedHost.readMessage('lobby');
  clock.advanceTime(1);
  resumedHost.sendMessage({ type: 'start' });
  expect(await players[0].readMessage('question')).toMatchObject({ index: 0 });
});

test('after 5 minutes without the host, the quiz ends with its results', async () => {
  const { host, players, clock, askQuestion } = await openTestChallenge({ playerCount: 1 });
  await submitAnswer(players[0], await askQuestion('start'));
  await disconnectClient(host, players[0]);
  clock.advanceTime(5 * MINUTE_MS);
  expect(await players[0].readMessage('end')).toMatchObject({
    reason: 'host_left',
    players: [{ score: 1100 }],
  });
});

test('a player who missed the end receives the results until they expire', async () => {
  const { host, players, clock, askQuestion, sendResume } = await openTestChallenge({
    playerCount: 1,
  });
  await submitAnswer(players[0], await askQuestion('start'));
  await disconnectClient(players[0], host);
  host.sendMessage({ type: 'end' });
  const expectedEvent = await host.readMessage('end');
  expect(await (await sendResume(players[0])).readMessage('end')).toEqual(expectedEvent);
  clock.advanceTime(RESULT_LIFETIME_MS);
  expect(await readErrorCode(await sendResume(players[0]))).toBe('challenge_ended');
});

test('resuming on a restarted server is refused with server_restarted', async () => {
  const { code, serverId, host } = await openTestChallenge();
  const request = { type: 'resume', code, serverId, playerId: host.playerId };
  const client = await sendEntryRequest(await startTestServer(), request);
  expect(await readErrorCode(client)).toBe('server_restarted');
});

test.each([1, 2, 3])(
  '30 sockets that drop at random end with the right scores (seed %i)',
  async seed => {
    const { host, players, clock, askQuestion, sendResume } = await openTestChallenge({
      playerCount: 30,
    });
    const randomSources = players.map((_, index) => createSeededRandom(seed * 100 + index));
    const expectedScores = Object.fromEntries(players.map((_, index) => [`Cadet ${index}`, 0]));

    async function reconnectPlayer(index) {
      players[index].socket.terminate();
      players[index] = await sendResume(players[index]);
    }

    async function playQuestion(index, { questionId }, expectedPoints) {
      const random = randomSources[index];
      if (random() < 0.15) return players[index].socket.terminate();
      const { socket } = players[index];
      if (random() < 0.3 || socket.readyState !== socket.OPEN) await reconnectPlayer(index);
      const isCorrect = random() < 0.6;
      const choice = isCorrect ? getCorrectChoice(questionId) : getWrongChoice(questionId);
      if (random() < 0.3) {
        // This copy may or may not reach the server before the socket drops.
        players[index].sendMessage({ type: 'answer', questionId, choice });
        await reconnectPlayer(index);
      }
      players[index].sendMessage({ type: 'answer', questionId, choice });
      await players[index].drainMessages();
      if (isCorrect) expectedScores[`Cadet ${index}`] += expectedPoints;
    }

    for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
      const event = await askQuestion(questionIndex === 0 ? 'start' : 'next');
      // Of 30 seconds, each 300 ms costs one of the 100 bonus points.
      clock.advanceTime(300 * questionIndex);
      await Promise.all(
        players.map((_, index) => playQuestion(index, event, 1100 - questionIndex)),
      );
    }
    host.sendMessage({ type: 'next' });

    const standings = (await host.readMessage('end')).players;
    expect(Object.fromEntries(standings.map(({ nick, score }) => [nick, score]))).toEqual(
      expectedScores,
    );
  },
);
