import { Badge } from '../../../../components/common/Badge';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import { Segments } from '../../../../components/common/Segments';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useTranslation } from '../../../../i18n/useTranslation';
import { QuestionPicker } from '../../../shared/questionPicker/QuestionPicker';
import { SavedSetList } from './SavedSetList';
import { drawQuestionSet, type QuestionSetProps } from './useQuestionSet';

const QUESTION_COUNTS = [5, 10, 15, 20, 30];
const DURATIONS_S = [15, 20, 30, 45, 60];

export function HostFields({ set, onChange }: QuestionSetProps) {
  const { t } = useTranslation('challenge');
  const navigation = useAppNavigation();
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Badge icon="history" />}
          title={t('pastClasses')}
          subtitle={t('pastClassesHint')}
          onPress={() => navigation.navigate('PastClasses')}
        />
      </ListGroup>
      <SavedSetList set={set} onChange={onChange} />
      <QuestionPicker
        selection={set.selection}
        questionCounts={QUESTION_COUNTS}
        onChange={selection => onChange(drawQuestionSet({ ...set, selection }))}
      />
      <Section title={t('secondsPerQuestion')}>
        <Segments
          label={t('secondsPerQuestion')}
          options={DURATIONS_S.map(value => ({ value, label: String(value) }))}
          value={set.secondsPerQuestion}
          onChange={secondsPerQuestion => onChange({ ...set, secondsPerQuestion })}
        />
      </Section>
    </>
  );
}
