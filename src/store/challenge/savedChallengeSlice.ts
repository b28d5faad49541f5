import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  challengeResultsSchema,
  type ChallengeResults,
} from '../../domain/challenge/challengeResults';
import type { StorageFormat } from '../persistence/storageFormat';
import { clearChallenge, failChallenge } from './challengeActions';

function createMembershipSchema() {
  return z.object({
    playerId: z.string(),
    code: z.string(),
    serverId: z.string(),
    /** Null for the host. */
    nick: z.string().nullable(),
    enteredAtMs: z.number(),
    /** The questions that are already in the user's statistics. */
    recordedQuestionIds: z.array(z.string()),
  });
}

export type Membership = z.infer<ReturnType<typeof createMembershipSchema>>;

function createPendingAnswerSchema() {
  return z.object({
    questionId: z.string(),
    questionIndex: z.int(),
    choice: z.int(),
  });
}

function createStateSchema() {
  return z.object({
    lastNick: z.string(),
    membership: createMembershipSchema().nullable(),
    results: challengeResultsSchema.nullable(),
    /** An answer that the server has not acknowledged. */
    pendingAnswer: createPendingAnswerSchema().nullable(),
    /** A challenge that the user has left, until the server acknowledges it. */
    withdrawal: createMembershipSchema().nullable(),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  lastNick: '',
  membership: null,
  results: null,
  pendingAnswer: null,
  withdrawal: null,
};

/** What a killed app needs in order to resume its challenge or show the results again. */
export const savedChallengeSlice = createSlice({
  name: 'savedChallenge',
  initialState,
  reducers: {
    saveMembership(state, { payload: membership }: PayloadAction<Membership>) {
      state.membership = membership;
      state.lastNick = membership.nick ?? state.lastNick;
    },
    markQuestionsRecorded(state, { payload: questionIds }: PayloadAction<string[]>) {
      state.membership?.recordedQuestionIds.push(...questionIds);
    },
    saveResults(state, { payload: results }: PayloadAction<ChallengeResults>) {
      state.results = results;
    },
    setPendingAnswer(
      state,
      action: PayloadAction<z.infer<ReturnType<typeof createPendingAnswerSchema>> | null>,
    ) {
      state.pendingAnswer = action.payload;
    },
    beginWithdrawal(state) {
      state.withdrawal = state.membership;
    },
    settleWithdrawal(state) {
      state.withdrawal = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(clearChallenge, failChallenge), ({ lastNick, withdrawal }) => ({
      ...initialState,
      lastNick,
      withdrawal,
    })),
});

export const {
  saveMembership,
  markQuestionsRecorded,
  saveResults,
  setPendingAnswer,
  beginWithdrawal,
  settleWithdrawal,
} = savedChallengeSlice.actions;

export const savedChallengeFormat: StorageFormat = {
  sliceName: savedChallengeSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 2,
  getSchema: createStateSchema,
  migrations: { 1: data => ({ ...(data as object), pendingAnswer: null, withdrawal: null }) },
};
