import { useTranslation } from 'react-i18next';
import { Button } from '../../../../../components/common/Button';
import { TextField } from '../../../../../components/common/TextField';
import { PositionField } from '../../../../../components/fields/PositionField';
import { QuantityField } from '../../../../../components/fields/QuantityField';
import { BottomSheet } from '../../../../../components/modals/BottomSheet';
import { MAX_NAME_LENGTH, type Waypoint } from '../../../../../domain/passages/passage';
import type { WaypointForm } from './useWaypointForm';

interface WaypointSheetProps {
  form: WaypointForm;
  onSubmit(index: number, newIndex: number, waypoint: Waypoint): void;
}

export function WaypointSheet({ form, onSubmit }: WaypointSheetProps) {
  const { t } = useTranslation('passages');
  const { index, newIndex, texts, updateTexts } = form;
  const isNew = form.waypoint === undefined;

  function submitForm() {
    // The button can be pressed again while the sheet slides away.
    if (!form.isVisible) return;
    const waypoint = form.parseWaypoint();
    if (!waypoint || newIndex === null) {
      form.showErrors();
      return;
    }
    form.finishForm();
    onSubmit(index, newIndex, waypoint);
  }

  return (
    <BottomSheet
      isVisible={form.isVisible}
      title={isNew ? t('newWaypoint') : t('waypointNumber', { number: index + 1 })}
      onClose={form.closeForm}
      footer={<Button label={t(isNew ? 'addWaypoint' : 'updateWaypoint')} onPress={submitForm} />}
    >
      <PositionField
        label={t('position')}
        value={texts.position}
        isSubmitted={form.isSubmitted}
        onChangeText={position => updateTexts({ position })}
      />
      <TextField
        label={t('waypointName')}
        placeholder={t('optional')}
        maxLength={MAX_NAME_LENGTH}
        value={texts.name}
        onChangeText={name => updateTexts({ name })}
      />
      <QuantityField
        label={t('order')}
        keyboardType="number-pad"
        value={texts.order}
        error={newIndex === null ? t('orderRange', { max: form.maxOrder }) : undefined}
        onChangeText={order => updateTexts({ order })}
      />
    </BottomSheet>
  );
}
