import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Segments } from '../../../components/common/Segments';
import { PositionField } from '../../../components/fields/PositionField';
import { QuantityField } from '../../../components/fields/QuantityField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { MAX_BRIDGE_TO_BOW_M, MAX_CABLE_M } from '../../../domain/anchor/alarmRadius';
import type { AnchorPlacement } from '../../../domain/anchor/anchorWatch';
import {
  defineMeasureField,
  defineNumberField,
  POSITION_FIELD,
} from '../../../domain/forms/fields';
import { useForm } from '../../../hooks/useForm';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';

const MAX_DISTANCE_M = MAX_CABLE_M + MAX_BRIDGE_TO_BOW_M;
const MODES = ['offset', 'coordinates'] as const;

/** The key of the message that says why a placement was refused. */
export type PlacementError = 'hint.radiusTooSmall' | 'hint.needsFix';

interface PlacementSheetProps {
  isVisible: boolean;
  /** A null `placement` puts the anchor at the phone. */
  onApply(placement: AnchorPlacement | null): PlacementError | null;
  onClose(): void;
}

interface PlacementForm {
  /** Returns null while a field is invalid. */
  submitForm(): AnchorPlacement | null;
  resetForm(): void;
}

/** Holds the typed texts, so that a keystroke does not render the sheet. */
function PlacementFields({ ref }: { ref: Ref<PlacementForm> }) {
  const { t } = useTranslation('anchor');
  const { unit } = useLengthUnit();
  const [mode, setMode] = useState<(typeof MODES)[number]>('offset');
  const offsetForm = useForm('anchorPlacement', {
    headingDeg: defineNumberField({ min: 0, max: 360 }),
    distanceM: defineMeasureField('depth', unit, { min: 0, max: MAX_DISTANCE_M }),
  });
  const coordinatesForm = useForm('anchorCoordinates', { position: POSITION_FIELD });

  useImperativeHandle(ref, () => ({
    submitForm: () =>
      mode === 'offset'
        ? offsetForm.submitForm()
        : (coordinatesForm.submitForm()?.position ?? null),
    resetForm() {
      offsetForm.resetForm();
      coordinatesForm.resetForm();
    },
  }));

  return (
    <>
      <Segments
        label={t('position')}
        options={MODES.map(value => ({ value, label: t(`offset.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'offset' ? (
        <>
          <AppText color="muted">{t('offset.message')}</AppText>
          <QuantityField
            label={t('offset.heading')}
            unit="°"
            {...offsetForm.getFieldProps('headingDeg')}
          />
          <QuantityField
            label={t('distance')}
            hint={t('offset.distanceHint')}
            {...offsetForm.getFieldProps('distanceM')}
          />
        </>
      ) : (
        <PositionField
          label={t('offset.coordinates')}
          {...coordinatesForm.getFieldProps('position')}
        />
      )}
    </>
  );
}

/** Positions the anchor by heading and distance from the phone, or by its coordinates. */
export function PlacementSheet({ isVisible, onApply, onClose }: PlacementSheetProps) {
  const { t } = useTranslation('anchor');
  const formRef = useRef<PlacementForm>(null);
  const [errorKey, setErrorKey] = useState<PlacementError | null>(null);

  function closeSheet() {
    setErrorKey(null);
    onClose();
  }

  function applyPlacement(placement: AnchorPlacement | null) {
    const error = onApply(placement);
    if (error) return setErrorKey(error);
    // These values would be wrong after the next swing, or at the next anchorage.
    formRef.current?.resetForm();
    closeSheet();
  }

  function submitPlacement() {
    const placement = formRef.current?.submitForm();
    if (placement) applyPlacement(placement);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('position')}
      onClose={closeSheet}
      footer={
        <View style={layout.tightColumn}>
          {errorKey && <Notice tone="warning" title={t(errorKey)} />}
          <Button label={t('offset.apply')} onPress={submitPlacement} />
        </View>
      }
    >
      <PlacementFields ref={formRef} />
      <Button variant="text" label={t('offset.clear')} onPress={() => applyPlacement(null)} />
    </BottomSheet>
  );
}
