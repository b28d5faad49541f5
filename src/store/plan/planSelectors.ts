import { createSelector } from '@reduxjs/toolkit';
import { chapterCatalog } from '../../catalog/books';
import { examFormatCatalog } from '../../catalog/questions';
import { listRecallCardIds } from '../../catalog/recallCards';
import { ruleHeadingCatalog } from '../../catalog/rules';
import { computeRemainingMinutes, getReadFraction } from '../../domain/books/readingProgress';
import type { Language } from '../../domain/language';
import { listUnreadRules } from '../../domain/progress/listUnreadRules';
import { buildDailyPlan, type PlanInput } from '../../domain/progress/plan/buildDailyPlan';
import type { DailyPlan } from '../../domain/progress/plan/dailyPlan';
import { getExamFormatId } from '../../domain/progress/plan/exam';
import type { WorkItem } from '../../domain/progress/plan/workload';
import { getRecallRuleId } from '../../domain/rules/recall/recallCard';
import { listDueCardIds, type RecallSchedules } from '../../domain/rules/recall/recallQueue';
import { getLocalDate } from '../../domain/time';
import { selectReviewQueue } from '../flashcards/flashcardSelectors';
import { selectExamSessions, selectReadiness } from '../progress/progressSelectors';
import type { RootState } from '../rootReducer';

const RULE_MINUTES = 6;
/** The parts whose rules examiners ask by heart. */
const RECALL_PARTS = ['A', 'B', 'C', 'D'];

function selectIsNewUser({ readRuleIds, streak }: RootState): boolean {
  return readRuleIds.length === 0 && streak.lastAnswer === null;
}

function selectExamLanguage({ preferences }: RootState): Language {
  return preferences.isBilingual ? 'en' : preferences.language;
}

/** Selects the schedules in the language of the exam. */
function selectRecallSchedules(state: RootState): RecallSchedules {
  return state.recallSchedules[selectExamLanguage(state)] ?? {};
}

function countNewParagraphs(state: RootState, ruleId: string): number {
  const schedules = selectRecallSchedules(state);
  return listRecallCardIds(ruleId, selectExamLanguage(state)).filter(id => !schedules[id]).length;
}

/** Counts the due paragraphs of every rule and the new paragraphs of `ruleId`. */
export function countRecallParagraphs(state: RootState, ruleId: string, nowMs: number): number {
  const dueCount = listDueCardIds(selectRecallSchedules(state), nowMs).length;
  return dueCount + countNewParagraphs(state, ruleId);
}

function listReadings({ readRuleIds, readingProgress }: RootState): WorkItem[] {
  const rules = listUnreadRules(ruleHeadingCatalog.listAll(), readRuleIds).map(
    ({ id, category }): WorkItem => ({ kind: 'rule', id, category, durationMinutes: RULE_MINUTES }),
  );
  const chapters = chapterCatalog.listAll().map((chapter): WorkItem => ({
    kind: 'chapter',
    id: chapter.id,
    category: 'navigation',
    durationMinutes: computeRemainingMinutes(
      chapter.readingMinutes,
      getReadFraction(chapter, readingProgress),
    ),
  }));
  return [...rules, ...chapters.filter(chapter => chapter.durationMinutes > 0)];
}

/** Chooses a rule that was read and has a new paragraph, or else one with a paragraph due. */
function planRecall(state: RootState, nowMs: number): PlanInput['recall'] {
  const rules = ruleHeadingCatalog
    .listAll()
    .filter(
      ({ id, part }) =>
        RECALL_PARTS.includes(part) &&
        state.readRuleIds.includes(id) &&
        countNewParagraphs(state, id) > 0,
    );
  const newRule = rules.find(rule => rule.category === 'steering') ?? rules[0];
  const ruleId =
    newRule?.id ??
    listDueCardIds(selectRecallSchedules(state), nowMs)
      .map(getRecallRuleId)
      .find(id => ruleHeadingCatalog.findById(id));
  if (ruleId === undefined) return undefined;
  return { ruleId, paragraphCount: countRecallParagraphs(state, ruleId, nowMs) };
}

export function listTrainerTimesMs({ trainerStats }: RootState, trainer?: 'oral'): number[] {
  return (trainer ? [trainerStats[trainer]] : Object.values(trainerStats))
    .flatMap(stat => Object.values(stat?.latestByItemId ?? {}))
    .map(result => result.finishedAtMs);
}

/** Plans today from the progress in `state`, whatever plan is stored. */
export function createDailyPlan(state: RootState, nowMs: number): DailyPlan {
  const { examId, examDate } = state.preferences.study;
  const format = examFormatCatalog.getById(getExamFormatId(examId));
  const isOral = examId === 'oral';
  const mockTimesMs = isOral
    ? listTrainerTimesMs(state, 'oral')
    : selectExamSessions(state, format.id).map(session => session.finishedAtMs);
  const { dueCount, newCount } = selectReviewQueue(state, nowMs);
  return buildDailyPlan({
    today: getLocalDate(nowMs),
    examDate,
    isOral,
    format,
    readiness: selectReadiness(state),
    readings: listReadings(state),
    cards: { dueCount, newCount },
    recall: planRecall(state, nowMs),
    lastMockDate: mockTimesMs.length > 0 ? getLocalDate(Math.max(...mockTimesMs)) : undefined,
    isNewUser: selectIsNewUser(state),
  });
}

const selectFreshPlan = createSelector(
  (state: RootState) => state,
  (_state: RootState, nowMs: number) => nowMs,
  createDailyPlan,
  // An equal result keeps its identity, so that an unrelated action causes no render.
  {
    memoizeOptions: {
      resultEqualityCheck: (left, right) => JSON.stringify(left) === JSON.stringify(right),
    },
  },
);

export function selectDailyPlan(state: RootState, nowMs: number): DailyPlan {
  const { plan } = state.dailyPlan;
  return plan?.date === getLocalDate(nowMs) ? plan : selectFreshPlan(state, nowMs);
}
