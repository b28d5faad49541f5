import { useState } from 'react';
import { PaletteScope } from '../../../../components/frame/PaletteScope';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { selectOwnNick } from '../../../../store/challenge/challengeSelectors';
import { Leaderboard } from '../../shared/Leaderboard';
import { useStage } from '../../shared/useStage';
import { LandscapeRound } from './LandscapeRound';
import { PortraitRound } from './PortraitRound';
import type { RoundProps } from './roundProps';

export function RoundStage({ lobby, round }: RoundProps) {
  const { index, outcome } = round;
  const ownNick = useActiveSelector(selectOwnNick);
  const [isLeaderboardShown, setIsLeaderboardShown] = useState(false);
  const Layout = useStage().isLandscape ? LandscapeRound : PortraitRound;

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
