import { memo, useState } from 'react';
import { vesselCatalog } from '../../../catalog/vessels';
import { ListGroup } from '../../../components/common/ListGroup';
import { NoMatches } from '../../../components/common/NoMatches';
import { Section } from '../../../components/common/Section';
import { createVesselSearch } from '../../../domain/lights/createVesselSearch';
import { useTranslation } from '../../../i18n/useTranslation';
import { SearchList } from '../../shared/SearchList';
import { VesselRow, type VesselRowProps } from '../../shared/VesselRow';

/** With the gap and a share of the titles. */
const ROW_HEIGHT = 102;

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
  const [searchVessels] = useState(() => createVesselSearch(vesselCatalog.listAll()));
  const rows = searchVessels(query).map((vessel, index, vessels) => ({
    key: vessel.id,
    vessel,
    hasGroupTitle: vessels[index - 1]?.group !== vessel.group,
  }));
  return (
    <SearchList
      label={t('search')}
      query={query}
      onQueryChange={setQuery}
      results={rows}
      summary={t('vesselCount', { count: rows.length })}
      rowHeight={ROW_HEIGHT}
      renderItem={({ item: { vessel, hasGroupTitle } }) => (
        <VesselItem
          vessel={vessel}
          hasGroupTitle={hasGroupTitle}
          isSelected={vessel.id === selectedId}
          onSelect={onSelect}
        />
      )}
      ListEmptyComponent={NoMatches}
    />
  );
}
