import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Slider } from '../../../../components/common/Slider';
import { Touchable } from '../../../../components/common/Touchable';
import { getItemAt } from '../../../../domain/arrays';
import {
  findStopIndex,
  getPosterFrame,
  LAST_FRAME,
  type RuleScene,
} from '../../../../domain/rules/ruleScene';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';

export const PLAYER_HEIGHT = 76;
const FRAME_DURATION_MS = 110;
const END_PAUSE_MS = 1200;
const SLIDER_UPDATE_MS = 120;
/** Playback starts only on request, so it also runs under Reduce Motion. */
const { Never } = ReduceMotion;

function createLoop(startFrame: number) {
  const animateTo = (frame: number, frameCount: number) =>
    withTiming(frame, {
      duration: frameCount * FRAME_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: Never,
    });
  const replay = withSequence(
    Never,
    withDelay(END_PAUSE_MS, animateTo(0, 0), Never),
    animateTo(LAST_FRAME, LAST_FRAME),
  );
  return withSequence(
    Never,
    animateTo(LAST_FRAME, LAST_FRAME - startFrame),
    withRepeat(replay, -1, false, undefined, Never),
  );
}

interface ScenePlayerProps {
  scene: RuleScene;
  frame: SharedValue<number>;
  /** Called when the user plays or scrubs. */
  onMove(): void;
}

/** Plays and scrubs `frame`, and captions the nearest stop. */
export function ScenePlayer({ scene, frame, onMove }: ScenePlayerProps) {
  const { t } = useTranslation('rules');
  const { getText } = useLanguage();
  const backgroundColor = useTheme().colors.text;
  const [isPlaying, setIsPlaying] = useState(false);
  const [shownFrame, setShownFrame] = useState(getPosterFrame(scene));
  const isRunning = useIsScreenActive() && isPlaying;
  const stopIndex = findStopIndex(scene, shownFrame);
  const caption = getText(getItemAt(scene.stops, stopIndex), 'caption');

  useEffect(() => {
    if (!isRunning) return undefined;
    frame.set(createLoop(frame.get()));
    const timer = setInterval(() => setShownFrame(Math.round(frame.get())), SLIDER_UPDATE_MS);
    return () => {
      clearInterval(timer);
      cancelAnimation(frame);
    };
  }, [frame, isRunning]);

  function togglePlayback() {
    onMove();
    setIsPlaying(!isPlaying);
  }

  function seekFrame(nextFrame: number) {
    onMove();
    setIsPlaying(false);
    setShownFrame(nextFrame);
    frame.set(nextFrame);
  }

  return (
    <View style={[layout.row, styles.player]}>
      <Touchable
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onPress={togglePlayback}
        style={[layout.centered, styles.button, { backgroundColor }]}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={30} color="page" />
      </Touchable>
      <View style={[layout.fill, styles.timeline]}>
        <View style={[layout.tightRow, styles.captions]}>
          <AppText variant="label" isCompact style={layout.fill}>
            {caption}
          </AppText>
          <AppText variant="micro" isCompact>
            {t('stopPosition', { stopNumber: stopIndex + 1, stopCount: scene.stops.length })}
          </AppText>
        </View>
        <Slider
          label={t('timeline')}
          value={shownFrame}
          valueText={caption}
          min={0}
          max={LAST_FRAME}
          onChange={seekFrame}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The button does not move when a caption wraps.
  player: { alignItems: 'flex-end', marginTop: 'auto' },
  button: { width: 52, height: 52, borderRadius: RADIUS.round },
  // The slider's touch area is much taller than its track.
  timeline: { marginBottom: -SPACING.sm },
  captions: { marginBottom: -SPACING.sm },
});
