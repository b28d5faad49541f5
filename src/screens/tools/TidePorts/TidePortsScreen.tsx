import { useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { portCatalog } from '../../../catalog/ports';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { NoMatches } from '../../../components/common/NoMatches';
import { RoundButton } from '../../../components/common/RoundButton';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { Section } from '../../../components/common/Section';
import { ChoiceRow } from '../../../components/modals/ChoiceRow';
import { PORT_REGIONS, type Port, type PortRegion } from '../../../domain/tides/port';
import { searchPorts } from '../../../domain/tides/searchPorts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { TidePortRow } from '../shared/tides/TidePortRow';
import { useMinuteMs } from '../shared/useMinuteMs';
import { NearestPortsHeading } from './NearestPortsHeading';
import { usePortEntries, type PortEntry } from './usePortEntries';

function EntryRow({ entry, nowMs }: { entry: PortEntry; nowMs: number }) {
  const { port, distanceNm, heading } = entry;
  if (!port) return <NearestPortsHeading />;
  return (
    <View style={layout.tightColumn}>
      {heading !== undefined && <Section title={heading} />}
      <TidePortRow port={port} distanceNm={distanceNm} nowMs={nowMs} />
    </View>
  );
}

/** Reports the matching ports, or null for a blank query. */
function PortSearchField({ onSearch }: { onSearch(ports: Port[] | null): void }) {
  const { t } = useTranslation('ports');
  const [query, setQuery] = useState('');

  function changeQuery(text: string) {
    setQuery(text);
    onSearch(text.trim() === '' ? null : searchPorts(portCatalog.listAll(), text));
  }

  return <SearchField label={t('search')} value={query} onChangeText={changeQuery} />;
}

export function TidePortsScreen() {
  const { t } = useTranslation(['tides', 'ports', 'tools']);
  const navigation = useAppNavigation();
  const nowMs = useMinuteMs();
  const [foundPorts, setFoundPorts] = useState<Port[] | null>(null);
  const [region, setRegion] = useState<PortRegion | 'all'>('all');
  const isSearching = foundPorts !== null;
  // A search covers every region.
  const ports =
    foundPorts ?? portCatalog.listAll().filter(port => region === 'all' || port.region === region);
  const entries = usePortEntries(ports, !isSearching && region === 'all');

  /** Most keystrokes find the same ports, and so render only the field. */
  function showFoundPorts(nextPorts: Port[] | null) {
    if (!shallowEqual(nextPorts, foundPorts)) setFoundPorts(nextPorts);
  }

  const header = (
    <View style={layout.column}>
      <AppText variant="caption" color="muted">
        {t('portCount', { count: ports.length })}
      </AppText>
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
    </View>
  );

  return (
    <Screen
      title={t('tools:tool.TidePorts')}
      isScrollable={false}
      actions={
        <RoundButton
          variant="header"
          icon="map-outline"
          label={t('map.open')}
          onPress={() => navigation.navigate('TidePortMap')}
        />
      }
      headerContent={<PortSearchField onSearch={showFoundPorts} />}
    >
      <ScreenList
        data={entries}
        filterKey={ports.map(port => port.id).join()}
        initialNumToRender={7}
        maxToRenderPerBatch={2}
        windowSize={3}
        ListHeaderComponent={ports.length > 0 ? header : null}
        ListEmptyComponent={NoMatches}
        renderItem={({ item }) => <EntryRow entry={item} nowMs={nowMs} />}
      />
    </Screen>
  );
}
