import { useTranslation } from 'react-i18next';
import { flagCatalog } from '../../../catalog/flags';
import { ListGroup } from '../../../components/common/ListGroup';
import { Section } from '../../../components/common/Section';
import { groupItems } from '../../../domain/arrays';
import { FlagEntryRow } from '../shared/FlagEntryRow';

export function FlagSignalList() {
  const { t } = useTranslation('flags');
  const signals = flagCatalog.listAll().filter(entry => entry.kind === 'signal');
  return [...groupItems(signals, signal => signal.topic)].map(([topic, topicSignals]) => (
    <Section key={topic} title={t(`topic.${topic}`)}>
      <ListGroup>
        {topicSignals.map(signal => (
          <FlagEntryRow key={signal.id} entry={signal} />
        ))}
      </ListGroup>
    </Section>
  ));
}
