import { View } from 'react-native';
import { getParagraphWording } from '../../../../catalog/officialText';
import { AppText } from '../../../../components/common/AppText';
import { HighlightedText } from '../../../../components/common/HighlightedText';
import { Table } from '../../../../components/common/Table';
import type { Rule, RuleParagraph } from '../../../../domain/rules/rule';
import { findQueryMatches } from '../../../../domain/search/findQueryMatches';
import { useLanguage } from '../../../../i18n/useLanguage';
import { layout } from '../../../../styles/layout';
import type { TextVariant } from '../../../../styles/typography';
import { LinkedText } from '../../../shared/LinkedText';

export interface ParagraphProps {
  rule: Rule;
  paragraph: RuleParagraph;
  /** Shows the official wording if the build has it in this language. */
  prefersOfficial: boolean;
  /** Its words are highlighted. */
  query?: string;
}

const BULLET = '• ';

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
  const textProps = { variant, weight: 'regular', query, rule, label: paragraph.label } as const;

  function renderLine(line: string, index: number) {
    if (!line.startsWith(BULLET)) return <LinkedText key={index} {...textProps} text={line} />;
    return (
      <View key={index} style={[layout.tightRow, { alignItems: 'flex-start' }]}>
        <AppText aria-hidden variant={variant} color="primary">
          {BULLET.trim()}
        </AppText>
        <LinkedText {...textProps} text={line.slice(BULLET.length)} style={layout.fill} />
      </View>
    );
  }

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
      {text !== '' && text.split('\n').map(renderLine)}
    </>
  );
}
