import { useTranslation } from '../../i18n/useTranslation';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState icon="magnify-close" title={t('noMatches')} message={t('noMatchesHint')} />;
}
