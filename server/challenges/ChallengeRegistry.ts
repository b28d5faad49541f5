import { randomInt, randomUUID } from 'node:crypto';
import type { ChallengeRequest } from '../../protocol/challengeRequests';
import { drawChallengeCode } from '../../src/domain/challenge/challengeCode';
import type { Question } from '../../src/domain/quiz/question';
import { sampleItems, type RandomSource } from '../../src/domain/random';
import type { Clock } from '../clock';
import type { Settings } from '../settings';
import { Challenge } from './Challenge';
import { FailedJoinLimiter } from './FailedJoinLimiter';
import type { Memberships } from './Memberships';
import type { ChallengeConnection } from './participants';
import { RefusalError } from './RefusalError';
import { ResultCache } from './ResultCache';

/** Earlier codes must not predict later ones, as they would with `Math.random`. */
const drawSecureRandom: RandomSource = () => randomInt(2 ** 32) / 2 ** 32;

export interface RegistryOptions {
  settings: Settings;
  questions: readonly Question[];
  clock: Clock;
}

/** The open challenges, and the three requests that enter one. */
export class ChallengeRegistry {
  private readonly serverId = randomUUID();
  private readonly entriesByCode = new Map<string, { challenge: Challenge; hostAddress: string }>();
  private readonly resultCache: ResultCache;
  private readonly failedJoins: FailedJoinLimiter;

  constructor(
    private readonly memberships: Memberships,
    private readonly options: RegistryOptions,
  ) {
    const { settings, clock } = options;
    this.failedJoins = new FailedJoinLimiter(settings.MAX_FAILED_JOINS_PER_MINUTE, clock);
    this.resultCache = new ResultCache(clock);
  }

  /** A repeated `host` with the same `playerId` returns to the same challenge. */
  hostChallenge(connection: ChallengeConnection, request: ChallengeRequest<'host'>): void {
    const existingEntry = [...this.entriesByCode.values()].find(
      entry => entry.challenge.roster.host.playerId === request.playerId,
    );
    this.memberships.assertBindable(connection, existingEntry?.challenge, request.playerId);
    const challenge = existingEntry?.challenge ?? this.openChallenge(connection.address, request);
    this.memberships.bindConnection(connection, challenge, challenge.roster.host);
  }

  /** A repeated `join` with the same `playerId` is exempt from every limit on new players. */
  joinChallenge(connection: ChallengeConnection, request: ChallengeRequest<'join'>): void {
    const { code, playerId, nick } = request;
    if (this.reconnectParticipant(connection, code, playerId)) return;
    // A valid code is refused too. Otherwise the reply would still confirm a guess.
    if (this.failedJoins.isBlocked(connection)) throw new RefusalError('too_many_attempts');
    const challenge = this.entriesByCode.get(code)?.challenge;
    if (!challenge || this.options.clock.getNowMs() >= challenge.codeExpiresAtMs) {
      this.failedJoins.recordFailure(connection);
      throw new RefusalError('no_challenge');
    }
    this.memberships.bindConnection(
      connection,
      challenge,
      challenge.roster.addPlayer(playerId, nick),
    );
  }

  /** Unlike `host` and `join`, never creates a challenge or a player. */
  resumeChallenge(connection: ChallengeConnection, request: ChallengeRequest<'resume'>): void {
    const { code, playerId, serverId } = request;
    if (serverId !== this.serverId) throw new RefusalError('server_restarted');
    if (this.reconnectParticipant(connection, code, playerId)) return;
    const finalEvents = this.resultCache.findFinalEvents(code, playerId);
    if (!finalEvents) throw new RefusalError('challenge_ended');
    for (const event of finalEvents) connection.sendMessage(event);
  }

  /** Returns false if `playerId` is not in an open challenge with `code`. */
  private reconnectParticipant(
    connection: ChallengeConnection,
    code: string,
    playerId: string,
  ): boolean {
    const challenge = this.entriesByCode.get(code)?.challenge;
    this.memberships.assertBindable(connection, challenge, playerId);
    const participant = challenge?.roster.findParticipant(playerId);
    if (!challenge || !participant) return false;
    this.memberships.bindConnection(connection, challenge, participant);
    return true;
  }

  private assertCapacity(hostAddress: string): void {
    const { MAX_CHALLENGES, MAX_CHALLENGES_PER_ADDRESS } = this.options.settings;
    const entries = [...this.entriesByCode.values()];
    const addressCount = entries.filter(entry => entry.hostAddress === hostAddress).length;
    if (entries.length >= MAX_CHALLENGES || addressCount >= MAX_CHALLENGES_PER_ADDRESS) {
      throw new RefusalError('server_busy');
    }
  }

  private openChallenge(hostAddress: string, request: ChallengeRequest<'host'>): Challenge {
    this.assertCapacity(hostAddress);
    const { playerId, categories, questionCount, secondsPerQuestion } = request;
    const candidates = this.options.questions.filter(({ category }) =>
      categories.includes(category),
    );
    const questions = sampleItems(candidates, questionCount, Math.random);
    if (questions.length === 0) throw new RefusalError('no_questions');
    const code = drawChallengeCode(
      candidate => this.entriesByCode.has(candidate),
      drawSecureRandom,
    );
    const challenge: Challenge = new Challenge({
      code,
      serverId: this.serverId,
      hostId: playerId,
      settings: { categories, questionCount: questions.length, secondsPerQuestion },
      questions,
      clock: this.options.clock,
      onEnd: results => {
        this.entriesByCode.delete(code);
        this.memberships.unbindChallenge(challenge);
        this.resultCache.saveResults(code, challenge.roster, results);
      },
    });
    this.entriesByCode.set(code, { challenge, hostAddress });
    return challenge;
  }
}
