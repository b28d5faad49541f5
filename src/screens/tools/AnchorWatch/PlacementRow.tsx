import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { QuantityField } from '../../../components/fields/QuantityField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { MAX_BRIDGE_TO_BOW_M, MAX_CABLE_M } from '../../../domain/anchor/alarmRadius';
import type { AnchorPlacement } from '../../../domain/anchor/anchorWatch';
import { defineMeasureField, defineNumberField } from '../../../domain/forms/fields';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useForm } from '../../../hooks/useForm';
import { useLengthUnit } from '../../../hooks/useLengthUnit';

const MAX_DISTANCE_M = MAX_CABLE_M + MAX_BRIDGE_TO_BOW_M;

interface PlacementRowProps {
  /** Null for an anchor at the current fix. */
  placement: AnchorPlacement | null;
  onChange(placement: AnchorPlacement | null): void;
}

/** A row whose sheet offsets the anchor from the phone by heading and distance. */
export function PlacementRow({ placement, onChange }: PlacementRowProps) {
  const { t } = useTranslation('anchor');
  const { unit, formatLength } = useLengthUnit();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm('anchorPlacement', {
    headingDeg: defineNumberField({ min: 0, max: 360 }),
    distanceM: defineMeasureField('depth', unit, { min: 0, max: MAX_DISTANCE_M }),
  });

  function applyPlacement(nextPlacement: AnchorPlacement | null) {
    setIsOpen(false);
    onChange(nextPlacement);
  }

  function submitPlacement() {
    const values = form.submitForm();
    if (values) applyPlacement(values);
  }

  const summary = placement
    ? t('offset.summary', {
        distance: formatLength(placement.distanceM),
        bearing: formatBearing(placement.headingDeg),
      })
    : t('offset.none');
  return (
    <>
      <ListRow
        leading={<Badge icon="anchor" />}
        title={t('position')}
        subtitle={summary}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('position')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('offset.apply')} onPress={submitPlacement} />}
      >
        <AppText color="muted">{t('offset.message')}</AppText>
        <QuantityField label={t('offset.heading')} unit="°" {...form.getFieldProps('headingDeg')} />
        <QuantityField
          label={t('distance')}
          hint={t('offset.distanceHint')}
          {...form.getFieldProps('distanceM')}
        />
        {placement && (
          <Button variant="text" label={t('offset.clear')} onPress={() => applyPlacement(null)} />
        )}
      </BottomSheet>
    </>
  );
}
