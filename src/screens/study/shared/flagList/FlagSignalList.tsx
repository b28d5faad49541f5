import { flagCatalog } from '../../../../catalog/flags';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ScreenList } from '../../../../components/common/ScreenList';
import { Section } from '../../../../components/common/Section';
import { groupItems } from '../../../../domain/arrays';
import { useTranslation } from '../../../../i18n/useTranslation';
import { FlagEntryRow } from '../FlagEntryRow';

export function FlagSignalList() {
  const { t } = useTranslation('flags');
  const signals = flagCatalog.listAll().filter(entry => entry.kind === 'signal');
  return (
    <ScreenList
      testID="tile-list"
      data={[...groupItems(signals, signal => signal.topic)]}
      keyExtractor={([topic]) => topic}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      renderItem={({ item: [topic, topicSignals] }) => (
        <Section title={t(`topic.${topic}`)}>
          <ListGroup>
            {topicSignals.map(signal => (
              <FlagEntryRow key={signal.id} entry={signal} />
            ))}
          </ListGroup>
        </Section>
      )}
    />
  );
}
