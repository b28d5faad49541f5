import { MAX_FRAME_BYTES } from '../../protocol/socket';
import { FRAME_RATE_LIMIT } from '../../server/sockets/registerSocketRoute';
import { HEARTBEAT_INTERVAL_MS } from '../../server/sockets/startHeartbeat';
import { openTestChallenge } from '../support/challengeServer';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/upstream';

test('GET /health reports ok', async () => {
  const { baseUrl } = await startTestServer();
  const response = await fetch(`${baseUrl}/health`);
  expect(await response.json()).toEqual({ status: 'ok' });
});

test.each(['', '{', 'null', '[]', '{"type":"constructor"}', Buffer.from([0xff, 0])])(
  'the frame %j is refused and the socket stays open',
  async frame => {
    const client = await (await startTestServer()).connectClient();
    client.socket.send(frame);
    expect(await client.drainMessages()).toEqual([{ type: 'error', errorCode: 'invalid_message' }]);
  },
);

test('an oversized frame closes its socket', async () => {
  const client = await (await startTestServer()).connectClient();
  client.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await client.waitForClose()).toBe(1009);
});

test('exceeding the message rate closes that socket and no other from its address', async () => {
  const { connectClient } = await startTestServer();
  const [client, otherClient] = [await connectClient(), await connectClient()];
  for (let index = 0; index <= FRAME_RATE_LIMIT.maxCount; index++) {
    client.sendMessage({ type: 'ping' });
  }
  expect(await client.readMessage('error')).toMatchObject({ errorCode: 'rate_limited' });
  expect(await client.waitForClose()).toBe(1008);
  expect(await otherClient.drainMessages()).toEqual([]);
});

test('a socket that answers no heartbeat is terminated', async () => {
  const { connectClient, clock } = await startTestServer();
  const client = await connectClient({ autoPong: false });
  clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(await client.waitForClose()).toBe(1006);
});

test('a connection beyond MAX_CONNECTIONS is refused', async () => {
  const { connectClient } = await startTestServer({ environment: { MAX_CONNECTIONS: '1' } });
  await connectClient();
  await expect(connectClient()).rejects.toMatchObject({ code: 'ECONNRESET' });
});

describe.each([
  ['directly', {}, { localAddress: '127.0.0.2' }],
  [
    'through a proxy',
    { TRUSTED_PROXIES: '127.0.0.0/8' },
    { headers: { 'x-forwarded-for': '127.0.0.2' } },
  ],
])('an address that opens every connection %s', (_name, environment, socketOptions) => {
  async function openAllConnections() {
    const testServer = await startTestServer({
      environment: { MAX_CONNECTIONS: '30', ...environment },
    });
    const tryConnection = () => testServer.connectClient(socketOptions).catch(() => null);
    const clients = [];
    while (clients.length < 60) clients.push(await tryConnection());
    return { ...testServer, tryConnection, clients: clients.filter(Boolean) };
  }

  test('gets two thirds, and leaves /health reachable', async () => {
    const { clients, baseUrl } = await openAllConnections();
    expect(clients).toHaveLength(20);
    expect((await fetch(`${baseUrl}/health`)).status).toBe(200);
  });

  test('can replace one that it has closed', async () => {
    const { clients, tryConnection } = await openAllConnections();
    clients[0].socket.close();
    await waitUntil(tryConnection);
    expect(await tryConnection()).toBeNull();
  });
});

test('after two heartbeats, only the sockets that are in a challenge stay open', async () => {
  const {
    testServer,
    clock,
    host,
    players: [formerPlayer],
  } = await openTestChallenge({ playerCount: 1 });
  const idleClient = await testServer.connectClient();
  formerPlayer.sendMessage({ type: 'leave' });
  await host.readMessage('lobby');
  clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  for (const client of [host, formerPlayer, idleClient]) {
    // The second round trip follows the client's pong.
    await client.drainMessages();
    await client.drainMessages();
  }
  clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  expect([await idleClient.waitForClose(), await formerPlayer.waitForClose()]).toEqual([
    1000, 1000,
  ]);
  expect(await host.drainMessages()).toEqual([]);
});

test('an idle HTTP connection is kept longer than Caddy’s 120 seconds', async () => {
  const { headers } = await fetch(`${(await startTestServer()).baseUrl}/health`);
  expect(headers.get('keep-alive')).toBe('timeout=130');
});
