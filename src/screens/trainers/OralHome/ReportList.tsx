import { useState } from 'react';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { scoreOral } from '../../../domain/oral/oralProgress';
import { isMockMode, type OralReport } from '../../../domain/oral/oralSession';
import { computeAccuracy } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { listSessionCards } from '../../../store/oral/playOral';

const COLLAPSED_ROW_COUNT = 3;

function ReportRow({ report }: { report: OralReport }) {
  const { id: reportId, mode, finishedAtMs } = report;
  const { t } = useTranslation('oral');
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const score = scoreOral(report, listSessionCards(report));
  const scoreText = t('score', { ...score });
  return (
    <ListRow
      leading={
        <Badge icon={isMockMode(mode) ? 'clipboard-clock-outline' : 'clipboard-text-outline'} />
      }
      title={t(`mode.${mode}`)}
      subtitle={
        finishedAtMs === null
          ? scoreText
          : `${formatDate(finishedAtMs, 'dayMonth', language)} · ${scoreText}`
      }
      trailing={<Pill label={formatPercent(computeAccuracy(score))} />}
      onPress={() => navigation.navigate('OralSession', { reportId })}
    />
  );
}

export function ReportList() {
  const { t } = useTranslation('oral');
  const reports = useActiveSelector(state => state.oral.reports);
  const [isExpanded, setIsExpanded] = useState(false);
  if (reports.length === 0) return null;
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('reports')}>
      <ListGroup>
        {shownReports.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
        {shownReports.length < reports.length && (
          <ListRow title={t('earlierReports')} onPress={() => setIsExpanded(true)} />
        )}
      </ListGroup>
    </Section>
  );
}
