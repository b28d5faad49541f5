import { CATEGORIES } from '../category';
import { countShortfall, type CategoryScore, type Score } from '../progress/score';
import { countSectionQuestions, type ExamFormat, type ExamSection } from './examFormat';
import type { QuizItem } from './quiz';

export interface SectionResult extends Score {
  section: ExamSection;
  /** The further correct answers that the section's own pass mark needed. */
  shortfallCount: number;
}

interface ExamResult {
  isPassed: boolean;
  /** The fewest further correct answers that would have passed the exam. */
  shortfallCount: number;
  sections: SectionResult[];
}

/** Counts an unanswered item as wrong. */
export function scoreItems(items: readonly QuizItem[]): Score {
  return {
    correctCount: items.filter(item => item.answer?.isCorrect).length,
    totalCount: items.length,
  };
}

/** Returns a score for each category that has items. */
export function scoreCategories(items: readonly QuizItem[]): CategoryScore[] {
  return CATEGORIES.map(category => ({
    category,
    ...scoreItems(items.filter(item => item.category === category)),
  })).filter(score => score.totalCount > 0);
}

/** `items` are in the order of the sections, as `selectExamQuestions` returns them. */
export function gradeExam(items: readonly QuizItem[], format: ExamFormat): ExamResult {
  const remainingItems = [...items];
  const sections = format.sections.map(section => {
    const score = scoreItems(remainingItems.splice(0, countSectionQuestions(section)));
    return { ...score, section, shortfallCount: countShortfall(score, section.passPercent ?? 0) };
  });
  const shortfallCount = Math.max(
    countShortfall(scoreItems(items), format.passPercent),
    sections.reduce((total, section) => total + section.shortfallCount, 0),
  );
  return { isPassed: shortfallCount === 0, shortfallCount, sections };
}
