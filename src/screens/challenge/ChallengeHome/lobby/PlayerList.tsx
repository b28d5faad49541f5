import { StyleSheet, View } from 'react-native';
import type { LobbyPlayer } from '../../../../../protocol/challengeEvents';
import { Icon } from '../../../../components/common/Icon';
import { IconButton } from '../../../../components/common/IconButton';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Pill } from '../../../../components/common/Pill';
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
import { SPACING } from '../../../../styles/metrics';
import { StageText } from '../../shared/StageText';
import { Avatar } from '../Avatar';

function PlayerStatus({ status }: Pick<LobbyPlayer, 'status'>) {
  const { t } = useTranslation('challenge');
  if (status !== 'connected') {
    return <Pill label={t(`status.${status}`)} tone={status === 'left' ? 'neutral' : 'warning'} />;
  }
  return (
    <View accessible role="img" aria-label={t('status.connected')}>
      <Icon name="check-circle" size={22} color="success" />
    </View>
  );
}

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
      <ListGroup>
        {players.map(({ nick, status }) => (
          <View key={nick} style={[layout.row, styles.row]}>
            <Avatar nick={nick} />
            <View style={[layout.fill, layout.wrappedRow]}>
              <View style={styles.nick}>
                <StageText variant="subheading">{nick}</StageText>
              </View>
              {nick === ownNick && <Pill label={t('you')} />}
              <PlayerStatus status={nick === ownNick && !isConnected ? 'disconnected' : status} />
            </View>
            {isHost && (
              <View style={styles.removeButton}>
                <IconButton
                  icon="account-remove-outline"
                  color="muted"
                  label={t('removeNamed', { nick })}
                  isDisabled={!isConnected}
                  onPress={() => removal.open(nick)}
                />
              </View>
            )}
          </View>
        ))}
      </ListGroup>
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

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  // The status wraps below a nickname that leaves it no room.
  nick: { flexGrow: 1, flexShrink: 1 },
  removeButton: { margin: -SPACING.sm },
});
