import { TopmostOverlay } from '../../../components/modals/TopmostOverlay';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAlarmKind } from '../../../store/anchor/anchorSelectors';
import { AlarmPage } from './AlarmPage';

/** Covers the app while the alarm sounds. The sound itself does not depend on React. */
export function AnchorAlarmOverlay() {
  const kind = useAppSelector(selectAlarmKind);
  if (kind === null) return null;
  return (
    <TopmostOverlay>
      <AlarmPage kind={kind} />
    </TopmostOverlay>
  );
}
