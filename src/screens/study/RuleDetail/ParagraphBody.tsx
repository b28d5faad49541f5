import { View } from 'react-native';
import { findOfficialParagraph } from '../../../catalog/officialText';
import { AppText } from '../../../components/common/AppText';
import { Table } from '../../../components/common/Table';
import type { Rule, RuleParagraph } from '../../../domain/rules/rule';
import { getStudyWording, parseOfficialWording } from '../../../domain/rules/ruleWording';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import type { TextVariant } from '../../../styles/typography';
import { LinkedText } from '../../shared/LinkedText';

export interface ParagraphProps {
  rule: Rule;
  paragraph: RuleParagraph;
  /** Shows the official wording if the build has it in this language. */
  prefersOfficial: boolean;
}

export function ParagraphBody({
  rule,
  paragraph,
  prefersOfficial,
  variant,
}: ParagraphProps & { variant: TextVariant }) {
  const { language } = useLanguage();
  const officialText = findOfficialParagraph(rule.id, paragraph.label, language);
  const { heading, text, table } =
    prefersOfficial && officialText !== undefined
      ? parseOfficialWording(paragraph, officialText)
      : getStudyWording(paragraph, language);
  return (
    <View style={layout.tightColumn}>
      {heading !== undefined && (
        <AppText role="heading" variant={variant} weight="bold">
          {heading}
        </AppText>
      )}
      {text !== '' && (
        <LinkedText
          variant={variant}
          weight="regular"
          text={text}
          rule={rule}
          label={paragraph.label}
        />
      )}
      {table && <Table rows={table} />}
    </View>
  );
}
