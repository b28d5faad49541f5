import { StyleSheet } from 'react-native';
import type { ChallengeEvent } from '../../../../../protocol/challengeEvents';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { Pill } from '../../../../components/common/Pill';
import { Screen } from '../../../../components/common/Screen';
import { Section } from '../../../../components/common/Section';
import { PaletteScope } from '../../../../components/frame/PaletteScope';
import { getItemAt } from '../../../../domain/arrays';
import { CATEGORIES } from '../../../../domain/category';
import {
  MAX_PLAYER_COUNT,
  type ChallengeSettings,
} from '../../../../domain/challenge/challengeSettings';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { sendChallengeRequest } from '../../../../store/challenge/challengeActions';
import { selectIsConnected, selectIsHost } from '../../../../store/challenge/challengeSelectors';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { ShareRow } from '../../shared/ShareRow';
import { StageText } from '../../shared/StageText';
import { useStage } from '../../shared/useStage';
import { ConnectionNotice } from '../ConnectionNotice';
import { ExitButton } from '../ExitButton';
import { StatusLine } from '../StatusLine';
import { CodeTiles } from './CodeTiles';
import { LockSwitch } from './LockSwitch';
import { PlayerList } from './PlayerList';

const MIN_PROJECTOR_SCALE = 1.3;

interface LobbyProps {
  lobby: ChallengeEvent<'lobby'>;
}

function HostActions({ lobby: { code, players } }: LobbyProps) {
  const { t } = useTranslation('challenge');
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const isConnected = useActiveSelector(selectIsConnected);
  return (
    <ShareRow label={t('share')} onShare={() => files.shareText(t('invitation', { code }))}>
      <Button
        label={t('start')}
        isDisabled={!isConnected || players.length === 0}
        onPress={() => dispatch(sendChallengeRequest({ type: 'start' }))}
      />
    </ShareRow>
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

function useCodePanelSize() {
  const { isLandscape, scale } = useStage();
  return isLandscape && scale >= MIN_PROJECTOR_SCALE
    ? { tileWidth: 74 * scale, aspectRatio: 1.1 }
    : { tileWidth: 60 * scale, aspectRatio: 1.5 };
}

function CodePanel({ code }: { code: string }) {
  const { t } = useTranslation('challenge');
  const { Gradient } = useServices();
  const { isLandscape, stageColors } = useStage();
  const { tileWidth, aspectRatio } = useCodePanelSize();
  return (
    <Gradient
      colors={stageColors.podiumGradient}
      style={[layout.centered, styles.codePanel, isLandscape && { aspectRatio }]}
    >
      <StageText variant="heading" isCentered isCompact>
        {t('code')}
      </StageText>
      <CodeTiles code={code} tileWidth={tileWidth} />
      <StageText variant="label" weight="regular" isCentered isCompact>
        {t('joinIn')}
      </StageText>
    </Gradient>
  );
}

export function LobbyStage({ lobby }: LobbyProps) {
  const { code, settings, players, isLocked } = lobby;
  const { t } = useTranslation('challenge');
  const isHost = useActiveSelector(selectIsHost);
  return (
    <PaletteScope palette="dark">
      <Screen
        title={t('title')}
        subtitle={useSettingsSummary(settings)}
        actions={<ExitButton />}
        figure={<CodePanel code={code} />}
        figureAspectRatio={useCodePanelSize().aspectRatio}
        footer={
          isHost ? (
            <HostActions lobby={lobby} />
          ) : (
            <StatusLine icon="timer-sand" text={t('waitingForStart')} />
          )
        }
      >
        <ConnectionNotice isHostDisconnected={!lobby.isHostConnected} />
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
    </PaletteScope>
  );
}

const styles = StyleSheet.create({
  codePanel: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
});
