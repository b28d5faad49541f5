import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../../components/common/EmptyState';
import { useIsTextLarge } from '../../../../../components/common/useTextScale';
import type { PictureArea } from '../../../../../components/frame/instrumentLayout';
import type { StoredSight } from '../../../../../domain/celestial/fix/sightLog';
import type { SightPlan } from '../../../../../domain/celestial/planning/planSights';
import type { ClockZone } from '../../../../../domain/clockZone';
import { useServices } from '../../../../../hooks/useServices';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';
import { BestStars } from './BestStars';
import { SkyDome } from './SkyDome';
import { TwilightBar } from './TwilightBar';

/** The height of the twilight bar and the best stars together, at 100% text. */
const READINGS_HEIGHT = 204;
/** In a lower picture the dome keeps this size, and the picture scrolls. */
const MIN_DOME_SIZE = 290;

interface TwilightSkyProps {
  area: PictureArea;
  /** Null without a position. */
  plan: SightPlan | null;
  sights: readonly StoredSight[];
  zone: ClockZone;
  nowMs: number;
  coloredBodyIds: readonly string[];
}

function DuskBackdrop() {
  const { Gradient } = useServices();
  const { night, zenith, dusk } = SKY_COLORS[useTheme().name];
  return <Gradient colors={[night, zenith, dusk]} style={StyleSheet.absoluteFill} />;
}

export const TwilightSky = memo(function TwilightSky({
  area,
  plan,
  sights,
  nowMs,
  ...view
}: TwilightSkyProps) {
  const { t } = useTranslation(['starFix', 'celestial']);
  const { top, bottom, left, right } = area.insets;
  const freeHeight = area.height - top - bottom - READINGS_HEIGHT;
  const domeSize = Math.min(area.width - left - right, Math.max(MIN_DOME_SIZE, freeHeight));
  // Where the picture scrolls, the stars to take stay in view above the dome.
  const isDomeLast = useIsTextLarge() || freeHeight < MIN_DOME_SIZE;
  const dome = plan && <SkyDome plan={plan} size={domeSize} {...view} />;
  return (
    <>
      <DuskBackdrop />
      <View style={[styles.uncovered, area.insets]}>
        <ScrollView style={layout.fill} contentContainerStyle={styles.content}>
          {plan ? (
            <>
              <TwilightBar twilight={plan.twilight} nowMs={nowMs} zone={view.zone} />
              {!isDomeLast && dome}
              <BestStars plan={plan} sights={sights} {...view} />
              {isDomeLast && dome}
            </>
          ) : (
            <EmptyState
              icon="star-four-points"
              title={t('celestial:noPosition')}
              message={t('noPositionHint')}
            />
          )}
        </ScrollView>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  uncovered: { position: 'absolute' },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
