import {
  discardDraft,
  draftsSlice,
  MAX_DRAFT_TEXT_LENGTH,
  updateDraft,
} from '../../../src/store/drafts/draftsSlice';

test('discarding a draft discards its nested drafts and no other', () => {
  const state = { 'passage/a': {}, 'passage/a/new': {}, 'passage/ab': {} };
  expect(draftsSlice.reducer(state, discardDraft('passage/a'))).toEqual({ 'passage/ab': {} });
});

test('a pasted document is truncated to a length that can be stored', () => {
  const action = updateDraft({ draftId: 'hoist', texts: { text: 'A'.repeat(600_000) } });
  expect(draftsSlice.reducer({}, action).hoist.text).toHaveLength(MAX_DRAFT_TEXT_LENGTH);
});
