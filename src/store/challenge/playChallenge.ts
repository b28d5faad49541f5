import { v4 as createUuid } from 'uuid';
import type { ChallengeSettings } from '../../domain/challenge/challengeSettings';
import type { AppThunk } from '../createAppStore';
import { recordActivity } from '../progress/streakSlice';
import { clearChallenge, sendChallengeRequest } from './challengeActions';
import { beginEntry, setChoice } from './liveChallengeSlice';

export function hostChallenge(settings: ChallengeSettings): AppThunk {
  return (dispatch, getState) => {
    // A second id would replace the one that the server has received, which `resume` needs.
    if (getState().liveChallenge.isEntering) return;
    dispatch(beginEntry({ type: 'host', playerId: createUuid(), ...settings }));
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

/** Sends the user's choice unless the server has acknowledged it. */
export function sendUnconfirmedChoice(): AppThunk {
  return (dispatch, getState) => {
    const { round } = getState().liveChallenge;
    if (!round || round.choice === null || round.isChoiceConfirmed) return;
    dispatch(
      sendChallengeRequest({ type: 'answer', questionId: round.question.id, choice: round.choice }),
    );
  };
}

/** An answer that is given while disconnected is sent on reconnection. */
export function answerChallengeQuestion(choice: number): AppThunk {
  return (dispatch, getState) => {
    const { round } = getState().liveChallenge;
    if (!round || round.choice !== null || round.outcome) return;
    dispatch(setChoice({ choice, isChoiceConfirmed: false }));
    dispatch(sendUnconfirmedChoice());
    dispatch(recordActivity(Date.now()));
  };
}

/** When the host leaves, the challenge ends for everyone. */
export function leaveChallenge(): AppThunk {
  return dispatch => {
    dispatch(sendChallengeRequest({ type: 'leave' }));
    dispatch(clearChallenge());
  };
}
