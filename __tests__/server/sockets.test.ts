import { MAX_FRAME_BYTES } from '../../protocol/socket';
import { FRAME_RATE_LIMIT } from '../../server/sockets/registerSocketRoute';
import { HEARTBEAT_INTERVAL_MS } from '../../server/sockets/startHeartbeat';
import { startTestServer } from '../support/server';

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
