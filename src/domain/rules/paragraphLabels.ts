/** Splits "2(f)(i)" into ["2", "(f)", "(i)"]. */
function splitLabel(label: string): string[] {
  return label.match(/\d+|\([a-z]+\)/g) ?? [];
}

/** Tells whether `label` is `ancestorLabel` or one of its sub-paragraphs. */
export function isWithinLabel(label: string, ancestorLabel: string): boolean {
  return label === ancestorLabel || label.startsWith(`${ancestorLabel}(`);
}

/**
 * Returns the part of `label` that the treaty prints before the paragraph, and its nesting depth.
 * After "(a)(i)", "(a)(ii)" is printed as "(ii)" at depth 1.
 */
export function getPrintedLabel(
  label: string,
  previousLabel: string,
): { parts: string[]; depth: number } {
  const parts = splitLabel(label);
  const previousParts = splitLabel(previousLabel);
  const depth = Math.max(
    0,
    parts.findIndex((part, index) => part !== previousParts[index]),
  );
  return { parts: parts.slice(depth), depth };
}

/**
 * Resolves a reference made in paragraph `sourceLabel` to a full label. The nearest scope wins:
 * "(i)" in "(b)(iii)" is "(b)(i)". Returns undefined if no paragraph in `labels` matches.
 */
export function resolveRelativeLabel(
  reference: string,
  sourceLabel: string,
  labels: readonly string[],
): string | undefined {
  const sourceParts = splitLabel(sourceLabel);
  for (let depth = sourceParts.length; depth >= 0; depth--) {
    const candidate = sourceParts.slice(0, depth).join('') + reference;
    if (labels.some(label => isWithinLabel(label, candidate))) return candidate;
  }
  return undefined;
}

/** Completes a shortened item of a list: after "27(b)(i)", "(ii)" is "27(b)(ii)". */
export function completeListItem(item: string, previousItem: string): string {
  if (!item.startsWith('(')) return item;
  return splitLabel(previousItem).slice(0, -splitLabel(item).length).join('') + item;
}
