import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { AudioClip } from '../services/audio/AudioPlayer';
import {
  startExclusivePlayback,
  type PlaybackStatus,
} from '../services/audio/startExclusivePlayback';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/**
 * Plays one clip at a time across the app. Playback stops when `clipKey` changes, the component
 * unmounts, its screen loses focus or the app goes to the background.
 */
export function usePlayback(clipKey: string, loadClip: () => Promise<AudioClip>) {
  const { logger } = useServices();
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const stopRef = useRef<() => void>(undefined);
  const isScreenActive = useIsScreenActive();
  const isStarted = status === 'loading' || status === 'playing';

  // With the ref, `togglePlayback` and its button do not change at each keystroke of a message.
  const loadClipRef = useRef(loadClip);
  useLayoutEffect(() => {
    loadClipRef.current = loadClip;
  });
  useEffect(() => () => stopRef.current?.(), [clipKey, isScreenActive]);

  function togglePlayback() {
    const logFailure = (error: unknown) => logger.logError('audio.play', error);
    if (isStarted) stopRef.current?.();
    else stopRef.current = startExclusivePlayback(loadClipRef.current, setStatus, logFailure);
  }

  return {
    isStarted,
    isPlaying: status === 'playing',
    hasFailed: status === 'failed',
    togglePlayback,
  };
}
