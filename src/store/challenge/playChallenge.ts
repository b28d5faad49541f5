import { v4 as createUuid } from 'uuid';
import { questionSummaryCatalog } from '../../catalog/questions';
import type { QuestionSet } from '../../domain/challenge/questionSet';
import type { AppThunk } from '../createAppStore';
import { recordActivity } from '../progress/streakSlice';
import { clearChallenge, sendChallengeRequest } from './challengeActions';
import { beginEntry, setChoice } from './liveChallengeSlice';
import { beginWithdrawal, setPendingAnswer } from './savedChallengeSlice';

export function hostChallenge({ questionIds, secondsPerQuestion }: QuestionSet): AppThunk {
  return (dispatch, getState) => {
    // A second id would replace the one that the server has received, which `resume` needs.
    if (getState().liveChallenge.isEntering) return;
    const categories = questionIds.map(id => questionSummaryCatalog.getById(id).category);
    const settings = {
      categories: [...new Set(categories)],
      questionCount: questionIds.length,
      secondsPerQuestion,
    };
    dispatch(beginEntry({ type: 'host', playerId: createUuid(), ...settings, questionIds }));
  };
}

/** `code` and `nick` are the values that `parseChallengeCode` and `parseNickname` return. */
export function joinChallenge(code: string, nick: string): AppThunk {
  return (dispatch, getState) => {
    const { entryRequest: previousRequest, isEntering } = getState().liveChallenge;
    if (isEntering) return;
    // A join that timed out may have reached the server. A new id would find its nickname taken.
    const isRetry =
      previousRequest?.type === 'join' &&
      previousRequest.code === code &&
      previousRequest.nick === nick;
    dispatch(
      beginEntry(isRetry ? previousRequest : { type: 'join', playerId: createUuid(), code, nick }),
    );
  };
}

/** Shows the pending answer as the choice for the current question, and sends it. */
export function sendPendingAnswer(): AppThunk {
  return (dispatch, getState) => {
    const { pendingAnswer } = getState().savedChallenge;
    if (!pendingAnswer) return;
    const { questionId, choice } = pendingAnswer;
    dispatch(setChoice({ choice, isChoiceConfirmed: false }));
    dispatch(sendChallengeRequest({ type: 'answer', questionId, choice }));
  };
}

/** An answer that is given while disconnected is sent on reconnection, also after a restart. */
export function answerChallengeQuestion(choice: number): AppThunk {
  return (dispatch, getState) => {
    const { round } = getState().liveChallenge;
    if (!round || round.choice !== null || round.outcome) return;
    dispatch(
      setPendingAnswer({ questionId: round.question.id, questionIndex: round.index, choice }),
    );
    dispatch(sendPendingAnswer());
    dispatch(recordActivity(Date.now()));
  };
}

/** When the host leaves, the challenge ends for everyone. */
export function leaveChallenge(): AppThunk {
  return dispatch => {
    dispatch(sendChallengeRequest({ type: 'leave' }));
    // The socket may be dead without the app knowing it yet.
    dispatch(beginWithdrawal());
    dispatch(clearChallenge());
  };
}
