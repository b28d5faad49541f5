import { useImperativeHandle, useMemo, type Ref } from 'react';
import { AppText } from '../../../../../components/common/AppText';
import { Grid } from '../../../../../components/common/Grid';
import { Segments } from '../../../../../components/common/Segments';
import { TextField } from '../../../../../components/common/TextField';
import { PositionField } from '../../../../../components/fields/PositionField';
import { QuantityField } from '../../../../../components/fields/QuantityField';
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

export interface WaypointForm {
  /** Shows every error, and returns null while a field is invalid. */
  submitForm(): { waypoint: Waypoint; index: number; hasMoved: boolean } | null;
  resetForm(): void;
}

interface WaypointFieldsProps extends Pick<DraftProps, 'draft'> {
  passageId: string;
  index: number;
  ref: Ref<WaypointForm>;
}

/** Holds the form, so that a keystroke does not render the modal around it. */
export function WaypointFields({ passageId, draft, index, ref }: WaypointFieldsProps) {
  const { t } = useTranslation('passages');
  const sailingOptions = useMemo(
    () => SAILINGS.map(value => ({ value, label: t(`sailing.${value}`) })),
    [t],
  );
  const { waypoints, units } = draft;
  const waypoint = waypoints[index];
  const waypointKey = waypoint ? [index, waypoint.lat, waypoint.lon].join() : 'new';
  const initialTexts = formatWaypointTexts(waypoint, index, units);
  const fields = defineWaypointFields(waypoints.length + (waypoint ? 0 : 1), units);
  const form = useForm(`${getPassageDraftId(passageId)}/${waypointKey}`, fields, initialTexts);

  function submitForm() {
    const values = form.submitForm();
    if (!values) return null;
    // The text is rounded, so an unedited position keeps its stored value.
    const position =
      waypoint && form.texts.position === initialTexts.position ? waypoint : values.position;
    return {
      waypoint: createEditedWaypoint({ ...values, position }, units, waypoint),
      index: values.order - 1,
      hasMoved: position !== waypoint,
    };
  }
  useImperativeHandle(ref, () => ({ submitForm, resetForm: form.resetForm }));

  return (
    <>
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
            options={sailingOptions}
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
    </>
  );
}
