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
import { RoundButton } from '../../../../components/common/RoundButton';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import { FittedPicture } from '../../../../components/frame/FittedPicture';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import type { Conditions } from '../../../../domain/encounters/scenario';
import type { Ship } from '../../../../domain/encounters/ship';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { formatRunTime } from '../shared/formatReadings';
import { VIEW_ASPECT_RATIO } from '../shared/scene/bridgeProjection';
import { BridgeView } from '../shared/scene/BridgeView';
import type { Lookout } from './useLookout';

/** A drag turns the view if it first moves this far sideways. */
const DRAG_THRESHOLD = 8;
const SHOWN_BEARING_COUNT = 3;

interface LookoutPanelProps {
  area: PictureArea;
  own: Ship;
  conditions: Conditions;
  lookout: Lookout;
  isAnimated: boolean;
}

export function LookoutPanel({ area, lookout, ...viewProps }: LookoutPanelProps) {
  const { width, onLayout } = useMeasuredWidth();
  const { projection, sightings, panView } = lookout;
  const { fieldDeg } = projection;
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
    <FittedPicture area={area} aspectRatio={VIEW_ASPECT_RATIO}>
      {' '}
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} onLayout={onLayout}>
          <BridgeView sightings={sightings} projection={projection} {...viewProps} />
        </View>
      </GestureDetector>
    </FittedPicture>
  );
}

/** The look-out's buttons, in the bottom corners of the view. */
export function LookoutButtons({ lookout }: { lookout: Lookout }) {
  const { t } = useTranslation('simulator');
  return (
    <View style={styles.buttons}>
      <View style={layout.tightRow}>
        <RoundButton icon="navigation-outline" label={t('lookAhead')} onPress={lookout.lookAhead} />
        <RoundButton
          icon="crosshairs"
          label={t('findTarget')}
          isDisabled={!lookout.hasDetectedTarget}
          onPress={lookout.selectNextTarget}
        />
      </View>
      <View style={layout.tightRow}>
        <RoundButton
          icon="binoculars"
          label={t('binoculars')}
          isSelected={lookout.projection.isMagnified}
          onPress={lookout.toggleBinoculars}
        />
        <RoundButton
          icon="compass-outline"
          label={t('takeBearing')}
          isDisabled={!lookout.canTakeBearing}
          onPress={lookout.takeBearing}
        />
      </View>
    </View>
  );
}

/** The latest bearings that were taken of the selected target. */
export function BearingLog({ selectedBearings }: Pick<Lookout, 'selectedBearings'>) {
  return (
    selectedBearings.length > 0 && (
      <LeftToRight aria-live="polite" style={styles.bearingLog}>
        {selectedBearings.slice(-SHOWN_BEARING_COUNT).map(({ timeS, bearingDeg }, index) => (
          <View key={index} accessible style={styles.bearing}>
            <AppText variant="micro" color="onSlateMuted" isCompact>
              {formatRunTime(timeS)}
            </AppText>
            <AppText variant="label" color="onSlate" isCompact>
              {formatBearing(bearingDeg, 1)}
            </AppText>
          </View>
        ))}
      </LeftToRight>
    )
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
  bearingLog: { flexDirection: 'row', justifyContent: 'space-evenly' },
  bearing: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
