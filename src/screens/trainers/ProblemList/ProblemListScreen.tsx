import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { BlockList } from '../../../components/common/BlockList';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { Segments } from '../../../components/common/Segments';
import {
  PROBLEM_LEVELS,
  PROBLEM_TOPICS,
  type ProblemKind,
} from '../../../domain/problems/problemKinds';
import { suggestKind } from '../../../domain/problems/suggestKind';
import type { Score } from '../../../domain/progress/score';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useOpenProblem } from '../../../hooks/useOpenProblem';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { setProblemLevel } from '../../../store/problems/problemsSlice';
import type { Tone } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { PaperPanel } from './PaperPanel';

/** With its share of the controls above the topics. */
const TOPIC_HEIGHT = 300;

const KIND_ICONS: Record<ProblemKind, IconName> = {
  'compass-transit': 'ray-start-vertex-end',
  'compass-azimuth': 'sun-compass',
  'compass-amplitude': 'weather-sunset',
  'dr-ep': 'map-marker-path',
  'course-to-steer': 'vector-triangle',
  'set-and-drift': 'chevron-triple-right',
  'running-fix': 'crosshairs',
  'dipping-range': 'lighthouse-on',
  'vertical-angle': 'angle-acute',
  'parallel-sailing': 'latitude',
  'plane-sailing': 'set-square',
  'mercator-sailing': 'grid',
  'great-circle': 'earth',
  'eta-zones': 'map-clock-outline',
  'tide-height': 'waves-arrow-up',
  'tide-time': 'clock-outline',
  'secondary-port': 'anchor',
  'under-keel': 'arrow-collapse-down',
  'overhead-clearance': 'bridge',
  'meridian-altitude': 'sun-angle-outline',
  intercept: 'math-compass',
};

function getScoreTone(score: Score | undefined): Tone {
  if (!score) return 'primary';
  return score.correctCount === score.totalCount ? 'success' : 'warning';
}

export function ProblemListScreen() {
  const { t } = useTranslation('problems');
  const dispatch = useAppDispatch();
  const openProblem = useOpenProblem();
  const level = useActiveSelector(state => state.problems.level);
  const latestByKind = useActiveSelector(state => state.trainerStats.problems?.latestByItemId);
  const suggestedKind = suggestKind(latestByKind);
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('practiseKind', { kind: t(`kind.${suggestedKind}`) })}
          onPress={() => openProblem(suggestedKind)}
        />
      }
    >
      <View style={layout.tightColumn}>
        <Segments
          label={t('level')}
          options={PROBLEM_LEVELS.map(value => ({ value, label: t(`level.${value}`) }))}
          value={level}
          onChange={value => dispatch(setProblemLevel(value))}
        />
        <AppText variant="caption" color="muted">
          {t(`levelHint.${level}`)}
        </AppText>
      </View>
      <PaperPanel />
      <BlockList blockHeight={TOPIC_HEIGHT}>
        {PROBLEM_TOPICS.map(({ topic, kinds }) => (
          <Section key={topic} title={t(`topic.${topic}`)}>
            <ListGroup>
              {kinds.map(kind => {
                const score = latestByKind?.[kind];
                return (
                  <ListRow
                    key={kind}
                    leading={<Badge icon={KIND_ICONS[kind]} tone={getScoreTone(score)} />}
                    title={t(`kind.${kind}`)}
                    subtitle={score && t('latestScore', score)}
                    onPress={() => openProblem(kind)}
                  />
                );
              })}
            </ListGroup>
          </Section>
        ))}
      </BlockList>
    </Screen>
  );
}
