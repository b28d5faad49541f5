import { nanoid } from '@reduxjs/toolkit';
import { oralCardCatalog, oralSummaryCatalog } from '../../catalog/orals';
import { MOCK_ORALS } from '../../domain/oral/mockOrals';
import type { OralCard } from '../../domain/oral/oralCard';
import {
  findOralPosition,
  hasOralAnswers,
  scoreAnsweredPoints,
} from '../../domain/oral/oralProgress';
import {
  getOralKind,
  isMockMode,
  type OralKind,
  type OralMode,
  type OralSession,
} from '../../domain/oral/oralSession';
import { selectOralCards } from '../../domain/oral/selectOralCards';
import { MINUTE_MS } from '../../domain/time';
import { checkClock } from '../clock/checkClock';
import type { AppThunk } from '../createAppStore';
import { recordTrainerResult } from '../progress/recordTrainerResult';
import type { RootState } from '../rootReducer';
import { addOralReport, saveOralSession, updateMissedPoints } from './oralSlice';

export function listSessionCards(session: OralSession): OralCard[] {
  return session.cardIds.map(oralCardCatalog.getById);
}

export function selectOpenOral(state: RootState, kind: OralKind): OralSession | undefined {
  const session = state.oral.sessions[kind];
  return session && !session.isFinished ? session : undefined;
}

function isExpired({ deadlineMs }: OralSession): boolean {
  return deadlineMs !== null && Date.now() >= deadlineMs;
}

/** An open session of `mode` resumes. Other open practice is ended, and its answers are kept. */
export function startOral(mode: OralMode): AppThunk {
  return (dispatch, getState) => {
    dispatch(checkClock());
    const kind = getOralKind(mode);
    if (selectOpenOral(getState(), kind)?.mode === mode) return;
    dispatch(finishOral(kind));
    const { oral, trainerStats } = getState();
    const cards = selectOralCards(mode, {
      cards: oralSummaryCatalog.listAll(),
      missedPointIds: oral.missedPointIds,
      latestByCardId: trainerStats.oral?.latestByItemId ?? {},
      random: Math.random,
    });
    dispatch(
      saveOralSession({
        mode,
        cardIds: cards.map(card => card.id),
        isMadeByPointId: {},
        checkedPointIds: null,
        deadlineMs: isMockMode(mode)
          ? Date.now() + MOCK_ORALS[mode].durationMinutes * MINUTE_MS
          : null,
        isFinished: cards.length === 0,
      }),
    );
  };
}

/** Reveals the key points of the current follow-up, with `checkedPointIds` checked. */
export function setCheckedPoints(kind: OralKind, checkedPointIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const session = selectOpenOral(getState(), kind);
    if (!session) return;
    if (isExpired(session)) dispatch(finishOral(kind));
    else dispatch(saveOralSession({ ...session, checkedPointIds }));
  };
}

/** Grades the current follow-up if it is revealed, and records a card when it is left. */
function advanceSession(session: OralSession, isEnding: boolean): AppThunk {
  return dispatch => {
    const cards = listSessionCards(session);
    const position = findOralPosition(session, cards);
    const { checkedPointIds } = session;
    const grades =
      position && checkedPointIds
        ? Object.fromEntries(
            position.followUp.points.map(({ id }) => [id, checkedPointIds.includes(id)]),
          )
        : {};
    const gradedSession = {
      ...session,
      isMadeByPointId: { ...session.isMadeByPointId, ...grades },
      checkedPointIds: null,
    };
    const nextPosition = isEnding ? undefined : findOralPosition(gradedSession, cards);
    dispatch(saveOralSession({ ...gradedSession, isFinished: !nextPosition }));
    dispatch(updateMissedPoints(grades));
    if (!nextPosition && hasOralAnswers(gradedSession)) {
      const finishedAtMs = Math.min(Date.now(), session.deadlineMs ?? Infinity);
      dispatch(addOralReport({ ...gradedSession, isFinished: true, id: nanoid(), finishedAtMs }));
    }

    if (!position || position.card === nextPosition?.card) return;
    const score = scoreAnsweredPoints(gradedSession, [position.card]);
    if (score.totalCount > 0)
      dispatch(recordTrainerResult({ trainer: 'oral', itemId: position.card.id, ...score }));
  };
}

export function submitFollowUp(kind: OralKind): AppThunk {
  return (dispatch, getState) => {
    const session = selectOpenOral(getState(), kind);
    if (session) dispatch(advanceSession(session, isExpired(session)));
  };
}

/** Ends an open session. Its current follow-up is graded only if a point of it is checked. */
export function finishOral(kind: OralKind): AppThunk {
  return (dispatch, getState) => {
    const session = selectOpenOral(getState(), kind);
    if (!session) return;
    const checkedPointIds = session.checkedPointIds?.length ? session.checkedPointIds : null;
    dispatch(advanceSession({ ...session, checkedPointIds }, true));
  };
}
