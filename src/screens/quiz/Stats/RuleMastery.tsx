import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Grid } from '../../../components/common/Grid';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Section } from '../../../components/common/Section';
import { Touchable } from '../../../components/common/Touchable';
import { useTextScale } from '../../../components/common/useTextScale';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import type { Mastery } from '../../../domain/progress/mastery';
import { TARGET_ACCURACY } from '../../../domain/progress/score';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { getRuleKind, getRuleNumeral, type RuleHeading } from '../../../domain/rules/rule';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectRuleMasteries } from '../../../store/progress/progressSelectors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { CitationLink } from '../../shared/CitationLink';
import { MasteryCounts } from '../../shared/MasteryCounts';

const RING_SIZE = 44;
const MAX_RING_SCALE = 1.4;

type RuleEntry = Mastery & { rule: RuleHeading };

function RuleRing({ entry, onPress }: { entry: RuleEntry; onPress(): void }) {
  const { rule, fraction, unseenCount, questionCount } = entry;
  const { t } = useTranslation('stats');
  const citation = formatCitation({ ruleId: rule.id }, useLanguage().language);
  const ringScale = Math.min(useTextScale(), MAX_RING_SCALE);
  const isStarted = unseenCount < questionCount;
  return (
    <Touchable
      aria-label={`${citation}: ${isStarted ? formatPercent(fraction) : t('unseen')}`}
      onPress={onPress}
      style={[layout.centered, { minHeight: MIN_TOUCH_SIZE }]}
    >
      <ProgressRing
        fraction={fraction}
        size={Math.round(RING_SIZE * ringScale)}
        color={fraction >= TARGET_ACCURACY ? 'success' : 'accent'}
      >
        <AppText variant="label" color={isStarted ? 'text' : 'muted'}>
          {getRuleNumeral(rule.id)}
        </AppText>
      </ProgressRing>
    </Touchable>
  );
}

function RuleSheet({
  entry,
  isVisible,
  onClose,
}: {
  entry: RuleEntry;
  isVisible: boolean;
  onClose(): void;
}) {
  const ruleId = entry.rule.id;
  const { t } = useTranslation('rules');
  const { language, getText } = useLanguage();
  const startQuiz = useStartQuiz();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={`${formatCitation({ ruleId }, language)} · ${getText(entry.rule, 'title')}`}
      onClose={onClose}
    >
      <MasteryCounts mastery={entry} />
      <CitationLink citation={formatCitation({ ruleId }, 'en')} onOpen={onClose} />
      <Button
        label={t(`quizMe.${getRuleKind(ruleId)}`)}
        onPress={() => {
          onClose();
          startQuiz({ mode: 'rule', ruleId });
        }}
      />
    </BottomSheet>
  );
}

export function RuleMastery() {
  const { t } = useTranslation('stats');
  const entries = useActiveSelector(selectRuleMasteries);
  const sheet = useSheetItem<RuleEntry>();
  return (
    <Section title={t('mastery')}>
      <Card>
        <AppText variant="caption" color="muted">
          {t('masteryLegend')}
        </AppText>
        <Grid columnCount={5}>
          {entries.map(entry => (
            <RuleRing key={entry.rule.id} entry={entry} onPress={() => sheet.open(entry)} />
          ))}
        </Grid>
      </Card>
      {sheet.item && (
        <RuleSheet entry={sheet.item} isVisible={sheet.isVisible} onClose={sheet.close} />
      )}
    </Section>
  );
}
