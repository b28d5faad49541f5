import { AppText } from '../../../../../components/common/AppText';
import { Button } from '../../../../../components/common/Button';
import { Grid } from '../../../../../components/common/Grid';
import { IconButton } from '../../../../../components/common/IconButton';
import { Segments } from '../../../../../components/common/Segments';
import { TextField } from '../../../../../components/common/TextField';
import { PositionField } from '../../../../../components/fields/PositionField';
import { QuantityField } from '../../../../../components/fields/QuantityField';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import { insertWaypoint, removeWaypoint } from '../../../../../domain/passages/editWaypoints';
import { MAX_NAME_LENGTH, type Waypoint } from '../../../../../domain/passages/passage';
import {
  createEditedWaypoint,
  defineWaypointFields,
  formatWaypointTexts,
  SAILINGS,
} from '../../../../../domain/passages/waypointForm';
import { useForm } from '../../../../../hooks/useForm';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { getPassageDraftId } from '../../../../../store/passages/passageDraftsSlice';
import type { DraftProps } from '../usePassageEditor';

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
  const { waypoints, units } = draft;
  const waypoint = waypoints[index];
  const waypointKey = waypoint ? [index, waypoint.lat, waypoint.lon].join() : 'new';
  const initialTexts = formatWaypointTexts(waypoint, index, units);
  const fields = defineWaypointFields(waypoints.length + (waypoint ? 0 : 1), units);
  const form = useForm(`${getPassageDraftId(passageId)}/${waypointKey}`, fields, initialTexts);

  function applyWaypoints(newWaypoints: Waypoint[]) {
    form.resetForm();
    onClose();
    onChange({ waypoints: newWaypoints });
  }

  function submitWaypoint() {
    const values = form.submitForm();
    if (!values) return;
    // The text is rounded, so an unedited position keeps its stored value.
    const position =
      waypoint && form.texts.position === initialTexts.position ? waypoint : values.position;
    const editedWaypoint = createEditedWaypoint({ ...values, position }, units, waypoint);
    applyWaypoints(
      insertWaypoint(removeWaypoint(waypoints, index), values.order - 1, editedWaypoint),
    );
    if (position !== waypoint) onMove();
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
      <PositionField label={t('position')} {...form.getFieldProps('position')} />
      <TextField
        label={t('waypointName')}
        placeholder={t('optional')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getTextProps('name')}
      />
      {index > 0 && (
        <>
          <AppText variant="label">{t('sailing')}</AppText>
          <Segments
            label={t('sailing')}
            options={SAILINGS.map(value => ({ value, label: t(`sailing.${value}`) }))}
            {...form.getChoiceProps('sailing')}
          />
          <Grid>
            <QuantityField
              label={t('legSpeed')}
              placeholder={draft.fieldTexts.speedKn}
              {...form.getFieldProps('speed')}
            />
            <QuantityField
              label={t('stayHours')}
              placeholder="0"
              {...form.getFieldProps('stayHours')}
            />
          </Grid>
        </>
      )}
      <QuantityField label={t('order')} {...form.getFieldProps('order')} />
    </BottomSheet>
  );
}
