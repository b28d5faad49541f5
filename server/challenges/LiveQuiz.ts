import type { ChallengeRequest } from '../../protocol/challengeRequests';
import type { ChallengeResults } from '../../src/domain/challenge/challengeResults';
import type { ChallengeSettings } from '../../src/domain/challenge/challengeSettings';
import { rankPlayers } from '../../src/domain/challenge/standings';
import type { Question } from '../../src/domain/quiz/question';
import { HOUR_MS } from '../../src/domain/time';
import type { CancelTimer, Clock } from '../clock';
import type { ChallengeConnection, Player } from './participants';
import { RefusalError } from './RefusalError';
import type { Roster } from './Roster';
import { Round } from './Round';

/** Lets an answer that was given as the countdown ended cross a slow network. */
export const ANSWER_GRACE_MS = 500;

/** Frees a challenge whose host stays connected but never asks the first or the next question. */
const IDLE_TIMEOUT_MS = 2 * HOUR_MS;

export interface LiveQuizOptions {
  settings: ChallengeSettings;
  questions: readonly Question[];
  clock: Clock;
  onEnd(results: ChallengeResults): void;
}

/** Runs the questions of one challenge: their timers, answers and events. */
export class LiveQuiz {
  /** Null before the first question. */
  round: Round | null = null;
  private readonly closedRounds: Round[] = [];
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly roster: Roster,
    private readonly options: LiveQuizOptions,
  ) {
    this.startIdleTimer();
  }

  /** Closes the open question and asks the next one, or ends the quiz after the last. */
  askNextQuestion(): void {
    const { questions, settings, clock } = this.options;
    this.closeQuestion();
    const index = this.closedRounds.length;
    const question = questions[index];
    if (!question) return this.endQuiz('completed');
    this.round = new Round(index, question, settings, clock);
    this.replaceTimer(this.round.durationMs + ANSWER_GRACE_MS, () => this.closeQuestion());
    this.roster.broadcastEvent(this.round.createQuestionEvent());
  }

  /** Only the first answer counts. A repeat is acknowledged with the first one's choice. */
  submitAnswer(player: Player, { questionId, choice }: ChallengeRequest<'answer'>): void {
    const { round } = this;
    if (round?.question.id !== questionId || round.isSpectator(player)) {
      throw new RefusalError('question_closed');
    }
    const firstChoice = round.getChoice(player);
    if (firstChoice === undefined && !round.isOpen) throw new RefusalError('question_closed');
    player.connection?.sendMessage({ type: 'answered', questionId, choice: firstChoice ?? choice });
    if (firstChoice !== undefined) return;
    round.recordAnswer(player, choice);
    this.updateProgress();
  }

  /** Closes the question if every player has answered, and otherwise tells the host the count. */
  updateProgress(): void {
    if (!this.round?.isOpen) return;
    const { host, players } = this.roster;
    const answerCount = this.round.countAnswers(players);
    if (answerCount > 0 && answerCount === this.round.listExpectedPlayers(players).length) {
      this.closeQuestion();
    } else {
      host.connection?.sendMessage({ type: 'progress', answerCount });
    }
  }

  closeQuestion(): void {
    if (!this.round?.isOpen) return;
    this.round.gradeAnswers(this.roster.players);
    this.closedRounds.push(this.round);
    this.startIdleTimer();
    this.roster.broadcastEvent(this.round.createLeaderboardEvent(this.roster.players));
  }

  /** An open question is left out, because some players still had time to answer it. */
  endQuiz(reason: ChallengeResults['reason']): void {
    const players = [...this.roster.players].sort((left, right) => right.score - left.score);
    this.cancelTimer?.();
    this.options.onEnd({
      reason,
      players: rankPlayers(players),
      questions: this.closedRounds.map(round => round.createResult(players)),
      answerSheets: players.map(player => ({
        nick: player.nick,
        choices: this.closedRounds.map(round => round.getRecordedChoice(player)),
      })),
    });
  }

  /** Sends the state of the quiz to a participant who has just connected. The host has no `player`. */
  sendSnapshot(connection: ChallengeConnection, player: Player | undefined): void {
    const { round } = this;
    if (!round) return;
    if (player) connection.sendMessage({ type: 'history', answers: player.gradedAnswers });
    connection.sendMessage({
      ...round.createQuestionEvent(),
      ...(player && round.isSpectator(player) && { isSpectator: true }),
    });
    const choice = player && round.getChoice(player);
    if (choice !== undefined) {
      connection.sendMessage({ type: 'answered', questionId: round.question.id, choice });
    }
    if (!round.isOpen) connection.sendMessage(round.createLeaderboardEvent(this.roster.players));
    else if (!player) this.updateProgress();
  }

  private startIdleTimer(): void {
    this.replaceTimer(IDLE_TIMEOUT_MS, () => this.endQuiz('expired'));
  }

  private replaceTimer(delayMs: number, onTimeout: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.startTimer(delayMs, onTimeout);
  }
}
