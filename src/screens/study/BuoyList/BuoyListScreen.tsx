import { useState } from 'react';
import { buoyCatalog } from '../../../catalog/buoys';
import { BuoyControls, type BuoyView } from '../../../components/buoys/BuoyControls';
import { useColumnCount } from '../../../components/common/Grid';
import { Screen } from '../../../components/common/Screen';
import { listSystemBuoys } from '../../../domain/buoys/buoy';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { TileList } from '../shared/TileList';
import { useBuoyageSystem } from '../shared/useBuoyageSystem';
import { BuoyTile } from './BuoyTile';

export function BuoyListScreen() {
  const { t } = useTranslation('buoys');
  const startQuiz = useStartQuiz();
  const [system, setSystem] = useBuoyageSystem();
  const [view, setView] = useState<BuoyView>('day');
  // The marks come in twos and fours, so a tablet gets four columns instead of three.
  const columnCount = Math.max(useColumnCount(), 2);
  return (
    <Screen
      title={t('title')}
      subtitle={t(`systemArea.${system}`)}
      actions={
        <QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'buoyage' })} />
      }
    >
      <BuoyControls system={system} view={view} onChangeSystem={setSystem} onChangeView={setView} />
      <TileList
        items={listSystemBuoys(buoyCatalog.listAll(), system)}
        columnCount={columnCount}
        getSectionTitle={buoy => t(`group.${buoy.group}`)}
        // The mark to leave to port is on the left, as it is seen from seaward.
        hasFixedSide={({ group }) => group === 'lateral' || group === 'preferredChannel'}
        renderTile={buoy => <BuoyTile key={buoy.id} buoy={buoy} view={view} />}
      />
    </Screen>
  );
}
