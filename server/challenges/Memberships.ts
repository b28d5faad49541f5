import type { Challenge } from './Challenge';
import type { ChallengeConnection, Participant } from './participants';
import { RefusalError } from './RefusalError';

interface Membership {
  challenge: Challenge;
  participant: Participant;
  removeCloseListener(): void;
  removeUsageCheck(): void;
}

/**
 * Binds each connection to at most one participant. Commands and answers carry no code or
 * `playerId`, so they can reach only the challenge that their connection is bound to.
 */
export class Memberships {
  private readonly byConnection = new Map<ChallengeConnection, Membership>();

  /** Refuses a connection that is in no challenge. */
  getMembership(connection: ChallengeConnection): Membership {
    const membership = this.findMembership(connection);
    if (!membership) throw new RefusalError('not_allowed');
    return membership;
  }

  /** Refuses a connection that is already bound, other than to `playerId` in `challenge`. */
  assertBindable(
    connection: ChallengeConnection,
    challenge: Challenge | undefined,
    playerId: string,
  ): void {
    const membership = this.findMembership(connection);
    if (!membership) return;
    if (membership.challenge !== challenge || membership.participant.playerId !== playerId) {
      throw new RefusalError('not_allowed');
    }
  }

  bindConnection(
    connection: ChallengeConnection,
    challenge: Challenge,
    participant: Participant,
  ): void {
    this.unbindConnection(connection);
    const removeCloseListener = connection.addCloseListener(() => {
      if (this.findMembership(connection)) challenge.disconnectParticipant(participant);
      this.unbindConnection(connection);
    });
    const removeUsageCheck = connection.addUsageCheck(() => participant.connection === connection);
    this.byConnection.set(connection, {
      challenge,
      participant,
      removeCloseListener,
      removeUsageCheck,
    });
    challenge.connectParticipant(participant, connection);
  }

  unbindChallenge(challenge: Challenge): void {
    for (const [connection, membership] of this.byConnection) {
      if (membership.challenge === challenge) this.unbindConnection(connection);
    }
  }

  /** A binding is void once its participant has left, been removed or used another connection. */
  private findMembership(connection: ChallengeConnection): Membership | undefined {
    const membership = this.byConnection.get(connection);
    return membership?.participant.connection === connection ? membership : undefined;
  }

  private unbindConnection(connection: ChallengeConnection): void {
    const membership = this.byConnection.get(connection);
    membership?.removeCloseListener();
    membership?.removeUsageCheck();
    this.byConnection.delete(connection);
  }
}
