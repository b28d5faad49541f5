import { FigureRow } from '../../components/common/FigureRow';
import type { Mastery } from '../../domain/progress/mastery';
import { formatInteger } from '../../domain/text/formatNumbers';
import { useTranslation } from '../../i18n/useTranslation';

export function MasteryCounts({ mastery }: { mastery: Mastery }) {
  const { t } = useTranslation('stats');
  return (
    <FigureRow
      figures={[
        { label: t('known'), value: formatInteger(mastery.knownCount) },
        { label: t('missed'), value: formatInteger(mastery.missedCount) },
        { label: t('unseen'), value: formatInteger(mastery.unseenCount) },
      ]}
    />
  );
}
