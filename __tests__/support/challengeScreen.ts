import { act } from '@testing-library/react-native';
import { askedQuestionSchema, solutionSchema } from '../../protocol/challengeEvents';
import { questionCatalog } from '../../src/catalog/questions';
import { DEFAULT_CHALLENGE_SETTINGS } from '../../src/domain/challenge/challengeSettings';
import { launchApp, openTab, pressButton } from './app';
import { createScriptedServer } from './createScriptedServer';

export const QUESTION = questionCatalog.getById('rule-05-001');
const STANDINGS = [{ rank: 1, nick: 'Salem', score: 0, correctCount: 0, latestPoints: 0 }];
export const LOBBY_EVENT = {
  type: 'lobby',
  code: 'K7RM',
  serverId: 'server',
  settings: DEFAULT_CHALLENGE_SETTINGS,
  isLocked: false,
  isHostConnected: true,
  players: [{ nick: 'Salem', score: 0, status: 'connected' }],
};
export const QUESTION_EVENT = {
  type: 'question',
  index: 3,
  questionId: QUESTION.id,
  question: askedQuestionSchema.parse(QUESTION),
  optionOrder: [2, 0, 3, 1],
  remainingMs: 18_000,
};
export const LEADERBOARD_EVENT = {
  type: 'leaderboard',
  questionId: QUESTION.id,
  ...solutionSchema.parse(QUESTION),
  correctIndex: 0,
  choiceCounts: [7, 0, 2, 1],
  players: STANDINGS,
};

export async function openChallengeScreen(server = createScriptedServer()) {
  const { services, store } = await launchApp({ server });
  await openTab('Quiz');
  await pressButton(/^Group challenge/);
  const getSocket = () => server.sockets.at(-1);
  const deliverEvents = (...events) =>
    act(async () => {
      if (getSocket().readyState === 0) getSocket().acceptConnection();
      for (const event of events) getSocket().deliverMessage(event);
    });
  return { services, store, getSocket, deliverEvents };
}
