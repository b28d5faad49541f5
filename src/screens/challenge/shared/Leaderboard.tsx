import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { BlockList } from '../../../components/common/BlockList';
import { Pill } from '../../../components/common/Pill';
import { useEntranceProgress } from '../../../components/quiz/useEntranceProgress';
import { listRankGains, type Standing } from '../../../domain/challenge/standings';
import { formatInteger } from '../../../domain/text/formatNumbers';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { RankMedal } from './RankMedal';
import { StageText } from './StageText';
import { useStage } from './useStage';

const ROW_HEIGHT = 56;
const REORDER_MS = 900;

interface StandingRowProps {
  standing: Standing;
  /** The questions that have closed so far. */
  questionCount: number;
  ownNick?: string | null;
  showsLatestPoints?: boolean;
}

export function StandingRow({
  standing: { rank, nick, score, correctCount, latestPoints },
  questionCount,
  ownNick,
  showsLatestPoints,
}: StandingRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('challenge');
  const { scale, isNarrow } = useStage();
  const minHeight = ROW_HEIGHT * scale;
  return (
    <View style={[layout.row, styles.row, nick === ownNick && styles.ownRow, { minHeight }]}>
      <RankMedal rank={rank} hasScored={score > 0} />
      <View style={layout.fill}>
        <StageText variant="subheading">{nick}</StageText>
        <StageText variant="micro" color="muted">
          {t('correctCount', { correctCount, totalCount: questionCount })}
        </StageText>
      </View>
      {nick === ownNick && !isNarrow && <Pill label={t('you')} />}
      {showsLatestPoints && !isNarrow && latestPoints > 0 && (
        <StageText
          variant="caption"
          color="success"
          isCompact
        >{`+${formatInteger(latestPoints)}`}</StageText>
      )}
      <StageText variant="heading" isCompact>
        {formatInteger(score)}
      </StageText>
    </View>
  );
}

interface SlidingRowProps {
  rankGain: number;
  progress: SharedValue<number>;
  children: ReactNode;
}

function SlidingRow({ rankGain, progress, children }: SlidingRowProps) {
  const startOffset = rankGain * (ROW_HEIGHT * useStage().scale + SPACING.sm);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: startOffset * (1 - progress.get()) }],
  }));
  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}

interface LeaderboardProps extends Pick<StandingRowProps, 'questionCount' | 'ownNick'> {
  standings: readonly Standing[];
}

/** Slides each row from where it stood before the latest question's points. */
export function Leaderboard({ standings, ...rowProps }: LeaderboardProps) {
  const progress = useEntranceProgress(REORDER_MS);
  const rankGains = listRankGains(standings);
  return (
    <View style={layout.tightColumn}>
      <BlockList blockHeight={ROW_HEIGHT + SPACING.sm}>
        {standings.map((standing, index) => {
          const rankGain = rankGains[index] ?? 0;
          const row = (
            <StandingRow key={standing.nick} {...rowProps} standing={standing} showsLatestPoints />
          );
          if (rankGain === 0) return row;
          return (
            <SlidingRow key={standing.nick} rankGain={rankGain} progress={progress}>
              {row}
            </SlidingRow>
          );
        })}
      </BlockList>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  ownRow: { borderColor: colors.primary },
}));
