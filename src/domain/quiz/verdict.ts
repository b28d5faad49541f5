export type Verdict = 'correct' | 'wrong' | 'unanswered';

/** `choice` is null if no option was chosen. */
export function getVerdict(choice: number | null, correctIndexes: readonly number[]): Verdict {
  if (choice === null) return 'unanswered';
  return correctIndexes.includes(choice) ? 'correct' : 'wrong';
}

/** Returns the length of the run of correct answers that ends `verdicts`. */
export function countTrailingCorrect(verdicts: readonly Verdict[]): number {
  return verdicts.length - 1 - verdicts.map(verdict => verdict === 'correct').lastIndexOf(false);
}
