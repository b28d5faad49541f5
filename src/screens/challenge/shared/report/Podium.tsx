import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../../components/common/Icon';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { useEntranceProgress } from '../../../../components/quiz/useEntranceProgress';
import { getItemAt } from '../../../../domain/arrays';
import type { Standing } from '../../../../domain/challenge/standings';
import { formatInteger } from '../../../../domain/text/formatNumbers';
import { containsArabic } from '../../../../domain/text/isolateLatinRuns';
import { useServices } from '../../../../hooks/useServices';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../../styles/metrics';
import { RankMedal } from '../RankMedal';
import { StageText } from '../StageText';
import { useStage } from '../useStage';

/** Shares of the free height, by rank, so that tied players stand level. */
const STEP_FRACTIONS = [0.56, 0.42, 0.3];

/** The winner stands between the second and the third. */
const STANDING_INDEXES = [1, 0, 2];

/** From this free height, the winner has a trophy and each medal stands above its name. */
const MIN_TALL_HEIGHT = 220;
const MAX_LARGE_NICK_LENGTH = 9;
const TROPHY_SIZE = 32;
const RISE_MS = 700;

function PodiumStep({ standing, freeHeight }: { standing: Standing; freeHeight: number }) {
  const { rank, nick, score } = standing;
  const { t } = useTranslation('challenge');
  const { Gradient } = useServices();
  const { scale, isNarrow, stageColors } = useStage();
  const height = freeHeight * getItemAt(STEP_FRACTIONS, rank - 1);
  const isTall = freeHeight >= MIN_TALL_HEIGHT;
  const stepStyle = { height, borderTopColor: stageColors.medals[rank - 1] };
  return (
    <View
      accessible
      role="img"
      aria-label={t('podiumStep', { rank, nick, score })}
      style={styles.column}
    >
      <View style={[layout.centered, styles.name, !isTall && styles.inlineName]}>
        {isTall && rank === 1 && <Icon name="trophy" size={TROPHY_SIZE * scale} color="award" />}
        <RankMedal rank={rank} hasScored={score > 0} />
        {/* In the direction of its own script, a long nickname loses its end, not its start. */}
        <LanguageScope language={containsArabic(nick) ? 'ar' : 'en'} style={styles.nick}>
          <StageText
            variant={scale === 1 && nick.length > MAX_LARGE_NICK_LENGTH ? 'caption' : 'subheading'}
            weight="semibold"
            numberOfLines={isNarrow && !isTall ? 1 : 2}
            isCentered={isTall}
            isCompact
          >
            {nick}
          </StageText>
        </LanguageScope>
      </View>
      <Gradient colors={stageColors.podiumStepGradient} style={[styles.step, stepStyle]}>
        <StageText variant={isTall ? 'heading' : 'label'} isCentered isCompact>
          {formatInteger(score)}
        </StageText>
      </Gradient>
    </View>
  );
}

function RisingLayer({ riseHeight, children }: { riseHeight: number; children: ReactNode }) {
  const progress = useEntranceProgress(RISE_MS);
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: riseHeight * (1 - progress.get()) }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, riseStyle]}>{children}</Animated.View>;
}

interface PodiumProps {
  area: PictureArea;
  standings: readonly Standing[];
  /** The challenge has just ended, so the steps rise into view. */
  isLive?: boolean;
}

/** The picture of a results screen. */
export function Podium({ area, standings, isLive }: PodiumProps) {
  const { Gradient } = useServices();
  const { stageColors } = useStage();
  const scorers = standings.filter(standing => standing.score > 0);
  const freeHeight = area.height - area.insets.top - area.insets.bottom;
  const marginHorizontal = Math.max(0, (area.width - MAX_CONTENT_WIDTH) / 2);
  const steps = (
    <View
      style={[
        styles.podium,
        scorers.length === 0 && layout.centered,
        area.insets,
        { marginHorizontal },
      ]}
    >
      {scorers.length === 0 && <Icon name="flag-checkered" size={freeHeight / 2} color="muted" />}
      {STANDING_INDEXES.flatMap(index => scorers[index] ?? []).map(standing => (
        <PodiumStep key={standing.nick} standing={standing} freeHeight={freeHeight} />
      ))}
    </View>
  );
  return (
    <Gradient
      colors={stageColors.podiumGradient}
      style={{ width: area.width, height: area.height }}
    >
      {isLive ? <RisingLayer riseHeight={freeHeight}>{steps}</RisingLayer> : steps}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  podium: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  column: { flex: 1, maxWidth: '40%', gap: SPACING.xs },
  name: { gap: SPACING.xs },
  inlineName: { flexDirection: 'row' },
  nick: { flexShrink: 1, maxWidth: '100%' },
  step: {
    paddingTop: 2,
    borderTopWidth: 4,
    borderTopLeftRadius: RADIUS.sm / 2,
    borderTopRightRadius: RADIUS.sm / 2,
  },
});
