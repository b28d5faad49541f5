import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { examFormatCatalog } from '../../../catalog/questions';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Pill } from '../../../components/common/Pill';
import { ReadingRow } from '../../../components/common/ReadingRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { CATEGORIES } from '../../../domain/category';
import { countExamQuestions } from '../../../domain/quiz/examFormat';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectOpenExam } from '../../../store/quiz/quizSelectors';
import { startQuiz } from '../../../store/quiz/startQuiz';

export function ExamIntroScreen({ route }: StaticScreenProps<{ formatId: string }>) {
  const { formatId } = route.params;
  const { t } = useTranslation(['quiz', 'units']);
  const { getText } = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openExamId = useAppSelector(state => selectOpenExam(state, formatId)?.id);
  const format = examFormatCatalog.getById(formatId);

  function openExam() {
    const quizId = openExamId ?? dispatch(startQuiz({ mode: 'exam', formatId }));
    navigation.replace('Question', { quizId });
  }

  return (
    <Screen
      title={getText(format, 'name')}
      subtitle={t('notOfficial')}
      headerContent={
        <FigureRow
          surface="headerPanel"
          figures={[
            { label: t('questions'), value: String(countExamQuestions(format)) },
            { label: t('time'), value: String(format.durationMinutes), unit: t('units:min') },
            { label: t('passMark'), value: `${format.passPercent}%` },
          ]}
        />
      }
      footer={<Button label={t(openExamId ? 'resumeExam' : 'startExam')} onPress={openExam} />}
    >
      <AppText>{getText(format, 'description')}</AppText>
      <Notice icon="timer-outline" title={t('clockTitle')} message={t('clockMessage')} />
      {format.sections.map(section => (
        <Section
          key={section.id}
          title={getText(section, 'name')}
          accessory={
            section.passPercent !== undefined && (
              <Pill label={t('passPercent', { percent: section.passPercent })} />
            )
          }
        >
          <ListGroup>
            {CATEGORIES.filter(category => category in section.questionCounts).map(category => (
              <ReadingRow
                key={category}
                label={t(`category.${category}`)}
                value={String(section.questionCounts[category])}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
