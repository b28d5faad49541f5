import { LRUCache } from 'lru-cache';
import type { ChallengeEvent } from '../../protocol/challengeEvents';
import { groupItems } from '../../src/domain/arrays';
import type { ChallengeResults } from '../../src/domain/challenge/challengeResults';
import { MINUTE_MS } from '../../src/domain/time';
import type { CancelTimer, Clock } from '../clock';
import type { Roster } from './Roster';

export const RESULT_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_RESULT_COUNT = 300;

interface CachedResults {
  code: string;
  hostAddress: string;
  eventsByPlayerId: Map<string, ChallengeEvent[]>;
  cancelTimer: CancelTimer;
}

/** Keeps the results of ended challenges briefly, for a phone that was locked at the end. */
export class ResultCache {
  private readonly entries = new LRUCache<string, CachedResults>({
    max: MAX_RESULT_COUNT,
    dispose: entry => entry.cancelTimer(),
  });

  constructor(private readonly clock: Clock) {}

  saveResults(code: string, hostAddress: string, roster: Roster, results: ChallengeResults): void {
    if (this.entries.size === MAX_RESULT_COUNT) this.evictEntry();
    const eventsByPlayerId = new Map<string, ChallengeEvent[]>();
    for (const participant of roster.listParticipants()) {
      const answers = roster.findPlayer(participant.playerId)?.gradedAnswers ?? [];
      eventsByPlayerId.set(participant.playerId, [
        { type: 'history', answers },
        roster.createEndEvent(participant, results),
      ]);
    }
    const cancelTimer = this.clock.startTimer(RESULT_LIFETIME_MS, () => this.entries.delete(code));
    this.entries.set(code, { code, hostAddress, eventsByPlayerId, cancelTimer });
  }

  /** Returns undefined unless `playerId` took part in the challenge. */
  findFinalEvents(code: string, playerId: string): ChallengeEvent[] | undefined {
    return this.entries.peek(code)?.eventsByPlayerId.get(playerId);
  }

  /** Deletes the oldest entry of the address that has the most, so that none can evict all others. */
  private evictEntry(): void {
    const groups = groupItems([...this.entries.values()].reverse(), entry => entry.hostAddress);
    const [largestGroup] = [...groups.values()].sort((left, right) => right.length - left.length);
    if (largestGroup?.[0]) this.entries.delete(largestGroup[0].code);
  }
}
