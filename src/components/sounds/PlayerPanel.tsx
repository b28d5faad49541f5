import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

interface PlayerPanelProps {
  playback: { isStarted: boolean; hasFailed: boolean; togglePlayback(): void };
  caption: string;
  isDisabled?: boolean;
  /** Shown after the caption. */
  trailing?: ReactNode;
  /** Shown above the controls. */
  children?: ReactNode;
}

/** A slate panel with a play and stop button. A playback error replaces its caption. */
export function PlayerPanel({
  playback,
  caption,
  isDisabled,
  trailing,
  children,
}: PlayerPanelProps) {
  const { t } = useTranslation('sounds');
  const styles = useStyles();
  const action = playback.isStarted ? 'stop' : 'play';
  return (
    <Card style={styles.panel}>
      {children}
      <View style={layout.row}>
        <IconButton
          icon={action}
          label={t(action)}
          color="slate"
          background="onSlate"
          isDisabled={isDisabled}
          onPress={playback.togglePlayback}
        />
        <AppText aria-live="polite" variant="label" color="onSlate" isCompact style={layout.fill}>
          {playback.hasFailed ? t('playbackFailed') : caption}
        </AppText>
        {trailing}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.slate,
  },
}));
