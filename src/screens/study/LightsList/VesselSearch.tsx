import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { vesselCatalog } from '../../../catalog/vessels';
import { AppText } from '../../../components/common/AppText';
import { ListGroup } from '../../../components/common/ListGroup';
import { NoMatches } from '../../../components/common/NoMatches';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { Section } from '../../../components/common/Section';
import { createVesselSearch } from '../../../domain/lights/createVesselSearch';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { VesselRow, type VesselRowProps } from '../../shared/VesselRow';

/** A row's height with its share of the header, the search field and the titles. */
const WINDOW_HEIGHT_PER_ROW = 130;
/** In screen heights. */
const LIST_WINDOW_SIZE = 3;

const VesselItem = memo(function VesselItem({
  hasGroupTitle,
  ...rowProps
}: VesselRowProps & { hasGroupTitle: boolean }) {
  const { t } = useTranslation('lights');
  const row = (
    <ListGroup>
      <VesselRow {...rowProps} />
    </ListGroup>
  );
  return hasGroupTitle ? <Section title={t(`group.${rowProps.vessel.group}`)}>{row}</Section> : row;
});

interface VesselSearchProps {
  selectedId?: string;
  /** Replaces navigation to the vessel's screen. */
  onSelect?(vesselId: string): void;
}

export function VesselSearch({ selectedId, onSelect }: VesselSearchProps) {
  const { t } = useTranslation('lights');
  const [query, setQuery] = useState('');
  const visibleRowCount = Math.ceil(useWindowDimensions().height / WINDOW_HEIGHT_PER_ROW);
  const [searchVessels] = useState(() => createVesselSearch(vesselCatalog.listAll()));
  const vessels = searchVessels(query);
  return (
    <>
      <View style={[layout.contentWidth, styles.search]}>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        <AppText variant="label" weight="regular" color="muted" isCompact>
          {t('vesselCount', { count: vessels.length })}
        </AppText>
      </View>
      <ScreenList
        data={vessels}
        filterKey={query}
        initialNumToRender={visibleRowCount}
        maxToRenderPerBatch={visibleRowCount}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item, index }) => (
          <VesselItem
            vessel={item}
            hasGroupTitle={vessels[index - 1]?.group !== item.group}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={NoMatches}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
