import { BlockList, isIPv6, type Socket } from 'node:net';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { FairPool } from './FairPool';

const TOO_MANY_REQUESTS_STATUS = 429;

const getFamily = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

function createProxyMatcher(ranges: readonly string[]): (socket: Socket) => boolean {
  const proxies = new BlockList();
  for (const range of ranges) {
    const [address = '', prefixLength] = range.split('/');
    if (prefixLength) proxies.addSubnet(address, Number(prefixLength), getFamily(address));
    else proxies.addAddress(address, getFamily(address));
  }
  return ({ remoteAddress = '' }) => proxies.check(remoteAddress, getFamily(remoteAddress));
}

/** Gives each address its fair share of `MAX_CONNECTIONS`. */
export function limitConnections(server: FastifyInstance, settings: Settings): void {
  const pool = new FairPool(settings.MAX_CONNECTIONS);
  const isProxy = createProxyMatcher(settings.TRUSTED_PROXIES);
  server.server.maxConnections = settings.MAX_CONNECTIONS;

  server.server.on('connection', (socket: Socket) => {
    if (!socket.remoteAddress || isProxy(socket)) return;
    const address = normalizeIP(socket.remoteAddress);
    if (pool.takeUnit(address)) socket.once('close', () => pool.releaseUnit(address));
    else socket.destroy();
  });

  // A proxy's connection counts for the client whose request or WebSocket it carries.
  server.addHook('onRequest', (request, reply, continueRequest) => {
    if (!isProxy(request.socket)) return continueRequest();
    const address = normalizeIP(request.ip);
    if (!pool.takeUnit(address)) {
      void reply
        .code(TOO_MANY_REQUESTS_STATUS)
        .header('Connection', 'close')
        .send({ errorCode: 'rate_limited' });
      return;
    }
    reply.raw.once('close', () => pool.releaseUnit(address));
    continueRequest();
  });
}
