import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../../../components/common/AppText';
import { createRange } from '../../../../../domain/arrays';
import { getTrueBearingDeg } from '../../../../../domain/encounters/geometry';
import { normalizeBearing } from '../../../../../domain/geodesy/angles';
import { formatBearing, padNumber } from '../../../../../domain/text/formatNumbers';
import { layout } from '../../../../../styles/layout';
import { RADIUS } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import { FONT_FAMILIES } from '../../../../../styles/typography';
import { useBridgeSelector, type BridgeState } from '../bridgeStore';
import { getReferenceDeg } from '../pose';
import { LiveText } from '../readouts/LiveText';
import { getBearingX } from './viewGeometry';
import { layerStyles, type ViewLayerProps } from './viewLayer';

const SCALE_HEIGHT = 38;
const MARKER_SIZE = { width: 56, height: 24 };

/** Draws two fields of the compass, and redraws when the view has turned by half a field. */
function CompassScale({ geometry, motion: { lookDeg } }: ViewLayerProps) {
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
        {ticks
          .filter(tick => tick.isMajor)
          .map(({ bearingDeg, x }) => (
            <Text
              key={bearingDeg}
              x={x}
              y={17}
              fill={colors.onSlate}
              fontFamily={FONT_FAMILIES.regular}
              fontSize={13}
              textAnchor="middle"
            >
              {padNumber(normalizeBearing(bearingDeg), 3)}
            </Text>
          ))}
      </Svg>
    </Animated.View>
  );
}

/** Marks a target's bearing, or the heading without `targetIndex`. Out of view, it stays at the edge. */
function BearingMarker({
  geometry,
  motion: { pose, lookDeg },
  targetIndex,
}: ViewLayerProps & { targetIndex?: number }) {
  const backgroundColor = useTheme().colors[targetIndex === undefined ? 'text' : 'accent'];
  const labelStyle = useAnimatedStyle(() => {
    const x = getBearingX(geometry, lookDeg.get(), getReferenceDeg(pose.get(), targetIndex));
    return {
      transform: [
        { translateX: clamp(x - MARKER_SIZE.width / 2, 0, geometry.width - MARKER_SIZE.width) },
      ],
    };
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
  const { topInset, isMagnified } = props.geometry;
  const hasSighting = useBridgeSelector(({ sightings }) => sightings.length > 0);
  const sightedIndex = useBridgeSelector(
    ({ sightings, selectedIndex }) =>
      sightings.find(sighting => sighting.targetIndex === selectedIndex)?.targetIndex,
  );
  return (
    <>
      <CompassScale {...props} />
      {hasSighting && !isMagnified && (
        <AppText
          variant="micro"
          color="onSlate"
          isCentered
          isCompact
          style={[styles.note, { top: topInset + SCALE_HEIGHT + 2 }]}
        >
          {t('view.enlarged')}
        </AppText>
      )}
      <BearingMarker {...props} />
      {sightedIndex !== undefined && <BearingMarker {...props} targetIndex={sightedIndex} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', left: 0, right: 0 },
  label: { ...MARKER_SIZE, borderRadius: RADIUS.round },
  pointer: { left: -1, width: 2, height: 16 },
});
