import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { listChannelNumbers } from '../../../domain/vhf/vhfEntry';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

interface ChannelBadgesProps {
  channel: string;
  /** Centres large numbers on a row of their own. */
  isLarge?: boolean;
}

export function ChannelBadges({ channel, isLarge }: ChannelBadgesProps) {
  const styles = useStyles();
  const { t } = useTranslation('vhf');
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.badges, isLarge ? styles.centered : !isTextLarge && styles.trailing]}>
      {listChannelNumbers(channel).map(number => (
        <View
          key={number}
          role="img"
          accessible
          aria-label={t('channel', { number })}
          style={styles.badge}
        >
          <AppText
            variant={isLarge ? 'display' : 'heading'}
            weight="bold"
            color="headerHighlight"
            isCompact
          >
            {number}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  centered: { justifyContent: 'center' },
  trailing: { maxWidth: '46%', justifyContent: 'flex-end' },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.slate,
  },
}));
