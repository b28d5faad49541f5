import { groupItems } from '../../arrays';
import { MOCK_ORALS } from '../../oral/mockOrals';
import type { ExamFormat } from '../../quiz/examFormat';
import { countDaysBetween, DAYS_PER_WEEK } from '../../time';
import { findLargestGapCategory, type Readiness } from '../readiness';
import type { DailyPlan, PlanStep, PlanTask } from './dailyPlan';
import { QUIZ_MINUTES, rankWork, sumMinutes, takeWithinBudget, type WorkItem } from './workload';

/** The limit on a day's rules, chapters and quizzes. Reviews and a trainer or a mock are extra. */
export const MAX_DAILY_WORK_MINUTES = 120;
const CARDS_PER_MINUTE = 4;
const PARAGRAPHS_PER_MINUTE = 2;
const TRAINER_MINUTES = 8;
const FINAL_WEEK_MOCK_INTERVAL_DAYS = 2;

export interface PlanInput {
  today: string;
  examDate: string | null;
  isOral: boolean;
  format: ExamFormat;
  readiness: Readiness;
  /** The unread rules and chapters, in reading order. */
  readings: readonly WorkItem[];
  cards: { dueCount: number; newCount: number };
  /** Undefined if there is nothing to learn by heart today. */
  recall: { ruleId: string; paragraphCount: number } | undefined;
  lastMockDate: string | undefined;
  isNewUser: boolean;
}

function createStep(task: PlanTask, durationMinutes: number): PlanStep {
  return { task, durationMinutes, isDone: false };
}

function filterByKind(items: readonly WorkItem[], kind: WorkItem['kind']): WorkItem[] {
  return items.filter(item => item.kind === kind);
}

/** Returns today's share of the remaining work. A missed day therefore raises the later shares. */
function selectWork({ readiness, readings }: PlanInput, dayCount: number | undefined) {
  const work = rankWork(readiness, readings);
  if (dayCount === undefined) {
    const [reading] = [...filterByKind(readings, 'rule'), ...readings];
    return {
      items: [reading, filterByKind(work, 'quiz')[0]].filter(item => item !== undefined),
      isTimeShort: false,
    };
  }
  if (dayCount === 0) return { items: [], isTimeShort: false };

  const isTimeShort = sumMinutes(work) > dayCount * MAX_DAILY_WORK_MINUTES;
  if (isTimeShort) {
    const reading = takeWithinBudget(work, dayCount * MAX_DAILY_WORK_MINUTES).filter(
      item => item.kind !== 'quiz',
    );
    const readingShare = takeWithinBudget(
      reading.slice(0, Math.ceil(reading.length / dayCount)),
      MAX_DAILY_WORK_MINUTES / 2,
    );
    const quizzes = takeWithinBudget(
      filterByKind(work, 'quiz'),
      MAX_DAILY_WORK_MINUTES - sumMinutes(readingShare),
    );
    return { items: [...readingShare, ...quizzes], isTimeShort };
  }

  const examinedReadings = readings.filter(item => work.includes(item));
  const items = [
    filterByKind(examinedReadings, 'rule'),
    filterByKind(examinedReadings, 'chapter'),
    filterByKind(work, 'quiz'),
  ].flatMap(group => group.slice(0, Math.ceil(group.length / dayCount)));
  return { items, isTimeShort };
}

/** Returns a mock if one is due, and otherwise a trainer. */
function createExerciseStep(input: PlanInput, dayCount: number | undefined): PlanStep {
  const { today, lastMockDate, format } = input;
  const intervalDays =
    (dayCount ?? 0) > DAYS_PER_WEEK ? DAYS_PER_WEEK : FINAL_WEEK_MOCK_INTERVAL_DAYS;
  const isMockDue =
    dayCount !== undefined &&
    !input.isNewUser &&
    (lastMockDate === undefined || Math.abs(countDaysBetween(lastMockDate, today)) >= intervalDays);
  if (!isMockDue) return createStep({ kind: 'trainer' }, TRAINER_MINUTES);
  if (input.isOral) return createStep({ kind: 'oral' }, MOCK_ORALS.mock.durationMinutes);
  return createStep({ kind: 'mock', formatId: format.id }, format.durationMinutes);
}

export function buildDailyPlan(input: PlanInput): DailyPlan {
  const { today, examDate, cards, recall, isNewUser } = input;
  const cardCount = cards.dueCount + cards.newCount;
  const dayCount =
    examDate !== null && examDate >= today ? countDaysBetween(today, examDate) : undefined;
  const { items, isTimeShort } = selectWork(input, dayCount);
  const rules = filterByKind(items, 'rule');
  const chapters = filterByKind(items, 'chapter');
  const quizzesByCategory = groupItems(filterByKind(items, 'quiz'), quiz => quiz.category);
  const isExamDay = dayCount === 0;

  const cardStep =
    cardCount > 0 &&
    createStep({ kind: 'cards', ...cards }, Math.ceil(cardCount / CARDS_PER_MINUTE));
  const ruleStep =
    rules.length > 0 &&
    createStep({ kind: 'rules', ruleIds: rules.map(({ id }) => id) }, sumMinutes(rules));
  const steps = [
    ...(isNewUser ? [ruleStep, cardStep] : [cardStep, ruleStep]),
    recall !== undefined &&
      createStep(
        { kind: 'recall', ruleId: recall.ruleId },
        Math.ceil(recall.paragraphCount / PARAGRAPHS_PER_MINUTE),
      ),
    ...[...quizzesByCategory].map(([category, quizzes]) =>
      createStep({ kind: 'practice', category, quizCount: quizzes.length }, sumMinutes(quizzes)),
    ),
    isExamDay &&
      createStep(
        { kind: 'practice', category: findLargestGapCategory(input.readiness), quizCount: 1 },
        QUIZ_MINUTES,
      ),
    chapters.length > 0 &&
      createStep(
        { kind: 'chapters', chapterIds: chapters.map(({ id }) => id) },
        sumMinutes(chapters),
      ),
    !isExamDay && createExerciseStep(input, dayCount),
  ];
  return { date: today, isTimeShort, steps: steps.filter(step => step !== false) };
}
