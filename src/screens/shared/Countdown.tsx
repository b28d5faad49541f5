import { memo, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components/common/Pill';
import { formatCountdown } from '../../domain/text/formatNumbers';
import { useNowMs } from '../../hooks/useNowMs';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { checkClock } from '../../store/clock/checkClock';

const TICK_INTERVAL_MS = 250;

interface CountdownProps {
  deadlineMs: number;
  /** The remaining time from which the countdown is shown as a warning. */
  warningMs: number;
  onExpire?(): void;
}

const TimeLeft = memo(function TimeLeft({ time, isWarning }: { time: string; isWarning: boolean }) {
  const { t } = useTranslation('quiz');
  return (
    <View accessible role="timer" aria-label={t('timeLeft', { time })}>
      <Pill icon="timer-outline" label={time} tone={isWarning ? 'danger' : 'primary'} />
    </View>
  );
});

export function Countdown({ deadlineMs, warningMs, onExpire }: CountdownProps) {
  const dispatch = useAppDispatch();
  const nowMs = useNowMs(TICK_INTERVAL_MS);
  const remainingMs = deadlineMs - nowMs;
  const isExpired = remainingMs <= 0;
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => dispatch(checkClock()), [dispatch, nowMs]);

  useEffect(() => {
    // After a rollback, `nowMs` is ahead of the clock until the next tick.
    if (isExpired && Date.now() >= deadlineMs) notifyExpiry();
  }, [deadlineMs, isExpired]);

  return <TimeLeft time={formatCountdown(remainingMs)} isWarning={remainingMs <= warningMs} />;
}
