import { z } from 'zod';

const CORRECT_ANSWER_POINTS = 1000;

export const standingSchema = z.object({
  rank: z.int(),
  nick: z.string(),
  score: z.int(),
  correctCount: z.int(),
  /** The points for the latest closed question. */
  latestPoints: z.int(),
});

export type Standing = z.infer<typeof standingSchema>;

/**
 * Returns the points for a correct answer given with `remainingFraction` of its time left. The
 * speed bonuses of a whole quiz total one correct answer at most, so accuracy always ranks first.
 */
export function computeAnswerPoints(remainingFraction: number, questionCount: number): number {
  const maxSpeedBonus = CORRECT_ANSWER_POINTS / questionCount;
  return CORRECT_ANSWER_POINTS + Math.floor(maxSpeedBonus * remainingFraction);
}

/** Sorts by score, highest first. Equal scores share a rank: 1, 2, 2, 4. */
export function rankPlayers(players: readonly Omit<Standing, 'rank'>[]): Standing[] {
  const sortedPlayers = [...players].sort((left, right) => right.score - left.score);
  return sortedPlayers.map(({ nick, score, correctCount, latestPoints }) => ({
    rank: sortedPlayers.findIndex(player => player.score === score) + 1,
    nick,
    score,
    correctCount,
    latestPoints,
  }));
}

/** Returns the rows by which the latest question moved each of `standings` up. */
export function listRankGains(standings: readonly Standing[]): number[] {
  const getEarlierScore = ({ score, latestPoints }: Standing) => score - latestPoints;
  const earlierOrder = [...standings].sort(
    (left, right) => getEarlierScore(right) - getEarlierScore(left),
  );
  return standings.map((standing, index) => earlierOrder.indexOf(standing) - index);
}
