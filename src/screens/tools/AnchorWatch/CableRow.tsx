import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { ListRow } from '../../../components/common/ListRow';
import { Segments } from '../../../components/common/Segments';
import { QuantityField } from '../../../components/fields/QuantityField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import {
  computeSwingRadiusM,
  MAX_BRIDGE_TO_BOW_M,
  MAX_CABLE_M,
  POSITION_MARGIN_M,
} from '../../../domain/anchor/alarmRadius';
import {
  defineChoiceField,
  defineMeasureField,
  defineNumberField,
} from '../../../domain/forms/fields';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { UNIT_FACTORS } from '../../../domain/units/convertUnits';
import { useForm } from '../../../hooks/useForm';
import { useLengthUnit } from '../../../hooks/useLengthUnit';

const UNIT_FIELDS = { cableUnit: defineChoiceField(['shackle', 'm', 'ft']) };
const UNIT_LENGTHS_M = { ...UNIT_FACTORS.distance, ...UNIT_FACTORS.depth };

/** A row whose sheet derives the radius from the cable and the bridge-to-bow distance. */
export function CableRow({ onChange }: { onChange(radiusM: number): void }) {
  const { t } = useTranslation(['anchor', 'units']);
  const [isOpen, setIsOpen] = useState(false);
  const { unit: lengthUnit, formatLength } = useLengthUnit();
  const unitForm = useForm('anchorCable', UNIT_FIELDS);
  const cableUnit = unitForm.results.cableUnit.value;
  const cableUnits = ['shackle', cableUnit === 'shackle' ? lengthUnit : cableUnit] as const;
  const unitLengthM = UNIT_LENGTHS_M[cableUnit];
  const form = useForm('anchorCable', {
    cableLength: defineNumberField({ min: 0, max: Math.floor(MAX_CABLE_M / unitLengthM) }),
    bridgeToBowM: defineMeasureField('depth', lengthUnit, { min: 0, max: MAX_BRIDGE_TO_BOW_M }),
  });
  const { values } = form;
  const radiusM =
    values && computeSwingRadiusM(values.cableLength * unitLengthM, values.bridgeToBowM);

  function applyRadius() {
    form.submitForm();
    if (radiusM === null) return;
    setIsOpen(false);
    onChange(radiusM);
  }

  const formula = t('cable.summary', { margin: formatLength(POSITION_MARGIN_M) });
  const radiusText = radiusM === null ? UNKNOWN_VALUE : formatLength(radiusM);
  return (
    <>
      <ListRow
        leading={<Badge icon="link-variant" />}
        title={t('cable.title')}
        subtitle={formula}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('cable.title')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('cable.apply')} onPress={applyRadius} />}
      >
        <AppText color="muted">{formula}</AppText>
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
        <FigureRow figures={[{ label: t('radius'), value: radiusText }]} />
      </BottomSheet>
    </>
  );
}
