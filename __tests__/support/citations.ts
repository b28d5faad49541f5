import { ruleCatalog } from '../../src/catalog/rules';
import { findCitations } from '../../src/domain/rules/citations';
import { isWithinLabel } from '../../src/domain/rules/paragraphLabels';

function isResolvable({ ruleId, label }) {
  const { paragraphs } = ruleCatalog.getById(ruleId);
  return label === '' || paragraphs.some(paragraph => isWithinLabel(paragraph.label, label));
}

/** Returns the references in `text` to a paragraph that does not exist. */
export function listUnresolvedCitations(text) {
  return findCitations(text)
    .filter(range => !isResolvable(range.citation))
    .map(range => text.slice(range.startIndex, range.endIndex));
}
