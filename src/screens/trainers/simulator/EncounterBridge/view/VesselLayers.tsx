import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { REFLECTION_HEIGHT, SightedVessel } from '../../shared/scene/SightedVessel';
import { useBridgeSelector } from '../bridgeStore';
import { measureOffset } from '../pose';
import {
  getBearingX,
  getDrawnLength,
  getWaterlineY,
  isSameDrawing,
  measureVessel,
} from './viewGeometry';
import { layerStyles, type ViewLayerProps } from './viewLayer';

interface VesselLayersProps extends ViewLayerProps {
  /** Runs the flashing lights. */
  isAnimated: boolean;
}

function VesselLayer({
  geometry,
  motion,
  visibility,
  isAnimated,
  sighting,
}: VesselLayersProps & { sighting: Sighting }) {
  const { pose, lookDeg } = motion;
  const { maxVesselSize } = geometry;
  const { targetIndex } = sighting;
  const { lengthM } = sighting.vessel.hull;
  const isHullDown = sighting.hiddenHeightM > 0;
  const { maxLength, maxOffsetX, scale } = measureVessel(geometry, sighting);
  // A tug is drawn on its bearing, except that the binoculars frame it together with its tow.
  const offsetX = geometry.isMagnified ? 0 : maxOffsetX;
  // The canvas is centred on the waterline, about which the layer is scaled.
  const halfWidth = (maxVesselSize.width * scale) / 2 + REFLECTION_HEIGHT;
  const halfHeight = maxVesselSize.height * scale + REFLECTION_HEIGHT;

  const animatedStyle = useAnimatedStyle(() => {
    const { own, targets } = pose.get();
    const { bearingDeg, distance: rangeNm } = measureOffset(own, targets[targetIndex] ?? own);
    const waterlineY = isHullDown ? geometry.horizonY : getWaterlineY(geometry, rangeNm);
    const exactScale = Math.min(getDrawnLength(geometry, lengthM, rangeNm) / maxLength, 1);
    const x = getBearingX(geometry, lookDeg.get(), bearingDeg) - offsetX * exactScale;
    return {
      transform: [
        { translateX: x - halfWidth },
        { translateY: waterlineY - halfHeight },
        { scale: exactScale / scale },
      ],
    };
  });
  return (
    <Animated.View style={[layerStyles.layer, animatedStyle]}>
      <Svg
        width={2 * halfWidth}
        height={2 * halfHeight}
        viewBox={`${-halfWidth} ${-halfHeight} ${2 * halfWidth} ${2 * halfHeight}`}
      >
        <SightedVessel
          sighting={sighting}
          visibility={visibility}
          maxSize={maxVesselSize}
          scale={scale}
          isAnimated={isAnimated}
        />
      </Svg>
    </Animated.View>
  );
}

function TargetLayer({ targetIndex, ...props }: VesselLayersProps & { targetIndex: number }) {
  const sighting = useBridgeSelector(
    ({ sightings }) => sightings.find(candidate => candidate.targetIndex === targetIndex),
    isSameDrawing,
  );
  return sighting && <VesselLayer {...props} sighting={sighting} />;
}

/** The vessels in sight, the nearest in front. */
export function VesselLayers(props: VesselLayersProps) {
  const targetIndices = useBridgeSelector(
    ({ sightings }) => sightings.map(sighting => sighting.targetIndex),
    shallowEqual,
  );
  return targetIndices.map(index => <TargetLayer key={index} {...props} targetIndex={index} />);
}
