import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { getItemAt } from '../../../../domain/arrays';
import type { Standing } from '../../../../domain/challenge/standings';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { Avatar } from '../Avatar';

/** By rank, so that tied players stand level. */
const STEP_HEIGHTS = [112, 88, 72];

/** The winner stands between the second and the third. */
const STANDING_INDEXES = [1, 0, 2];

function PodiumStep({ standing: { rank, nick, score } }: { standing: Standing }) {
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  const isWinner = rank === 1;
  const color = isWinner ? 'onPrimary' : 'primary';
  const minHeight = getItemAt(STEP_HEIGHTS, rank - 1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('podiumStep', { rank, nick, score })}
      style={styles.column}
    >
      {isWinner && <Icon name="trophy" size={28} color="accent" />}
      <Avatar nick={nick} size={isWinner ? 56 : 44} />
      <AppText variant="label" numberOfLines={2} isCentered isCompact style={styles.nick}>
        {nick}
      </AppText>
      <View style={[layout.centered, styles.step, isWinner && styles.winnerStep, { minHeight }]}>
        <AppText variant="title" color={color} isCompact>
          {rank}
        </AppText>
        <AppText variant="label" color={color} isCompact>
          {score}
        </AppText>
      </View>
    </View>
  );
}

export function Podium({ standings }: { standings: readonly Standing[] }) {
  const styles = useStyles();
  const scorers = standings.filter(standing => standing.score > 0);
  if (scorers.length === 0) return null;
  return (
    <View style={styles.podium}>
      {STANDING_INDEXES.flatMap(index => scorers[index] ?? []).map(standing => (
        <PodiumStep key={standing.nick} standing={standing} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  column: { flex: 1, maxWidth: 140, alignItems: 'center', gap: SPACING.xs },
  nick: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    backgroundColor: colors.tint,
  },
  winnerStep: { backgroundColor: colors.primary },
}));
