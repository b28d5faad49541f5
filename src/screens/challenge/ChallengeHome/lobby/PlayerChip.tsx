import { memo } from 'react';
import { View } from 'react-native';
import type { LobbyPlayer } from '../../../../../protocol/challengeEvents';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Pill } from '../../../../components/common/Pill';
import { Touchable } from '../../../../components/common/Touchable';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

interface PlayerChipProps extends Pick<LobbyPlayer, 'nick' | 'status'> {
  isOwn: boolean;
  /** Makes the chip a button. */
  onRemove?(nick: string): void;
}

/** Memoized, because each lobby event lists all the players again. */
export const PlayerChip = memo(function PlayerChip({
  nick,
  status,
  isOwn,
  onRemove,
}: PlayerChipProps) {
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  const statusText = status === 'connected' ? undefined : t(`status.${status}`);
  const content = (
    <>
      <AppText variant="subheading" style={layout.shrink}>
        {nick}
      </AppText>
      {statusText ? (
        <Pill label={statusText} tone={status === 'left' ? 'neutral' : 'warning'} />
      ) : (
        isOwn && <Pill label={t('you')} />
      )}
    </>
  );
  if (!onRemove) return <View style={[styles.chip, isOwn && styles.ownChip]}>{content}</View>;
  return (
    <Touchable
      aria-label={[t('removeNamed', { nick }), statusText].filter(Boolean).join('. ')}
      onPress={() => onRemove(nick)}
      style={styles.chip}
    >
      {content}
      <Icon name="close" size={16} color="muted" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  ownChip: { borderWidth: 2, borderColor: colors.primary },
}));
