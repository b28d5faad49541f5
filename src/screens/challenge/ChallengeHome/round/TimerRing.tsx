import { View } from 'react-native';
import { ProgressRing } from '../../../../components/common/ProgressRing';
import { formatCountdown } from '../../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../../domain/time';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useTranslation } from '../../../../i18n/useTranslation';
import { StageText } from '../../shared/StageText';
import { useStage } from '../../shared/useStage';
import type { RoundProps } from './roundProps';

export const TICK_INTERVAL_MS = 250;
const WARNING_MS = 5 * SECOND_MS;
export const TIMER_SIZE = 48;

export function TimerRing({ lobby, round }: RoundProps) {
  const { t } = useTranslation('quiz');
  const { scale } = useStage();
  const durationMs = lobby.settings.secondsPerQuestion * SECOND_MS;
  const remainingMs = Math.min(
    durationMs,
    Math.max(0, round.deadlineMs - useNowMs(TICK_INTERVAL_MS)),
  );
  const secondsText = String(Math.ceil(remainingMs / SECOND_MS));
  return (
    <View
      accessible
      role="timer"
      aria-label={t('timeLeft', { time: formatCountdown(remainingMs) })}
    >
      <ProgressRing
        fraction={remainingMs / durationMs}
        size={TIMER_SIZE * scale}
        color={remainingMs <= WARNING_MS ? 'accent' : 'headerHighlight'}
      >
        <StageText variant={secondsText.length > 2 ? 'label' : 'heading'} weight="bold" isCompact>
          {secondsText}
        </StageText>
      </ProgressRing>
    </View>
  );
}
