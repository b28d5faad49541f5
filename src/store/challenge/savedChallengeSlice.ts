import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  challengeResultsSchema,
  type ChallengeResults,
} from '../../domain/challenge/challengeResults';
import type { StorageFormat } from '../persistence/storageFormat';
import { clearChallenge, failChallenge } from './challengeActions';

const membershipSchema = z.object({
  playerId: z.string(),
  code: z.string(),
  serverId: z.string(),
  /** Null for the host. */
  nick: z.string().nullable(),
  enteredAtMs: z.number(),
  /** The questions that are already in the user's statistics. */
  recordedQuestionIds: z.array(z.string()),
});

export type Membership = z.infer<typeof membershipSchema>;

const savedChallengeSchema = z.object({
  lastNick: z.string(),
  membership: membershipSchema.nullable(),
  results: challengeResultsSchema.nullable(),
});

const initialState: z.infer<typeof savedChallengeSchema> = {
  lastNick: '',
  membership: null,
  results: null,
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
    saveResults(
      state,
      { payload: { reason, players, questions } }: PayloadAction<ChallengeResults>,
    ) {
      state.results = { reason, players, questions };
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(clearChallenge, failChallenge), ({ lastNick }) => ({
      ...initialState,
      lastNick,
    })),
});

export const { saveMembership, markQuestionsRecorded, saveResults } = savedChallengeSlice.actions;

export const savedChallengeFormat: StorageFormat = {
  sliceName: savedChallengeSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: savedChallengeSchema,
};
