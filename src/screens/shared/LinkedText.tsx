import { useMemo } from 'react';
import { findGlossaryTerms, glossaryCatalog } from '../../catalog/glossary';
import { AppText, TextSpan, type AppTextProps } from '../../components/common/AppText';
import type { GlossaryTerm } from '../../domain/glossary/glossaryTerm';
import { findCitations, findRelativeCitations, type Citation } from '../../domain/rules/citations';
import type { Rule } from '../../domain/rules/rule';
import { splitTextByRanges } from '../../domain/text/textRange';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheetItem } from '../../hooks/useSheetItem';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../styles/theme';
import { TermSheet } from './TermSheet';

interface LinkedTextProps extends AppTextProps {
  text: string;
  /** The rule and paragraph that contain `text`, for resolving "paragraph (a)". */
  rule?: Rule;
  label?: string;
}

/** Text in which references to the rules, and glossary terms, can be tapped. */
export function LinkedText({ text, rule, label = '', ...textProps }: LinkedTextProps) {
  const styles = useStyles();
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const termSheet = useSheetItem<GlossaryTerm>();
  const segments = useMemo(
    () =>
      splitTextByRanges(text, [
        ...findCitations(text),
        ...(rule ? findRelativeCitations(text, rule, label) : []),
        ...findGlossaryTerms(text, language),
      ]),
    [text, rule, label, language],
  );

  function openCitation(citation: Citation) {
    // A reference to a whole rule opens its first view, not its full text.
    navigation.push('RuleDetail', { ruleId: citation.ruleId, label: citation.label || undefined });
  }

  return (
    <>
      <AppText {...textProps}>
        {segments.map(({ text: segmentText, range }, index) => {
          if (!range) return segmentText;
          return 'citation' in range ? (
            <TextSpan
              key={index}
              role="link"
              color="primary"
              style={styles.citation}
              onPress={() => openCitation(range.citation)}
            >
              {segmentText}
            </TextSpan>
          ) : (
            <TextSpan
              key={index}
              role="link"
              style={styles.term}
              onPress={() => termSheet.open(glossaryCatalog.getById(range.termId))}
            >
              {segmentText}
            </TextSpan>
          );
        })}
      </AppText>
      {termSheet.item && (
        <TermSheet
          term={termSheet.item}
          isVisible={termSheet.isVisible}
          onClose={termSheet.close}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  citation: { backgroundColor: colors.tint },
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.muted,
  },
}));
