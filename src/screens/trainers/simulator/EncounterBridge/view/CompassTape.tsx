import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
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
import { getReferenceDeg } from '../pose';
import { LiveText } from '../readouts/LiveText';
import { getBearingX, type ViewGeometry } from './viewGeometry';
import { layerStyles, type ViewLayerProps } from './viewLayer';

const SCALE_HEIGHT = 38;
const MARKER_SIZE = { width: 56, height: 24 };

/** A label this near to a marker would be partly covered. */
const MIN_LABEL_DISTANCE = 42;

interface TapeProps extends ViewLayerProps {
  targetIndex?: number;
}

/** Keeps a label inside the view, and beside another whose marker is at `avoidedX`. */
function getMarkerLabelX(
  { leftInset, width }: ViewGeometry,
  x: number,
  avoidedX: number | undefined,
): number {
  'worklet';
  const minX = leftInset + MARKER_SIZE.width / 2;
  const maxX = width - MARKER_SIZE.width / 2;
  const labelX = clamp(x, minX, maxX);
  if (avoidedX === undefined) return labelX;
  const otherX = clamp(avoidedX, minX, maxX);
  return x <= avoidedX
    ? Math.min(labelX, otherX - MARKER_SIZE.width)
    : Math.max(labelX, otherX + MARKER_SIZE.width);
}

function ScaleLabel({
  geometry,
  motion: { pose, lookDeg },
  targetIndex,
  bearingDeg,
  x,
}: TapeProps & { bearingDeg: number; x: number }) {
  const animatedStyle = useAnimatedStyle(() => {
    const getX = (atDeg: number) => getBearingX(geometry, lookDeg.get(), atDeg);
    const headingX = getX(pose.get().own.headingDeg);
    const targetX =
      targetIndex === undefined ? undefined : getX(getReferenceDeg(pose.get(), targetIndex));
    const isCovered = [
      getMarkerLabelX(geometry, headingX, targetX),
      getMarkerLabelX(geometry, targetX ?? headingX, undefined),
    ].some(markerX => Math.abs(markerX - getX(bearingDeg)) < MIN_LABEL_DISTANCE);
    return { opacity: isCovered ? 0 : 1 };
  });
  return (
    <Animated.View
      style={[
        layerStyles.layer,
        layout.centered,
        styles.label,
        { left: x - MARKER_SIZE.width / 2 },
        animatedStyle,
      ]}
    >
      <AppText variant="caption" isCompact>
        {padNumber(normalizeBearing(bearingDeg), 3)}
      </AppText>
    </Animated.View>
  );
}

/** Draws two fields of the compass, and redraws when the view has turned by half a field. */
function CompassScale(props: TapeProps) {
  const { geometry } = props;
  const { lookDeg } = props.motion;
  const { colors } = useTheme();
  const { width, fieldDeg, pointsPerDeg, isMagnified, topInset } = geometry;
  const [centerDeg, setCenterDeg] = useState(0);
  useAnimatedReaction(
    () => (Math.round((2 * lookDeg.get()) / fieldDeg) * fieldDeg) / 2,
    (nextDeg, previousDeg) => {
      if (nextDeg !== previousDeg) scheduleOnRN(setCenterDeg, nextDeg);
    },
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getBearingX(geometry, lookDeg.get(), centerDeg) - width }],
  }));

  const tickStepDeg = isMagnified ? 0.5 : 2;
  const labelStepDeg = isMagnified ? 2 : 10;
  const firstTickDeg = Math.ceil((centerDeg - fieldDeg) / tickStepDeg) * tickStepDeg;
  const ticks = createRange(Math.floor((2 * fieldDeg) / tickStepDeg)).map(index => {
    const bearingDeg = firstTickDeg + index * tickStepDeg;
    const x = width + (bearingDeg - centerDeg) * pointsPerDeg;
    return { bearingDeg, x, isMajor: bearingDeg % labelStepDeg === 0 };
  });
  return (
    <Animated.View style={[layerStyles.layer, { top: topInset }, animatedStyle]}>
      <Svg width={2 * width} height={SCALE_HEIGHT}>
        <Path
          d={ticks.map(({ x, isMajor }) => `M${x.toFixed(1)} 27v${isMajor ? 10 : 5}`).join('')}
          stroke={colors.text}
          strokeOpacity={0.6}
        />
      </Svg>
      {ticks
        .filter(tick => tick.isMajor)
        .map(({ bearingDeg, x }) => (
          <ScaleLabel key={bearingDeg} {...props} bearingDeg={bearingDeg} x={x} />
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
      <CompassScale {...props} targetIndex={sightedIndex} />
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
  label: { ...MARKER_SIZE, borderRadius: RADIUS.round },
  pointer: { left: -1, width: 2, height: 16 },
});
