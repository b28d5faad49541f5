import { useEffect, useState } from 'react';
import { PaletteScope } from '../../../../components/frame/PaletteScope';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectOwnNick } from '../../../../store/challenge/challengeSelectors';
import { Leaderboard } from '../../shared/Leaderboard';
import { useStage } from '../../shared/useStage';
import { LandscapeRound } from './LandscapeRound';
import { PortraitRound } from './PortraitRound';
import type { RoundProps } from './roundProps';

export function RoundStage({ lobby, round }: RoundProps) {
  const { index, outcome } = round;
  const navigation = useAppNavigation();
  const ownNick = useAppSelector(selectOwnNick);
  const [isLeaderboardShown, setIsLeaderboardShown] = useState(false);
  const Layout = useStage().isLandscape ? LandscapeRound : PortraitRound;

  // A player who is still reading the previous question's rule would otherwise miss this question.
  useEffect(() => {
    if (!navigation.isFocused()) navigation.popTo('ChallengeHome');
  }, [index, navigation]);

  return (
    <PaletteScope palette="dark">
      <Layout
        lobby={lobby}
        round={round}
        leaderboard={
          outcome &&
          isLeaderboardShown && (
            <Leaderboard standings={outcome.players} questionCount={index + 1} ownNick={ownNick} />
          )
        }
        onToggleLeaderboard={() => setIsLeaderboardShown(!isLeaderboardShown)}
      />
    </PaletteScope>
  );
}
