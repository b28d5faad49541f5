import type {
  ChallengeErrorCode,
  ChallengeEvent,
  GradedAnswer,
} from '../../../protocol/challengeEvents';
import { SOCKET_ERROR_CODES } from '../../../protocol/socket';
import {
  challengeResultsSchema,
  type ChallengeResults,
} from '../../domain/challenge/challengeResults';
import { createClassReport } from '../../domain/challenge/classReport';
import type { Attempt } from '../../domain/progress/attempt';
import { ServerError } from '../../services/server/ServerError';
import type { AppThunk } from '../createAppStore';
import { discardDraft } from '../drafts/draftsSlice';
import { recordAttempts } from '../progress/recordAttempts';
import { failChallenge, JOIN_DRAFT_ID } from './challengeActions';
import { selectIsHost } from './challengeSelectors';
import { saveClassReport } from './classReportsSlice';
import {
  markAnswerLate,
  receiveLobby,
  receiveOutcome,
  receiveQuestion,
  setAnswerCount,
  setChoice,
} from './liveChallengeSlice';
import { sendPendingAnswer } from './playChallenge';
import {
  markQuestionsRecorded,
  saveMembership,
  saveResults,
  setPendingAnswer,
  type Membership,
} from './savedChallengeSlice';

/** After any other refusal, a participant is still in the challenge. */
const FATAL_ERROR_CODES: ChallengeErrorCode[] = ['removed', 'server_restarted', 'challenge_ended'];

/** The server repeats the graded answers on each reconnection, and each must count once. */
function recordNewAnswers(answers: GradedAnswer[]): AppThunk {
  return (dispatch, getState) => {
    const { membership } = getState().savedChallenge;
    if (!membership) return;
    const attempts = answers
      .filter(answer => !membership.recordedQuestionIds.includes(answer.questionId))
      .map((answer): Attempt => ({
        ...answer,
        id: `${membership.playerId}-${answer.questionId}`,
        answeredAtMs: Date.now(),
        mode: 'challenge',
      }));
    if (attempts.length === 0) return;
    dispatch(markQuestionsRecorded(attempts.map(attempt => attempt.questionId)));
    dispatch(recordAttempts(attempts));
  };
}

/** Call once the pending answer's question has closed. Unless it was graded, it was too late. */
function settlePendingAnswer(): AppThunk {
  return (dispatch, getState) => {
    const { pendingAnswer, membership } = getState().savedChallenge;
    if (!pendingAnswer) return;
    const isGraded = membership?.recordedQuestionIds.includes(pendingAnswer.questionId);
    if (!isGraded) dispatch(markAnswerLate(pendingAnswer.questionIndex));
    dispatch(setPendingAnswer(null));
  };
}

export function keepHostReport(membership: Membership, results: ChallengeResults): AppThunk {
  return dispatch => {
    if (membership.nick !== null || results.questions.length === 0) return;
    dispatch(saveClassReport(createClassReport(membership, results)));
  };
}

function applyLobby(event: ChallengeEvent<'lobby'>): AppThunk {
  return (dispatch, getState) => {
    const { entryRequest } = getState().liveChallenge;
    if (entryRequest) {
      dispatch(discardDraft(JOIN_DRAFT_ID));
      dispatch(
        saveMembership({
          playerId: entryRequest.playerId,
          code: event.code,
          serverId: event.serverId,
          nick: entryRequest.type === 'join' ? entryRequest.nick : null,
          enteredAtMs: Date.now(),
          recordedQuestionIds: [],
        }),
      );
    }
    dispatch(receiveLobby(event));
  };
}

function applyQuestion(event: ChallengeEvent<'question'>): AppThunk {
  return (dispatch, getState) => {
    dispatch(receiveQuestion({ ...event, deadlineMs: Date.now() + event.remainingMs }));
    const isAnswerCurrent = getState().savedChallenge.pendingAnswer?.questionIndex === event.index;
    dispatch(isAnswerCurrent ? sendPendingAnswer() : settlePendingAnswer());
  };
}

function applyLeaderboard(event: ChallengeEvent<'leaderboard'>): AppThunk {
  return (dispatch, getState, { haptics }) => {
    const { round } = getState().liveChallenge;
    dispatch(receiveOutcome(event));
    dispatch(settlePendingAnswer());
    if (!round?.isChoiceConfirmed || round.outcome) return;
    const isCorrect = round.choice === event.correctIndex;
    haptics.playFeedback(isCorrect ? 'success' : 'error');
    dispatch(recordNewAnswers([{ questionId: event.questionId, isCorrect }]));
  };
}

function applyEnd(event: ChallengeEvent<'end'>): AppThunk {
  return (dispatch, getState) => {
    const { membership, pendingAnswer } = getState().savedChallenge;
    const results = challengeResultsSchema.parse(event);
    if (results.questions.length === 0) {
      const failure = selectIsHost(getState()) ? 'challenge_ended' : 'host_left';
      dispatch(failChallenge(results.reason === 'expired' ? 'expired' : failure));
      return;
    }
    // A question that was still open at the end counts for nobody.
    if (pendingAnswer && pendingAnswer.questionIndex < results.questions.length)
      dispatch(settlePendingAnswer());
    if (membership) dispatch(keepHostReport(membership, results));
    dispatch(saveResults(results));
  };
}

function applyRefusal(errorCode: ChallengeErrorCode): AppThunk {
  return (dispatch, getState, { logger }) => {
    if (SOCKET_ERROR_CODES.some(code => code === errorCode)) {
      logger.logError('challenge.request', new ServerError(errorCode));
    }
    const { isEntering } = getState().liveChallenge;
    if (isEntering || FATAL_ERROR_CODES.includes(errorCode)) dispatch(failChallenge(errorCode));
  };
}

export function applyChallengeEvent(event: ChallengeEvent): AppThunk {
  return dispatch => {
    switch (event.type) {
      case 'lobby':
        return dispatch(applyLobby(event));
      case 'question':
        return dispatch(applyQuestion(event));
      case 'answered':
        dispatch(setPendingAnswer(null));
        return dispatch(setChoice({ choice: event.choice, isChoiceConfirmed: true }));
      case 'progress':
        return dispatch(setAnswerCount(event.answerCount));
      case 'leaderboard':
        return dispatch(applyLeaderboard(event));
      case 'history':
        return dispatch(recordNewAnswers(event.answers));
      case 'end':
        return dispatch(applyEnd(event));
      case 'error':
        return dispatch(applyRefusal(event.errorCode));
    }
  };
}
