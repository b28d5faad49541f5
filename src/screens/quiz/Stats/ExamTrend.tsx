import { useState } from 'react';
import { examFormatCatalog } from '../../../catalog/questions';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FigureRow } from '../../../components/common/FigureRow';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { getItemAt } from '../../../domain/arrays';
import type { QuizSession } from '../../../domain/progress/quizSession';
import { hasSectionMarks } from '../../../domain/quiz/examFormat';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectExamSessions, selectQuizSessions } from '../../../store/progress/progressSelectors';
import { ExamConditions } from '../shared/ExamConditions';
import { ExamTrendChart } from './ExamTrendChart';

const CHARTED_EXAM_COUNT = 12;

function ExamScores({ sessions, formatId }: { sessions: QuizSession[]; formatId: string }) {
  const { t } = useTranslation(['stats', 'common']);
  const format = examFormatCatalog.getById(formatId);
  const fractions = sessions.map(({ correctCount, totalCount }) => correctCount / totalCount);
  const passCount = sessions.filter(session => session.isPassed).length;
  const scores = fractions.slice(-CHARTED_EXAM_COUNT).map(formatPercent);
  return (
    <>
      <FigureRow
        figures={[
          { label: t('latestScore'), value: getItemAt(scores, scores.length - 1) },
          { label: t('bestScore'), value: formatPercent(Math.max(...fractions)) },
          { label: t('passCount'), value: `${passCount}/${sessions.length}` },
        ]}
      />
      <Card>
        <ExamTrendChart
          sessions={sessions.slice(-CHARTED_EXAM_COUNT)}
          passFraction={hasSectionMarks(format) ? undefined : format.passPercent / 100}
          description={t('trendDescription', { scores: scores.join(t('common:listSeparator')) })}
        />
        <AppText variant="caption" color="muted">
          {t(hasSectionMarks(format) ? 'sectionTrendLegend' : 'trendLegend')}
        </AppText>
      </Card>
      <ExamConditions format={format} />
    </>
  );
}

export function ExamTrend() {
  const { t } = useTranslation('stats');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const allSessions = useActiveSelector(selectQuizSessions);
  const formats = examFormatCatalog
    .listAll()
    .filter(
      ({ id, successorId }) =>
        !successorId ||
        allSessions.some(({ config }) => config.mode === 'exam' && config.formatId === id),
    );
  const [formatId, setFormatId] = useState(getItemAt(formats, 0).id);
  const sessions = useActiveSelector(state => selectExamSessions(state, formatId));
  return (
    <Section title={t('trend')}>
      <Segments
        label={t('trend')}
        options={formats.map(format => ({ value: format.id, label: getText(format, 'name') }))}
        value={formatId}
        onChange={setFormatId}
      />
      {sessions.length > 0 ? (
        <ExamScores sessions={sessions} formatId={formatId} />
      ) : (
        <Card>
          <AppText color="muted" isCentered>
            {t('noExams')}
          </AppText>
          <Button
            variant="outline"
            label={t('sitExam')}
            onPress={() => navigation.navigate('ExamIntro', { formatId })}
          />
        </Card>
      )}
    </Section>
  );
}
