import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { FigureRow } from '../../../components/common/FigureRow';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { scoreOral } from '../../../domain/oral/oralProgress';
import { MOCK_ORAL_MINUTES } from '../../../domain/oral/oralSession';
import { MOCK_ORAL_TOPICS } from '../../../domain/oral/selectOralCards';
import { TARGET_ACCURACY } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { listSessionCards } from '../../../store/oral/playOral';
import { OralCountdown } from '../shared/OralCountdown';

export function MockOralSection() {
  const { t } = useTranslation('oral');
  const navigation = useAppNavigation();
  const session = useActiveSelector(state => state.oral.sessions.mock);
  return (
    <Section title={t('mode.mock')}>
      <FigureRow
        surface="slate"
        figures={[
          { label: t('minutes'), value: String(MOCK_ORAL_MINUTES) },
          { label: t('cards'), value: String(MOCK_ORAL_TOPICS.length) },
          { label: t('target'), value: formatPercent(TARGET_ACCURACY) },
        ]}
      />
      <AppText variant="caption" color="muted">
        {t('mockRules')}
      </AppText>
      {session && (
        <ListGroup>
          <ListRow
            leading={<Badge icon={session.isFinished ? 'clipboard-text-outline' : 'play'} />}
            title={t(session.isFinished ? 'lastReport' : 'inProgress')}
            subtitle={t('score', { ...scoreOral(session, listSessionCards(session)) })}
            trailing={session.isFinished ? undefined : <OralCountdown session={session} />}
            onPress={() => navigation.navigate('OralSession', { kind: 'mock' })}
          />
        </ListGroup>
      )}
    </Section>
  );
}
