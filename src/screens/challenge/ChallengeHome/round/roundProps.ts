import type { ChallengeEvent } from '../../../../../protocol/challengeEvents';
import type { LiveRound } from '../../../../store/challenge/liveChallengeSlice';

export interface RoundProps {
  lobby: ChallengeEvent<'lobby'>;
  round: LiveRound;
}
