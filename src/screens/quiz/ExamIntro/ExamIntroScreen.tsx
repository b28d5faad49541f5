import type { StaticScreenProps } from '@react-navigation/native';
import { examFormatCatalog } from '../../../catalog/questions';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { ReadingRow } from '../../../components/common/ReadingRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { CATEGORIES } from '../../../domain/category';
import {
  countExamQuestions,
  countSectionPassAnswers,
  countSectionQuestions,
  hasSectionMarks,
  type ExamFormat,
} from '../../../domain/quiz/examFormat';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useAppSelector } from '../../../hooks/useStore';
import { inflectSymbol } from '../../../i18n/formatMeasure';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectOpenExam } from '../../../store/quiz/quizSelectors';
import { CATEGORY_ICONS } from '../../shared/categoryIcons';
import { ExamConditions } from '../shared/ExamConditions';

function SectionMarks({ format }: { format: ExamFormat }) {
  const { t } = useTranslation(['quiz', 'result']);
  const { getText } = useLanguage();
  return (
    <Section title={t('sectionMarks')}>
      <ListGroup>
        {format.sections.map(section => (
          <ReadingRow
            key={section.id}
            label={getText(section, 'name')}
            value={t('result:score', {
              correctCount: countSectionPassAnswers(section),
              totalCount: countSectionQuestions(section),
            })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function CategoryCounts({ format }: { format: ExamFormat }) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  return format.sections.map(section => (
    <Section key={section.id} title={getText(section, 'name')}>
      <ListGroup>
        {CATEGORIES.filter(category => category in section.questionCounts).map(category => (
          <ListRow
            key={category}
            leading={<Badge icon={CATEGORY_ICONS[category]} size={32} />}
            title={t(`category.${category}`)}
            trailing={<AppText color="muted">{section.questionCounts[category]}</AppText>}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}

export function ExamIntroScreen({ route }: StaticScreenProps<{ formatId: string }>) {
  const formatId =
    examFormatCatalog.getById(route.params.formatId).successorId ?? route.params.formatId;
  const { t } = useTranslation(['quiz']);
  const { language, getText } = useLanguage();
  const startQuiz = useStartQuiz('replace');
  const navigation = useAppNavigation();
  const openExamId = useAppSelector(state => selectOpenExam(state, formatId)?.id);
  const format = examFormatCatalog.getById(formatId);

  function openExam() {
    // An open exam may have expired, and must then show its result instead of starting another.
    if (openExamId) navigation.replace('Question', { quizId: openExamId });
    else startQuiz({ mode: 'exam', formatId });
  }

  return (
    <Screen
      title={getText(format, 'name')}
      subtitle={t('notOfficial')}
      footer={<Button label={t(openExamId ? 'resumeExam' : 'startExam')} onPress={openExam} />}
    >
      <FigureRow
        figures={[
          { label: t('questions'), value: String(countExamQuestions(format)) },
          {
            label: t('time'),
            value: String(format.durationMinutes),
            unit: inflectSymbol(String(format.durationMinutes), 'minute', language),
          },
          hasSectionMarks(format)
            ? { label: t('sections'), value: String(format.sections.length) }
            : { label: t('passMark'), value: formatPercent(format.passPercent / 100) },
        ]}
      />
      <AppText>{getText(format, 'description')}</AppText>
      <Notice icon="timer-outline" title={t('clockTitle')} message={t('clockMessage')} />
      {hasSectionMarks(format) ? (
        <SectionMarks format={format} />
      ) : (
        <CategoryCounts format={format} />
      )}
      <ExamConditions format={format} />
    </Screen>
  );
}
