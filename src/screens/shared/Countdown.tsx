import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components/common/Pill';
import { formatCountdown } from '../../domain/text/formatNumbers';
import { SECOND_MS } from '../../domain/time';
import { useIsAppVisible } from '../../hooks/useIsScreenActive';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { checkClock } from '../../store/clock/checkClock';

const POLL_INTERVAL_MS = 250;

interface CountdownProps {
  deadlineMs: number;
  /** The remaining time from which the countdown is shown as a warning. */
  warningMs: number;
  onExpire?(): void;
}

/** Rounds up to a whole second. */
function getRemainingMs(deadlineMs: number): number {
  return Math.ceil((deadlineMs - Date.now()) / SECOND_MS) * SECOND_MS;
}

/** Polls the clock while the screen is active, and renders once a second. */
function useRemainingMs(deadlineMs: number): number {
  const dispatch = useAppDispatch();
  const isAppVisible = useIsAppVisible();
  const [remainingMs, setRemainingMs] = useState(() => getRemainingMs(deadlineMs));

  useFocusEffect(
    useCallback(() => {
      if (!isAppVisible) return undefined;
      let previousMs: number | undefined;
      function pollClock() {
        dispatch(checkClock());
        const currentMs = getRemainingMs(deadlineMs);
        if (currentMs !== previousMs) setRemainingMs(currentMs);
        previousMs = currentMs;
      }
      pollClock();
      const timer = setInterval(pollClock, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [deadlineMs, dispatch, isAppVisible]),
  );

  return remainingMs;
}

export function Countdown({ deadlineMs, warningMs, onExpire }: CountdownProps) {
  const { t } = useTranslation('quiz');
  const remainingMs = useRemainingMs(deadlineMs);
  const isExpired = remainingMs <= 0;
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    // For one render after `deadlineMs` changes, `remainingMs` belongs to the previous deadline.
    if (isExpired && Date.now() >= deadlineMs) notifyExpiry();
  }, [deadlineMs, isExpired]);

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
