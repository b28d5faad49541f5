import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Segments } from '../../../components/common/Segments';
import { QuantityField } from '../../../components/fields/QuantityField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import {
  computeSwingRadiusM,
  MAX_BRIDGE_TO_BOW_M,
  MAX_CABLE_M,
} from '../../../domain/anchor/alarmRadius';
import type { AnchorPlacement } from '../../../domain/anchor/anchorWatch';
import {
  defineChoiceField,
  defineMeasureField,
  defineNumberField,
} from '../../../domain/forms/fields';
import { UNIT_FACTORS } from '../../../domain/units/convertUnits';
import { useForm } from '../../../hooks/useForm';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import type { PlacementError } from './PlacementSheet';

const UNIT_FIELDS = { cableUnit: defineChoiceField(['shackle', 'm', 'ft']) };
const UNIT_LENGTHS_M = { ...UNIT_FACTORS.distance, ...UNIT_FACTORS.depth };
const HEADING_FIELDS = { headingDeg: defineNumberField({ min: 0, max: 360 }) };

/** Where the anchor is: at the end of the cable, under the bow, or where it was already set. */
type AnchorState = 'broughtUp' | 'lettingGo' | 'unchanged';

export interface CableSheetProps {
  isVisible: boolean;
  formulaText: string;
  /** Offers to change the radius alone, as after veering cable. */
  hasAnchorPosition: boolean;
  /** A null `placement` leaves the anchor where it is. */
  onApply(radiusM: number, placement: AnchorPlacement | null): PlacementError | null;
  onClose(): void;
}

/** Derives the radius and the anchor's position from the cable and the heading. */
export function CableSheet(props: CableSheetProps) {
  const { isVisible, formulaText, hasAnchorPosition, onApply, onClose } = props;
  const { t } = useTranslation(['anchor', 'units']);
  const [anchorState, setAnchorState] = useState<AnchorState>('broughtUp');
  const [errorKey, setErrorKey] = useState<PlacementError | null>(null);
  const { unit: lengthUnit, formatLength } = useLengthUnit();
  const unitForm = useForm('anchorCable', UNIT_FIELDS);
  const cableUnit = unitForm.results.cableUnit.value;
  const cableUnits = ['shackle', cableUnit === 'shackle' ? lengthUnit : cableUnit] as const;
  const unitLengthM = UNIT_LENGTHS_M[cableUnit];
  const form = useForm('anchorCable', {
    cableLength: defineNumberField({ min: 0, max: Math.floor(MAX_CABLE_M / unitLengthM) }),
    bridgeToBowM: defineMeasureField('depth', lengthUnit, { min: 0, max: MAX_BRIDGE_TO_BOW_M }),
  });
  const headingForm = useForm('anchorHeading', HEADING_FIELDS);
  const { values } = form;
  const cableM = (values?.cableLength ?? 0) * unitLengthM;
  const radiusM = values && computeSwingRadiusM(cableM, values.bridgeToBowM);

  function applyCircle() {
    form.submitForm();
    const heading = anchorState === 'unchanged' ? null : headingForm.submitForm();
    if (!values || radiusM === null || (!heading && anchorState !== 'unchanged')) return;
    const distanceM = values.bridgeToBowM + (anchorState === 'broughtUp' ? cableM : 0);
    const error = onApply(radiusM, heading && { ...heading, distanceM });
    if (error) return setErrorKey(error);
    // The lengths still hold at the next anchorage, but the heading does not.
    headingForm.resetForm();
    onClose();
  }

  const anchorStates: AnchorState[] = ['broughtUp', 'lettingGo'];
  if (hasAnchorPosition) anchorStates.push('unchanged');
  const applyLabel =
    radiusM === null ? t('cable.apply') : t('cable.applyRadius', { radius: formatLength(radiusM) });
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cable.title')}
      onClose={onClose}
      footer={
        <View style={layout.tightColumn}>
          {errorKey && <Notice tone="warning" title={t(errorKey)} />}
          <Button label={applyLabel} onPress={applyCircle} />
        </View>
      }
    >
      <AppText color="muted">{formulaText}</AppText>
      <Segments
        label={t('cable.unit')}
        options={cableUnits.map(value => ({ value, label: t(`units:name.${value}`) }))}
        {...unitForm.getChoiceProps('cableUnit')}
      />
      <QuantityField
        label={t('cable.length')}
        unit={t(`units:symbol.${cableUnit}`)}
        {...form.getFieldProps('cableLength')}
      />
      <QuantityField label={t('cable.bridgeToBow')} {...form.getFieldProps('bridgeToBowM')} />
      <Segments
        label={t('position')}
        options={anchorStates.map(value => ({ value, label: t(`cable.${value}`) }))}
        value={anchorState}
        onChange={setAnchorState}
      />
      <AppText variant="caption" color="muted">
        {t(`cable.${anchorState}.hint`)}
      </AppText>
      {anchorState !== 'unchanged' && (
        <QuantityField
          label={t('offset.heading')}
          unit="°"
          {...headingForm.getFieldProps('headingDeg')}
        />
      )}
    </BottomSheet>
  );
}
