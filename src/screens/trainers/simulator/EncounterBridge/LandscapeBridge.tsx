import { View } from 'react-native';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import { useLanguage } from '../../../../i18n/useLanguage';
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
import { HORIZON_FRACTIONS } from './view/viewGeometry';

const COMPACT_READOUT_HEIGHT = 172;
const RADAR_SIZES = { minBesideReadout: 200, max: 216 };
const READOUT_WIDTH = 172;
const PANEL_PADDING = 6;
/** The sea that stays in view between the horizon and a low panel. */
const HORIZON_CLEARANCE = 48;

/** The view fills the screen, and the instruments stand at its edges. */
export function LandscapeBridge({ area, motion, whistleButton }: BridgeLayoutProps) {
  const styles = useStyles();
  const { language } = useLanguage();
  const { width, height, insets } = area;
  const hasTrial = useBridgeSelector(({ session }) => session.trialTurnDeg !== 0);
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const freeHeight = height - insets.top - insets.bottom;
  const lowPanelHeight = freeHeight * (1 - HORIZON_FRACTIONS.nakedEye) - HORIZON_CLEARANCE;
  // With room, the radar and the readout stand side by side below the horizon, and hide no ship.
  const isCompact = lowPanelHeight < RADAR_SIZES.minBesideReadout;
  const radarSize = Math.round(
    Math.min(
      isCompact ? freeHeight - COMPACT_READOUT_HEIGHT * textScale : lowPanelHeight,
      RADAR_SIZES.max,
    ),
  );
  const readoutWidth = isCompact ? Math.max(radarSize, READOUT_WIDTH) : READOUT_WIDTH * textScale;

  return (
    <View style={layout.fill}>
      <BridgeView
        width={width}
        height={height}
        topInset={insets.top}
        leftInset={isCompact ? insets.left + SPACING.lg + readoutWidth + 2 * PANEL_PADDING : 0}
        motion={motion}
      />
      <LeftToRight style={[styles.instruments, insets]}>
        <View style={[styles.panel, isCompact ? styles.fullHeight : styles.lowPanel]}>
          <BridgeRadar size={radarSize} motion={motion} />
          <LanguageScope language={language} style={[styles.readout, { width: readoutWidth }]}>
            <TargetReadout isCompact={isCompact} />
          </LanguageScope>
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
  panel: { padding: PANEL_PADDING, borderRadius: RADIUS.lg, backgroundColor: colors.slate },
  fullHeight: { alignSelf: 'stretch' },
  lowPanel: { flexDirection: 'row', gap: SPACING.sm },
  readout: { flexGrow: 1 },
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
