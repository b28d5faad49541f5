import { useTranslation } from 'react-i18next';
import { Button } from '../../../../../components/common/Button';
import { TextField } from '../../../../../components/common/TextField';
import { PositionField } from '../../../../../components/fields/PositionField';
import { QuantityField } from '../../../../../components/fields/QuantityField';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import { defineNumberField, POSITION_FIELD, TEXT_FIELD } from '../../../../../domain/forms/fields';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import {
  createWaypoint,
  MAX_NAME_LENGTH,
  type Waypoint,
} from '../../../../../domain/passages/passage';
import { useForm } from '../../../../../hooks/useForm';
import { getPassageDraftId } from '../../../../../store/passages/passageDraftsSlice';

const MINUTE_FRACTION_DIGIT_COUNT = 3;

interface WaypointSheetProps {
  passageId: string;
  /** The route as it was when the sheet opened. */
  waypoints: readonly Waypoint[];
  /** An index past the last waypoint means a new one. */
  index: number;
  isVisible: boolean;
  onSubmit(index: number, newIndex: number, waypoint: Waypoint): void;
  onClose(): void;
}

export function WaypointSheet(props: WaypointSheetProps) {
  const { passageId, waypoints, index, isVisible, onSubmit, onClose } = props;
  const { t } = useTranslation('passages');
  const waypoint = waypoints[index];
  const waypointKey = waypoint ? [index, waypoint.lat, waypoint.lon].join() : 'new';
  const maxOrder = waypoints.length + (waypoint ? 0 : 1);
  const initialTexts = {
    position: waypoint && formatPosition(waypoint, MINUTE_FRACTION_DIGIT_COUNT),
    name: waypoint?.name,
    order: String(index + 1),
  };
  const fields = {
    position: POSITION_FIELD,
    name: TEXT_FIELD,
    order: defineNumberField({ min: 1, max: maxOrder, isInteger: true }),
  };
  const form = useForm(`${getPassageDraftId(passageId)}/${waypointKey}`, fields, initialTexts);

  function submitWaypoint() {
    // The button can be pressed again while the sheet slides away.
    const values = isVisible && form.submitForm();
    if (!values) return;
    // The text is rounded, so an unedited position keeps its stored value.
    const position =
      waypoint && form.texts.position === initialTexts.position ? waypoint : values.position;
    form.resetForm();
    onClose();
    onSubmit(index, values.order - 1, createWaypoint(position, values.name));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={waypoint ? t('waypointNumber', { number: index + 1 }) : t('newWaypoint')}
      onClose={onClose}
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
      <QuantityField label={t('order')} {...form.getFieldProps('order')} />
    </BottomSheet>
  );
}
