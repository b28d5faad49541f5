import { useState, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { RadioCallCards } from '../shared/RadioCallCards';
import { StandardChannels } from './StandardChannels';
import { StationList } from './StationList';

const SECTIONS = ['stations', 'channels', 'calls'] as const;

type SectionName = (typeof SECTIONS)[number];

export function VhfDirectoryScreen() {
  const { t } = useTranslation(['vhf', 'tools']);
  const [section, setSection] = useState<SectionName>('stations');
  const scrollRef = useRef<ScrollView>(null);

  function openSection(nextSection: SectionName) {
    setSection(nextSection);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t('tools:tool.VhfDirectory')}
      isScrollable={section !== 'stations'}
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
      {section === 'stations' && <StationList />}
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
