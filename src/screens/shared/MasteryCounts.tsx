import { FigureRow } from '../../components/common/FigureRow';
import type { Mastery } from '../../domain/progress/mastery';
import { useTranslation } from '../../i18n/useTranslation';

export function MasteryCounts({ mastery }: { mastery: Mastery }) {
  const { t } = useTranslation('stats');
  return (
    <FigureRow
      figures={[
        { label: t('known'), value: String(mastery.knownCount) },
        { label: t('missed'), value: String(mastery.missedCount) },
        { label: t('unseen'), value: String(mastery.unseenCount) },
      ]}
    />
  );
}
