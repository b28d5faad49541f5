import { useState } from 'react';
import { buoyCatalog } from '../../../catalog/buoys';
import { BuoyControls, type BuoyView } from '../../../components/buoys/BuoyControls';
import { useColumnCount } from '../../../components/common/Grid';
import { Screen } from '../../../components/common/Screen';
import { ListDetailLayout, useHasDetailPane } from '../../../components/frame/ListDetailLayout';
import { getItemAt } from '../../../domain/arrays';
import { getEquivalentBuoy, listSystemBuoys } from '../../../domain/buoys/buoy';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { BuoyDetailView } from '../shared/buoyDetail/BuoyDetailView';
import { TileList } from '../shared/TileList';
import { useBuoyageSystem } from '../shared/useBuoyageSystem';
import { BuoyTile } from './BuoyTile';

export function BuoyListScreen() {
  const { t } = useTranslation('buoys');
  const startQuiz = useStartQuiz();
  const [system, setSystem] = useBuoyageSystem();
  const [view, setView] = useState<BuoyView>('day');
  const buoys = listSystemBuoys(buoyCatalog.listAll(), system);
  const [selectedBuoy, setSelectedBuoy] = useState(getItemAt(buoys, 0));
  const buoy = getEquivalentBuoy(buoyCatalog.listAll(), selectedBuoy, system);
  const selectBuoy = (buoyId: string) => setSelectedBuoy(buoyCatalog.getById(buoyId));
  // The marks come in twos and fours, so a phone in landscape gets four columns instead of three.
  const wideColumnCount = Math.max(useColumnCount(), 2);
  const columnCount = useHasDetailPane() ? 2 : wideColumnCount;
  return (
    <ListDetailLayout
      selectedId={buoy.id}
      onSelect={selectBuoy}
      renderDetail={() => (
        <BuoyDetailView buoy={buoy} system={system} view={view} onSelect={selectBuoy} />
      )}
    >
      <Screen
        title={t('title')}
        subtitle={t(`systemArea.${system}`)}
        actions={
          <QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'buoyage' })} />
        }
      >
        <BuoyControls
          system={system}
          view={view}
          onChangeSystem={setSystem}
          onChangeView={setView}
        />
        <TileList
          items={buoys}
          columnCount={columnCount}
          getSectionTitle={({ group }) => t(`group.${group}`)}
          // The mark to leave to port is on the left, as it is seen from seaward.
          hasFixedSide={({ group }) => group === 'lateral' || group === 'preferredChannel'}
          renderTile={item => <BuoyTile key={item.id} buoy={item} view={view} />}
        />
      </Screen>
    </ListDetailLayout>
  );
}
