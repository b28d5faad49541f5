import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Grid } from '../../../components/common/Grid';
import { Section } from '../../../components/common/Section';
import { Touchable } from '../../../components/common/Touchable';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectReadiness } from '../../../store/progress/progressSelectors';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { Thumbnail } from '../../shared/Thumbnail';

const TOPICS = [
  { topic: 'rules', routeName: 'RuleList', category: 'steering' },
  { topic: 'lights', routeName: 'LightsList', category: 'lights' },
  { topic: 'buoys', routeName: 'BuoyList', category: 'buoyage' },
  { topic: 'shapes', routeName: 'ShapeList', category: null },
  { topic: 'flags', routeName: 'FlagList', category: 'flags' },
  { topic: 'distress', routeName: 'DistressSignals', category: 'distress' },
  { topic: 'sounds', routeName: 'SoundList', category: 'sounds' },
  { topic: 'lifeSaving', routeName: 'LifeSavingSignals', category: null },
  { topic: 'glossary', routeName: 'Glossary', category: null },
] as const;

export function TopicGrid() {
  const styles = useStyles();
  const { t } = useTranslation(['study', 'plan']);
  const navigation = useAppNavigation();
  const { categories } = useActiveSelector(selectReadiness);
  return (
    <Section title={t('plan:topics')}>
      <Grid columnCount={3} maxColumnCount={3}>
        {TOPICS.map(({ topic, routeName, category }) => {
          const isGlossary = routeName === 'Glossary';
          const title = isGlossary ? t('glossary') : t(`topic.${routeName}`);
          const shortTitle =
            topic === 'distress' || topic === 'sounds' ? t(`plan:label.${topic}`) : title;
          const description = isGlossary ? t('glossarySubtitle') : t(`topicSubtitle.${routeName}`);
          const fraction = categories.find(entry => entry.category === category)?.fraction;
          const percent = fraction ? formatPercent(fraction) : undefined;
          return (
            <Touchable
              key={topic}
              aria-label={[title, description, percent && t('plan:knownPercent', { percent })]
                .filter(Boolean)
                .join('. ')}
              onPress={() =>
                isGlossary ? navigation.navigate('Glossary') : navigation.navigate(routeName)
              }
              style={styles.tile}
            >
              <Thumbnail kind="topic" id={topic} aspectRatio={1.55} />
              <View style={styles.caption}>
                <AppText variant="label">{shortTitle}</AppText>
                {percent !== undefined && (
                  <AppText variant="caption" color="muted">
                    {percent}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </Grid>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.card },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    padding: SPACING.sm,
  },
}));
