import { View } from 'react-native';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { SECOND_MS } from '../../../../domain/time';
import { useNowMs } from '../../../../hooks/useNowMs';
import { layout } from '../../../../styles/layout';
import { Countdown } from '../../../shared/Countdown';

const TICK_INTERVAL_MS = 250;
const WARNING_MS = 5 * SECOND_MS;

export function TimeBar({ deadlineMs, durationMs }: { deadlineMs: number; durationMs: number }) {
  const remainingMs = Math.max(0, deadlineMs - useNowMs(TICK_INTERVAL_MS));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <ProgressBar fraction={Math.min(1, remainingMs / durationMs)} />
      </View>
      <Countdown deadlineMs={deadlineMs} warningMs={WARNING_MS} />
    </View>
  );
}
