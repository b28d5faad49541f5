import { useMemo } from 'react';
import { PlayerPanel } from '../../components/sounds/PlayerPanel';
import { SignalLamp } from '../../components/sounds/SignalLamp';
import { SignalTimeline } from '../../components/sounds/SignalTimeline';
import { usePatternDescription } from '../../components/sounds/usePatternDescription';
import type { Signal } from '../../domain/sounds/signal';
import { buildSoundTimeline } from '../../domain/sounds/soundPattern';
import { useSignalPlayback } from '../../hooks/useSignalPlayback';
import { useTranslation } from '../../i18n/useTranslation';

interface SignalPlayerProps {
  signal: Signal;
  /** Adds a lamp that flashes with each blast. */
  hasLamp?: boolean;
}

/** Plays a signal under its timeline. It shows only what is heard, so a question can use it. */
export function SignalPlayer({ signal, hasLamp }: SignalPlayerProps) {
  const { t } = useTranslation('sounds');
  const playback = useSignalPlayback(signal);
  const description = usePatternDescription(signal.pattern);
  const timeline = useMemo(() => buildSoundTimeline(signal.pattern), [signal.pattern]);
  const lamp = hasLamp && (
    <SignalLamp
      label={t('light')}
      size={48}
      flashes={timeline.events}
      durationMs={timeline.durationMs}
      isPlaying={playback.isPlaying}
    />
  );
  return (
    <PlayerPanel playback={playback} caption={description} trailing={lamp}>
      <SignalTimeline
        timeline={timeline}
        description={description}
        isPlaying={playback.isPlaying}
      />
    </PlayerPanel>
  );
}
