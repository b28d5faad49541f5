import { useMemo } from 'react';
import { findGlossaryTerms, glossaryCatalog } from '../../catalog/glossary';
import { AppText, TextSpan, type AppTextProps } from '../../components/common/AppText';
import type { GlossaryTerm } from '../../domain/glossary/glossaryTerm';
import { findCitations, findRelativeCitations, type Citation } from '../../domain/rules/citations';
import type { Rule } from '../../domain/rules/rule';
import { findQueryMatches } from '../../domain/search/findQueryMatches';
import { splitTextByRanges } from '../../domain/text/textRange';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheetItem } from '../../hooks/useSheetItem';
import { bindCitation } from '../../i18n/noBreakSpaces';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../styles/theme';
import { TermSheet } from './TermSheet';

interface LinkedTextProps extends AppTextProps {
  text: string;
  /** The rule and paragraph that contain `text`, for resolving "paragraph (a)". */
  rule?: Rule;
  label?: string;
  /** The words of this search are highlighted. */
  query?: string;
}

/** Text in which references to the rules, and glossary terms, can be tapped. */
export function LinkedText({ text, rule, label = '', query = '', ...textProps }: LinkedTextProps) {
  const styles = useStyles();
  const { language } = useLanguage();
  const navigation = useAppNavigation();
  const termSheet = useSheetItem<GlossaryTerm>();
  const segments = useMemo(
    () =>
      splitTextByRanges(text, [
        ...findCitations(text).filter(
          ({ citation }) => citation.ruleId !== rule?.id || citation.label !== '',
        ),
        ...(rule ? findRelativeCitations(text, rule, label) : []),
        ...findGlossaryTerms(text, language),
      ]),
    [text, rule, label, language],
  );

  const matches = useMemo(() => findQueryMatches(text, query), [text, query]);

  function renderSegment(segmentText: string, index: number) {
    const offset = segments[index]?.range?.startIndex ?? segments[index - 1]?.range?.endIndex ?? 0;
    const segmentMatches = matches
      .map(match => ({
        startIndex: Math.max(0, match.startIndex - offset),
        endIndex: Math.min(segmentText.length, match.endIndex - offset),
      }))
      .filter(match => match.startIndex < match.endIndex);
    if (segmentMatches.length === 0) return segmentText;
    return splitTextByRanges(segmentText, segmentMatches).map((part, partIndex) =>
      part.range ? (
        <TextSpan key={partIndex} color="warning" style={styles.match}>
          {part.text}
        </TextSpan>
      ) : (
        part.text
      ),
    );
  }

  function openCitation(citation: Citation) {
    // A reference to a whole rule opens its first view, not its full text.
    navigation.push('RuleDetail', { ruleId: citation.ruleId, label: citation.label || undefined });
  }

  return (
    <>
      <AppText {...textProps}>
        {segments.map(({ text: segmentText, range }, index) => {
          const content = renderSegment(
            range && 'citation' in range ? bindCitation(segmentText) : segmentText,
            index,
          );
          if (!range) return content;
          return 'citation' in range ? (
            <TextSpan
              key={index}
              role="link"
              color="primary"
              style={styles.citation}
              onPress={() => openCitation(range.citation)}
            >
              {content}
            </TextSpan>
          ) : (
            <TextSpan
              key={index}
              role="link"
              // An underline would run through the dots of Arabic letters.
              {...(language === 'ar' ? { color: 'primary' } : { style: styles.term })}
              onPress={() => termSheet.open(glossaryCatalog.getById(range.termId))}
            >
              {content}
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
  match: { backgroundColor: colors.warningTint },
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.muted,
  },
}));
