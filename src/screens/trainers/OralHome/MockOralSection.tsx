import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import { MOCK_ORALS } from '../../../domain/oral/mockOrals';
import { scoreOral } from '../../../domain/oral/oralProgress';
import { MOCK_MODES, type MockMode, type OralSession } from '../../../domain/oral/oralSession';
import { TARGET_ACCURACY } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { listSessionCards } from '../../../store/oral/playOral';
import { OralCountdown } from '../shared/OralCountdown';
import { TrainerSummary } from '../shared/TrainerSummary';

interface MockOralSectionProps {
  mode: MockMode;
  onModeChange(mode: MockMode): void;
  /** The open mock oral. Its length cannot be changed. */
  session?: OralSession;
}

export function MockOralSection({ mode, onModeChange, session }: MockOralSectionProps) {
  const { t } = useTranslation('oral');
  const navigation = useAppNavigation();
  const { durationMinutes, topics } = MOCK_ORALS[mode];
  return (
    <Section title={t('mode.mock')}>
      <TrainerSummary
        trainer="oral"
        figures={[
          { label: t('minutes'), value: String(durationMinutes) },
          { label: t('cards'), value: String(topics.length) },
          { label: t('target'), value: formatPercent(TARGET_ACCURACY) },
        ]}
      />
      {!session && (
        <Segments
          label={t('mode.mock')}
          options={MOCK_MODES.map(value => ({ value, label: t(`length.${value}`) }))}
          value={mode}
          onChange={onModeChange}
        />
      )}
      <AppText variant="caption" color="muted">
        {`${t(`scope.${mode}`)} ${t('mockRules')}`}
      </AppText>
      {session && (
        <ListGroup>
          <ListRow
            leading={<Badge icon="play" />}
            title={t('inProgress')}
            subtitle={t('score', { ...scoreOral(session, listSessionCards(session)) })}
            trailing={<OralCountdown session={session} />}
            onPress={() => navigation.navigate('OralSession', { kind: 'mock' })}
          />
        </ListGroup>
      )}
    </Section>
  );
}
