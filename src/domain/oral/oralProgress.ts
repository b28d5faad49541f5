import type { Score } from '../progress/score';
import { listKeyPoints, type FollowUp, type OralCard } from './oralCard';
import { isMockMode, type OralSession } from './oralSession';

export interface OralPosition {
  card: OralCard;
  cardIndex: number;
  followUp: FollowUp;
  followUpIndex: number;
}

/** Starts after the last answer, so that a point added to an answered card is not counted as due. */
function listRemainingPositions(
  { isMadeByPointId }: OralSession,
  cards: readonly OralCard[],
): OralPosition[] {
  const positions = cards.flatMap((card, cardIndex) =>
    card.followUps.map((followUp, followUpIndex) => ({ card, cardIndex, followUp, followUpIndex })),
  );
  const lastAnsweredIndex = positions
    .map(({ followUp }) => followUp.points.some(point => point.id in isMadeByPointId))
    .lastIndexOf(true);
  return positions.slice(lastAnsweredIndex + 1);
}

/** Returns the next follow-up of `cards` to answer, or undefined after the last. */
export function findOralPosition(
  session: OralSession,
  cards: readonly OralCard[],
): OralPosition | undefined {
  return listRemainingPositions(session, cards)[0];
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
  const unreachedCount = isMockMode(session.mode)
    ? listRemainingPositions(session, cards).flatMap(({ followUp }) => followUp.points).length
    : 0;
  return {
    ...answeredScore,
    totalCount: answeredScore.totalCount + unreachedCount,
    unreachedCount,
  };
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
