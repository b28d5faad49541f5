import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/common/Grid';
import { PictureTile } from '../../../components/common/PictureTile';
import { useMenuEntries } from '../../shared/useMenuEntries';
import { RulesPicture } from './RulesPicture';

const TOPICS = [
  { routeName: 'RuleList', picture: <RulesPicture /> },
  { routeName: 'LightsList', picture: null },
  { routeName: 'ShapeList', picture: null },
  { routeName: 'SoundList', picture: null },
  { routeName: 'BuoyList', picture: null },
  { routeName: 'FlagList', picture: null },
  { routeName: 'DistressSignals', picture: null },
] as const;

export function TopicGrid() {
  const { t } = useTranslation('study');
  return (
    <Grid>
      {useMenuEntries(TOPICS).map(({ routeName, picture, open }) => (
        <PictureTile
          key={routeName}
          picture={picture}
          title={t(`topic.${routeName}`)}
          subtitle={t(`topicSubtitle.${routeName}`)}
          onPress={open}
        />
      ))}
    </Grid>
  );
}
