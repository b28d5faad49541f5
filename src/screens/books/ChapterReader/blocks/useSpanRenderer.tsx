import type { ReactNode } from 'react';
import { TextSpan } from '../../../../components/common/AppText';
import type { RichText } from '../../../../domain/books/blocks';
import type { ChapterMatch } from '../../../../domain/books/findChapterMatches';
import { splitRichText } from '../../../../domain/books/splitRichText';
import type { Citation } from '../../../../domain/rules/citations';
import { bindCitation } from '../../../../i18n/noBreakSpaces';
import { createThemedStyles } from '../../../../styles/theme';

export interface SpanOptions {
  /** The search matches in one block. */
  matches?: readonly ChapterMatch[];
  currentMatch?: ChapterMatch;
  onOpenCitation(citation: Citation): void;
}

type RenderSpans = (content: RichText) => ReactNode;

/**
 * Returns a function, not a component, because `AppText` isolates Latin runs only in the spans that
 * it receives as children.
 */
export function useSpanRenderer(options: SpanOptions): RenderSpans {
  const { matches = [], currentMatch, onOpenCitation } = options;
  const styles = useStyles();
  return content => {
    const contentMatches = matches.filter(match => match.content === content);
    return splitRichText(content, contentMatches).map((run, index) => {
      const { text, isEmphasized, citation, match } = run;
      if (!isEmphasized && !citation && !match) return text;
      return (
        <TextSpan
          key={index}
          role={citation && 'link'}
          weight={isEmphasized ? 'semibold' : undefined}
          onPress={citation && (() => onOpenCitation(citation))}
          style={[
            citation && styles.citation,
            match && (match === currentMatch ? styles.currentMatch : styles.match),
          ]}
        >
          {citation ? bindCitation(text) : text}
        </TextSpan>
      );
    });
  };
}

const useStyles = createThemedStyles(colors => ({
  citation: { color: colors.primary, backgroundColor: colors.tint },
  match: {
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
  currentMatch: { color: colors.page, backgroundColor: colors.warning },
}));
