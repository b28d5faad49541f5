import { ANSWER_FORMATS, roundAnswer, type AnswerFormat } from './answerFormats';
import type { MistakeId, StepId, TaskId, TermId } from './messageIds';
import type { Phrase } from './phrase';
import type { Shape } from './shapes';

export interface Answer<Name extends string = TermId> {
  name: Name;
  format: AnswerFormat;
  /** Rounded as it is displayed, so that the cadet can check the verdict. */
  expected: number;
  tolerance: number;
}

export type AnswerValues<Name extends string = TermId> = Partial<Record<Name, number>>;

/** A classic error, with the answers that it leads to. */
export interface Mistake<Name extends string = TermId> {
  id: MistakeId;
  values: AnswerValues<Name>;
}

/** Shown as "operand operation = result", with the operation highlighted. */
export type Equation = readonly [operand: string, operation: string, result: Phrase];

export interface Step<Id extends string = StepId, Name extends string = TermId> {
  id: Id;
  equations?: Equation[];
  /** What the step adds to the picture. */
  shapes?: Shape[];
  answers?: Answer<Name>[];
  mistakes?: Mistake<Name>[];
}

export type Given = readonly [label: TermId, value: Phrase];

/** A table that the paper prints. */
export interface Extract {
  title: Phrase;
  columns: TermId[];
  rows: Phrase[][];
}

/** A `chart` is drawn in miles. A `graph` stretches the unit square over the picture. */
export type Backdrop = 'chart' | 'ocean' | 'sky' | 'graph';

export interface Problem {
  taskId: TaskId;
  givens: Given[];
  extracts?: Extract[];
  backdrop: Backdrop;
  /** The picture before the first step. */
  shapes: Shape[];
  steps: Step[];
  /** Draws the cadet's value of the answer `name`, if that is wrong. */
  attempt?: { name: TermId; buildShapes(value: number): Shape[] };
}

/** A stage that several kinds share, such as applying leeway. */
export interface ProblemPart {
  givens: Given[];
  extracts: Extract[];
  steps: Step[];
}

export const EMPTY_PART: ProblemPart = { givens: [], extracts: [], steps: [] };

export function createAnswer<Name extends string = TermId>(
  name: NoInfer<Name>,
  formatName: keyof typeof ANSWER_FORMATS,
  value: number,
  tolerance: number,
): Answer<Name> {
  const format = ANSWER_FORMATS[formatName];
  return { name, format, expected: roundAnswer(value, format), tolerance };
}

export function listAnswers<Name extends string>(
  steps: readonly Step<string, Name>[],
): Answer<Name>[] {
  return steps.flatMap(step => step.answers ?? []);
}

/** Returns `items` if `condition` holds, for spreading into a list. */
export function includeIf<const Item>(condition: boolean, ...items: Item[]): Item[] {
  return condition ? items : [];
}
