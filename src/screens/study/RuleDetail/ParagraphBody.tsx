import { View } from 'react-native';
import { getParagraphWording } from '../../../catalog/officialText';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { Table } from '../../../components/common/Table';
import type { Rule, RuleParagraph } from '../../../domain/rules/rule';
import { findQueryMatches } from '../../../domain/search/findQueryMatches';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import type { TextVariant } from '../../../styles/typography';
import { LinkedText } from '../../shared/LinkedText';

export interface ParagraphProps {
  rule: Rule;
  paragraph: RuleParagraph;
  /** Shows the official wording if the build has it in this language. */
  prefersOfficial: boolean;
  /** Its words are highlighted. */
  query?: string;
}

export function ParagraphBody({
  rule,
  paragraph,
  prefersOfficial,
  query,
  variant,
}: ParagraphProps & { variant: TextVariant }) {
  const { language } = useLanguage();
  const { heading, text, table } = getParagraphWording(
    rule.id,
    paragraph,
    language,
    prefersOfficial,
  );
  return (
    <View style={layout.tightColumn}>
      {heading !== undefined && (
        <HighlightedText
          role="heading"
          variant={variant}
          weight="bold"
          text={heading}
          matches={findQueryMatches(heading, query ?? '')}
        />
      )}
      {text !== '' && (
        <LinkedText
          variant={variant}
          weight="regular"
          text={text}
          query={query}
          rule={rule}
          label={paragraph.label}
        />
      )}
      {table && <Table rows={table} />}
    </View>
  );
}
