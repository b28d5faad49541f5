import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState icon="magnify-close" title={t('noMatches')} message={t('noMatchesHint')} />;
}
