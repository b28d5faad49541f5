import type { Finding } from '../../../../domain/encounters/grading/finding';

export const VERDICT_STYLES = {
  fail: { icon: 'close-circle', tone: 'danger', rank: 0 },
  remark: { icon: 'alert-circle', tone: 'warning', rank: 1 },
  pass: { icon: 'check-circle', tone: 'success', rank: 2 },
} as const;

/** Returns the failures, then the remarks, then the rest. */
export function sortBySeverity(findings: readonly Finding[]): Finding[] {
  return [...findings].sort(
    (left, right) => VERDICT_STYLES[left.verdict].rank - VERDICT_STYLES[right.verdict].rank,
  );
}
