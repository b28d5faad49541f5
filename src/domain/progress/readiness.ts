import { groupItems } from '../arrays';
import { CATEGORIES, type Category } from '../category';
import { countExamQuestions, type ExamFormat } from '../quiz/examFormat';
import type { QuestionSummary } from '../quiz/question';
import { computeMastery, sumMasteries, type Mastery } from './mastery';
import type { QuestionStats } from './questionStats';

interface CategoryReadiness extends Mastery {
  category: Category;
  /** The category's fraction of the exam's questions. */
  weight: number;
}

export interface Readiness {
  /** The sum over the categories of weight × mastery. It is not a probability of passing. */
  fraction: number;
  bankMastery: Mastery;
  categories: CategoryReadiness[];
}

function computeCategoryWeight(format: ExamFormat, category: Category): number {
  const questionCount = format.sections.reduce(
    (total, section) => total + (section.questionCounts[category] ?? 0),
    0,
  );
  return questionCount / countExamQuestions(format);
}

export function computeReadiness(
  bank: readonly QuestionSummary[],
  stats: QuestionStats,
  format: ExamFormat,
): Readiness {
  const questionsByCategory = groupItems(bank, question => question.category);
  const categories = CATEGORIES.map(category => ({
    category,
    weight: computeCategoryWeight(format, category),
    ...computeMastery(questionsByCategory.get(category) ?? [], stats),
  }));
  return {
    fraction: categories.reduce((total, { weight, fraction }) => total + weight * fraction, 0),
    bankMastery: sumMasteries(categories),
    categories,
  };
}

/** Returns the category that can add the most to the readiness. */
export function findLargestGapCategory({ categories }: Readiness): Category {
  const computeGap = ({ weight, fraction }: CategoryReadiness) => weight * (1 - fraction);
  return categories.reduce((largest, entry) =>
    computeGap(entry) > computeGap(largest) ? entry : largest,
  ).category;
}
