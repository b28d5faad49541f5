import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { useMeasuredHeight } from '../../../../components/frame/useMeasuredHeight';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import type { BridgeLayoutProps } from './bridgeLayoutProps';
import { useBridgeSelector } from './bridgeStore';
import { ClockControl } from './controls/ClockControl';
import { Helm } from './controls/Helm';
import { HelmOrderButtons } from './controls/HelmOrderButtons';
import { LookoutButtons } from './controls/LookoutButtons';
import { Telegraph } from './controls/Telegraph';
import { BridgeRadar } from './radar/BridgeRadar';
import { OwnShipReadout } from './readouts/OwnShipReadout';
import { SignalCaptions } from './readouts/SignalCaptions';
import { TargetReadout } from './readouts/TargetReadout';
import { BridgeView } from './view/BridgeView';

const MIN_FULL_READOUT_HEIGHT = 190;

/** Takes the height that the console leaves. The view is drawn once, when that is known. */
function ViewFrame({
  area,
  motion,
  children,
}: PropsWithChildren<Pick<BridgeLayoutProps, 'area' | 'motion'>>) {
  const styles = useStyles();
  const [height, measureView] = useMeasuredHeight();
  return (
    <View testID="bridge-view-frame" onLayout={measureView} style={styles.view}>
      {height !== undefined && (
        <BridgeView width={area.width} height={height} topInset={area.insets.top} motion={motion} />
      )}
      <View style={styles.viewControls}>{children}</View>
    </View>
  );
}

/** The view above a console. */
export function PortraitBridge({ area, motion, whistleButton }: BridgeLayoutProps) {
  const styles = useStyles();
  const { width, height, insets } = area;
  const hasTrial = useBridgeSelector(({ session }) => session.trialTurnDeg !== 0);
  const radarSize = Math.round(Math.min(width * 0.53, height * 0.245));
  const isCompact = useIsTextLarge() || radarSize < MIN_FULL_READOUT_HEIGHT;

  return (
    <View style={styles.bridge}>
      <ViewFrame area={area} motion={motion}>
        <SignalCaptions />
        <LookoutButtons motion={motion} />
      </ViewFrame>
      <View
        style={[layout.contentWidth, styles.console, { paddingBottom: insets.bottom + SPACING.sm }]}
      >
        <View style={layout.tightRow}>
          <BridgeRadar size={radarSize} motion={motion} />
          <View style={[layout.fill, { minHeight: radarSize }]}>
            <TargetReadout isCompact={isCompact} />
          </View>
        </View>
        <Helm />
        <Telegraph />
        <View style={styles.actions}>
          {whistleButton}
          {hasTrial ? (
            <HelmOrderButtons />
          ) : (
            <>
              <OwnShipReadout />
              <ClockControl />
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bridge: { flex: 1, backgroundColor: colors.slate },
  view: { flex: 1, justifyContent: 'flex-end' },
  viewControls: {
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  console: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  actions: { ...layout.tightRow, minHeight: 52 },
}));
