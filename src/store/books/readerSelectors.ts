import type { RootState } from '../rootReducer';

export function selectReaderTextScale(state: RootState): number {
  return state.readerSettings.textScale ?? state.settings.textScale;
}
