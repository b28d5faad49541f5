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
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useLengthInput } from './useQuantityInput';

/** A row whose sheet derives the radius from the cable and the bridge-to-bow distance. */
export function CableRow({ onChange }: { onChange(radiusM: number): void }) {
  const { t } = useTranslation(['anchor', 'units']);
  const [isOpen, setIsOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { unit: lengthUnit, formatLength } = useLengthUnit();
  const [isInShackles, setIsInShackles] = useState(true);
  const cableUnits = ['shackle', lengthUnit] as const;
  const cableUnit = isInShackles ? 'shackle' : lengthUnit;
  const cable = useLengthInput(cableUnit, MAX_CABLE_M);
  const bridgeToBow = useLengthInput(lengthUnit, MAX_BRIDGE_TO_BOW_M);
  const radiusM =
    cable.lengthM === null || bridgeToBow.lengthM === null
      ? null
      : computeSwingRadiusM(cable.lengthM, bridgeToBow.lengthM);

  function submitForm() {
    setIsSubmitted(true);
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
        footer={<Button label={t('cable.apply')} onPress={submitForm} />}
      >
        <AppText color="muted">{formula}</AppText>
        <Segments
          label={t('cable.unit')}
          options={cableUnits.map(value => ({ value, label: t(`units:name.${value}`) }))}
          value={cableUnit}
          onChange={unit => setIsInShackles(unit === 'shackle')}
        />
        <QuantityField label={t('cable.length')} isSubmitted={isSubmitted} {...cable.fieldProps} />
        <QuantityField
          label={t('cable.bridgeToBow')}
          isSubmitted={isSubmitted}
          {...bridgeToBow.fieldProps}
        />
        <FigureRow figures={[{ label: t('radius'), value: radiusText }]} />
      </BottomSheet>
    </>
  );
}
