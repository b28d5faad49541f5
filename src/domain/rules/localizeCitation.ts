import type { Language } from '../language';
import { parseCitation } from './citations';
import { formatCitation } from './formatCitation';

/** Translates a record's `citation` field. A source other than the rules is returned unchanged. */
export function localizeCitation(citation: string, language: Language): string {
  const target = parseCitation(citation);
  return target ? formatCitation(target, language) : citation;
}
