import { oralSummaryCatalog } from '../../../catalog/orals';
import { Grid } from '../../../components/common/Grid';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Section } from '../../../components/common/Section';
import { ORAL_TOPICS, type OralTopic } from '../../../domain/oral/oralSession';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useTranslation } from '../../../i18n/useTranslation';
import { CATEGORY_ICONS } from '../../shared/categoryIcons';

const TOPIC_ICONS: Record<OralTopic, IconName> = {
  lights: CATEGORY_ICONS.lights,
  shapes: 'shape-outline',
  encounters: CATEGORY_ICONS.steering,
  sounds: CATEGORY_ICONS.sounds,
  buoyage: CATEGORY_ICONS.buoyage,
  rules: CATEGORY_ICONS.general,
  watch: 'binoculars',
  planning: 'map-marker-path',
  pilotage: 'ferry',
  ecdis: 'monitor',
  radar: 'radar',
  compass: CATEGORY_ICONS.navigation,
  weather: 'weather-windy',
  distress: 'radio-handheld',
  emergencies: CATEGORY_ICONS.distress,
};

export function TopicList({ onOpen }: { onOpen(topic: OralTopic): void }) {
  const { t } = useTranslation('oral');
  const latestByCardId = useActiveSelector(state => state.trainerStats.oral?.latestByItemId);
  return (
    <Section title={t('byTopic')}>
      <Grid columnCount={3}>
        {ORAL_TOPICS.map(topic => {
          const cards = oralSummaryCatalog.listAll().filter(card => card.topic === topic);
          const seenCount = cards.filter(card => latestByCardId?.[card.id]).length;
          return (
            <IconTile
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(`mode.${topic}`)}
              subtitle={t('seenCount', { seenCount, totalCount: cards.length })}
              onPress={() => onOpen(topic)}
            />
          );
        })}
      </Grid>
    </Section>
  );
}
