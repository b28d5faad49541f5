import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasOfficialRule } from '../../../../catalog/officialText';
import { BlockList } from '../../../../components/common/BlockList';
import { LANGUAGES } from '../../../../domain/language';
import { isWithinLabel } from '../../../../domain/rules/paragraphLabels';
import type { Rule } from '../../../../domain/rules/rule';
import { useLanguage } from '../../../../i18n/useLanguage';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { BilingualParagraph } from './BilingualParagraph';
import { HangingParagraph } from './HangingParagraph';
import { WordingCredit } from './WordingCredit';

const ESTIMATED_PARAGRAPH_HEIGHT = 70;
const MARGIN_BAR_WIDTH = 3;

/** `bilingual` uses the official wording in each language that has one. */
export type TextView = 'official' | 'study' | 'bilingual';

interface RuleTextProps {
  rule: Rule;
  view: TextView;
  /** This paragraph is tinted, and a bar in the margin spans it and its sub-paragraphs. */
  citedLabel?: string;
  query?: string;
  /** Returns the key of the block to which the page will scroll. */
  findInitialBlockKey(): string | undefined;
  /** Wraps each paragraph. */
  renderBlock(label: string, content: ReactNode): ReactNode;
  footer: ReactNode;
}

export function RuleText({
  rule,
  view,
  citedLabel,
  query,
  findInitialBlockKey,
  renderBlock,
  footer,
}: RuleTextProps) {
  const styles = useStyles();
  const { language } = useLanguage();
  const prefersOfficial = view !== 'study';
  const citedParagraphs = rule.paragraphs.filter(
    ({ label }) => citedLabel && isWithinLabel(label, citedLabel),
  );
  const [initialBlockKey] = useState(findInitialBlockKey);
  // The credit is the first block.
  const initialIndex = 1 + rule.paragraphs.findIndex(({ label }) => label === initialBlockKey);

  return (
    <BlockList initialIndex={initialIndex} blockHeight={ESTIMATED_PARAGRAPH_HEIGHT}>
      <View>
        {(view === 'bilingual' ? LANGUAGES : [language]).map(textLanguage => (
          <WordingCredit
            key={textLanguage}
            textLanguage={textLanguage}
            prefersOfficial={prefersOfficial && hasOfficialRule(rule.id, textLanguage)}
          />
        ))}
      </View>
      {rule.paragraphs.map((paragraph, index) => {
        const paragraphProps = { rule, paragraph, prefersOfficial, query };
        return renderBlock(
          paragraph.label,
          <View
            style={[
              citedParagraphs.includes(paragraph) && styles.cited,
              paragraph === citedParagraphs[0] && styles.firstCited,
            ]}
          >
            {view === 'bilingual' ? (
              <BilingualParagraph {...paragraphProps} />
            ) : (
              <HangingParagraph
                {...paragraphProps}
                previousLabel={rule.paragraphs[index - 1]?.label ?? ''}
              />
            )}
          </View>,
        );
      })}
      {footer}
    </BlockList>
  );
}

const useStyles = createThemedStyles(colors => ({
  cited: {
    marginHorizontal: -SPACING.md,
    paddingStart: SPACING.md - MARGIN_BAR_WIDTH,
    paddingEnd: SPACING.md,
    // Half of the gap between blocks, so that the bars of adjacent paragraphs join.
    marginVertical: -SPACING.md / 2,
    paddingVertical: SPACING.md / 2,
    borderStartWidth: MARGIN_BAR_WIDTH,
    borderColor: colors.accent,
  },
  firstCited: { backgroundColor: colors.warningTint },
}));
