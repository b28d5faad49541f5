import { View } from 'react-native';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';
import type { BridgeLayoutProps } from './bridgeLayoutProps';
import { useBridgeSelector } from './bridgeStore';
import { Helm } from './controls/Helm';
import { HelmOrderButtons } from './controls/HelmOrderButtons';
import { LookoutButtons } from './controls/LookoutButtons';
import { TelegraphStepper } from './controls/Telegraph';
import { BridgeRadar } from './radar/BridgeRadar';
import { OwnShipReadout } from './readouts/OwnShipReadout';
import { SignalCaptions } from './readouts/SignalCaptions';
import { TargetReadout } from './readouts/TargetReadout';
import { BridgeView } from './view/BridgeView';

const READOUT_HEIGHTS = { compact: 172, full: 240 };
const MAX_RADAR_SIZE = 260;
const MIN_PANEL_WIDTH = 184;

/** The view fills the screen, and the instruments stand at its edges. */
export function LandscapeBridge({ area, motion, whistleButton }: BridgeLayoutProps) {
  const styles = useStyles();
  const { width, height, insets } = area;
  const hasTrial = useBridgeSelector(({ session }) => session.trialTurnDeg !== 0);
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const freeHeight = height - insets.top - insets.bottom;
  const isCompact = freeHeight < MAX_RADAR_SIZE + READOUT_HEIGHTS.full;
  const radarSize = Math.min(freeHeight - READOUT_HEIGHTS.compact * textScale, MAX_RADAR_SIZE);
  const panelWidth = Math.max(radarSize + 2 * SPACING.sm, MIN_PANEL_WIDTH);

  return (
    <View style={layout.fill}>
      <BridgeView
        width={width}
        height={height}
        topInset={insets.top}
        leftInset={isCompact ? insets.left + SPACING.lg + panelWidth : 0}
        motion={motion}
      />
      <LeftToRight style={[styles.instruments, insets]}>
        <View style={[styles.panel, { width: panelWidth }, isCompact && styles.fullHeight]}>
          <BridgeRadar size={radarSize} motion={motion} />
          <TargetReadout isCompact={isCompact} />
        </View>
        <View style={styles.column}>
          <View style={styles.row}>
            <View style={styles.column}>
              <LookoutButtons motion={motion}>
                <SignalCaptions />
              </LookoutButtons>
            </View>
            <TelegraphStepper />
          </View>
          <View style={[styles.row, styles.wrapped]}>
            <View style={styles.control}>
              <Helm />
            </View>
            <View style={[styles.control, layout.tightRow]}>
              {hasTrial ? <HelmOrderButtons /> : <OwnShipReadout />}
              {whistleButton}
            </View>
          </View>
        </View>
      </LeftToRight>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  instruments: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: { padding: 6, borderRadius: RADIUS.lg, backgroundColor: colors.slate },
  fullHeight: { alignSelf: 'stretch' },
  column: { flex: 1, gap: SPACING.xs, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  wrapped: { flexWrap: 'wrap' },
  control: { flexGrow: 1, flexBasis: 240, maxWidth: 380 },
}));
