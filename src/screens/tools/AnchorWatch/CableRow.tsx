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
import { convertUnits } from '../../../domain/units/convertUnits';
import { useQuantityInput } from './useQuantityInput';

const CABLE_UNITS = ['shackle', 'm'] as const;

/** A row whose sheet derives the radius from the cable and the bridge-to-bow distance. */
export function CableRow({ onChange }: { onChange(radiusM: number): void }) {
  const { t } = useTranslation(['anchor', 'units']);
  const [isOpen, setIsOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [unit, setUnit] = useState<(typeof CABLE_UNITS)[number]>('shackle');
  const maxCableLength = Math.floor(convertUnits('distance', MAX_CABLE_M, 'm', unit));
  const cable = useQuantityInput({ min: 0, max: maxCableLength });
  const bridgeToBow = useQuantityInput({ min: 0, max: MAX_BRIDGE_TO_BOW_M });
  const radiusM =
    cable.quantity === null || bridgeToBow.quantity === null
      ? null
      : computeSwingRadiusM(
          convertUnits('distance', cable.quantity, unit, 'm'),
          bridgeToBow.quantity,
        );

  function submitForm() {
    setIsSubmitted(true);
    if (radiusM === null) return;
    setIsOpen(false);
    onChange(radiusM);
  }

  const formula = t('cable.summary', { margin: POSITION_MARGIN_M });
  const radiusText = radiusM === null ? UNKNOWN_VALUE : t('metres', { value: radiusM });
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
          options={CABLE_UNITS.map(value => ({ value, label: t(`units:name.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
        <QuantityField
          label={t('cable.length')}
          unit={t(`units:symbol.${unit}`)}
          isSubmitted={isSubmitted}
          {...cable.fieldProps}
        />
        <QuantityField
          label={t('cable.bridgeToBow')}
          unit={t('units:symbol.m')}
          isSubmitted={isSubmitted}
          {...bridgeToBow.fieldProps}
        />
        <FigureRow figures={[{ label: t('radius'), value: radiusText }]} />
      </BottomSheet>
    </>
  );
}
