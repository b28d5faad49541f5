import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { loadOfficialText } from '../../../catalog/officialText';
import { ruleCatalog } from '../../../catalog/rules';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { getRuleKind } from '../../../domain/rules/rule';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { markRuleRead } from '../../../store/study/readRulesSlice';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { PagerFooter } from '../shared/PagerFooter';
import { RelatedTopics } from './RelatedTopics';
import { RuleExplanation } from './RuleExplanation';
import { RuleText, type TextView } from './RuleText';

type RuleView = TextView | 'explanation';

const STUDY_VIEWS: RuleView[] = ['explanation', 'study', 'bilingual'];
/** Keeps the lines before a cited paragraph in view. */
const CITED_PARAGRAPH_OFFSET = 96;

/** With a `label`, even "", the screen opens on the rule's text and scrolls to that paragraph. */
type RuleDetailScreenProps = StaticScreenProps<{ ruleId: string; label?: string }>;

export function RuleDetailScreen({ route }: RuleDetailScreenProps) {
  const { ruleId, label } = route.params;
  const { t } = useTranslation('rules');
  const { language, getText } = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const rule = ruleCatalog.getById(ruleId);

  const hasOfficialText = language in loadOfficialText().rules;
  const views: RuleView[] = hasOfficialText ? ['official', ...STUDY_VIEWS] : STUDY_VIEWS;
  const firstStudyView = label === undefined ? 'explanation' : 'study';
  const [selectedView, setSelectedView] = useState<RuleView>(
    hasOfficialText ? 'official' : firstStudyView,
  );
  // A build can have the official text in one language only.
  const view = views.includes(selectedView) ? selectedView : 'study';

  useEffect(() => {
    dispatch(markRuleRead(ruleId));
  }, [dispatch, ruleId]);

  function scrollTo(y: number) {
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  function showRule(nextRuleId: string) {
    navigation.setParams({ ruleId: nextRuleId, label: undefined });
    scrollTo(0);
  }

  return (
    <Screen
      title={formatCitation({ ruleId }, language)}
      subtitle={getText(rule, 'title')}
      actions={<BookmarkButton item={{ type: 'rule', id: ruleId }} />}
      scrollRef={scrollRef}
      footer={
        <PagerFooter
          items={ruleCatalog.listAll()}
          currentId={ruleId}
          onSelect={showRule}
          quizConfig={{ mode: 'rule', ruleId }}
          labels={{
            previous: t('previous'),
            quiz: t(`quizMe.${getRuleKind(ruleId)}`),
            next: t('next'),
          }}
        />
      }
    >
      <Segments
        label={t('view')}
        options={views.map(value => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setSelectedView}
      />
      {view === 'explanation' ? (
        <RuleExplanation rule={rule} />
      ) : (
        <RuleText
          rule={rule}
          view={view}
          citedLabel={label}
          onCitedParagraphLayout={y => scrollTo(y - CITED_PARAGRAPH_OFFSET)}
        />
      )}
      <RelatedTopics rule={rule} />
    </Screen>
  );
}
