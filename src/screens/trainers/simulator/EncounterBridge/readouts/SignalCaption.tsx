import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { signalCatalog } from '../../../../../catalog/signals';
import { Pill } from '../../../../../components/common/Pill';
import { usePatternDescription } from '../../../../../components/sounds/usePatternDescription';
import { useSignalPlayback } from '../../../../../hooks/useSignalPlayback';
import type { Tone } from '../../../../../styles/colors';

interface SignalCaptionProps {
  signalId: string;
  /** Where the sound comes from. */
  origin: string;
  tone: Tone;
}

/** Plays a signal once, on mounting, and states its pattern for those who cannot hear it. */
export function SignalCaption({ signalId, origin, tone }: SignalCaptionProps) {
  const signal = signalCatalog.getById(signalId);
  const description = usePatternDescription(signal.pattern);
  const { togglePlayback, hasFailed } = useSignalPlayback(signal);
  const startPlayback = useEffectEvent(togglePlayback);
  useEffect(() => startPlayback(), []);
  return (
    <View aria-live="polite" style={styles.caption}>
      <Pill
        icon={hasFailed ? 'volume-off' : 'volume-high'}
        tone={tone}
        label={`${origin}: ${description}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '100%' },
});
