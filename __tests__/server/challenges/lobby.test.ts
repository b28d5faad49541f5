import { challengeEventSchema } from '../../../protocol/challengeEvents';
import { HOUR_MS } from '../../../src/domain/time';
import {
  openTestChallenge,
  readErrorCode,
  sendEntryRequest,
  submitAnswer,
} from '../../support/challengeServer';

test('a player who joins appears in their own lobby and the host’s', async () => {
  const { code, host, sendJoin } = await openTestChallenge();
  const player = await sendJoin('  سهيل ');
  const expectedLobby = { code, players: [{ nick: 'سهيل', score: 0, status: 'connected' }] };
  expect(await player.readMessage('lobby')).toMatchObject(expectedLobby);
  expect(await host.readMessage('lobby')).toMatchObject(expectedLobby);
});

test.each(['ZZZ9', 'O0I1', ''])('the code "%s" is refused with no_challenge', async code => {
  const { testServer } = await openTestChallenge();
  const player = await sendEntryRequest(testServer, { type: 'join', code, nick: 'Vega' });
  expect(await player.readMessage('error')).toEqual({ type: 'error', errorCode: 'no_challenge' });
});

test('30 players join besides the host, and the 31st is refused', async () => {
  const { sendJoin } = await openTestChallenge({ playerCount: 30 });
  expect(await readErrorCode(await sendJoin('Vega'))).toBe('challenge_full');
});

test.each([
  ['cadet  ٠', 'nick_taken'],
  [' ', 'nick_empty'],
  ['x'.repeat(25), 'nick_too_long'],
])('the nickname "%s" is refused with %s', async (nick, expectedErrorCode) => {
  const { sendJoin } = await openTestChallenge({ playerCount: 1 });
  expect(await readErrorCode(await sendJoin(nick))).toBe(expectedErrorCode);
});

test('a locked challenge refuses a new player but lets its own resume', async () => {
  const { host, players, sendJoin, sendResume } = await openTestChallenge({ playerCount: 1 });
  host.sendMessage({ type: 'lock', isLocked: true });
  await host.readMessage('lobby');
  expect(await readErrorCode(await sendJoin('Vega'))).toBe('challenge_locked');
  const player = await sendResume(players[0]);
  expect(await player.readMessage('lobby')).toMatchObject({ isLocked: true });
});

test('a removed player is notified', async () => {
  const { host, players } = await openTestChallenge({ playerCount: 1 });
  host.sendMessage({ type: 'remove', nick: 'Cadet 0' });
  expect(await readErrorCode(players[0])).toBe('removed');
});

test('a removed player cannot resume', async () => {
  const { host, players, sendResume } = await openTestChallenge({ playerCount: 1 });
  host.sendMessage({ type: 'remove', nick: 'Cadet 0' });
  expect((await host.readMessage('lobby')).players).toEqual([]);
  expect(await readErrorCode(await sendResume(players[0]))).toBe('removed');
});

test('a player who leaves the lobby is deleted from it', async () => {
  const { host, players } = await openTestChallenge({ playerCount: 1 });
  players[0].sendMessage({ type: 'leave' });
  expect((await host.readMessage('lobby')).players).toEqual([]);
});

test.each([
  { type: 'start' },
  { type: 'next' },
  { type: 'reveal' },
  { type: 'end' },
  { type: 'lock', isLocked: true },
  { type: 'remove', nick: 'Cadet 0' },
])('a player may not send $type', async command => {
  const { host, players } = await openTestChallenge({ playerCount: 1 });
  players[0].sendMessage(command);
  expect(await readErrorCode(players[0])).toBe('not_allowed');
  expect(await host.drainMessages()).toEqual([]);
});

test('a lobby ends after 2 hours', async () => {
  const { host, clock } = await openTestChallenge();
  clock.advanceTime(2 * HOUR_MS);
  expect(await host.readMessage('end')).toMatchObject({ reason: 'expired' });
});

test('expiry stops joins but not a running quiz', async () => {
  const { host, clock, sendJoin, askQuestion } = await openTestChallenge();
  clock.advanceTime(2 * HOUR_MS - 1);
  await askQuestion('start');
  await host.drainMessages();
  clock.advanceTime(1);
  expect(await readErrorCode(await sendJoin('Vega'))).toBe('no_challenge');
  expect(await askQuestion()).toMatchObject({ index: 1 });
});

describe('the events of a whole challenge', () => {
  async function collectEvents() {
    const { host, players } = await openTestChallenge({ playerCount: 2 });
    host.sendMessage({ type: 'lock', isLocked: true });
    host.sendMessage({ type: 'start' });
    await submitAnswer(players[0], await players[0].readMessage('question'));
    host.sendMessage({ type: 'end' });
    const events = [...(await host.drainMessages()), ...(await players[1].drainMessages())];
    return { events, playerIds: [host, ...players].map(client => client.playerId) };
  }

  test('contain no playerId', async () => {
    const { events, playerIds } = await collectEvents();
    expect(playerIds.filter(playerId => JSON.stringify(events).includes(playerId))).toEqual([]);
  });

  test('match the protocol, with no other field', async () => {
    const { events } = await collectEvents();
    expect(events.map(event => challengeEventSchema.parse(event))).toEqual(events);
  });
});
