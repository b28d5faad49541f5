import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/common/Pill';
import { formatCountdown } from '../../domain/text/formatNumbers';
import { useNowMs } from '../../hooks/useNowMs';

const TICK_INTERVAL_MS = 250;

interface CountdownProps {
  deadlineMs: number;
  /** The remaining time from which the countdown is shown as a warning. */
  warningMs: number;
  onExpire?(): void;
}

export function Countdown({ deadlineMs, warningMs, onExpire }: CountdownProps) {
  const { t } = useTranslation('quiz');
  const remainingMs = deadlineMs - useNowMs(TICK_INTERVAL_MS);
  const isExpired = remainingMs <= 0;
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (isExpired) notifyExpiry();
  }, [isExpired]);

  const time = formatCountdown(remainingMs);
  return (
    <View accessible role="timer" aria-label={t('timeLeft', { time })}>
      <Pill
        icon="timer-outline"
        label={time}
        tone={remainingMs <= warningMs ? 'danger' : 'primary'}
      />
    </View>
  );
}
