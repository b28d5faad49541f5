import { generateNavigationProblem } from '../../../src/domain/problems/generateNavigationProblem';
import { PROBLEM_TOPICS } from '../../../src/domain/problems/problemKinds';
import { applyClockRollback } from '../../../src/store/clock/clockSlice';
import { updateDraft } from '../../../src/store/drafts/draftsSlice';
import {
  finishPaper,
  prepareExercise,
  startPaper,
  submitExercise,
} from '../../../src/store/problems/playProblems';
import {
  getExerciseDraftId,
  getPaperDraftId,
  selectExercise,
  setProblemLevel,
} from '../../../src/store/problems/problemsSlice';
import { openTestStore } from '../../support/openTestStore';
import { createAnswerTexts } from '../../support/problems';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

const getPaper = () => store.getState().problems.paper;
const getStat = () => store.getState().trainerStats.problems;

function typeRightAnswers(exercise, draftId = getExerciseDraftId(exercise)) {
  store.dispatch(
    updateDraft({ draftId, texts: createAnswerTexts(generateNavigationProblem(exercise)) }),
  );
}

function openExercise() {
  store.dispatch(prepareExercise('dr-ep'));
  return selectExercise(store.getState(), 'dr-ep');
}

test('a problem that is submitted twice is recorded once', () => {
  typeRightAnswers(openExercise());

  store.dispatch(submitExercise('dr-ep'));
  store.dispatch(submitExercise('dr-ep'));

  expect(getStat()).toMatchObject({ correctCount: 3, totalCount: 3 });
});

test('viewing the solution without an attempt records nothing', () => {
  openExercise();

  store.dispatch(submitExercise('dr-ep'));

  expect(getStat()).toBeUndefined();
});

test('an unfinished problem is kept while another level is practised', () => {
  const exercise = openExercise();
  store.dispatch(setProblemLevel(3));
  openExercise();

  store.dispatch(setProblemLevel(1));

  expect(openExercise()).toEqual(exercise);
});

describe('a paper', () => {
  beforeEach(() => store.dispatch(startPaper()));

  test('has ten different kinds, from every topic', () => {
    const paperKinds = getPaper().exercises.map(exercise => exercise.kind);

    expect(
      PROBLEM_TOPICS.map(({ kinds }) => kinds.filter(kind => paperKinds.includes(kind)).length),
    ).toEqual([1, 2, 1, 2, 3, 1]);
  });

  test('is not replaced while it is open', () => {
    const paper = getPaper();

    store.dispatch(startPaper());

    expect(getPaper()).toBe(paper);
  });

  test('records the problems that were attempted', () => {
    const exercise = getPaper().exercises[4];
    typeRightAnswers(exercise, getPaperDraftId(4));

    store.dispatch(finishPaper());

    expect(Object.keys(getStat().latestByItemId)).toEqual([exercise.kind]);
  });

  test('gains no time when the clock is set back', () => {
    const { deadlineMs } = getPaper();

    store.dispatch(applyClockRollback({ rollbackMs: 5000 }));

    expect(getPaper().deadlineMs).toBe(deadlineMs - 5000);
  });
});
