import { loadChapterBlocks } from '../../../../catalog/books';
import { TextSpan } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import { suggestQuestions } from '../../../../domain/books/suggestQuestions';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

interface SuggestedQuestionsProps {
  chapterId: string;
  onSelect(question: string): void;
}

export function SuggestedQuestions({ chapterId, onSelect }: SuggestedQuestionsProps) {
  const { t } = useTranslation('instructor');
  const { language } = useLanguage();
  return (
    <Section title={t('suggestions')}>
      <ListGroup>
        {suggestQuestions(loadChapterBlocks(chapterId, language)).map(question => (
          <ListRow
            key={question}
            title={<TextSpan weight="regular">{question}</TextSpan>}
            trailing={<Icon name="send" size={18} color="primary" />}
            onPress={() => onSelect(question)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
