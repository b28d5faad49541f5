import { flagCatalog } from '../../catalog/flags';
import { lifeSavingSignalCatalog } from '../../catalog/lifeSavingSignals';
import { createSignalsTest } from '../../domain/signalsTest/createSignalsTest';
import {
  gradeItems,
  isTestFinished,
  scoreGrades,
  type SignalsMode,
} from '../../domain/signalsTest/signalsTest';
import type { AppThunk } from '../createAppStore';
import { recordTrainerResult } from '../progress/recordTrainerResult';
import { saveSignalsTest } from './signalsTestsSlice';

/** Creates a test of `mode`, unless one is open. */
export function startSignalsTest(mode: SignalsMode): AppThunk {
  return (dispatch, getState) => {
    const storedTest = getState().signalsTests[mode];
    if (storedTest && !isTestFinished(storedTest)) return;
    const test = createSignalsTest(mode, {
      flagEntries: flagCatalog.listAll(),
      lifeSavingSignals: lifeSavingSignalCatalog.listAll(),
      random: Math.random,
    });
    dispatch(saveSignalsTest({ mode, test }));
  };
}

/** Answers the current item once, and records a part's score with its last answer. */
export function answerSignalsItem(mode: SignalsMode, answer: string): AppThunk {
  return (dispatch, getState) => {
    const storedTest = getState().signalsTests[mode];
    const item = storedTest?.items[storedTest.itemIndex];
    if (!storedTest || !item || storedTest.answers.length > storedTest.itemIndex) return;
    const test = { ...storedTest, answers: [...storedTest.answers, answer], draft: '' };
    dispatch(saveSignalsTest({ mode, test }));

    if (test.items[test.itemIndex + 1]?.part === item.part) return;
    const score = scoreGrades(gradeItems(test).filter(grade => grade.item.part === item.part));
    dispatch(recordTrainerResult({ trainer: 'signals', itemId: item.part, ...score }));
  };
}
