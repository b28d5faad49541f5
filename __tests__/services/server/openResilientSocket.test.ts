import { openResilientSocket } from '../../../src/services/server/openResilientSocket';
import { createScriptedServer } from '../../support/createScriptedServer';

beforeEach(() => jest.useFakeTimers());

async function connectSocket() {
  const server = createScriptedServer();
  const listeners = { onOpen: jest.fn(), onDisconnect: jest.fn(), onMessage: jest.fn() };
  const socket = openResilientSocket({ ...server, ...listeners });
  await jest.advanceTimersByTimeAsync(0);
  server.sockets[0].acceptConnection();
  return { socket, sockets: server.sockets, ...listeners };
}

test('a silent connection is replaced within 10 seconds', async () => {
  const { sockets, onDisconnect } = await connectSocket();
  await jest.advanceTimersByTimeAsync(10_001);
  expect(onDisconnect).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a connection that answers its ping is kept', async () => {
  const { sockets } = await connectSocket();
  await jest.advanceTimersByTimeAsync(6000);
  sockets[0].deliverMessage({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(6000);
  expect(sockets).toHaveLength(1);
});

test('the retry delay grows to 5 seconds', async () => {
  const { sockets } = await connectSocket();
  const delaysMs = [];
  for (let index = 0; index < 6; index++) {
    const closedAtMs = Date.now();
    sockets[index].close();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - closedAtMs);
  }
  expect(delaysMs[0]).toBeLessThan(delaysMs[1]);
  expect(delaysMs.at(-1)).toBe(5000);
});

test('closing leaves no timer', async () => {
  jest.clearAllTimers();
  (await connectSocket()).socket.closeSocket();
  expect(jest.getTimerCount()).toBe(0);
});

test('messages arrive in a runtime that has only the MessageEvent polyfill', async () => {
  delete globalThis.MessageEvent;
  require('../../../src/services/server/messageEventPolyfill');
  const { sockets, onMessage } = await connectSocket();
  sockets[0].deliverMessage({ type: 'pong' });
  expect(MessageEvent.name).toBe('MessageEventPolyfill');
  expect(onMessage).toHaveBeenCalledWith({ type: 'pong' });
});
