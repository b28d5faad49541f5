import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { formatInteger } from '../../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useTranslation } from '../../../../i18n/useTranslation';
import {
  selectIsConnected,
  selectIsHost,
  selectOwnNick,
} from '../../../../store/challenge/challengeSelectors';
import { layout } from '../../../../styles/layout';
import { StageText } from '../../shared/StageText';
import { useRankFormatter } from '../../shared/useRankFormatter';
import { ReconnectingLine } from '../ConnectionNotice';
import { AnswerStatus } from './AnswerStatus';
import { AnswerCount, HostButton } from './HostRoundControls';
import type { RoundProps } from './roundProps';

export interface RoundLayoutProps extends RoundProps {
  /** Shown in place of the tiles, if the user has asked for it. */
  leaderboard: ReactNode;
  onToggleLeaderboard(): void;
}

/** The host's count of answers, or a player's rank and points. */
export function RoundTally({ lobby, round }: RoundProps) {
  const { t } = useTranslation('challenge');
  const ownNick = useActiveSelector(selectOwnNick);
  const formatRank = useRankFormatter();
  if (ownNick === null) return <AnswerCount lobby={lobby} round={round} />;
  const { players } = lobby;
  const score = players.find(({ nick }) => nick === ownNick)?.score ?? 0;
  const rank = players.filter(player => player.score > score).length + 1;
  return (
    <StageText variant="label" isCompact>
      {score > 0
        ? t('ownStanding', { rank: formatRank(rank, players.length), score: formatInteger(score) })
        : ownNick}
    </StageText>
  );
}

export function RoundControls({
  lobby,
  round,
  leaderboard,
  onToggleLeaderboard,
}: RoundLayoutProps) {
  const { t } = useTranslation('challenge');
  const isHost = useActiveSelector(selectIsHost);
  const isConnected = useActiveSelector(selectIsConnected);
  const MainControl = isHost ? HostButton : AnswerStatus;
  return (
    <View style={layout.tightRow}>
      {round.outcome && (
        <Button
          variant="outline"
          label={t(leaderboard ? 'showAnswer' : 'leaderboard')}
          onPress={onToggleLeaderboard}
        />
      )}
      <View style={layout.fill}>
        {isConnected ? <MainControl lobby={lobby} round={round} /> : <ReconnectingLine />}
      </View>
    </View>
  );
}
