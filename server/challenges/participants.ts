import type { ChallengeEvent, GradedAnswer, LobbyPlayer } from '../../protocol/challengeEvents';
import type { Standing } from '../../src/domain/challenge/standings';
import type { Connection } from '../sockets/Connection';

export type ChallengeConnection = Connection<ChallengeEvent>;

/** The host or a player. */
export interface Participant {
  playerId: string;
  /** Null while disconnected. */
  connection: ChallengeConnection | null;
}

export interface Player extends Participant, Omit<Standing, 'rank'> {
  nicknameKey: string;
  /** True after `leave`: the player stays in the results, but no question waits for them. */
  hasLeft: boolean;
  gradedAnswers: GradedAnswer[];
}

export function describePlayer({ nick, score, hasLeft, connection }: Player): LobbyPlayer {
  if (hasLeft) return { nick, score, status: 'left' };
  return { nick, score, status: connection ? 'connected' : 'disconnected' };
}
