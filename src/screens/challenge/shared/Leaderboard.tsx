import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Pill } from '../../../components/common/Pill';
import { useEntranceProgress } from '../../../components/quiz/useEntranceProgress';
import { listRankGains, type Standing } from '../../../domain/challenge/standings';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { RankMedal } from './RankMedal';
import { StageText } from './StageText';
import { useStage } from './useStage';

const ROW_HEIGHT = 52;
const REORDER_MS = 900;

interface LeaderboardProps {
  standings: readonly Standing[];
  /** The questions that have closed so far. */
  questionCount: number;
  ownNick?: string | null;
  /** Shows the latest question's points, and slides each row from where it stood before them. */
  isLive?: boolean;
}

interface RowProps extends Omit<LeaderboardProps, 'standings'> {
  standing: Standing;
  rankGain: number;
  progress: SharedValue<number>;
}

function StandingRow({ standing, rankGain, progress, questionCount, ownNick, isLive }: RowProps) {
  const { rank, nick, score, correctCount, latestPoints } = standing;
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  const minHeight = ROW_HEIGHT * useStage().scale;
  const startOffset = rankGain * (minHeight + SPACING.sm);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: startOffset * (1 - progress.get()) }],
  }));
  return (
    <Animated.View
      style={[layout.row, styles.row, nick === ownNick && styles.ownRow, { minHeight }, slideStyle]}
    >
      <RankMedal rank={rank} score={score} />
      <View style={layout.fill}>
        <StageText variant="subheading">{nick}</StageText>
        <StageText variant="micro" color="muted">
          {t('correctCount', { correctCount, totalCount: questionCount })}
        </StageText>
      </View>
      {nick === ownNick && <Pill label={t('you')} />}
      {isLive && latestPoints > 0 && (
        <StageText variant="caption" color="success" isCompact>{`+${latestPoints}`}</StageText>
      )}
      <StageText variant="heading" isCompact>
        {score}
      </StageText>
    </Animated.View>
  );
}

export function Leaderboard({ standings, ...rowProps }: LeaderboardProps) {
  const progress = useEntranceProgress(REORDER_MS);
  const rankGains = rowProps.isLive ? listRankGains(standings) : [];
  return (
    <View style={layout.tightColumn}>
      {standings.map((standing, index) => (
        <StandingRow
          key={standing.nick}
          {...rowProps}
          standing={standing}
          rankGain={rankGains[index] ?? 0}
          progress={progress}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  ownRow: { borderColor: colors.primary },
}));
