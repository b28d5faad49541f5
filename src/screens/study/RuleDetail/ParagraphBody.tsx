import { getParagraphWording } from '../../../catalog/officialText';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { Table } from '../../../components/common/Table';
import type { Rule, RuleParagraph } from '../../../domain/rules/rule';
import { findQueryMatches } from '../../../domain/search/findQueryMatches';
import { useLanguage } from '../../../i18n/useLanguage';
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

/** A bulleted item stays with the line that introduces it. */
const PASSAGE_BREAK = /\n(?!•)/;

function useWording({ rule, paragraph, prefersOfficial }: ParagraphProps) {
  return getParagraphWording(rule.id, paragraph, useLanguage().language, prefersOfficial);
}

export function ParagraphTable(props: ParagraphProps) {
  const { table } = useWording(props);
  return table && <Table rows={table} />;
}

export function ParagraphBody({ variant, ...props }: ParagraphProps & { variant: TextVariant }) {
  const { rule, paragraph, query } = props;
  const { heading, text } = useWording(props);
  return (
    <>
      {heading !== undefined && (
        <HighlightedText
          role="heading"
          variant={variant}
          weight="bold"
          text={heading}
          matches={findQueryMatches(heading, query ?? '')}
        />
      )}
      {text !== '' &&
        text
          .split(PASSAGE_BREAK)
          .map((passage, index) => (
            <LinkedText
              key={index}
              variant={variant}
              weight="regular"
              text={passage}
              query={query}
              rule={rule}
              label={paragraph.label}
            />
          ))}
    </>
  );
}
