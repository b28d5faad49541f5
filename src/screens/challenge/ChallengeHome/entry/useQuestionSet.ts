import { useState } from 'react';
import { questionSummaryCatalog } from '../../../../catalog/questions';
import { DEFAULT_CHALLENGE_SETTINGS } from '../../../../domain/challenge/challengeSettings';
import { addQuestions, type QuestionSet } from '../../../../domain/challenge/questionSet';
import { DEFAULT_SELECTION } from '../../../../domain/quiz/questionSelection';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { setDraftQuestionSet } from '../../../../store/challenge/questionSetsSlice';

const { questionCount, secondsPerQuestion } = DEFAULT_CHALLENGE_SETTINGS;
const DEFAULT_SET = { selection: { ...DEFAULT_SELECTION, questionCount }, secondsPerQuestion };

export interface QuestionSetProps {
  set: QuestionSet;
  onChange(set: QuestionSet): void;
}

export function drawQuestionSet(set: Omit<QuestionSet, 'questionIds'>): QuestionSet {
  const bank = questionSummaryCatalog.listAll();
  return addQuestions({ ...set, questionIds: [] }, set.selection.questionCount, bank, Math.random);
}

/** The set that the host is preparing, without any question that this build lacks. */
export function useQuestionSet(): QuestionSetProps {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.questionSets.draft);
  const [initialSet] = useState(() => draft ?? drawQuestionSet(DEFAULT_SET));
  const { questionIds, ...settings } = draft ?? initialSet;
  const set = {
    ...settings,
    questionIds: questionIds.filter(id => questionSummaryCatalog.findById(id)),
  };
  return { set, onChange: changedSet => dispatch(setDraftQuestionSet(changedSet)) };
}
