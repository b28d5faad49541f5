import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
import { PORT_REGIONS, type PortRegion } from '../../../domain/tides/port';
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

export function TidePortsScreen() {
  const { t } = useTranslation(['tides', 'ports', 'tools']);
  const navigation = useAppNavigation();
  const nowMs = useMinuteMs();
  const firstViewRowCount = useFirstViewRowCount();
  const [query, setQuery] = useState('');
  const [region, setRegion] = useState<PortRegion | 'all'>('all');
  // A search covers every region.
  const isSearching = query.trim() !== '';
  const matchingPorts = isSearching
    ? searchPorts(portCatalog.listAll(), query)
    : portCatalog.listAll().filter(port => region === 'all' || port.region === region);
  const ports = [...groupItems(matchingPorts, port => port.region).values()].flat();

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
      headerContent={
        <SearchField label={t('ports:search')} value={query} onChangeText={setQuery} />
      }
    >
      <ScreenList
        data={ports}
        filterKey={query}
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
