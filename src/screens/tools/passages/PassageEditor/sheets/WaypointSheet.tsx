import { useRef } from 'react';
import { Button } from '../../../../../components/common/Button';
import { IconButton } from '../../../../../components/common/IconButton';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import { insertWaypoint, removeWaypoint } from '../../../../../domain/passages/editWaypoints';
import type { Waypoint } from '../../../../../domain/passages/passage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import type { DraftProps } from '../usePassageEditor';
import { WaypointFields, type WaypointForm } from './WaypointFields';

/** `draft` is the passage as it was when the sheet opened. */
interface WaypointSheetProps extends DraftProps {
  passageId: string;
  /** An index past the last waypoint means a new one. */
  index: number;
  isVisible: boolean;
  /** Called after a change that gave the waypoint a new position. */
  onMove(): void;
  onClose(): void;
}

export function WaypointSheet({
  passageId,
  draft,
  index,
  isVisible,
  onChange,
  onMove,
  onClose,
}: WaypointSheetProps) {
  const { t } = useTranslation('passages');
  const { waypoints } = draft;
  const waypoint = waypoints[index];
  const formRef = useRef<WaypointForm>(null);

  function applyWaypoints(newWaypoints: Waypoint[]) {
    formRef.current?.resetForm();
    onClose();
    onChange({ waypoints: newWaypoints });
  }

  function submitWaypoint() {
    const result = formRef.current?.submitForm();
    if (!result) return;
    applyWaypoints(insertWaypoint(removeWaypoint(waypoints, index), result.index, result.waypoint));
    if (result.hasMoved) onMove();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={waypoint ? t('waypointNumber', { number: index + 1 }) : t('newWaypoint')}
      onClose={onClose}
      actions={
        waypoint && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('deleteThisWaypoint')}
            onPress={() => applyWaypoints(removeWaypoint(waypoints, index))}
          />
        )
      }
      footer={
        <Button label={t(waypoint ? 'updateWaypoint' : 'addWaypoint')} onPress={submitWaypoint} />
      }
    >
      <WaypointFields ref={formRef} passageId={passageId} draft={draft} index={index} />
    </BottomSheet>
  );
}
