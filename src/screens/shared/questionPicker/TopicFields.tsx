import { View } from 'react-native';
import { bookCatalog, listBookChapters } from '../../../catalog/books';
import { ruleHeadingCatalog } from '../../../catalog/rules';
import { Disclosure } from '../../../components/common/Disclosure';
import { ListGroup } from '../../../components/common/ListGroup';
import { Pill } from '../../../components/common/Pill';
import { CATEGORIES } from '../../../domain/category';
import { includesTopic, type Topic } from '../../../domain/quiz/questionSelection';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { CATEGORY_ICONS } from '../categoryIcons';
import { TopicChecklist, type TopicChoiceProps } from './TopicChecklist';
import { TopicSheetRow } from './TopicSheetRow';

function ChapterChecklists(choiceProps: TopicChoiceProps) {
  const { getText } = useLanguage();
  return (
    <ListGroup>
      {bookCatalog.listAll().map(book => (
        <Disclosure key={book.id} title={getText(book, 'title')}>
          <TopicChecklist
            kind="chapter"
            topicIds={listBookChapters(book.id).map(({ id }) => id)}
            {...choiceProps}
          />
        </Disclosure>
      ))}
    </ListGroup>
  );
}

export function TopicFields(choiceProps: TopicChoiceProps) {
  const { selectedTopics, onToggle } = choiceProps;
  const { t } = useTranslation(['quizBuilder', 'quiz']);
  const ruleTopics = ruleHeadingCatalog.listAll().map(({ id }): Topic => ({ kind: 'rule', id }));
  return (
    <View style={layout.column}>
      <View style={layout.wrappedRow}>
        {CATEGORIES.map(id => (
          <Pill
            key={id}
            icon={CATEGORY_ICONS[id]}
            label={t(`quiz:category.${id}`)}
            isSelected={includesTopic(selectedTopics, { kind: 'category', id })}
            onPress={() => onToggle({ kind: 'category', id })}
          />
        ))}
      </View>
      <ListGroup>
        <TopicSheetRow
          icon="scale-balance"
          title={t('rules')}
          placeholder={t('rulesPlaceholder')}
          selectedTopics={ruleTopics.filter(topic => includesTopic(selectedTopics, topic))}
        >
          <TopicChecklist kind="rule" topicIds={ruleTopics.map(({ id }) => id)} {...choiceProps} />
        </TopicSheetRow>
        <TopicSheetRow
          icon="bookshelf"
          title={t('chapters')}
          placeholder={t('chaptersPlaceholder')}
          selectedTopics={selectedTopics.filter(topic => topic.kind === 'chapter')}
        >
          <ChapterChecklists {...choiceProps} />
        </TopicSheetRow>
      </ListGroup>
    </View>
  );
}
