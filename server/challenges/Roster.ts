import type { ChallengeEvent } from '../../protocol/challengeEvents';
import type { ChallengeResults } from '../../src/domain/challenge/challengeResults';
import { MAX_PLAYER_COUNT } from '../../src/domain/challenge/challengeSettings';
import { getNicknameKey, parseNickname } from '../../src/domain/challenge/nickname';
import { Connection } from '../sockets/Connection';
import type { Participant, Player } from './participants';
import { RefusalError } from './RefusalError';

const MAX_REMOVED_ID_COUNT = 100;

/** The participants of one challenge, and the rules for admitting a player. */
export class Roster {
  readonly host: Participant;
  players: readonly Player[] = [];
  isLocked = false;
  private removedPlayerIds: string[] = [];

  constructor(hostId: string) {
    this.host = { playerId: hostId, connection: null };
  }

  findPlayer(playerId: string): Player | undefined {
    return this.players.find(player => player.playerId === playerId);
  }

  /** Refuses a `playerId` that the host has removed. */
  findParticipant(playerId: string): Participant | undefined {
    if (this.removedPlayerIds.includes(playerId)) throw new RefusalError('removed');
    return playerId === this.host.playerId ? this.host : this.findPlayer(playerId);
  }

  addPlayer(playerId: string, typedNickname: string): Player {
    if (this.isLocked) throw new RefusalError('challenge_locked');
    if (this.players.length >= MAX_PLAYER_COUNT) throw new RefusalError('challenge_full');
    const nickname = parseNickname(typedNickname);
    if (!nickname.ok) throw new RefusalError(nickname.errorCode);
    const nicknameKey = getNicknameKey(nickname.value);
    if (this.players.some(player => player.nicknameKey === nicknameKey)) {
      throw new RefusalError('nick_taken');
    }
    const player: Player = {
      playerId,
      connection: null,
      nick: nickname.value,
      nicknameKey,
      hasLeft: false,
      score: 0,
      correctCount: 0,
      latestPoints: 0,
      gradedAnswers: [],
    };
    this.players = [...this.players, player];
    return player;
  }

  deletePlayer(player: Player): void {
    player.connection = null;
    this.players = this.players.filter(otherPlayer => otherPlayer !== player);
  }

  /** Deletes `player`, and tells them now or when they reconnect. */
  banPlayer(player: Player): void {
    player.connection?.sendMessage({ type: 'error', errorCode: 'removed' });
    this.removedPlayerIds = [...this.removedPlayerIds, player.playerId].slice(
      -MAX_REMOVED_ID_COUNT,
    );
    this.deletePlayer(player);
  }

  listParticipants(): Participant[] {
    return [this.host, ...this.players];
  }

  /** Only the host receives the answers of other players. */
  createEndEvent({ playerId }: Participant, results: ChallengeResults): ChallengeEvent<'end'> {
    const ownNick = this.findPlayer(playerId)?.nick;
    const answerSheets = results.answerSheets.filter(
      ({ nick }) => playerId === this.host.playerId || nick === ownNick,
    );
    return { type: 'end', ...results, answerSheets };
  }

  broadcastResults(results: ChallengeResults): void {
    const recipients = this.listParticipants().map(participant => ({
      connection: participant.connection,
      value: this.createEndEvent(participant, results).answerSheets,
    }));
    const sharedFields = { ...this.createEndEvent(this.host, results), answerSheets: undefined };
    Connection.broadcastVariants(sharedFields, 'answerSheets', recipients);
  }

  broadcastEvent(event: ChallengeEvent): void {
    const connections = this.listParticipants().map(participant => participant.connection);
    Connection.broadcastMessage(
      connections.filter(connection => connection !== null),
      event,
    );
  }
}
