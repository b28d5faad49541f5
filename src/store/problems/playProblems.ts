import type { AnswerTexts } from '../../domain/problems/answerFields';
import { isExerciseAnswered, scoreExercise } from '../../domain/problems/gradeExercise';
import { createPaper } from '../../domain/problems/paper';
import {
  createExercise,
  type Exercise,
  type ProblemKind,
} from '../../domain/problems/problemKinds';
import { checkClock } from '../clock/checkClock';
import type { AppThunk } from '../createAppStore';
import { discardDraft } from '../drafts/draftsSlice';
import { recordTrainerResult } from '../progress/recordTrainerResult';
import {
  getExerciseDraftId,
  getPaperDraftId,
  PAPER_DRAFT_ID,
  saveExercise,
  savePaper,
  selectExercise,
  selectOpenPaper,
} from './problemsSlice';

function isAttempted(texts: AnswerTexts | null): boolean {
  return Object.values(texts ?? {}).some(text => text.trim() !== '');
}

/** A problem in which nothing was typed counts neither in the statistics nor for the streak. */
function recordExercise(exercise: Exercise): AppThunk {
  return dispatch => {
    if (!isAttempted(exercise.answerTexts)) return;
    dispatch(
      recordTrainerResult({
        trainer: 'problems',
        itemId: exercise.kind,
        ...scoreExercise(exercise),
      }),
    );
  };
}

/** Tells whether the draft `draftId` holds a valid text for every answer of `exercise`. */
export function checkDraftComplete(exercise: Exercise, draftId: string): AppThunk<boolean> {
  return (_dispatch, getState) => isExerciseAnswered(exercise, getState().drafts[draftId] ?? {});
}

/** Sets a new problem of `kind` at the chosen level, unless an ungraded one is waiting. */
export function prepareExercise(kind: ProblemKind): AppThunk {
  return (dispatch, getState) => {
    if (selectExercise(getState(), kind)?.answerTexts === null) return;
    const exercise = createExercise(kind, getState().problems.level, Math.random);
    dispatch(discardDraft(getExerciseDraftId(exercise)));
    dispatch(saveExercise(exercise));
  };
}

/** Grades and records the problem of `kind` once, with whatever has been typed. */
export function submitExercise(kind: ProblemKind): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectExercise(getState(), kind);
    if (exercise?.answerTexts !== null) return;
    const draftId = getExerciseDraftId(exercise);
    const gradedExercise = { ...exercise, answerTexts: getState().drafts[draftId] ?? {} };
    dispatch(saveExercise(gradedExercise));
    dispatch(discardDraft(draftId));
    dispatch(recordExercise(gradedExercise));
  };
}

/** Starts a paper at the chosen level, unless one is open. */
export function startPaper(): AppThunk {
  return (dispatch, getState) => {
    if (selectOpenPaper(getState())) return;
    dispatch(checkClock());
    dispatch(discardDraft(PAPER_DRAFT_ID));
    dispatch(savePaper(createPaper(getState().problems.level, Date.now(), Math.random)));
  };
}

export function finishPaper(): AppThunk {
  return (dispatch, getState) => {
    dispatch(checkClock());
    const paper = selectOpenPaper(getState());
    if (!paper) return;
    const { drafts } = getState();
    const exercises = paper.exercises.map((exercise, index) => ({
      ...exercise,
      answerTexts: drafts[getPaperDraftId(index)] ?? {},
    }));
    dispatch(
      savePaper({ ...paper, exercises, finishedAtMs: Math.min(Date.now(), paper.deadlineMs) }),
    );
    dispatch(discardDraft(PAPER_DRAFT_ID));
    for (const exercise of exercises) dispatch(recordExercise(exercise));
  };
}
