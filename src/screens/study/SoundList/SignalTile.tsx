import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PictureTile } from '../../../components/common/PictureTile';
import { Touchable } from '../../../components/common/Touchable';
import { useListItem } from '../../../components/frame/ListDetailLayout';
import { PatternPicture } from '../../../components/sounds/PatternPicture';
import { usePatternDescription } from '../../../components/sounds/usePatternDescription';
import type { Signal } from '../../../domain/sounds/signal';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSignalPlayback } from '../../../hooks/useSignalPlayback';
import { bindNumbers } from '../../../i18n/noBreakSpaces';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

function PlayButton({ signal }: { signal: Signal }) {
  const { t } = useTranslation('sounds');
  const styles = useStyles();
  const name = useLanguage().getText(signal, 'name');
  const { isStarted, hasFailed, togglePlayback } = useSignalPlayback(signal);
  const action = isStarted ? 'stop' : 'play';
  const color = hasFailed ? 'danger' : 'primary';
  const actionText = t(hasFailed ? 'playbackFailed' : action);
  return (
    <Touchable
      aria-label={t('controlLabel', { action: actionText, name })}
      onPress={togglePlayback}
      style={[layout.tightRow, styles.button, isStarted && styles.startedButton]}
    >
      <Icon name={`${action}-circle`} color={color} />
      <AppText variant="label" color={color} style={layout.fill}>
        {actionText}
      </AppText>
    </Touchable>
  );
}

export function SignalTile({ signal }: { signal: Signal }) {
  const { t } = useTranslation('sounds');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { getText } = useLanguage();
  const description = usePatternDescription(signal.pattern);
  const itemProps = useListItem(signal.id, () =>
    navigation.navigate('SoundDetail', { signalId: signal.id }),
  );
  const tile = (
    <PictureTile
      title={getText(signal, 'name')}
      subtitle={signal.isExample ? t('example') : bindNumbers(description)}
      picture={<PatternPicture pattern={signal.pattern} height={64} />}
      {...itemProps}
    />
  );
  // A detail pane has the player.
  if (itemProps.isSelected !== undefined) return tile;
  return (
    <View style={styles.tile}>
      {tile}
      <PlayButton signal={signal} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.card },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  startedButton: { backgroundColor: colors.tint },
}));
