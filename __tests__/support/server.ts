import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createDevSources } from '../../dev/server/createDevSources';
import { buildSocketUrl } from '../../protocol/socket';
import { createServer } from '../../server/createServer';
import { parseSettings } from '../../server/settings';
import { createTestClock } from './createTestClock';

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map(server => server.close())));

export async function connectClient(baseUrl, socketOptions) {
  const socket = new WebSocket(buildSocketUrl(baseUrl), socketOptions);
  const unreadMessages = [];
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  socket.on('message', payload => unreadMessages.push(JSON.parse(payload)));
  await once(socket, 'open');

  const sendMessage = message => socket.send(JSON.stringify(message));

  /** Removes and returns the oldest unread message of `type`, waiting for one if necessary. */
  async function readMessage(type) {
    for (;;) {
      const index = unreadMessages.findIndex(message => message.type === type);
      if (index >= 0) return unreadMessages.splice(index, 1)[0];
      await once(socket, 'message');
    }
  }

  /** Removes and returns every message that the server has sent so far. */
  async function drainMessages() {
    sendMessage({ type: 'ping' });
    await readMessage('pong');
    return unreadMessages.splice(0);
  }

  return { socket, sendMessage, readMessage, drainMessages, waitForClose: () => closeCode };
}

/** Starts the real server on a free loopback port. It is closed after the test. */
export async function startTestServer({ environment, sources, clock = createTestClock() } = {}) {
  const server = await createServer({
    settings: parseSettings({ LOG_LEVEL: 'silent', ...environment }),
    sources: { ...createDevSources(clock), ...sources },
    clock,
  });
  openServers.push(server);
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return { server, baseUrl, clock, connectClient: options => connectClient(baseUrl, options) };
}

/** Sends a string as it is, and any other `request` as JSON. */
export async function postFeedRequest(baseUrl, feed, request) {
  const response = await fetch(baseUrl + feed.path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: typeof request === 'string' ? request : JSON.stringify(request),
  });
  return { status: response.status, body: await response.json() };
}
