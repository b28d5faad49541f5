import { useMemo, useEffect, useEffectEvent } from 'react';
import { LampScene } from '../../components/sounds/LampScene';
import { PlayerPanel } from '../../components/sounds/PlayerPanel';
import { encodeMorse } from '../../domain/morse/morseCode';
import type { MorseSettings } from '../../domain/morse/morseSettings';
import { buildLampTimeline } from '../../domain/morse/morseTiming';
import { renderMorseWav } from '../../domain/morse/renderMorseWav';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { type AudioClip } from '../../services/audio/AudioPlayer';

/** Times a lamp message, so that it starts and stops as a sound does. */
function createSilentClip(durationMs: number): AudioClip {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    play(onEnd) {
      timer = setTimeout(() => onEnd(true), durationMs);
    },
    release: () => clearTimeout(timer),
  };
}

export interface MorsePlayerProps {
  /** Every character must have a code. An empty text disables playback. */
  text: string;
  output: MorseSettings['output'];
  wordsPerMinute: number;
  startsOnMount?: boolean;
  /** Replaces the caption. At 0, playback cannot be started. */
  remainingPlayCount?: number;
  onStart?(): void;
}

export function MorsePlayer({
  text,
  output,
  wordsPerMinute,
  startsOnMount,
  remainingPlayCount,
  onStart,
}: MorsePlayerProps) {
  const { t } = useTranslation('morse');
  const { audio } = useServices();
  const lampTimeline = useMemo(
    () => buildLampTimeline(encodeMorse(text), wordsPerMinute),
    [text, wordsPerMinute],
  );
  const playback = usePlayback(`${output} ${wordsPerMinute} ${text}`, async () => {
    onStart?.();
    return output === 'lamp'
      ? createSilentClip(lampTimeline.durationMs)
      : audio.loadWav(renderMorseWav(encodeMorse(text), wordsPerMinute));
  });
  // A slow message outlasts the screen's auto-lock timeout.
  useKeepAwake(playback.isPlaying);

  const startPlayback = useEffectEvent(playback.togglePlayback);
  useEffect(() => {
    if (startsOnMount) startPlayback();
  }, [startsOnMount]);

  return (
    <PlayerPanel
      playback={playback}
      caption={
        remainingPlayCount === undefined
          ? `${t(`output.${output}`)} · ${t('wordsPerMinute', { count: wordsPerMinute })}`
          : t('remainingPlays', { remainingPlayCount })
      }
      isDisabled={text === '' || (remainingPlayCount === 0 && !playback.isStarted)}
    >
      {output === 'lamp' && (
        <LampScene label={t('output.lamp')} isPlaying={playback.isPlaying} {...lampTimeline} />
      )}
    </PlayerPanel>
  );
}
