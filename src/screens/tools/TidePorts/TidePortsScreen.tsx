import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { portCatalog } from '../../../catalog/ports';
import { ListGroup } from '../../../components/common/ListGroup';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { Section } from '../../../components/common/Section';
import { ChoiceRow } from '../../../components/modals/ChoiceRow';
import { PORT_REGIONS, type Port, type PortRegion } from '../../../domain/tides/port';
import { searchPorts } from '../../../domain/tides/searchPorts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useAppSelector } from '../../../hooks/useStore';
import { PortRow } from '../../shared/PortRow';
import { PortSections } from '../../shared/PortSections';
import { NearestPorts } from './NearestPorts';

function FavouritePorts({ onSelect }: { onSelect(port: Port): void }) {
  const { t } = useTranslation('tides');
  const ports = useAppSelector(state => state.favouritePorts).flatMap(
    id => portCatalog.findById(id) ?? [],
  );
  if (ports.length === 0) return null;
  return (
    <Section title={t('favourites')}>
      <ListGroup>
        {ports.map(port => (
          <PortRow key={port.id} port={port} isTideSourceShown onSelect={onSelect} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function TidePortsScreen() {
  const { t } = useTranslation(['tides', 'ports', 'tools']);
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [region, setRegion] = useState<PortRegion | 'all'>('all');
  const scrollRef = useScrollReset(query);
  // A search covers every region.
  const isSearching = query.trim() !== '';
  const ports = isSearching
    ? searchPorts(portCatalog.listAll(), query)
    : portCatalog.listAll().filter(port => region === 'all' || port.region === region);
  const openPort = (port: Port) => navigation.navigate('Tide', { portId: port.id });

  return (
    <Screen
      scrollRef={scrollRef}
      title={t('tools:tool.TidePorts')}
      subtitle={t('portCount', { count: ports.length })}
      headerContent={
        <SearchField label={t('ports:search')} value={query} onChangeText={setQuery} />
      }
    >
      {!isSearching && (
        <ListGroup>
          <ChoiceRow
            icon="earth"
            title={t('region')}
            options={[
              { value: 'all', label: t('allRegions') },
              ...PORT_REGIONS.map(value => ({ value, label: t(`ports:region.${value}`) })),
            ]}
            value={region}
            onChange={setRegion}
          />
        </ListGroup>
      )}
      {!isSearching && region === 'all' && (
        <>
          <FavouritePorts onSelect={openPort} />
          <NearestPorts onSelect={openPort} />
        </>
      )}
      <PortSections ports={ports} isTideSourceShown onSelect={openPort} />
    </Screen>
  );
}
