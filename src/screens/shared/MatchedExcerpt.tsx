import { HighlightedText } from '../../components/common/HighlightedText';
import { LanguageScope } from '../../components/common/LanguageScope';
import { Notice } from '../../components/common/Notice';
import { createExcerpt } from '../../domain/search/createExcerpt';
import type { SearchMatch } from '../../domain/search/searchMatch';
import { useTranslation } from '../../i18n/useTranslation';

/** Heads a page that a search opened with the words that were found, in the query's language. */
export function MatchedExcerpt({ match }: { match?: SearchMatch }) {
  const { t } = useTranslation('study');
  if (!match || match.isTitleMatch) return null;
  return (
    <Notice tone="neutral" icon="magnify" title={t('searchMatch')}>
      <LanguageScope language={match.language}>
        <HighlightedText {...createExcerpt(match.text, match.query)} />
      </LanguageScope>
    </Notice>
  );
}
