import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { buoyCatalog } from '../../../catalog/buoys';
import { BuoyControls, type BuoyView } from '../../../components/buoys/BuoyControls';
import { getItemAt } from '../../../domain/arrays';
import { getEquivalentBuoy, type BuoyageSystem } from '../../../domain/buoys/buoy';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { MatchedExcerpt } from '../../shared/MatchedExcerpt';
import { BuoyDetailView } from '../shared/buoyDetail/BuoyDetailView';
import { useBuoyageSystem } from '../shared/useBuoyageSystem';

type BuoyDetailScreenProps = StaticScreenProps<{
  buoyId: string;
  view?: BuoyView;
  match?: SearchMatch;
}>;

export function BuoyDetailScreen({ route: { params } }: BuoyDetailScreenProps) {
  const [selectedId, setSelectedId] = useState(params.buoyId);
  const selectedBuoy = buoyCatalog.getById(selectedId);
  const [preferredSystem, setPreferredSystem] = useBuoyageSystem();
  // A bookmark or a search can open a mark of the other region.
  const [system, setSystem] = useState(
    selectedBuoy.systems.includes(preferredSystem)
      ? preferredSystem
      : getItemAt(selectedBuoy.systems, 0),
  );
  const [view, setView] = useState(params.view ?? 'day');
  const buoy = getEquivalentBuoy(buoyCatalog.listAll(), selectedBuoy, system);

  function selectSystem(nextSystem: BuoyageSystem) {
    setSystem(nextSystem);
    setPreferredSystem(nextSystem);
  }

  return (
    <BuoyDetailView buoy={buoy} system={system} view={view} onSelect={setSelectedId}>
      {buoy.id === params.buoyId && <MatchedExcerpt match={params.match} />}
      <BuoyControls
        system={system}
        view={view}
        onChangeSystem={selectSystem}
        onChangeView={setView}
      />
    </BuoyDetailView>
  );
}
