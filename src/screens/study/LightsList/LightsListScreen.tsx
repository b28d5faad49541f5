import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vesselCatalog } from '../../../catalog/vessels';
import { ListGroup } from '../../../components/common/ListGroup';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { Section } from '../../../components/common/Section';
import { ListDetailLayout, useHasDetailPane } from '../../../components/frame/ListDetailLayout';
import { getItemAt } from '../../../domain/arrays';
import { searchVessels } from '../../../domain/lights/searchVessels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { VesselRow } from '../../shared/VesselRow';
import { VesselLightsView } from '../shared/vesselLights/VesselLightsView';

/** In screen heights. Each row holds a whole scene, so few are kept mounted. */
const LIST_WINDOW_SIZE = 5;

export function LightsListScreen() {
  const { t } = useTranslation('lights');
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const hasDetailPane = useHasDetailPane();
  const [selectedId, setSelectedId] = useState(() => getItemAt(vesselCatalog.listAll(), 0).id);
  const vessels = searchVessels(vesselCatalog.listAll(), query);

  return (
    <ListDetailLayout detail={<VesselLightsView vesselId={selectedId} />}>
      <Screen
        title={t('title')}
        subtitle={t('vesselCount', { count: vessels.length })}
        actions={<QuizMeButton onPress={() => navigation.navigate('LightsDrill')} />}
        headerContent={<SearchField label={t('search')} value={query} onChangeText={setQuery} />}
        isScrollable={false}
      >
        <ScreenList
          data={vessels}
          filterKey={query}
          windowSize={LIST_WINDOW_SIZE}
          renderItem={({ item, index }) => {
            const row = (
              <ListGroup>
                <VesselRow
                  vessel={item}
                  isSelected={hasDetailPane && item.id === selectedId}
                  onSelect={hasDetailPane ? setSelectedId : undefined}
                />
              </ListGroup>
            );
            const isFirstOfGroup = vessels[index - 1]?.group !== item.group;
            return isFirstOfGroup ? <Section title={t(`group.${item.group}`)}>{row}</Section> : row;
          }}
          ListEmptyComponent={NoMatches}
        />
      </Screen>
    </ListDetailLayout>
  );
}
