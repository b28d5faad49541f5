import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import type { Conditions } from '../../../../domain/encounters/scenario';
import type { Ship } from '../../../../domain/encounters/ship';
import { SPACING } from '../../../../styles/metrics';
import { formatFineBearing, formatRunTime } from '../shared/formatReadings';
import { BridgeView } from '../shared/scene/BridgeView';
import { InstrumentPanel } from '../shared/scene/InstrumentPanel';
import type { Lookout } from './useLookout';

/** A drag turns the view if it first moves this far sideways. Otherwise it scrolls. */
const DRAG_THRESHOLD = 8;
const SHOWN_BEARING_COUNT = 3;

interface LookoutPanelProps {
  own: Ship;
  conditions: Conditions;
  lookout: Lookout;
  isAnimated: boolean;
}

export function LookoutPanel({ lookout, ...viewProps }: LookoutPanelProps) {
  const { t } = useTranslation('simulator');
  const { width, onLayout } = useMeasuredWidth();
  const { projection, sightings, selectedBearings, panView } = lookout;
  const { fieldDeg, isMagnified } = projection;
  // A stable configuration keeps each tick from reconfiguring the native handler.
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      enabled: width > 0,
      disableReanimated: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: ({ changeX }) => panView((-changeX * fieldDeg) / width),
    }),
    [panView, fieldDeg, width],
  );
  const panGesture = usePanGesture(panConfig);

  return (
    <InstrumentPanel
      buttons={[
        { icon: 'navigation-outline', label: t('lookAhead'), onPress: lookout.lookAhead },
        {
          icon: 'crosshairs',
          label: t('findTarget'),
          isDisabled: !lookout.hasDetectedTarget,
          onPress: lookout.selectNextTarget,
        },
        {
          icon: 'binoculars',
          label: t('binoculars'),
          isOn: isMagnified,
          onPress: lookout.toggleBinoculars,
        },
        {
          icon: 'compass-outline',
          label: t('takeBearing'),
          isDisabled: !lookout.canTakeBearing,
          onPress: lookout.takeBearing,
        },
      ]}
    >
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View collapsable={false} onLayout={onLayout}>
          <BridgeView sightings={sightings} projection={projection} {...viewProps} />
        </View>
      </GestureDetector>
      {selectedBearings.length > 0 && (
        <LeftToRight aria-live="polite" style={styles.bearingLog}>
          {selectedBearings.slice(-SHOWN_BEARING_COUNT).map(({ timeS, bearingDeg }, index) => (
            <View key={index} accessible style={styles.bearing}>
              <AppText variant="micro" color="onSlateMuted" isCompact>
                {formatRunTime(timeS)}
              </AppText>
              <AppText variant="label" color="onSlate" isCompact>
                {formatFineBearing(bearingDeg)}
              </AppText>
            </View>
          ))}
        </LeftToRight>
      )}
    </InstrumentPanel>
  );
}

const styles = StyleSheet.create({
  bearingLog: { flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: SPACING.xs },
  bearing: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
