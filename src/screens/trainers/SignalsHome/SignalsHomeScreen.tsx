import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { TARGET_ACCURACY, computeAccuracy } from '../../../domain/progress/score';
import { FULL_TEST_ITEM_COUNT } from '../../../domain/signalsTest/createSignalsTest';
import {
  isTestFinished,
  SIGNALS_PARTS,
  TEST_WORDS_PER_MINUTE,
  type SignalsMode,
  type SignalsPart,
} from '../../../domain/signalsTest/signalsTest';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenSignalsTest } from '../../../hooks/useOpenSignalsTest';
import { useTranslation } from '../../../i18n/useTranslation';
import { TrainerSummary } from '../shared/TrainerSummary';

const PART_ICONS: Record<SignalsPart, IconName> = {
  lamp: 'spotlight-beam',
  key: 'gesture-tap-hold',
  decode: 'binoculars',
  encode: 'flag-plus-outline',
  meaning: 'flag-outline',
  lifeSaving: 'lifebuoy',
};

export function SignalsHomeScreen() {
  const { t } = useTranslation(['signalsTest', 'quiz', 'oral']);
  const navigation = useAppNavigation();
  const openTest = useOpenSignalsTest();
  const tests = useActiveSelector(state => state.signalsTests);
  const latestByPart = useActiveSelector(state => state.trainerStats.signals?.latestByItemId);

  function getResumeLabel(mode: SignalsMode): string | undefined {
    const test = tests[mode];
    if (!test || isTestFinished(test)) return undefined;
    return t('resume', { position: test.itemIndex + 1, totalCount: test.items.length });
  }

  return (
    <Screen
      title={t('mode.full')}
      footer={
        <Button label={getResumeLabel('full') ?? t('start')} onPress={() => openTest('full')} />
      }
    >
      <TrainerSummary
        trainer="signals"
        figures={[
          { label: t('quiz:questions'), value: String(FULL_TEST_ITEM_COUNT) },
          { label: t('speed'), value: String(TEST_WORDS_PER_MINUTE) },
          { label: t('oral:target'), value: formatPercent(TARGET_ACCURACY) },
        ]}
      />
      <AppText variant="caption" color="muted">
        {t('introduction')}
      </AppText>
      <Section title={t('practisePart')}>
        <ListGroup>
          {SIGNALS_PARTS.map(part => {
            const score = latestByPart?.[part];
            return (
              <ListRow
                key={part}
                leading={<Badge icon={PART_ICONS[part]} />}
                title={t(`mode.${part}`)}
                subtitle={getResumeLabel(part) ?? t(`description.${part}`)}
                trailing={score && <Pill label={formatPercent(computeAccuracy(score))} />}
                onPress={() => openTest(part)}
              />
            );
          })}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          leading={<Badge icon="book-open-variant" />}
          title={t('openTable')}
          onPress={() => navigation.navigate('LifeSavingSignals')}
        />
      </ListGroup>
    </Screen>
  );
}
