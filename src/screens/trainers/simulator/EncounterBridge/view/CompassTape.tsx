import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../../../components/common/AppText';
import { usePane } from '../../../../../components/frame/pane';
import { createRange } from '../../../../../domain/arrays';
import { getTrueBearingDeg } from '../../../../../domain/encounters/geometry';
import { normalizeBearing } from '../../../../../domain/geodesy/angles';
import { formatBearing, padNumber } from '../../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import { useBridgeSelector, type BridgeState } from '../bridgeStore';
import { getReferenceDeg, wrapValue } from '../pose';
import { LiveText } from '../readouts/LiveText';
import {
  getLabelStepDeg,
  getMarkerLabelX,
  listLabelBearingsDeg,
  MARKER_SIZE,
} from './tapeGeometry';
import { getBearingX } from './viewGeometry';
import { layerStyles, type ViewLayerProps } from './viewLayer';

const SCALE_HEIGHT = 38;
const TICK_COUNTS_PER_LABEL = { nakedEye: 5, binoculars: 4 };

interface TapeProps extends ViewLayerProps {
  targetIndex?: number;
}

/** The pattern repeats at each label, so it is drawn once and moved by less than that period. */
function ScaleTicks({ geometry, motion: { lookDeg } }: ViewLayerProps) {
  const { colors } = useTheme();
  const { width, pointsPerDeg, isMagnified, topInset } = geometry;
  const period = getLabelStepDeg(geometry) * pointsPerDeg;
  const tickCount = TICK_COUNTS_PER_LABEL[isMagnified ? 'binoculars' : 'nakedEye'];
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -wrapValue(lookDeg.get() * pointsPerDeg - width / 2, period) }],
  }));
  const tickPaths = createRange(Math.ceil(width / period + 1) * tickCount).map(
    index => `M${((index * period) / tickCount).toFixed(1)} 27v${index % tickCount === 0 ? 10 : 5}`,
  );
  return (
    <Animated.View style={[layerStyles.layer, { top: topInset }, animatedStyle]}>
      <Svg width={width + period} height={SCALE_HEIGHT}>
        <Path d={tickPaths.join('')} stroke={colors.text} strokeOpacity={0.6} />
      </Svg>
    </Animated.View>
  );
}

/** The labels move on the UI thread, and render when one enters or leaves. */
function ScaleLabels({ geometry, motion, targetIndex }: TapeProps) {
  const { pose, lookDeg } = motion;
  const { width, pointsPerDeg, topInset } = geometry;
  const [bearingsDeg, setBearingsDeg] = useState(() =>
    listLabelBearingsDeg(geometry, motion.initialPose, motion.initialLookDeg, targetIndex),
  );
  useAnimatedReaction(
    () => listLabelBearingsDeg(geometry, pose.get(), lookDeg.get(), targetIndex),
    (nextBearingsDeg, previousBearingsDeg) => {
      if (nextBearingsDeg.join() !== previousBearingsDeg?.join())
        scheduleOnRN(setBearingsDeg, nextBearingsDeg);
    },
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (width - MARKER_SIZE.width) / 2 - lookDeg.get() * pointsPerDeg }],
  }));
  return (
    <Animated.View style={[layerStyles.layer, { top: topInset }, animatedStyle]}>
      {bearingsDeg.map(bearingDeg => (
        <AppText
          key={bearingDeg}
          variant="caption"
          isCentered
          isCompact
          style={[styles.scaleLabel, { left: bearingDeg * pointsPerDeg }]}
        >
          {padNumber(normalizeBearing(bearingDeg), 3)}
        </AppText>
      ))}
    </Animated.View>
  );
}

/** Marks a target's bearing, or the heading without `targetIndex`. */
function BearingMarker({
  geometry,
  motion: { pose, lookDeg },
  targetIndex,
  avoidedIndex,
}: TapeProps & { avoidedIndex?: number }) {
  const backgroundColor = useTheme().colors[targetIndex === undefined ? 'text' : 'accent'];
  const labelStyle = useAnimatedStyle(() => {
    const getX = (index: number | undefined) =>
      getBearingX(geometry, lookDeg.get(), getReferenceDeg(pose.get(), index));
    const x = getMarkerLabelX(
      geometry,
      getX(targetIndex),
      avoidedIndex === undefined ? undefined : getX(avoidedIndex),
    );
    return { transform: [{ translateX: x - MARKER_SIZE.width / 2 }] };
  });
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: getBearingX(geometry, lookDeg.get(), getReferenceDeg(pose.get(), targetIndex)),
      },
    ],
  }));

  function selectText({ frame: { own, targets } }: BridgeState): string {
    const target = targets[targetIndex ?? -1];
    return formatBearing(target ? getTrueBearingDeg(own, target) : own.headingDeg);
  }

  return (
    <View style={[layerStyles.layer, { top: geometry.topInset }]}>
      <Animated.View style={[layout.centered, styles.label, { backgroundColor }, labelStyle]}>
        <LiveText selectText={selectText} variant="label" weight="bold" color="slate" />
      </Animated.View>
      <Animated.View style={[styles.pointer, { backgroundColor }, pointerStyle]} />
    </View>
  );
}

/** True bearings across the top of the view. */
export function CompassTape(props: ViewLayerProps) {
  const { t } = useTranslation('simulator');
  const { colors } = useTheme();
  const rightInset = usePane().insets.right;
  const { topInset, isMagnified } = props.geometry;
  const hasSighting = useBridgeSelector(({ sightings }) => sightings.length > 0);
  const sightedIndex = useBridgeSelector(
    ({ sightings, selectedIndex }) =>
      sightings.find(sighting => sighting.targetIndex === selectedIndex)?.targetIndex,
  );
  return (
    <>
      <ScaleTicks {...props} />
      <ScaleLabels {...props} targetIndex={sightedIndex} />
      {hasSighting && !isMagnified && (
        <View
          style={[
            styles.note,
            {
              top: topInset + SCALE_HEIGHT + SPACING.xs,
              right: rightInset + SPACING.sm,
              backgroundColor: colors.slate,
            },
          ]}
        >
          <AppText variant="micro" isCompact>
            {t('view.enlarged')}
          </AppText>
        </View>
      )}
      <BearingMarker {...props} avoidedIndex={sightedIndex} />
      {sightedIndex !== undefined && <BearingMarker {...props} targetIndex={sightedIndex} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.round },
  scaleLabel: { position: 'absolute', width: MARKER_SIZE.width, top: 2, lineHeight: 20 },
  label: { ...MARKER_SIZE, borderRadius: RADIUS.round },
  pointer: { left: -1, width: 2, height: 16 },
});
