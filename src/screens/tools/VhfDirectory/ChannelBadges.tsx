import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { listChannelNumbers } from '../../../domain/vhf/vhfEntry';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const BADGE_SIZE = 44;

interface ChannelBadgesProps {
  channel: string;
  /** Centres large numbers on a row of their own. */
  isLarge?: boolean;
}

export function ChannelBadges({ channel, isLarge }: ChannelBadgesProps) {
  const styles = useStyles();
  const { t } = useTranslation('vhf');
  const isTextLarge = useIsTextLarge();
  const numbers = listChannelNumbers(channel);
  const trailingStyle = [styles.trailing, numbers.length === 4 && styles.twoColumns];
  return (
    <View style={[styles.badges, isLarge ? styles.centered : !isTextLarge && trailingStyle]}>
      {numbers.map(number => (
        <View
          key={number}
          role="img"
          accessible
          aria-label={t('channel', { number })}
          style={[layout.centered, styles.badge]}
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
  twoColumns: { maxWidth: 2.5 * BADGE_SIZE },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: 40,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.slate,
  },
}));
