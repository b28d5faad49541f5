import { randomUUID } from 'node:crypto';
import { questionCatalog } from '../../src/catalog/questions';
import { OPTION_COUNT } from '../../src/domain/quiz/question';
import { startTestServer } from './server';

export function getCorrectChoice(questionId) {
  return questionCatalog.getById(questionId).correctIndex;
}

export function getWrongChoice(questionId) {
  return (getCorrectChoice(questionId) + 1) % OPTION_COUNT;
}

export async function readErrorCode(client) {
  return (await client.readMessage('error')).errorCode;
}

export function submitAnswer(client, { questionId }, choice = getCorrectChoice(questionId)) {
  client.sendMessage({ type: 'answer', questionId, choice });
  return client.readMessage('answered');
}

/** Sends `request` on a new socket, with a new `playerId` unless it has one. */
export async function sendEntryRequest(testServer, request, socketOptions) {
  const client = await testServer.connectClient(socketOptions);
  const playerId = request.playerId ?? randomUUID();
  client.sendMessage({ ...request, playerId });
  return { ...client, playerId };
}

/** Hosts a challenge and joins `playerCount` players, named "Cadet 0" onwards. */
export async function openTestChallenge({ playerCount = 0, settings, testServer } = {}) {
  testServer ??= await startTestServer();
  const host = await sendEntryRequest(testServer, { type: 'host', ...settings });
  const { code, serverId } = await host.readMessage('lobby');
  const sendJoin = nick => sendEntryRequest(testServer, { type: 'join', code, nick });
  const players = [];
  for (let index = 0; index < playerCount; index++) {
    players.push(await sendJoin(`Cadet ${index}`));
    await host.readMessage('lobby');
  }
  await Promise.all(players.map(player => player.drainMessages()));

  return {
    testServer,
    clock: testServer.clock,
    code,
    serverId,
    host,
    players,
    sendJoin,
    sendResume: ({ playerId }) =>
      sendEntryRequest(testServer, { type: 'resume', code, serverId, playerId }),
    /** Sends `start` or `next`, and returns the question. */
    askQuestion(type = 'next') {
      host.sendMessage({ type });
      return host.readMessage('question');
    },
  };
}

/** Terminates the socket of `client`, and returns the lobby that then reaches `observer`. */
export async function disconnectClient(client, observer) {
  await observer.drainMessages();
  client.socket.terminate();
  return observer.readMessage('lobby');
}
