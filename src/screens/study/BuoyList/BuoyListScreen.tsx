import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buoyCatalog } from '../../../catalog/buoys';
import { BuoyControls, type BuoyView } from '../../../components/buoys/BuoyControls';
import { Grid } from '../../../components/common/Grid';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { groupItems } from '../../../domain/arrays';
import { listSystemBuoys, type BuoyageSystem } from '../../../domain/buoys/buoy';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { BuoyTile } from './BuoyTile';

export function BuoyListScreen() {
  const { t } = useTranslation('buoys');
  const startQuiz = useStartQuiz();
  const [system, setSystem] = useState<BuoyageSystem>('A');
  const [view, setView] = useState<BuoyView>('day');
  const groups = groupItems(listSystemBuoys(buoyCatalog.listAll(), system), buoy => buoy.group);
  return (
    <Screen
      title={t('title')}
      subtitle={t(`systemArea.${system}`)}
      actions={
        <QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'buoyage' })} />
      }
    >
      <BuoyControls system={system} view={view} onChangeSystem={setSystem} onChangeView={setView} />
      {[...groups].map(([group, buoys]) => (
        <Section key={group} title={t(`group.${group}`)}>
          <Grid>
            {buoys.map(buoy => (
              <BuoyTile key={buoy.id} buoy={buoy} system={system} view={view} />
            ))}
          </Grid>
        </Section>
      ))}
    </Screen>
  );
}
