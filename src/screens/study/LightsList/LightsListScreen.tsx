import { useState } from 'react';
import { vesselCatalog } from '../../../catalog/vessels';
import { Screen } from '../../../components/common/Screen';
import { ListDetailLayout } from '../../../components/frame/ListDetailLayout';
import { getItemAt } from '../../../domain/arrays';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { VesselLightsView } from '../shared/vesselLights/VesselLightsView';
import { VesselSearch } from './VesselSearch';

export function LightsListScreen() {
  const { t } = useTranslation('lights');
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState(() => getItemAt(vesselCatalog.listAll(), 0).id);

  return (
    <ListDetailLayout
      selectedId={selectedId}
      onSelect={setSelectedId}
      renderDetail={() => <VesselLightsView vesselId={selectedId} />}
    >
      <Screen
        title={t('title')}
        actions={<QuizMeButton onPress={() => navigation.navigate('LightsDrill')} />}
        isScrollable={false}
      >
        <VesselSearch />
      </Screen>
    </ListDetailLayout>
  );
}
