import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { WebSocket } from 'ws';
import { challengeEventSchema, type ChallengeEvent } from '../../protocol/challengeEvents';
import type { ChallengeRequest } from '../../protocol/challengeRequests';
import { buildSocketUrl, parseFrame } from '../../protocol/socket';
import { systemClock } from '../../server/clock';
import { questionCatalog } from '../../src/catalog/questions';
import { DEFAULT_CHALLENGE_SETTINGS } from '../../src/domain/challenge/challengeSettings';
import { OPTION_COUNT } from '../../src/domain/quiz/question';
import { SECOND_MS } from '../../src/domain/time';

const SAMPLE_NICKNAMES = ['نوخذة', 'Polaris', 'بوصلة', 'Sextant', 'سهيل'];
const GUESS_PROBABILITY = 0.6;
const MAX_ANSWER_DELAY_MS = 4 * SECOND_MS;
const HOST_DELAY_MS = 6 * SECOND_MS;

type SendRequest = (request: ChallengeRequest, delayMs: number) => void;

/** Connects to `server` as any client would. */
function connectParticipant(
  server: FastifyInstance,
  entryRequest: ChallengeRequest,
  onEvent: (event: ChallengeEvent, sendRequest: SendRequest) => void,
): void {
  const socket = new WebSocket(buildSocketUrl(server.listeningOrigin));
  const sendRequest: SendRequest = (request, delayMs) =>
    systemClock.startTimer(delayMs, () => socket.send(JSON.stringify(request)));
  socket.on('open', () => sendRequest(entryRequest, 0));
  socket.on('error', error => server.log.warn(error, 'A sample participant failed'));
  socket.on('message', payload => {
    const event = challengeEventSchema.parse(parseFrame(payload.toString()));
    const isRefused = event.type === 'error' && event.errorCode !== 'question_closed';
    if (isRefused || event.type === 'end') socket.close();
    else onEvent(event, sendRequest);
  });
}

function chooseAnswer(questionId: string): number {
  if (Math.random() < GUESS_PROBABILITY) return Math.floor(Math.random() * OPTION_COUNT);
  return questionCatalog.getById(questionId).correctIndex;
}

function addSamplePlayers(server: FastifyInstance, code: string): void {
  for (const nick of SAMPLE_NICKNAMES) {
    const request = { type: 'join', playerId: randomUUID(), code, nick } as const;
    connectParticipant(server, request, (event, sendRequest) => {
      if (event.type !== 'question') return;
      const { questionId } = event;
      const delayMs = Math.random() * MAX_ANSWER_DELAY_MS;
      sendRequest({ type: 'answer', questionId, choice: chooseAnswer(questionId) }, delayMs);
    });
  }
}

/** Returns the code of a challenge that starts once someone joins the sample players. */
function hostSampleChallenge(server: FastifyInstance): Promise<string> {
  const settings = { ...DEFAULT_CHALLENGE_SETTINGS, questionCount: 5 };
  const request = { type: 'host', playerId: randomUUID(), ...settings } as const;
  return new Promise(resolve =>
    connectParticipant(server, request, (event, sendRequest) => {
      if (event.type === 'leaderboard') sendRequest({ type: 'next' }, HOST_DELAY_MS);
      if (event.type !== 'lobby') return;
      resolve(event.code);
      const hasRealPlayer = event.players.length > SAMPLE_NICKNAMES.length;
      if (hasRealPlayer) sendRequest({ type: 'start' }, HOST_DELAY_MS);
    }),
  );
}

/** The routes behind the preview's challenge controls. */
export function registerSampleRoutes(server: FastifyInstance): void {
  server.post<{ Params: { code: string } }>(
    '/dev/challenges/:code/players',
    ({ params: { code } }) => {
      addSamplePlayers(server, code);
      return code;
    },
  );
  server.post('/dev/challenges', async () => {
    const code = await hostSampleChallenge(server);
    addSamplePlayers(server, code);
    return code;
  });
}
