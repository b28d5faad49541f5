import {
  askedQuestionSchema,
  solutionSchema,
  type ChallengeEvent,
} from '../../protocol/challengeEvents';
import { getItemAt } from '../../src/domain/arrays';
import type { QuestionResult, RecordedChoice } from '../../src/domain/challenge/challengeResults';
import type { ChallengeSettings } from '../../src/domain/challenge/challengeSettings';
import { computeAnswerPoints, rankPlayers } from '../../src/domain/challenge/standings';
import { shuffleOptionOrder } from '../../src/domain/quiz/createQuiz';
import type { Question } from '../../src/domain/quiz/question';
import { getNarrowestTopic } from '../../src/domain/quiz/questionSelection';
import { parseCitation } from '../../src/domain/rules/citations';
import { SECOND_MS } from '../../src/domain/time';
import type { Clock } from '../clock';
import type { Player } from './participants';

/** One question and its answers. */
export class Round {
  readonly durationMs: number;
  private readonly deadlineMs: number;
  private readonly optionOrder = shuffleOptionOrder(Math.random);
  private readonly answers = new Map<Player, { choice: number; points: number }>();
  private readonly spectators = new WeakSet<Player>();
  /** Set when the question closes. */
  private askedPlayers: readonly Player[] = [];
  isOpen = true;

  constructor(
    readonly index: number,
    readonly question: Question,
    private readonly settings: ChallengeSettings,
    private readonly clock: Clock,
  ) {
    this.durationMs = settings.secondsPerQuestion * SECOND_MS;
    this.deadlineMs = clock.getNowMs() + this.durationMs;
  }

  getChoice(player: Player): number | undefined {
    return this.answers.get(player)?.choice;
  }

  getRecordedChoice(player: Player): RecordedChoice {
    return this.getChoice(player) ?? (this.askedPlayers.includes(player) ? 'unanswered' : 'absent');
  }

  /**
   * A new player cannot be told from one who has answered, gone and come back under another
   * nickname. So while such a player is missing, a new one only watches this question.
   */
  admitNewPlayer(player: Player): void {
    if ([...this.answers.keys()].some(({ connection }) => !connection)) this.spectators.add(player);
  }

  isSpectator(player: Player): boolean {
    return this.spectators.has(player);
  }

  countAnswers(players: readonly Player[]): number {
    return players.filter(player => this.answers.has(player)).length;
  }

  /** Includes disconnected players, who can still return and answer. */
  listExpectedPlayers(players: readonly Player[]): Player[] {
    return players.filter(
      player => this.answers.has(player) || !(player.hasLeft || this.isSpectator(player)),
    );
  }

  recordAnswer(player: Player, choice: number): void {
    const remainingFraction = Math.min(1, this.getRemainingMs() / this.durationMs);
    const isCorrect = choice === this.question.correctIndex;
    const points = isCorrect
      ? computeAnswerPoints(remainingFraction, this.settings.questionCount)
      : 0;
    this.answers.set(player, { choice, points });
  }

  /** Scores change only now, because a score would reveal the answer to an open question. */
  gradeAnswers(players: readonly Player[]): void {
    const { id: questionId, correctIndex } = this.question;
    this.isOpen = false;
    this.askedPlayers = this.listExpectedPlayers(players);
    for (const player of players) {
      const answer = this.answers.get(player);
      player.latestPoints = answer?.points ?? 0;
      if (!answer) continue;
      const isCorrect = answer.choice === correctIndex;
      player.score += answer.points;
      player.correctCount += Number(isCorrect);
      player.gradedAnswers.push({ questionId, isCorrect });
    }
  }

  createQuestionEvent(): ChallengeEvent<'question'> {
    return {
      type: 'question',
      index: this.index,
      questionId: this.question.id,
      question: askedQuestionSchema.parse(this.question),
      optionOrder: this.optionOrder,
      remainingMs: this.getRemainingMs(),
    };
  }

  createLeaderboardEvent(players: readonly Player[]): ChallengeEvent<'leaderboard'> {
    return {
      type: 'leaderboard',
      questionId: this.question.id,
      ...solutionSchema.parse(this.question),
      choiceCounts: this.question.options.map((_, choice) => this.countChoices(players, choice)),
      players: rankPlayers(players),
    };
  }

  createResult(players: readonly Player[]): QuestionResult {
    const { id, citation, figure, promptEn, promptAr, options, correctIndex } = this.question;
    const { textEn, textAr } = getItemAt(options, correctIndex);
    return {
      questionId: id,
      citation,
      figure,
      promptEn,
      promptAr,
      answerEn: textEn,
      answerAr: textAr,
      correctCount: this.countChoices(players, correctIndex),
      totalCount: players.filter(player => this.askedPlayers.includes(player)).length,
      topic: getNarrowestTopic({ ...this.question, ruleId: parseCitation(citation)?.ruleId }),
      options,
      correctIndex,
    };
  }

  private countChoices(players: readonly Player[], choice: number): number {
    return players.filter(player => this.getChoice(player) === choice).length;
  }

  private getRemainingMs(): number {
    return this.isOpen ? Math.max(0, this.deadlineMs - this.clock.getNowMs()) : 0;
  }
}
