import { WebSocket } from 'ws';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { HOUR_MS } from '../../../src/domain/time';
import {
  clearChallenge,
  sendChallengeRequest,
} from '../../../src/store/challenge/challengeActions';
import { selectIsInChallenge } from '../../../src/store/challenge/challengeSelectors';
import {
  answerChallengeQuestion,
  hostChallenge,
  joinChallenge,
  leaveChallenge,
} from '../../../src/store/challenge/playChallenge';
import { saveMembership, settleWithdrawal } from '../../../src/store/challenge/savedChallengeSlice';
import { openAppStore } from '../../../src/store/openAppStore';
import { selectStreakDayCount } from '../../../src/store/progress/progressSelectors';
import { getCorrectChoice, openTestChallenge } from '../../support/challengeServer';
import { createTestServices } from '../../support/createTestServices';
import { startTestServer } from '../../support/server';

const QUESTION_SET = { questionIds: ['rule-17-001', 'rule-19-001'], secondsPerQuestion: 30 };
const runningApps = [];

afterEach(() => runningApps.splice(0).forEach(app => app.killApp()));

/** Opens the app's store, with real sockets to `testServer`. */
async function startApp(testServer, storage = createFakeStorage()) {
  const sockets = [];
  class TrackedWebSocket extends WebSocket {
    constructor(url) {
      super(url);
      sockets.push(this);
    }
  }
  const appStorage = { ...storage };
  const server = { baseUrl: testServer.baseUrl, WebSocket: TrackedWebSocket };
  const store = await openAppStore(createTestServices({ storage: appStorage, server }));
  const app = {
    ...store,
    storage,
    dropSocket() {
      sockets.at(-1).terminate();
      return app.waitUntil(({ isConnected }) => !isConnected);
    },
    /** Closes the socket without `leave` and without a write, as killing the process would. */
    killApp() {
      Object.assign(appStorage, createFakeStorage());
      store.dispatch(clearChallenge());
      store.dispatch(settleWithdrawal());
    },
    async waitUntil(predicate) {
      do await new Promise(resolve => setTimeout(resolve));
      while (!predicate(store.getState().liveChallenge));
    },
  };
  runningApps.push(app);
  return app;
}

/** Joins beside one idle player, so that the app's answer does not close the question. */
async function joinFirstQuestion() {
  const challenge = await openTestChallenge({ playerCount: 1 });
  const app = await startApp(challenge.testServer);
  const { questionId } = await challenge.askQuestion('start');
  app.dispatch(joinChallenge(challenge.code, 'Salem'));
  await app.waitUntil(({ round }) => round);

  function answerCorrectly() {
    app.dispatch(answerChallengeQuestion(getCorrectChoice(questionId)));
    return app.waitUntil(({ round }) => round.isChoiceConfirmed);
  }

  async function restartApp() {
    app.killApp();
    return startApp(challenge.testServer, app.storage);
  }

  return { ...challenge, app, questionId, answerCorrectly, restartApp };
}

test('a graded answer counts towards the statistics and the streak', async () => {
  const { app, host, questionId, answerCorrectly } = await joinFirstQuestion();
  await answerCorrectly();
  host.sendMessage({ type: 'reveal' });
  await app.waitUntil(({ round }) => round.outcome);
  expect(app.getState().recentAttempts).toMatchObject([
    { questionId, isCorrect: true, mode: 'challenge' },
  ]);
  expect(selectStreakDayCount(app.getState(), Date.now())).toBe(1);
});

test('an answer given while disconnected is sent on reconnection', async () => {
  const { app, host, answerCorrectly } = await joinFirstQuestion();
  await app.dropSocket();
  await answerCorrectly();
  expect(await host.readMessage('progress')).toMatchObject({ answerCount: 1 });
});

test('a killed app resumes with its answer', async () => {
  const { questionId, answerCorrectly, restartApp } = await joinFirstQuestion();
  await answerCorrectly();
  const app = await restartApp();
  await app.waitUntil(({ round }) => round?.isChoiceConfirmed);
  expect(app.getState().liveChallenge.round.choice).toBe(getCorrectChoice(questionId));
});

test('an answer that was graded while the app was killed is recorded', async () => {
  const { app, askQuestion, answerCorrectly, restartApp } = await joinFirstQuestion();
  await answerCorrectly();
  app.killApp();
  await askQuestion();
  const restartedApp = await restartApp();
  await restartedApp.waitUntil(({ round }) => round);
  expect(restartedApp.getState().recentAttempts).toHaveLength(1);
});

test('a recorded answer is not recorded again after a restart', async () => {
  const { app, askQuestion, answerCorrectly, restartApp } = await joinFirstQuestion();
  await answerCorrectly();
  await askQuestion();
  await app.waitUntil(({ round }) => round.index === 1);
  const restartedApp = await restartApp();
  await restartedApp.waitUntil(({ round }) => round);
  expect(restartedApp.getState().recentAttempts).toHaveLength(1);
});

test('a challenge from yesterday is not resumed', async () => {
  const { app, restartApp } = await joinFirstQuestion();
  const { membership } = app.getState().savedChallenge;
  await app.dispatch(saveMembership({ ...membership, enteredAtMs: Date.now() - 24 * HOUR_MS }));
  expect(selectIsInChallenge((await restartApp()).getState())).toBe(false);
});

test('each entry has a new playerId', async () => {
  const { app, code, host } = await joinFirstQuestion();
  const { playerId } = app.getState().savedChallenge.membership;
  await host.drainMessages();
  app.dispatch(leaveChallenge());
  await host.readMessage('lobby');
  app.dispatch(joinChallenge(code, 'Salem'));
  await app.waitUntil(({ round }) => round);
  expect(app.getState().savedChallenge.membership.playerId).not.toBe(playerId);
});

test('hosting twice before the reply keeps the first playerId', async () => {
  const app = await startApp(await startTestServer());
  app.dispatch(hostChallenge(QUESTION_SET));
  const { playerId } = app.getState().liveChallenge.entryRequest;
  app.dispatch(hostChallenge(QUESTION_SET));
  await app.waitUntil(({ lobby }) => lobby);
  expect(app.getState().savedChallenge.membership.playerId).toBe(playerId);
});

describe('an answer given while disconnected, before the app is killed,', () => {
  async function answerAndKillApp() {
    const challenge = await joinFirstQuestion();
    await challenge.app.dropSocket();
    challenge.app.dispatch(answerChallengeQuestion(2));
    await challenge.app.waitUntil(({ round }) => round.choice === 2);
    challenge.app.killApp();
    return challenge;
  }

  test('is sent after the restart', async () => {
    const app = await (await answerAndKillApp()).restartApp();
    await app.waitUntil(({ round }) => round?.isChoiceConfirmed);
    expect(app.getState().liveChallenge).toMatchObject({
      round: { choice: 2 },
      lateQuestionIndex: null,
    });
  });

  test.each([[['reveal']], [['next']], [['reveal', 'end']]])(
    'is reported as late after %j',
    async commandTypes => {
      const { host, restartApp } = await answerAndKillApp();
      for (const type of commandTypes) host.sendMessage({ type });
      await host.drainMessages();
      const app = await restartApp();
      await app.waitUntil(() => !app.getState().savedChallenge.pendingAnswer);
      expect(app.getState().liveChallenge.lateQuestionIndex).toBe(0);
    },
  );
});

test('leaving while disconnected reaches the server later', async () => {
  const { app, host, answerCorrectly } = await joinFirstQuestion();
  await answerCorrectly();
  await app.dropSocket();
  app.dispatch(leaveChallenge());
  await app.waitUntil(() => !app.getState().savedChallenge.withdrawal);
  const lobby = (await host.drainMessages()).findLast(({ type }) => type === 'lobby');
  expect(lobby.players[1]).toMatchObject({ nick: 'Salem', status: 'left' });
});

test('a host who ends the challenge while disconnected still gets its report', async () => {
  const app = await startApp(await startTestServer());
  app.dispatch(hostChallenge(QUESTION_SET));
  await app.waitUntil(({ lobby }) => lobby);
  for (const type of ['start', 'reveal']) app.dispatch(sendChallengeRequest({ type }));
  await app.waitUntil(({ round }) => round?.outcome);
  await app.dropSocket();
  app.dispatch(leaveChallenge());
  await app.waitUntil(() => !app.getState().savedChallenge.withdrawal);
  expect(Object.values(app.getState().classReports)).toMatchObject([
    { results: { questions: [{ questionId: 'rule-17-001' }] } },
  ]);
});
