import { memo, useState } from 'react';
import { vesselCatalog } from '../../../catalog/vessels';
import { ListGroup } from '../../../components/common/ListGroup';
import { NoMatches } from '../../../components/common/NoMatches';
import { Section } from '../../../components/common/Section';
import { createVesselSearch } from '../../../domain/lights/createVesselSearch';
import type { Vessel } from '../../../domain/lights/vessel';
import { useTranslation } from '../../../i18n/useTranslation';
import { SearchList } from '../../shared/SearchList/SearchList';
import { VesselRow } from '../../shared/VesselRow';

/** With the gap and a share of the titles. */
const ROW_HEIGHT = 102;

const VesselItem = memo(function VesselItem({
  hasGroupTitle,
  vessel,
}: {
  vessel: Vessel;
  hasGroupTitle: boolean;
}) {
  const { t } = useTranslation('lights');
  const row = (
    <ListGroup>
      <VesselRow vessel={vessel} />
    </ListGroup>
  );
  return hasGroupTitle ? <Section title={t(`group.${vessel.group}`)}>{row}</Section> : row;
});

export function VesselSearch() {
  const { t } = useTranslation('lights');
  const [query, setQuery] = useState('');
  const [searchVessels] = useState(() => createVesselSearch(vesselCatalog.listAll()));
  const rows = searchVessels(query).map((vessel, index, vessels) => ({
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
      getResultId={({ vessel }) => vessel.id}
      rowHeight={ROW_HEIGHT}
      renderRow={({ vessel, hasGroupTitle }) => (
        // A reused image would show the previous vessel until the next one is decoded.
        <VesselItem key={vessel.id} vessel={vessel} hasGroupTitle={hasGroupTitle} />
      )}
      emptyState={<NoMatches />}
    />
  );
}
