import { MINUTE_MS } from '../../../../domain/time';
import { useAppDispatch } from '../../../../hooks/useStore';
import { finishPaper } from '../../../../store/problems/playProblems';
import { Countdown } from '../../../shared/Countdown';

const WARNING_MS = 5 * MINUTE_MS;

/** Shows the time left in the open paper, and hands it in at its deadline. */
export function PaperCountdown({ deadlineMs }: { deadlineMs: number }) {
  const dispatch = useAppDispatch();
  return (
    <Countdown
      deadlineMs={deadlineMs}
      warningMs={WARNING_MS}
      onExpire={() => dispatch(finishPaper())}
    />
  );
}
