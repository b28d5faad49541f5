import { challengeRequestSchema, type ChallengeRequest } from '../../protocol/challengeRequests';
import { createMessageHandler, type MessageHandler } from '../sockets/messageHandler';
import { ChallengeRegistry, type RegistryOptions } from './ChallengeRegistry';
import { Memberships } from './Memberships';
import type { ChallengeConnection } from './participants';
import { RefusalError } from './RefusalError';

export function createChallengeHandler(options: RegistryOptions): MessageHandler {
  const memberships = new Memberships();
  const registry = new ChallengeRegistry(memberships, options);

  function routeRequest(connection: ChallengeConnection, request: ChallengeRequest): void {
    if (request.type === 'host') return registry.hostChallenge(connection, request);
    if (request.type === 'join') return registry.joinChallenge(connection, request);
    if (request.type === 'resume') return registry.resumeChallenge(connection, request);
    if (request.type === 'withdraw') return registry.withdrawParticipant(connection, request);

    const { challenge, participant } = memberships.getMembership(connection);
    if (request.type === 'answer') return challenge.submitAnswer(participant, request);
    if (request.type === 'leave') return challenge.leaveChallenge(participant);
    challenge.runHostCommand(participant, request);
  }

  return createMessageHandler(
    challengeRequestSchema,
    (connection: ChallengeConnection, request) => {
      try {
        routeRequest(connection, request);
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        connection.sendMessage({ type: 'error', errorCode: error.errorCode });
      }
    },
  );
}
