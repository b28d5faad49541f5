import { Keyboard } from 'react-native';
import { portCatalog } from '../../../catalog/ports';
import { vhfCatalog } from '../../../catalog/vhf';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { createTextMatcher } from '../../../domain/text/findTextMatches';
import {
  listStations,
  sortStationsByDistance,
  type Station,
} from '../../../domain/vhf/listStations';
import { searchStations, type StationFilter } from '../../../domain/vhf/searchStations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SearchList } from '../../shared/SearchList/SearchList';
import { useCoarseChosenPosition } from '../shared/useCoarsePosition';
import { RegionFilter } from './RegionFilter';
import { StationCard } from './StationCard';
import { StationDetails } from './StationDetails';

const ROW_HEIGHT = 120;

interface StationListProps {
  query: string;
  filter: StationFilter;
  onChangeQuery(query: string): void;
  onChangeFilter(filter: StationFilter): void;
}

/** Returns the listed and the user's stations, nearest first if there is a position. */
function useStations(): Station[] {
  const ownStations = useAppSelector(state => state.ownStations);
  const position = useCoarseChosenPosition();
  const stations = listStations(vhfCatalog.listAll(), ownStations, portCatalog.listAll());
  return position ? sortStationsByDistance(stations, position) : stations;
}

function NoStations({ query, filter, onChangeFilter }: Omit<StationListProps, 'onChangeQuery'>) {
  const { t } = useTranslation('vhf');
  const navigation = useAppNavigation();
  return (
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
  );
}

export function StationList({ query, filter, onChangeQuery, onChangeFilter }: StationListProps) {
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  const sheet = useSheetItem<Station>();
  const allStations = useStations();
  const stations = searchStations(allStations, query, filter);
  const findMatches = createTextMatcher(query);
  const hasOwnFilter = filter === 'own' || allStations.some(station => station.ownStation);

  function openStation(station: Station) {
    Keyboard.dismiss();
    sheet.open(station);
  }

  function editStation() {
    sheet.close();
    navigation.navigate('VhfStationForm', { stationId: sheet.item?.id });
  }

  return (
    <>
      <SearchList
        label={t('search')}
        query={query}
        onQueryChange={onChangeQuery}
        summary={t('stationCount', { count: stations.length })}
        results={stations}
        getResultId={station => station.id}
        rowHeight={ROW_HEIGHT}
        renderRow={station => (
          <StationCard station={station} findMatches={findMatches} onOpen={openStation} />
        )}
        header={
          <RegionFilter filter={filter} hasOwnFilter={hasOwnFilter} onChange={onChangeFilter} />
        }
        emptyState={<NoStations query={query} filter={filter} onChangeFilter={onChangeFilter} />}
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
