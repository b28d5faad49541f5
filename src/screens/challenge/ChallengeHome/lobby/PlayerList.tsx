import { View } from 'react-native';
import type { LobbyPlayer } from '../../../../../protocol/challengeEvents';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useSheetItem } from '../../../../hooks/useSheetItem';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { sendChallengeRequest } from '../../../../store/challenge/challengeActions';
import {
  selectIsConnected,
  selectIsHost,
  selectOwnNick,
} from '../../../../store/challenge/challengeSelectors';
import { layout } from '../../../../styles/layout';
import { PlayerChip } from './PlayerChip';

/** The players with their connection status. The host can remove each one. */
export function PlayerList({ players }: { players: readonly LobbyPlayer[] }) {
  const { t } = useTranslation('challenge');
  const dispatch = useAppDispatch();
  const isHost = useActiveSelector(selectIsHost);
  const isConnected = useActiveSelector(selectIsConnected);
  const ownNick = useActiveSelector(selectOwnNick);
  const removal = useSheetItem<string>();

  function removePlayer() {
    removal.close();
    if (removal.item) dispatch(sendChallengeRequest({ type: 'remove', nick: removal.item }));
  }

  return (
    <>
      <View style={layout.wrappedRow}>
        {players.map(({ nick, status }) => (
          <PlayerChip
            key={nick}
            nick={nick}
            status={nick === ownNick && !isConnected ? 'disconnected' : status}
            isOwn={nick === ownNick}
            onRemove={isHost && isConnected ? removal.open : undefined}
          />
        ))}
      </View>
      <ConfirmDialog
        isVisible={removal.isVisible}
        isDestructive
        icon="account-remove-outline"
        title={t('removeTitle', { nick: removal.item ?? '' })}
        message={t('removeMessage')}
        confirmLabel={t('remove')}
        onConfirm={removePlayer}
        onCancel={removal.close}
      />
    </>
  );
}
