import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { vhfCatalog } from '../../../catalog/vhf';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Pill } from '../../../components/common/Pill';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { searchVhfEntries } from '../../../domain/vhf/searchVhfEntries';
import { VHF_REGIONS, type VhfEntry, type VhfRegion } from '../../../domain/vhf/vhfEntry';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { StationCard } from './StationCard';
import { StationDetails } from './StationDetails';

const REGION_FILTERS = ['all', ...VHF_REGIONS] as const;

export function StationList() {
  const { t } = useTranslation('vhf');
  const { getText } = useLanguage();
  const [query, setQuery] = useState('');
  const [region, setRegion] = useState<VhfRegion | 'all'>('all');
  const sheet = useSheetItem<VhfEntry>();
  const entries = searchVhfEntries(vhfCatalog.listAll(), query, region);

  function openEntry(entry: VhfEntry) {
    Keyboard.dismiss();
    sheet.open(entry);
  }

  const header = (
    <View style={layout.column}>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <View style={layout.wrappedRow}>
        {REGION_FILTERS.map(filter => (
          <Pill
            key={filter}
            label={t(`region.${filter}`)}
            isSelected={filter === region}
            onPress={() => setRegion(filter)}
          />
        ))}
      </View>
      {entries.length > 0 && (
        <AppText variant="caption" color="muted">
          {`${t('stationCount', { count: entries.length })}. ${t('caution')}`}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        data={entries}
        renderItem={({ item }) => (
          <StationCard entry={item} query={query} onPress={() => openEntry(item)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="radio-handheld" title={t('noMatches')} message={t('noMatchesHint')}>
            {region !== 'all' && (
              <Button label={t('searchAllRegions')} onPress={() => setRegion('all')} />
            )}
          </EmptyState>
        }
      />
      {sheet.item && (
        <BottomSheet
          isVisible={sheet.isVisible}
          title={getText(sheet.item, 'portName')}
          onClose={sheet.close}
        >
          <StationDetails entry={sheet.item} />
        </BottomSheet>
      )}
    </>
  );
}
