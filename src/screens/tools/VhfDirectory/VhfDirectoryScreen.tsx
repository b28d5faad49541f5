import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RoundButton } from '../../../components/common/RoundButton';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import type { StationFilter } from '../../../domain/vhf/searchStations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStore } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { RadioCallCards } from '../shared/RadioCallCards';
import { StandardChannels } from './StandardChannels';
import { StationList } from './StationList';

const SECTIONS = ['stations', 'channels', 'calls'] as const;

type SectionName = (typeof SECTIONS)[number];

interface SectionContentProps {
  section: SectionName;
  initialFilter: StationFilter;
}

/** Keeps the search while another section is shown. */
function SectionContent({ section, initialFilter }: SectionContentProps) {
  const { t } = useTranslation('vhf');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);

  if (section === 'stations') {
    return (
      <StationList
        query={query}
        filter={filter}
        onChangeQuery={setQuery}
        onChangeFilter={setFilter}
      />
    );
  }
  return (
    <ScrollView key={section} contentContainerStyle={[layout.contentWidth, styles.page]}>
      {section === 'channels' ? <StandardChannels /> : <RadioCallCards />}
      <AppText variant="caption" color="muted">
        {t('regulations')}
      </AppText>
    </ScrollView>
  );
}

export function VhfDirectoryScreen() {
  const { t } = useTranslation(['vhf', 'tools']);
  const [section, setSection] = useState<SectionName>('stations');
  const navigation = useAppNavigation();
  const store = useAppStore();
  const [additionCount, setAdditionCount] = useState(0);

  /** The search in force could hide the new station, so the list then shows the user's own. */
  function addStation() {
    const previousStations = store.getState().ownStations;
    navigation.navigate('VhfStationForm', {});
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (store.getState().ownStations === previousStations) return;
      setSection('stations');
      setAdditionCount(count => count + 1);
    });
  }

  return (
    <Screen
      title={t('tools:tool.VhfDirectory')}
      isScrollable={false}
      actions={<RoundButton variant="header" icon="plus" label={t('add')} onPress={addStation} />}
      headerContent={
        <Segments
          label={t('section')}
          options={SECTIONS.map(value => ({ value, label: t(`section.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      <SectionContent
        key={additionCount}
        section={section}
        initialFilter={additionCount > 0 ? 'own' : 'all'}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
