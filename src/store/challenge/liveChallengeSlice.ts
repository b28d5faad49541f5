import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChallengeEvent } from '../../../protocol/challengeEvents';
import type { ChallengeRequest } from '../../../protocol/challengeRequests';
import { clearChallenge, failChallenge, type ChallengeFailure } from './challengeActions';

export interface LiveRound extends Pick<
  ChallengeEvent<'question'>,
  'index' | 'question' | 'optionOrder'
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
  failure: ChallengeFailure | null;
}

const initialState: LiveChallengeState = {
  entryRequest: null,
  isEntering: false,
  isConnected: false,
  lobby: null,
  round: null,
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
      const { index, question, optionOrder, deadlineMs } = action.payload;
      if (state.round?.index === index) {
        state.round.deadlineMs = deadlineMs;
        return;
      }
      state.round = {
        index,
        question,
        optionOrder,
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
    setAnswerCount({ round }, action: PayloadAction<number>) {
      if (round) round.answerCount = action.payload;
    },
    receiveOutcome({ round }, action: PayloadAction<ChallengeEvent<'leaderboard'>>) {
      if (round) round.outcome = action.payload;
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
  setAnswerCount,
  receiveOutcome,
} = liveChallengeSlice.actions;
