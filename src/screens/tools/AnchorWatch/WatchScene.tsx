import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { RoundButton } from '../../../components/common/RoundButton';
import { useSvgId } from '../../../components/diagrams/useSvgId';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import type { AnchorCircle } from '../../../domain/anchor/anchorWatch';
import type { TrackPoint } from '../../../domain/anchor/swingTrack';
import { computeDistanceM } from '../../../domain/geodesy/greatCircle';
import type { Fix } from '../../../domain/location/fix';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { createProjection } from './plot/plotGeometry';
import { RadiusHandle } from './plot/RadiusHandle';
import { SwingPlot } from './plot/SwingPlot';
import type { TimedFix } from './useTimedFix';
import {
  hasKnownPosition,
  STATUS_APPEARANCES,
  WatchReadout,
  type WatchStatus,
} from './WatchReadout';

/** The readout's room above the plot, or in a wide area beside it. */
const READOUT_SIZE = { width: 150, height: 108 };
const MIN_PLOT_SIZE = 120;

export interface SceneFrameProps {
  area: PictureArea;
  onEditAnchor(): void;
}

interface WatchSceneProps extends SceneFrameProps, TimedFix {
  status: WatchStatus;
  circle: AnchorCircle | null;
  /** Where the vessel is drawn. */
  plottedFix: Fix | null;
  track?: TrackPoint[];
}

function SeaGround() {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="58%" r="75%">
          <Stop offset={0} stopColor={colors.tint} stopOpacity={0.7} />
          <Stop offset={1} stopColor={colors.slate} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function CornerControls({ onEditAnchor }: Pick<SceneFrameProps, 'onEditAnchor'>) {
  const { t } = useTranslation('anchor');
  return (
    <LeftToRight style={styles.corners}>
      <View aria-hidden style={[layout.centered, styles.north]}>
        <Icon name="navigation" size={16} color="muted" />
        <AppText variant="micro" weight="semibold" color="muted" isCompact>
          {t('plot.north')}
        </AppText>
      </View>
      <RoundButton icon="crosshairs-gps" label={t('offset.move')} onPress={onEditAnchor} />
    </LeftToRight>
  );
}

/** The picture of the watch screen: the readout, the plot and their controls. */
export function WatchScene({
  area: { width, height, insets },
  status,
  circle,
  fix,
  plottedFix,
  track,
  nowMs,
  onEditAnchor,
}: WatchSceneProps) {
  const innerWidth = width - insets.left - insets.right;
  const innerHeight = height - insets.top - insets.bottom;
  const sizeBelow = Math.min(innerWidth, innerHeight - READOUT_SIZE.height);
  const sizeBeside = Math.min(innerHeight, innerWidth - READOUT_SIZE.width);
  const isBeside = sizeBeside > sizeBelow;
  const size = Math.max(sizeBelow, sizeBeside, MIN_PLOT_SIZE);
  const distanceM = circle && plottedFix ? computeDistanceM(circle, plottedFix) : 0;

  return (
    <>
      <SeaGround />
      <View style={[styles.scene, insets]}>
        <View style={[styles.readout, isBeside && styles.narrowReadout]}>
          <WatchReadout
            status={status}
            circle={circle}
            fix={fix}
            nowMs={nowMs}
            isNarrow={isBeside}
          />
        </View>
        <View
          style={[
            layout.fill,
            layout.centered,
            isBeside ? styles.besideReadout : styles.belowReadout,
          ]}
        >
          {circle ? (
            <View>
              <SwingPlot
                size={size}
                circle={circle}
                fix={plottedFix}
                track={track}
                nowMs={nowMs}
                tone={STATUS_APPEARANCES[status].tone}
                isStale={!hasKnownPosition(status)}
              />
              <RadiusHandle {...createProjection(size, circle.radiusM, distanceM)} />
            </View>
          ) : (
            <Icon name="anchor" size={64} color="track" />
          )}
        </View>
        {circle && <CornerControls onEditAnchor={onEditAnchor} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute' },
  readout: { position: 'absolute', width: '100%', paddingHorizontal: SPACING.lg },
  narrowReadout: { width: READOUT_SIZE.width + SPACING.xxl },
  belowReadout: { paddingTop: READOUT_SIZE.height },
  besideReadout: { paddingStart: READOUT_SIZE.width },
  corners: {
    position: 'absolute',
    bottom: SPACING.sm,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  north: { width: MIN_TOUCH_SIZE },
});
