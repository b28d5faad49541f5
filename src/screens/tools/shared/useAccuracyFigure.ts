import { useTranslation } from 'react-i18next';
import type { Figure } from '../../../components/common/LargeFigure';
import type { Fix } from '../../../domain/location/fix';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';

export function useAccuracyFigure(fix: Pick<Fix, 'accuracyM'> | null): Figure {
  const { t } = useTranslation('ownPosition');
  const { formatAccuracyParts } = useLengthUnit();
  if (!fix) return { label: t('accuracy'), value: UNKNOWN_VALUE };
  const { value, unit } = formatAccuracyParts(fix.accuracyM);
  return { label: t('accuracy'), value: `±${value}`, unit };
}
