import type { ChallengeEvent } from '../../protocol/challengeEvents';
import type { ChallengeRequest, HostCommand } from '../../protocol/challengeRequests';
import type { ChallengeResults } from '../../src/domain/challenge/challengeResults';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { CancelTimer } from '../clock';
import { LiveQuiz, type LiveQuizOptions } from './LiveQuiz';
import { describePlayer, type ChallengeConnection, type Participant } from './participants';
import { RefusalError } from './RefusalError';
import { Roster } from './Roster';

const CODE_LIFETIME_MS = 2 * HOUR_MS;
const HOST_TIMEOUT_MS = 5 * MINUTE_MS;

interface ChallengeOptions extends LiveQuizOptions {
  code: string;
  serverId: string;
  hostId: string;
}

/** One open challenge: who is connected to it, and what each of them may do. */
export class Challenge {
  readonly roster: Roster;
  readonly codeExpiresAtMs: number;
  private readonly quiz: LiveQuiz;
  private cancelHostTimer: CancelTimer | null = null;

  constructor(private readonly options: ChallengeOptions) {
    this.roster = new Roster(options.hostId);
    this.codeExpiresAtMs = options.clock.getNowMs() + CODE_LIFETIME_MS;
    this.quiz = new LiveQuiz(this.roster, {
      ...options,
      onEnd: results => this.publishResults(results),
    });
  }

  addPlayer(playerId: string, typedNickname: string): Participant {
    const player = this.roster.addPlayer(playerId, typedNickname);
    this.quiz.round?.admitNewPlayer(player);
    return player;
  }

  connectParticipant(participant: Participant, connection: ChallengeConnection): void {
    const previousConnection = participant.connection;
    const player = this.roster.findPlayer(participant.playerId);
    participant.connection = connection;
    if (player) player.hasLeft = false;
    else this.cancelHostTimer?.();
    // A phone often reconnects before the server has noticed that its previous socket is dead.
    if (previousConnection !== connection) previousConnection?.closeSocket();
    if (previousConnection) connection.sendMessage(this.createLobbyEvent());
    else this.broadcastLobby();
    this.quiz.sendSnapshot(connection, player);
  }

  disconnectParticipant(participant: Participant): void {
    participant.connection = null;
    if (participant === this.roster.host) {
      this.cancelHostTimer = this.options.clock.startTimer(HOST_TIMEOUT_MS, () =>
        this.quiz.endQuiz('host_left'),
      );
    }
    this.broadcastLobby();
  }

  submitAnswer(participant: Participant, request: ChallengeRequest<'answer'>): void {
    const player = this.roster.findPlayer(participant.playerId);
    if (!player) throw new RefusalError('not_allowed');
    this.quiz.submitAnswer(player, request);
  }

  leaveChallenge(participant: Participant): void {
    const player = this.roster.findPlayer(participant.playerId);
    if (!player) return this.quiz.endQuiz('host_left');
    if (player.hasLeft) return;
    player.connection = null;
    player.hasLeft = true;
    const hasAnswered =
      player.gradedAnswers.length > 0 || this.quiz.round?.getChoice(player) !== undefined;
    if (!hasAnswered) this.roster.deletePlayer(player);
    this.broadcastLobby();
    this.quiz.updateProgress();
  }

  runHostCommand(participant: Participant, command: HostCommand): void {
    if (participant !== this.roster.host) throw new RefusalError('not_allowed');
    const { round } = this.quiz;
    switch (command.type) {
      case 'lock':
        this.roster.isLocked = command.isLocked;
        return this.broadcastLobby();
      case 'remove':
        return this.removePlayer(command.nick);
      case 'start':
        if (!round) this.quiz.askNextQuestion();
        return;
      case 'next':
        if (round && (command.index ?? round.index) === round.index) this.quiz.askNextQuestion();
        return;
      case 'reveal':
        return this.quiz.closeQuestion();
      case 'end':
        return this.quiz.endQuiz('host_ended');
    }
  }

  private removePlayer(nick: string): void {
    const player = this.roster.players.find(candidate => candidate.nick === nick);
    if (!player) return;
    this.roster.banPlayer(player);
    this.broadcastLobby();
    this.quiz.updateProgress();
  }

  private publishResults(results: ChallengeResults): void {
    this.cancelHostTimer?.();
    this.roster.broadcastResults(results);
    this.options.onEnd(results);
  }

  private broadcastLobby(): void {
    this.roster.broadcastEvent(this.createLobbyEvent());
  }

  private createLobbyEvent(): ChallengeEvent<'lobby'> {
    const { code, serverId, settings } = this.options;
    const { host, players, isLocked } = this.roster;
    return {
      type: 'lobby',
      code,
      serverId,
      settings,
      isLocked,
      isHostConnected: host.connection !== null,
      players: players.map(describePlayer),
    };
  }
}
