import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { ruleHeadingCatalog } from '../../../catalog/rules';
import type { Topic } from '../../../domain/quiz/questionSelection';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

interface TopicNames {
  /** For a rule, its number; otherwise the title. */
  shortName: string;
  title: string;
  /** A rule's number or a chapter's book. */
  source?: string;
}

/** Returns a function that names a topic, also a stored one that the content no longer has. */
export function useTopicNames(): (topic: Topic) => TopicNames {
  const { t } = useTranslation('quiz');
  const { language, getText } = useLanguage();
  return ({ kind, id }) => {
    const rule = kind === 'rule' && ruleHeadingCatalog.findById(id);
    if (rule) {
      const source = formatCitation({ ruleId: id }, language);
      return { shortName: source, title: getText(rule, 'title'), source };
    }
    const chapter = kind === 'chapter' && chapterCatalog.findById(id);
    if (chapter) {
      const title = getText(chapter, 'title');
      return {
        shortName: title,
        title,
        source: getText(bookCatalog.getById(chapter.bookId), 'title'),
      };
    }
    const title = kind === 'category' ? t(`category.${id}`) : t('mode.custom');
    return { shortName: title, title };
  };
}
