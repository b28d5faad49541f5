import { createContext, use } from 'react';
import type { AppTextProps } from '../../../components/common/AppText';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { createTextMatcher } from '../../../domain/text/findTextMatches';

/** A context, so that a keystroke renders the matched texts but not the cards around them. */
export const TextMatcherContext = createContext(createTextMatcher(''));

export function MatchedText(props: AppTextProps & { text: string }) {
  const findMatches = use(TextMatcherContext);
  return <HighlightedText {...props} matches={findMatches(props.text)} />;
}
