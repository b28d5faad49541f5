import type { Figure } from '../../../components/common/LargeFigure';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useTranslation } from '../../../i18n/useTranslation';

export function useAccuracyFigure(accuracyM: number | undefined): Figure {
  const { t } = useTranslation('ownPosition');
  const { formatAccuracyParts } = useLengthUnit();
  if (accuracyM === undefined) return { label: t('accuracy'), value: UNKNOWN_VALUE };
  const { value, unit } = formatAccuracyParts(accuracyM);
  return { label: t('accuracy'), value: `±${value}`, unit };
}
