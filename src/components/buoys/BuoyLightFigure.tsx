import { StyleSheet, View } from 'react-native';
import { groupItems } from '../../domain/arrays';
import type { LightRhythm } from '../../domain/buoys/buoy';
import { useLanguage } from '../../i18n/useLanguage';
import { NIGHT_BACKDROP_COLORS } from '../../styles/markColors';
import { RADIUS } from '../../styles/metrics';
import { useElapsedMs } from '../common/useElapsedMs';
import { useIsMotionReduced } from '../common/useIsMotionReduced';
import { SignalScene, type SceneFrameProps } from '../diagrams/SignalScene';
import { describeRhythm } from './describeBuoy';
import { FlashingLight } from './FlashingLight';
import { RhythmTimeline } from './RhythmTimeline';

interface BuoyLightFigureProps extends SceneFrameProps {
  rhythm: LightRhythm;
  /** The value of `useIsScreenActive()`. With false, the animation stops. */
  isActive: boolean;
  hasTimeline?: boolean;
}

/**
 * A mark's light at night, with nothing else to identify it. Under Reduce Motion the light is
 * steady and the timeline is always shown.
 */
export function BuoyLightFigure({
  rhythm,
  isActive,
  hasTimeline,
  isThumbnail,
}: BuoyLightFigureProps) {
  const { language } = useLanguage();
  const isMotionReduced = useIsMotionReduced();
  const elapsedMs = useElapsedMs(isActive && !isMotionReduced);
  const hasPlayhead = !isMotionReduced && !isThumbnail;
  return (
    <View style={[styles.figure, !isThumbnail && styles.rounded]}>
      <View>
        <SignalScene
          isNight
          isThumbnail={isThumbnail}
          description={describeRhythm(rhythm, language)}
        />
        {[...groupItems(rhythm.flashes, flash => flash.color)].map(([color, flashes]) => (
          <FlashingLight
            key={color}
            color={color}
            flashes={flashes}
            periodMs={rhythm.periodMs}
            elapsedMs={elapsedMs}
          />
        ))}
      </View>
      {(hasTimeline || isMotionReduced) && (
        <RhythmTimeline rhythm={rhythm} elapsedMs={hasPlayhead ? elapsedMs : undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', backgroundColor: NIGHT_BACKDROP_COLORS.nearSea },
  rounded: { borderRadius: RADIUS.md },
});
