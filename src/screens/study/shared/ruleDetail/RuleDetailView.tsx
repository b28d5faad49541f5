import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasOfficialRule } from '../../../../catalog/officialText';
import { ruleCatalog } from '../../../../catalog/rules';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { Segments } from '../../../../components/common/Segments';
import { useIsNarrow } from '../../../../components/frame/useIsNarrow';
import { formatCitation } from '../../../../domain/rules/formatCitation';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../../hooks/useStartQuiz';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { BookmarkButton } from '../../../shared/BookmarkButton';
import { LinkedText } from '../../../shared/LinkedText';
import { RelatedTopics } from './RelatedTopics';
import { RuleExplanation } from './RuleExplanation';
import { RuleFrame } from './RuleFrame';
import {
  findCitedLocation,
  findSearchedBlock,
  type RuleDetailParams,
  type RuleView,
} from './ruleLocation';
import { RulePager } from './RulePager';
import { RuleText } from './RuleText';
import { useScrollAnchor } from './useScrollAnchor';

const STUDY_VIEWS: RuleView[] = ['explanation', 'study', 'bilingual'];

function RuleActions({ ruleId }: { ruleId: string }) {
  const { t } = useTranslation(['rules', 'recall']);
  const navigation = useAppNavigation();
  const startQuiz = useStartQuiz();
  const isNarrow = useIsNarrow();
  return (
    <View style={layout.tightRow}>
      <Button
        variant="tonal"
        icon={isNarrow ? undefined : 'head-heart-outline'}
        label={t('recall:title')}
        onPress={() => navigation.push('LearnByHeart', { ruleId })}
        style={layout.grow}
      />
      <Button
        icon={isNarrow ? undefined : 'check-circle-outline'}
        label={t('quizMe')}
        onPress={() => startQuiz({ mode: 'rule', ruleId })}
        style={layout.grow}
      />
    </View>
  );
}

interface RuleDetailViewProps {
  params: RuleDetailParams;
  onSelectRule(ruleId: string): void;
}

interface RulePageProps extends RuleDetailViewProps {
  selectedView: RuleView | undefined;
  onSelectView(view: RuleView): void;
}

function RulePage({ params, selectedView, onSelectView, onSelectRule }: RulePageProps) {
  const { ruleId, label, search } = params;
  const { t } = useTranslation('rules');
  const { language, getText } = useLanguage();
  const isNarrow = useIsNarrow();
  const rule = ruleCatalog.getById(ruleId);
  const match = useMemo(() => findSearchedBlock(rule, params), [rule, params]);
  const [location] = useState(() => match ?? findCitedLocation(rule, label, language));

  const views: RuleView[] = hasOfficialRule(ruleId, language)
    ? ['official', ...STUDY_VIEWS]
    : STUDY_VIEWS;
  // A build can have the official text in one language only.
  const view = views.find(candidate => candidate === (selectedView ?? location.view)) ?? 'study';
  const contentKey = `${view} ${language}`;
  const { findCurrentBlockKey, onBlockLayout, scrollToTop, ...scrollProps } = useScrollAnchor(
    location.blockKey,
    contentKey,
  );

  function selectView(nextView: RuleView) {
    if (nextView === 'explanation' || view === 'explanation') scrollToTop();
    onSelectView(nextView);
  }

  function renderBlock(blockKey: string, content: ReactNode) {
    const isMatchHidden =
      blockKey === match?.blockKey && search?.language !== language && view !== 'bilingual';
    return (
      <View
        key={blockKey}
        onLayout={event => onBlockLayout(blockKey, event.nativeEvent.layout.y)}
        style={layout.tightColumn}
      >
        {search && isMatchHidden && (
          <LanguageScope language={search.language}>
            <Card>
              <LinkedText text={match.text} query={search.query} />
            </Card>
          </LanguageScope>
        )}
        {content}
      </View>
    );
  }

  const contentProps = {
    rule,
    query: search?.query,
    findInitialBlockKey: findCurrentBlockKey,
    renderBlock,
    footer: (
      <>
        <RelatedTopics rule={rule} />
        <RulePager ruleId={ruleId} onSelect={onSelectRule} />
      </>
    ),
  };
  return (
    <RuleFrame
      {...scrollProps}
      ruleId={ruleId}
      title={formatCitation({ ruleId }, language)}
      actions={<BookmarkButton item={{ type: 'rule', id: ruleId }} />}
      isTextFirst={
        location.blockKey !== undefined || (selectedView ?? 'explanation') !== 'explanation'
      }
      tabs={
        <Segments
          label={t('view')}
          options={views.map(value => ({
            value,
            label: t(isNarrow && value === 'bilingual' ? 'view.bilingualShort' : `view.${value}`),
          }))}
          value={view}
          onChange={selectView}
        />
      }
      footer={<RuleActions ruleId={ruleId} />}
    >
      <AppText role="heading" variant="heading">
        {getText(rule, 'title')}
      </AppText>
      {view === 'explanation' ? (
        <RuleExplanation key={contentKey} {...contentProps} />
      ) : (
        <RuleText
          key={contentKey}
          {...contentProps}
          view={view}
          citedLabel={match ? undefined : label}
        />
      )}
    </RuleFrame>
  );
}

/** One rule: a screen of its own on a phone, and the list's detail pane on a tablet. */
export function RuleDetailView(props: RuleDetailViewProps) {
  const [selectedView, setSelectedView] = useState<RuleView>();
  return (
    <RulePage
      key={props.params.ruleId}
      {...props}
      selectedView={selectedView}
      onSelectView={setSelectedView}
    />
  );
}
