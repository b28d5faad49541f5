import { getOralKind, type OralSession } from '../../../domain/oral/oralSession';
import { MINUTE_MS } from '../../../domain/time';
import { useAppDispatch } from '../../../hooks/useStore';
import { finishOral } from '../../../store/oral/playOral';
import { Countdown } from '../../shared/Countdown';

const WARNING_MS = 2 * MINUTE_MS;

/** Shows the time left in a timed session, and ends the session at its deadline. */
export function OralCountdown({ session: { deadlineMs, mode } }: { session: OralSession }) {
  const dispatch = useAppDispatch();
  if (deadlineMs === null) return null;
  return (
    <Countdown
      deadlineMs={deadlineMs}
      warningMs={WARNING_MS}
      onExpire={() => dispatch(finishOral(getOralKind(mode)))}
    />
  );
}
