import { useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { portCatalog } from '../../../catalog/ports';
import { vhfCatalog } from '../../../catalog/vhf';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { Pill } from '../../../components/common/Pill';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import {
  listStations,
  sortStationsByDistance,
  type Station,
} from '../../../domain/vhf/listStations';
import { searchStations, type StationFilter } from '../../../domain/vhf/searchStations';
import { VHF_REGIONS } from '../../../domain/vhf/vhfEntry';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useChosenPosition } from '../../../hooks/usePosition';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useCoarsePosition } from '../shared/useCoarsePosition';
import { StationCard } from './StationCard';
import { StationDetails } from './StationDetails';

interface StationListProps {
  query: string;
  filter: StationFilter;
  onChangeQuery(query: string): void;
  onChangeFilter(filter: StationFilter): void;
}

/** Returns the listed and the user's stations, nearest first if there is a position. */
function useStations(): Station[] {
  const ownStations = useAppSelector(state => state.ownStations);
  const position = useCoarsePosition(useChosenPosition().position);
  return useMemo(() => {
    const stations = listStations(vhfCatalog.listAll(), ownStations, portCatalog.listAll());
    return position ? sortStationsByDistance(stations, position) : stations;
  }, [ownStations, position]);
}

export function StationList({ query, filter, onChangeQuery, onChangeFilter }: StationListProps) {
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const sheet = useSheetItem<Station>();
  const allStations = useStations();
  const stations = useMemo(
    () => searchStations(allStations, query, filter),
    [allStations, query, filter],
  );
  const hasOwnFilter = filter === 'own' || allStations.some(station => station.ownStation);
  const filters: StationFilter[] = hasOwnFilter
    ? ['all', ...VHF_REGIONS, 'own']
    : ['all', ...VHF_REGIONS];

  function openStation(station: Station) {
    Keyboard.dismiss();
    sheet.open(station);
  }

  function editStation() {
    sheet.close();
    navigation.navigate('VhfStationForm', { stationId: sheet.item?.id });
  }

  const header = (
    <View style={layout.column}>
      <SearchField label={t('search')} value={query} onChangeText={onChangeQuery} />
      <View style={layout.wrappedRow}>
        {filters.map(option => (
          <Pill
            key={option}
            label={t(`region.${option}`)}
            isSelected={option === filter}
            onPress={() => onChangeFilter(option)}
          />
        ))}
      </View>
      {stations.length > 0 && (
        <AppText variant="caption" color="muted">
          {`${t('stationCount', { count: stations.length })}. ${t('caution')}`}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        data={stations}
        filterKey={query + filter}
        renderItem={({ item }) => (
          <StationCard station={item} query={query} onPress={() => openStation(item)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="radio-handheld"
            title={t('noMatches')}
            message={t(filter === 'all' ? 'noMatchesHint' : 'noMatchesInRegion')}
          >
            {filter === 'all' ? (
              <Button
                icon="plus"
                label={t('addMissing')}
                onPress={() => navigation.navigate('VhfStationForm', { initialName: query })}
              />
            ) : (
              <Button label={t('searchAllRegions')} onPress={() => onChangeFilter('all')} />
            )}
          </EmptyState>
        }
      />
      {sheet.item && (
        <BottomSheet
          isVisible={sheet.isVisible}
          title={getText(sheet.item, 'portName')}
          actions={<IconButton icon="pencil-outline" label={t('edit')} onPress={editStation} />}
          onClose={sheet.close}
        >
          <StationDetails station={sheet.item} />
        </BottomSheet>
      )}
    </>
  );
}
