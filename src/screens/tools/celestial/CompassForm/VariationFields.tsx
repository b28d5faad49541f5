import { memo } from 'react';
import { Notice } from '../../../../components/common/Notice';
import { Pill } from '../../../../components/common/Pill';
import { Segments } from '../../../../components/common/Segments';
import { QuantityField } from '../../../../components/fields/QuantityField';
import { formatEastWest } from '../../../../domain/celestial/formatAngles';
import { VARIATION_FIELDS, VARIATION_SIDES } from '../../../../domain/celestial/observationFields';
import {
  computeVariationDeg,
  isMagneticModelValid,
  MAGNETIC_MODEL_YEARS,
} from '../../../../domain/celestial/variation';
import { useForm } from '../../../../hooks/useForm';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ObservationFormState } from '../shared/useObservationForm';

type ModelInput = Pick<ObservationFormState, 'coarsePosition' | 'coarseTimeMs'>;

/** The variation follows the World Magnetic Model until the user changes it. */
export function useVariationForm({ coarsePosition: position, coarseTimeMs: timeMs }: ModelInput) {
  const modelDeg = position && computeVariationDeg(position, timeMs);
  const modelTexts = {
    variationDeg: modelDeg === null ? '' : Math.abs(modelDeg).toFixed(1),
    variationSide: (modelDeg ?? 0) < 0 ? 'west' : 'east',
  };
  const form = useForm('variation', VARIATION_FIELDS, modelTexts);
  const isEdited =
    form.texts.variationDeg !== modelTexts.variationDeg ||
    form.texts.variationSide !== modelTexts.variationSide;
  return { form, modelDeg, isEdited, isModelValid: isMagneticModelValid(timeMs) };
}

export const VariationFields = memo(function VariationFields({
  isSubmitted,
  ...modelInput
}: ModelInput & { isSubmitted: boolean }) {
  const { t } = useTranslation('sights');
  const { form, modelDeg, isEdited, isModelValid } = useVariationForm(modelInput);
  const hasModel = modelDeg !== null;

  /** Also stores the side shown, or it would flip with the model's under the typed `angleText`. */
  function enterAngle(angleText: string) {
    form.setText('variationDeg', angleText);
    form.setText('variationSide', form.texts.variationSide);
  }

  return (
    <>
      {!isModelValid && (
        <Notice
          tone="warning"
          title={t('variation.expired')}
          message={t('variation.expiredHint', MAGNETIC_MODEL_YEARS)}
        />
      )}
      <QuantityField
        label={t('variation')}
        unit="°"
        hint={hasModel ? t('variation.model', { angle: formatEastWest(modelDeg) }) : undefined}
        trailing={
          hasModel && isEdited ? (
            <Pill label={t('variation.reset')} onPress={form.resetForm} />
          ) : undefined
        }
        {...form.getFieldProps('variationDeg')}
        isSubmitted={isSubmitted}
        onChangeText={enterAngle}
      />
      <Segments
        label={t('variationSide')}
        options={VARIATION_SIDES.map(value => ({ value, label: t(`variationSide.${value}`) }))}
        {...form.getChoiceProps('variationSide')}
      />
    </>
  );
});
