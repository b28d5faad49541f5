import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RoundButton } from '../../../components/common/RoundButton';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import type { StationFilter } from '../../../domain/vhf/searchStations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { RadioCallCards } from '../shared/RadioCallCards';
import { StandardChannels } from './StandardChannels';
import { StationList } from './StationList';

const SECTIONS = ['stations', 'channels', 'calls'] as const;

type SectionName = (typeof SECTIONS)[number];

export function VhfDirectoryScreen() {
  const { t } = useTranslation(['vhf', 'tools']);
  const [section, setSection] = useState<SectionName>('stations');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StationFilter>('all');
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);

  function openSection(nextSection: SectionName) {
    setSection(nextSection);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t('tools:tool.VhfDirectory')}
      isScrollable={section !== 'stations'}
      actions={
        <RoundButton
          variant="header"
          icon="plus"
          label={t('add')}
          onPress={() => navigation.navigate('VhfStationForm', {})}
        />
      }
      scrollRef={scrollRef}
      headerContent={
        <Segments
          label={t('section')}
          options={SECTIONS.map(value => ({ value, label: t(`section.${value}`) }))}
          value={section}
          onChange={openSection}
        />
      }
    >
      {section === 'stations' && (
        <StationList
          query={query}
          filter={filter}
          onChangeQuery={setQuery}
          onChangeFilter={setFilter}
        />
      )}
      {section === 'channels' && <StandardChannels />}
      {section === 'calls' && <RadioCallCards />}
      {section !== 'stations' && (
        <AppText variant="caption" color="muted">
          {t('regulations')}
        </AppText>
      )}
    </Screen>
  );
}
