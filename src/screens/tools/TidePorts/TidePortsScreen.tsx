import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
import { groupItems } from '../../../domain/arrays';
import { PORT_REGIONS, type Port, type PortRegion } from '../../../domain/tides/port';
import { searchPorts } from '../../../domain/tides/searchPorts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useChosenPositionSelector } from '../../../hooks/usePosition';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { TidePortRow } from '../shared/tides/TidePortRow';
import { useMinuteMs } from '../shared/useMinuteMs';
import { NearestPorts } from './NearestPorts';

const ROW_HEIGHT = 84;
/** The least height above the list's first port. */
const LIST_TOPS = { withNearestPorts: 595, withoutPosition: 300 };

function useFirstViewRowCount(): number {
  const hasPosition = useChosenPositionSelector(({ position }) => position !== null);
  const listTop = hasPosition ? LIST_TOPS.withNearestPorts : LIST_TOPS.withoutPosition;
  return Math.max(1, Math.ceil((useWindowDimensions().height - listTop) / ROW_HEIGHT));
}

function FavouritePorts({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation('tides');
  const ports = useAppSelector(state => state.favouritePorts).flatMap(
    id => portCatalog.findById(id) ?? [],
  );
  if (ports.length === 0) return null;
  return (
    <Section title={t('favourites')}>
      {ports.map(port => (
        <TidePortRow key={port.id} port={port} nowMs={nowMs} />
      ))}
    </Section>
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
  const firstViewRowCount = useFirstViewRowCount();
  const [foundPorts, setFoundPorts] = useState<Port[] | null>(null);
  const [region, setRegion] = useState<PortRegion | 'all'>('all');
  const isSearching = foundPorts !== null;
  // A search covers every region.
  const matchingPorts =
    foundPorts ?? portCatalog.listAll().filter(port => region === 'all' || port.region === region);
  const ports = [...groupItems(matchingPorts, port => port.region).values()].flat();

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
      {!isSearching && region === 'all' && (
        <>
          <FavouritePorts nowMs={nowMs} />
          <NearestPorts nowMs={nowMs} />
        </>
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
        data={ports}
        filterKey={ports.map(port => port.id).join()}
        initialNumToRender={firstViewRowCount}
        maxToRenderPerBatch={1}
        windowSize={3}
        ListHeaderComponent={ports.length > 0 ? header : null}
        ListEmptyComponent={NoMatches}
        renderItem={({ item: port, index }) => (
          <View style={layout.tightColumn}>
            {port.region !== ports[index - 1]?.region && (
              <Section title={t(`ports:region.${port.region}`)} />
            )}
            <TidePortRow port={port} nowMs={nowMs} />
          </View>
        )}
      />
    </Screen>
  );
}
