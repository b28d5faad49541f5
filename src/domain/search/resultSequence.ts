/** A search's results in order: an array, or an object that ranks only those that are sliced. */
export interface ResultSequence<Result> {
  length: number;
  slice(startIndex?: number, endIndex?: number): Result[];
}
