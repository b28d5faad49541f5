import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { PaletteScope } from '../../../../components/frame/PaletteScope';
import { useServices } from '../../../../hooks/useServices';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { RankMedal } from '../../shared/RankMedal';
import { useStage } from '../../shared/useStage';

const STEPS = [
  { rank: 2, height: 34 },
  { rank: 1, height: 50 },
  { rank: 3, height: 22 },
];

/** How a challenge is won, above an empty podium. */
export function ScoringCard() {
  const { t } = useTranslation('challenge');
  const { Gradient } = useServices();
  const { podiumGradient, podiumStepGradient, medals } = useStage().stageColors;
  return (
    <PaletteScope palette="dark">
      <Gradient colors={podiumGradient} style={styles.card}>
        <AppText variant="heading" isCentered>
          {t('scoringTitle')}
        </AppText>
        <AppText variant="label" weight="regular" color="onHeaderMuted" isCentered>
          {t('scoringMessage')}
        </AppText>
        <View aria-hidden style={styles.podium}>
          {STEPS.map(({ rank, height }) => (
            <View key={rank} style={[layout.centered, styles.column]}>
              <RankMedal rank={rank} hasScored />
              <Gradient
                colors={podiumStepGradient}
                style={[styles.step, { height, borderTopColor: medals[rank - 1] }]}
              />
            </View>
          ))}
        </View>
      </Gradient>
    </PaletteScope>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: 0, borderRadius: RADIUS.md },
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.md,
  },
  column: { gap: 6 },
  step: {
    width: 68,
    borderTopWidth: 4,
    borderTopLeftRadius: RADIUS.sm / 2,
    borderTopRightRadius: RADIUS.sm / 2,
  },
});
