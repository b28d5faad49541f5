import type { Score } from '../progress/score';
import { listKeyPoints, type FollowUp, type OralCard } from './oralCard';
import type { OralSession } from './oralSession';

export interface OralPosition {
  card: OralCard;
  cardIndex: number;
  followUp: FollowUp;
  followUpIndex: number;
}

/** Returns the first unanswered follow-up of `cards`, or undefined after the last. */
export function findOralPosition(
  { isMadeByPointId }: OralSession,
  cards: readonly OralCard[],
): OralPosition | undefined {
  return cards
    .flatMap((card, cardIndex) =>
      card.followUps.map((followUp, followUpIndex) => ({
        card,
        cardIndex,
        followUp,
        followUpIndex,
      })),
    )
    .find(({ followUp }) => followUp.points.some(point => !(point.id in isMadeByPointId)));
}

export function hasOralAnswers({ isMadeByPointId, checkedPointIds }: OralSession): boolean {
  return Object.keys(isMadeByPointId).length > 0 || Boolean(checkedPointIds?.length);
}

/** Scores only the points of `cards` whose follow-up was answered. */
export function scoreAnsweredPoints(
  { isMadeByPointId }: OralSession,
  cards: readonly OralCard[],
): Score {
  const grades = cards.flatMap(listKeyPoints).flatMap(point => isMadeByPointId[point.id] ?? []);
  return { correctCount: grades.filter(Boolean).length, totalCount: grades.length };
}

/** In a mock oral, as in a written exam, a point that was not reached counts against the cadet. */
export function scoreOral(
  session: OralSession,
  cards: readonly OralCard[],
): Score & { unreachedCount: number } {
  const answeredScore = scoreAnsweredPoints(session, cards);
  const totalCount =
    session.mode === 'mock' ? cards.flatMap(listKeyPoints).length : answeredScore.totalCount;
  return { ...answeredScore, totalCount, unreachedCount: totalCount - answeredScore.totalCount };
}

/** Returns the follow-ups of `card` that have a missed point, with only those points. */
export function listMissedFollowUps({ isMadeByPointId }: OralSession, card: OralCard): FollowUp[] {
  return card.followUps
    .map(followUp => ({
      ...followUp,
      points: followUp.points.filter(point => isMadeByPointId[point.id] === false),
    }))
    .filter(followUp => followUp.points.length > 0);
}
