import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChallengeEvent } from '../../../protocol/challengeEvents';
import type { ChallengeRequest } from '../../../protocol/challengeRequests';
import { clearChallenge, failChallenge, type ChallengeFailure } from './challengeActions';

export interface LiveRound extends Pick<
  ChallengeEvent<'question'>,
  'index' | 'question' | 'optionOrder' | 'isSpectator'
> {
  /** By this device's clock. */
  deadlineMs: number;
  choice: number | null;
  /** Whether the server has acknowledged `choice`. */
  isChoiceConfirmed: boolean;
  /** Known only to the host. */
  answerCount: number;
  /** Null while the question is open. */
  outcome: ChallengeEvent<'leaderboard'> | null;
}

interface LiveChallengeState {
  /** The latest attempt to enter. It outlasts a failure, so that a retry can reuse its id. */
  entryRequest: ChallengeRequest<'host' | 'join'> | null;
  isEntering: boolean;
  isConnected: boolean;
  lobby: ChallengeEvent<'lobby'> | null;
  round: LiveRound | null;
  /** The index of the question whose answer arrived too late, while that is news. */
  lateQuestionIndex: number | null;
  failure: ChallengeFailure | null;
}

const initialState: LiveChallengeState = {
  entryRequest: null,
  isEntering: false,
  isConnected: false,
  lobby: null,
  round: null,
  lateQuestionIndex: null,
  failure: null,
};

/** The state of the challenge as the server last reported it. */
export const liveChallengeSlice = createSlice({
  name: 'liveChallenge',
  initialState,
  reducers: {
    beginEntry: (_state, action: PayloadAction<ChallengeRequest<'host' | 'join'>>) => ({
      ...initialState,
      entryRequest: action.payload,
      isEntering: true,
    }),
    markDisconnected(state) {
      state.isConnected = false;
    },
    receiveLobby(state, action: PayloadAction<ChallengeEvent<'lobby'>>) {
      state.lobby = action.payload;
      state.entryRequest = null;
      state.isEntering = false;
      state.isConnected = true;
    },
    receiveQuestion(
      state,
      action: PayloadAction<ChallengeEvent<'question'> & { deadlineMs: number }>,
    ) {
      const { index, question, optionOrder, isSpectator, deadlineMs } = action.payload;
      if (state.round?.index === index) {
        state.round.deadlineMs = deadlineMs;
        return;
      }
      state.lateQuestionIndex = null;
      state.round = {
        index,
        question,
        optionOrder,
        isSpectator,
        deadlineMs,
        choice: null,
        isChoiceConfirmed: false,
        answerCount: 0,
        outcome: null,
      };
    },
    setChoice({ round }, action: PayloadAction<Pick<LiveRound, 'choice' | 'isChoiceConfirmed'>>) {
      if (round) Object.assign(round, action.payload);
    },
    markAnswerLate(state, action: PayloadAction<number>) {
      state.lateQuestionIndex = action.payload;
    },
    setAnswerCount({ round }, action: PayloadAction<number>) {
      if (round) round.answerCount = action.payload;
    },
    receiveOutcome(
      { round, lobby },
      { payload: outcome }: PayloadAction<ChallengeEvent<'leaderboard'>>,
    ) {
      if (round) round.outcome = outcome;
      for (const player of lobby?.players ?? []) {
        player.score = outcome.players.find(({ nick }) => nick === player.nick)?.score ?? 0;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearChallenge, () => initialState)
      .addCase(failChallenge, ({ entryRequest }, action) => ({
        ...initialState,
        entryRequest,
        failure: action.payload,
      })),
});

export const {
  beginEntry,
  markDisconnected,
  receiveLobby,
  receiveQuestion,
  setChoice,
  markAnswerLate,
  setAnswerCount,
  receiveOutcome,
} = liveChallengeSlice.actions;
