import type { ChallengeEvent } from '../../../../../protocol/challengeEvents';
import type { LiveRound } from '../../../../store/challenge/liveChallengeSlice';

export interface RoundProps {
  lobby: ChallengeEvent<'lobby'>;
  round: LiveRound;
}

/** Returns null for a choice that did not reach the server before the question closed. */
export function getCountedChoice({ choice, isChoiceConfirmed, outcome }: LiveRound): number | null {
  return outcome && !isChoiceConfirmed ? null : choice;
}
