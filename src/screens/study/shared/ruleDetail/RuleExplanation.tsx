import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { listRuleDrawings } from '../../../../catalog/drawings';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { HighlightedText } from '../../../../components/common/HighlightedText';
import { Icon } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { DrawingView } from '../../../../components/diagrams/DrawingView';
import { useIsSheetAtRest } from '../../../../components/frame/sheet';
import { useIsNarrow } from '../../../../components/frame/useIsNarrow';
import type { Rule } from '../../../../domain/rules/rule';
import { findQueryMatches } from '../../../../domain/search/findQueryMatches';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { LinkedText } from '../../../shared/LinkedText';
import { listExplanationBlocks } from './ruleLocation';

/** These allow for the picture, which takes part of the window. */
const BLOCK_HEIGHTS = { page: 290, restingSheet: 430 };

function KeyPoint({ text, query = '' }: { text: string; query?: string }) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.keyPoint]}>
      {!useIsNarrow() && (
        <View style={[layout.centered, styles.keyIcon]}>
          <Icon name="key-variant" size={20} color="onPrimary" />
        </View>
      )}
      <HighlightedText
        weight="semibold"
        text={text}
        matches={findQueryMatches(text, query)}
        style={layout.fill}
      />
    </View>
  );
}

interface RuleExplanationProps {
  rule: Rule;
  query?: string;
  /** Returns the key of the block to which the page will scroll. */
  findInitialBlockKey(): string | undefined;
  /** Wraps each block of text. */
  renderBlock(blockKey: string, content: ReactNode): ReactNode;
  footer: ReactNode;
}

export function RuleExplanation({
  rule,
  query,
  findInitialBlockKey,
  renderBlock,
  footer,
}: RuleExplanationProps) {
  const { t } = useTranslation('rules');
  const { language, getText } = useLanguage();
  const [initialBlockKey] = useState(findInitialBlockKey);
  const blockHeight = BLOCK_HEIGHTS[useIsSheetAtRest() ? 'restingSheet' : 'page'];
  const blocks = listExplanationBlocks(rule, language);
  const initialIndex = blocks.findIndex(({ blockKey }) => blockKey === initialBlockKey);
  return (
    <BlockList initialIndex={Math.max(0, initialIndex)} blockHeight={blockHeight}>
      {blocks.map(({ field, blockKey, text }) => {
        const textProps = { text, rule, query };
        const contentByField = {
          summary: <KeyPoint text={text} query={query} />,
          plain: <LinkedText variant="reading" {...textProps} />,
          example: (
            <Notice tone="primary" icon="ferry" title={t('example')}>
              <LinkedText {...textProps} />
            </Notice>
          ),
          mistake: (
            <Notice tone="warning" title={t('mistake')}>
              <LinkedText {...textProps} />
            </Notice>
          ),
        };
        return renderBlock(blockKey, contentByField[field]);
      })}
      {listRuleDrawings(rule.id).map(drawing => (
        <View key={drawing.id} style={layout.tightColumn}>
          <DrawingView drawing={drawing} />
          <AppText aria-hidden variant="caption" color="muted">
            {getText(drawing, 'description')}
          </AppText>
        </View>
      ))}
      {footer}
    </BlockList>
  );
}

const useStyles = createThemedStyles(colors => ({
  keyPoint: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.tint },
  keyIcon: { width: 40, height: 40, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
