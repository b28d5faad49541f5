import type { RootState } from '../rootReducer';

export function selectReaderTextScale(state: RootState): number {
  return state.preferences.reader.textScale ?? state.preferences.textScale;
}
