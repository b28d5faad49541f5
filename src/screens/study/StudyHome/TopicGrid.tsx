import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/common/Grid';
import { PictureTile } from '../../../components/common/PictureTile';
import { TopicPicture } from '../../../components/topics/TopicPicture';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const TOPICS = [
  { topic: 'rules', routeName: 'RuleList' },
  { topic: 'lights', routeName: 'LightsList' },
  { topic: 'shapes', routeName: 'ShapeList' },
  { topic: 'sounds', routeName: 'SoundList' },
  { topic: 'buoys', routeName: 'BuoyList' },
  { topic: 'flags', routeName: 'FlagList' },
  { topic: 'distress', routeName: 'DistressSignals' },
] as const;

export function TopicGrid() {
  const { t } = useTranslation('study');
  const navigation = useAppNavigation();
  return (
    <Grid>
      {TOPICS.map(({ topic, routeName }) => (
        <PictureTile
          key={topic}
          picture={<TopicPicture topic={topic} />}
          title={t(`topic.${routeName}`)}
          subtitle={t(`topicSubtitle.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      <PictureTile
        picture={<TopicPicture topic="glossary" />}
        title={t('glossary')}
        subtitle={t('glossarySubtitle')}
        onPress={() => navigation.navigate('Glossary')}
      />
    </Grid>
  );
}
