import { questionSummaryCatalog } from '../../../catalog/questions';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import type { QuestionStats } from '../../../domain/progress/questionStats';
import {
  DEFAULT_SELECTION,
  filterQuestions,
  HISTORY_FILTERS,
  MEDIA_FILTERS,
  toggleTopic,
  type QuestionSelection,
} from '../../../domain/quiz/questionSelection';
import { useTranslation } from '../../../i18n/useTranslation';
import { TopicFields } from './TopicFields';

const DEFAULT_QUESTION_COUNTS = [5, 10, 20, 50];

interface QuestionPickerProps {
  selection: QuestionSelection;
  onChange(selection: QuestionSelection): void;
  /** One learner's answers. Without them, as for a group, the history filter is not offered. */
  stats?: QuestionStats;
  /** The lengths to offer. */
  questionCounts?: readonly number[];
}

/** The fields of a `QuestionSelection`, which `drawQuestions` turns into questions. */
export function QuestionPicker({
  selection,
  onChange,
  stats,
  questionCounts = DEFAULT_QUESTION_COUNTS,
}: QuestionPickerProps) {
  const { topics, media, history } = selection;
  const { t } = useTranslation('quizBuilder');
  const candidates = filterQuestions(
    questionSummaryCatalog.listAll(),
    { ...DEFAULT_SELECTION, media, history },
    stats ?? {},
  );
  return (
    <>
      <Section
        title={t('topics')}
        accessory={
          <Pill
            label={t('allTopics')}
            isSelected={topics.length === 0}
            onPress={() => onChange({ ...selection, topics: [] })}
          />
        }
      >
        <TopicFields
          selectedTopics={topics}
          candidates={candidates}
          onToggle={topic => onChange({ ...selection, topics: toggleTopic(topics, topic) })}
        />
      </Section>
      <Section title={t('media')}>
        <Segments
          label={t('media')}
          options={MEDIA_FILTERS.map(value => ({ value, label: t(`media.${value}`) }))}
          value={media}
          onChange={value => onChange({ ...selection, media: value })}
        />
        {stats && (
          <Segments
            label={t('history')}
            options={HISTORY_FILTERS.map(value => ({ value, label: t(`history.${value}`) }))}
            value={history}
            onChange={value => onChange({ ...selection, history: value })}
          />
        )}
      </Section>
      <Section title={t('length')}>
        <Segments
          label={t('length')}
          options={questionCounts.map(value => ({ value, label: String(value) }))}
          value={selection.questionCount}
          onChange={questionCount => onChange({ ...selection, questionCount })}
        />
      </Section>
    </>
  );
}
