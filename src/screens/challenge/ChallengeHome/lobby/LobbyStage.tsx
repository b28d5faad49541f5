import { useTranslation } from 'react-i18next';
import type { ChallengeEvent } from '../../../../../protocol/challengeEvents';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { Pill } from '../../../../components/common/Pill';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import { getItemAt } from '../../../../domain/arrays';
import { CATEGORIES } from '../../../../domain/category';
import {
  MAX_PLAYER_COUNT,
  type ChallengeSettings,
} from '../../../../domain/challenge/challengeSettings';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { sendChallengeRequest } from '../../../../store/challenge/challengeActions';
import { selectIsConnected, selectIsHost } from '../../../../store/challenge/challengeSelectors';
import { ConnectionNotice } from '../ConnectionNotice';
import { ExitButton } from '../ExitButton';
import { ShareButton } from '../ShareButton';
import { StatusLine } from '../StatusLine';
import { CodeTiles } from './CodeTiles';
import { LockSwitch } from './LockSwitch';
import { PlayerList } from './PlayerList';

interface LobbyProps {
  lobby: ChallengeEvent<'lobby'>;
}

function HostActions({ lobby: { code, players } }: LobbyProps) {
  const { t } = useTranslation('challenge');
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  return (
    <>
      <Button
        label={t('start')}
        isDisabled={!isConnected || players.length === 0}
        onPress={() => dispatch(sendChallengeRequest({ type: 'start' }))}
      />
      <ShareButton
        label={t('shareCode')}
        onShare={() => files.shareText(t('invitation', { code }))}
      />
    </>
  );
}

function useSettingsSummary({ categories, questionCount }: ChallengeSettings): string {
  const { t } = useTranslation(['challenge', 'quiz']);

  function describeCategories(): string {
    if (categories.length === CATEGORIES.length) return t('allCategories');
    if (categories.length > 1) return t('categoryCount', { count: categories.length });
    return t(`quiz:category.${getItemAt(categories, 0)}`);
  }

  return `${describeCategories()} · ${t('quiz:questionCount', { count: questionCount })}`;
}

export function LobbyStage({ lobby }: LobbyProps) {
  const { code, settings, players, isLocked } = lobby;
  const { t } = useTranslation('challenge');
  const isHost = useAppSelector(selectIsHost);
  return (
    <Screen
      title={t('title')}
      subtitle={useSettingsSummary(settings)}
      actions={<ExitButton />}
      footer={
        <>
          <ConnectionNotice isHostDisconnected={!lobby.isHostConnected} />
          {isHost ? (
            <HostActions lobby={lobby} />
          ) : (
            <StatusLine icon="timer-sand" text={t('waitingForStart')} />
          )}
        </>
      }
    >
      <CodeTiles code={code} />
      {isHost && <LockSwitch isLocked={isLocked} />}
      <Section
        title={t('players')}
        accessory={<Pill label={`${players.length} / ${MAX_PLAYER_COUNT}`} />}
      >
        <PlayerList players={players} />
      </Section>
      {players.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title={t('noPlayersTitle')}
          message={t('noPlayersMessage')}
        />
      )}
    </Screen>
  );
}
