import { once } from 'node:events';
import net from 'node:net';
import { encodeOwnShip, encodeSart, SAMPLE_OWN_MMSI } from '../../../dev/nmea/createSampleStream';
import { ShipDataLink } from '../../../src/services/shipData/ShipDataLink';
import { createTestServices } from '../../support/createTestServices';

const MOTION = { lat: 26.5, lon: 56.25, sogKn: 12.4, cogDeg: 215, headingDeg: 214 };

let server;
let link;

/** Resolves with the server's end of the next connection. */
async function acceptConnection() {
  const [socket] = await once(server, 'connection');
  return socket.setNoDelay();
}

function waitForSnapshot(predicate) {
  return new Promise(resolve =>
    link.subscribe({ onChange: snapshot => predicate(snapshot) && resolve(snapshot) }),
  );
}

async function connectLink() {
  server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  link = new ShipDataLink(net, createTestServices().logger);
  link.connect({ host: '127.0.0.1', port: server.address().port });
  return acceptConnection();
}

afterEach(() => {
  link.disconnect();
  server.close();
});

test('a stream that is sent byte by byte after binary noise is read whole', async () => {
  const socket = await connectLink();
  const mmsis = [];
  link.subscribe({ onAisMessage: ({ mmsi }) => mmsis.push(mmsi) });
  socket.write(Buffer.alloc(100_000, 0xfe));
  for (const character of `\r\n${encodeSart(true)}${encodeOwnShip(MOTION, true)}`) {
    await new Promise(resolve => socket.write(character, () => setImmediate(resolve)));
  }

  expect(await waitForSnapshot(({ ownMmsi }) => ownMmsi)).toMatchObject({
    fix: { lat: 26.5, lon: 56.25, sogKn: 12.4, cogDeg: 215, accuracyM: 4 },
    headingDeg: 214,
  });
  expect(mmsis).toEqual(['970010123', '970010123', SAMPLE_OWN_MMSI]);
});

test('the link reconnects after the gateway resets the connection', async () => {
  (await connectLink()).resetAndDestroy();
  (await acceptConnection()).write(encodeOwnShip(MOTION, true));
  expect(await waitForSnapshot(({ fix }) => fix)).toMatchObject({ status: 'receiving' });
});

test('disconnecting closes the socket, to which nothing was written', async () => {
  const socket = await connectLink();
  link.disconnect();
  await once(socket.resume(), 'close');
  expect(socket.bytesRead).toBe(0);
});
