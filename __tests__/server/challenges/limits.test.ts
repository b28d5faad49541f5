import fc from 'fast-check';
import { challengeEventSchema } from '../../../protocol/challengeEvents';
import { challengeRequestSchema } from '../../../protocol/challengeRequests';
import { RESULT_LIFETIME_MS } from '../../../server/challenges/ResultCache';
import { MINUTE_MS } from '../../../src/domain/time';
import { assertProperty, mixWithJson } from '../../support/assertProperty';
import { openTestChallenge, readErrorCode, sendEntryRequest } from '../../support/challengeServer';
import { startTestServer } from '../../support/server';

const UNKNOWN_JOIN = { type: 'join', code: 'ZZZ9', nick: 'Vega' };

async function joinUnknownCode(testServer, forwardedAddress) {
  const headers = forwardedAddress && { 'x-forwarded-for': forwardedAddress };
  return readErrorCode(await sendEntryRequest(testServer, UNKNOWN_JOIN, { headers }));
}

test('a class behind one address can mistype the code five times each and still join', async () => {
  const { testServer, sendJoin } = await openTestChallenge();
  for (let index = 0; index < 30 * 5; index++) await joinUnknownCode(testServer);
  expect((await (await sendJoin('Vega')).readMessage('lobby')).players).toHaveLength(1);
});

test('one socket that keeps guessing is blocked before its address is', async () => {
  const testServer = await startTestServer({ environment: { MAX_FAILED_JOINS_PER_MINUTE: '30' } });
  const { sendJoin } = await openTestChallenge({ testServer });
  const client = await sendEntryRequest(testServer, UNKNOWN_JOIN);
  for (let index = 0; index < 50; index++) {
    client.sendMessage({ ...UNKNOWN_JOIN, playerId: client.playerId });
  }
  expect((await client.drainMessages()).at(-1).errorCode).toBe('too_many_attempts');
  expect((await (await sendJoin('Vega')).readMessage('lobby')).players).toHaveLength(1);
});

describe('past the limit on failed joins', () => {
  async function exhaustFailedJoins(environment) {
    const testServer = await startTestServer({
      environment: { MAX_FAILED_JOINS_PER_MINUTE: '1', ...environment },
    });
    const challenge = await openTestChallenge({ testServer, playerCount: 1 });
    await joinUnknownCode(testServer, '192.0.2.1');
    return challenge;
  }

  test('a new player is refused until the limit refills', async () => {
    const { clock, sendJoin } = await exhaustFailedJoins();
    expect(await readErrorCode(await sendJoin('Vega'))).toBe('too_many_attempts');
    clock.advanceTime(MINUTE_MS);
    expect((await (await sendJoin('Vega')).readMessage('lobby')).players).toHaveLength(2);
  });

  test('a player still resumes', async () => {
    const { code, players, sendResume } = await exhaustFailedJoins();
    expect(await (await sendResume(players[0])).readMessage('lobby')).toMatchObject({ code });
  });

  test('X-Forwarded-For from an untrusted peer is ignored', async () => {
    const { testServer } = await exhaustFailedJoins();
    expect(await joinUnknownCode(testServer, '192.0.2.2')).toBe('too_many_attempts');
  });

  test('another address behind a trusted proxy is unaffected', async () => {
    const { testServer } = await exhaustFailedJoins({ TRUSTED_PROXIES: '127.0.0.1' });
    expect(await joinUnknownCode(testServer, '192.0.2.2')).toBe('no_challenge');
  });
});

test.each(['MAX_CHALLENGES', 'MAX_CHALLENGES_PER_ADDRESS'])(
  '%s counts only open challenges',
  async name => {
    const testServer = await startTestServer({ environment: { [name]: '1' } });
    const { host } = await openTestChallenge({ testServer });
    expect(await readErrorCode(await sendEntryRequest(testServer, { type: 'host' }))).toBe(
      'server_busy',
    );
    host.sendMessage({ type: 'end' });
    await host.readMessage('end');
    expect((await openTestChallenge({ testServer })).code).toHaveLength(4);
  },
);

test('an ended challenge releases its code and its timers', async () => {
  const { host, clock, askQuestion, sendJoin } = await openTestChallenge();
  await askQuestion('start');
  host.sendMessage({ type: 'end' });
  await host.readMessage('end');
  clock.advanceTime(RESULT_LIFETIME_MS);
  const heartbeatTimerCount = 1;
  expect(clock.getTimerCount()).toBe(heartbeatTimerCount);
  expect(await readErrorCode(await sendJoin('Vega'))).toBe('no_challenge');
});

test('one socket cannot enter a second challenge', async () => {
  const { testServer, host } = await openTestChallenge();
  const { code } = await openTestChallenge({ testServer });
  host.sendMessage({ type: 'join', playerId: host.playerId, code, nick: 'Vega' });
  expect(await readErrorCode(host)).toBe('not_allowed');
});

test('no sequence of messages fails a handler or reaches another challenge', async () => {
  const { testServer, host: otherHost } = await openTestChallenge({ playerCount: 1 });
  const types = challengeRequestSchema.options.map(option => option.shape.type.value);
  const requests = fc.record({
    senderIndex: fc.nat(2),
    type: fc.constantFrom(...types),
    nick: mixWithJson(fc.constantFrom('Cadet 0', '__proto__')),
    choice: mixWithJson(fc.integer({ min: -1, max: 4 })),
    isLocked: mixWithJson(fc.boolean()),
    questionCount: mixWithJson(fc.nat(3)),
  });
  const property = fc.asyncProperty(fc.array(requests, { minLength: 15 }), async messages => {
    const { code, serverId, host, players, askQuestion } = await openTestChallenge({
      testServer,
      playerCount: 2,
    });
    const { questionId } = await askQuestion('start');
    for (const { senderIndex, ...message } of messages) {
      const client = [host, ...players][senderIndex];
      client.sendMessage({ ...message, code, serverId, questionId, playerId: client.playerId });
      const events = challengeEventSchema.array().parse(await client.drainMessages());
      expect(events).not.toContainEqual({
        type: 'error',
        errorCode: 'internal_error',
      });
    }
  });
  await assertProperty(property, 40);
  expect(await otherHost.drainMessages()).toEqual([]);
});
