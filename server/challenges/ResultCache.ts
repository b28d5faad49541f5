import { LRUCache } from 'lru-cache';
import type { ChallengeEvent, GradedAnswer } from '../../protocol/challengeEvents';
import type { ChallengeResults } from '../../src/domain/challenge/challengeResults';
import { MINUTE_MS } from '../../src/domain/time';
import type { CancelTimer, Clock } from '../clock';
import type { Roster } from './Roster';

export const RESULT_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_RESULT_COUNT = 300;

interface CachedResults {
  results: ChallengeResults;
  answersByPlayerId: Map<string, GradedAnswer[]>;
  cancelTimer: CancelTimer;
}

/** Keeps the results of ended challenges briefly, for a phone that was locked at the end. */
export class ResultCache {
  private readonly entries = new LRUCache<string, CachedResults>({
    max: MAX_RESULT_COUNT,
    dispose: entry => entry.cancelTimer(),
  });

  constructor(private readonly clock: Clock) {}

  saveResults(code: string, roster: Roster, results: ChallengeResults): void {
    const answersByPlayerId = new Map<string, GradedAnswer[]>([[roster.host.playerId, []]]);
    for (const player of roster.players)
      answersByPlayerId.set(player.playerId, player.gradedAnswers);
    const cancelTimer = this.clock.startTimer(RESULT_LIFETIME_MS, () => this.entries.delete(code));
    this.entries.set(code, { results, answersByPlayerId, cancelTimer });
  }

  /** Returns undefined unless `playerId` took part in the challenge. */
  findFinalEvents(code: string, playerId: string): ChallengeEvent[] | undefined {
    const entry = this.entries.peek(code);
    const answers = entry?.answersByPlayerId.get(playerId);
    if (!entry || !answers) return undefined;
    return [
      { type: 'history', answers },
      { type: 'end', ...entry.results },
    ];
  }
}
