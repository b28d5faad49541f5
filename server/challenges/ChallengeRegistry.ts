import { randomInt, randomUUID } from 'node:crypto';
import type { ChallengeRequest } from '../../protocol/challengeRequests';
import { drawChallengeCode } from '../../src/domain/challenge/challengeCode';
import type { Question } from '../../src/domain/quiz/question';
import type { RandomSource } from '../../src/domain/random';
import type { Clock } from '../clock';
import { FairPool } from '../fairShare/FairPool';
import type { Settings } from '../settings';
import { Challenge } from './Challenge';
import { FailedJoinLimiter } from './FailedJoinLimiter';
import type { Memberships } from './Memberships';
import type { ChallengeConnection } from './participants';
import { RefusalError } from './RefusalError';
import { ResultCache } from './ResultCache';
import { selectQuestions } from './selectQuestions';

/** Earlier codes must not predict later ones, as they would with `Math.random`. */
const drawSecureRandom: RandomSource = () => randomInt(2 ** 32) / 2 ** 32;

export interface RegistryOptions {
  settings: Settings;
  questions: readonly Question[];
  clock: Clock;
}

/** The open challenges, and the requests that name one by its code or its host. */
export class ChallengeRegistry {
  private readonly serverId = randomUUID();
  private readonly challengesByCode = new Map<string, Challenge>();
  private readonly challengePool: FairPool;
  private readonly resultCache: ResultCache;
  private readonly failedJoins: FailedJoinLimiter;

  constructor(
    private readonly memberships: Memberships,
    private readonly options: RegistryOptions,
  ) {
    const { settings, clock } = options;
    this.failedJoins = new FailedJoinLimiter(settings.MAX_FAILED_JOINS_PER_MINUTE, clock);
    this.challengePool = new FairPool(settings.MAX_CHALLENGES);
    this.resultCache = new ResultCache(clock);
  }

  /** A repeated `host` with the same `playerId` returns to the same challenge. */
  hostChallenge(connection: ChallengeConnection, request: ChallengeRequest<'host'>): void {
    const existingChallenge = [...this.challengesByCode.values()].find(
      ({ roster }) => roster.host.playerId === request.playerId,
    );
    this.memberships.assertBindable(connection, existingChallenge, request.playerId);
    const challenge = existingChallenge ?? this.openChallenge(connection.address, request);
    this.memberships.bindConnection(connection, challenge, challenge.roster.host);
  }

  /** A repeated `join` with the same `playerId` is exempt from every limit on new players. */
  joinChallenge(connection: ChallengeConnection, request: ChallengeRequest<'join'>): void {
    const { code, playerId, nick } = request;
    if (this.reconnectParticipant(connection, code, playerId)) return;
    // A valid code is refused too. Otherwise the reply would still confirm a guess.
    if (this.failedJoins.isBlocked(connection)) throw new RefusalError('too_many_attempts');
    const challenge = this.challengesByCode.get(code);
    if (!challenge || this.options.clock.getNowMs() >= challenge.codeExpiresAtMs) {
      this.failedJoins.recordFailure(connection);
      throw new RefusalError('no_challenge');
    }
    this.memberships.bindConnection(connection, challenge, challenge.addPlayer(playerId, nick));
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

  /** Leaves without entering first. If the challenge has ended, as it does for a host, sends its results. */
  withdrawParticipant(
    connection: ChallengeConnection,
    request: ChallengeRequest<'withdraw'>,
  ): void {
    const { code, playerId } = request;
    const challenge = this.challengesByCode.get(code);
    const participant = challenge?.roster.findParticipant(playerId);
    if (participant) challenge?.leaveChallenge(participant);
    const finalEvents = this.resultCache.findFinalEvents(code, playerId) ?? [];
    for (const event of finalEvents) connection.sendMessage(event);
    connection.sendMessage({ type: 'withdrawn' });
  }

  /** Returns false if `playerId` is not in an open challenge with `code`. */
  private reconnectParticipant(
    connection: ChallengeConnection,
    code: string,
    playerId: string,
  ): boolean {
    const challenge = this.challengesByCode.get(code);
    this.memberships.assertBindable(connection, challenge, playerId);
    const participant = challenge?.roster.findParticipant(playerId);
    if (!challenge || !participant) return false;
    this.memberships.bindConnection(connection, challenge, participant);
    return true;
  }

  private reserveCapacity(hostAddress: string): void {
    const { MAX_CHALLENGES_PER_ADDRESS } = this.options.settings;
    const isBelowLimit =
      this.challengePool.countHeldUnits(hostAddress) < MAX_CHALLENGES_PER_ADDRESS;
    if (!isBelowLimit || !this.challengePool.takeUnit(hostAddress))
      throw new RefusalError('server_busy');
  }

  private openChallenge(hostAddress: string, request: ChallengeRequest<'host'>): Challenge {
    const { playerId, secondsPerQuestion } = request;
    const { questions, categories } = selectQuestions(this.options.questions, request);
    this.reserveCapacity(hostAddress);
    const code = drawChallengeCode(
      candidate => this.challengesByCode.has(candidate),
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
        this.challengesByCode.delete(code);
        this.challengePool.releaseUnit(hostAddress);
        this.memberships.unbindChallenge(challenge);
        this.resultCache.saveResults(code, hostAddress, challenge.roster, results);
      },
    });
    this.challengesByCode.set(code, challenge);
    return challenge;
  }
}
