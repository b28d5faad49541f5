import { discardDraft, updateDraft, type Draft } from '../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from './useStore';

const EMPTY_DRAFT: Draft = {};

/** Keeps typed texts through Back, a language switch and a restart, until they are discarded. */
export function useDraft(draftId: string) {
  const dispatch = useAppDispatch();
  return {
    texts: useAppSelector(state => state.drafts[draftId] ?? EMPTY_DRAFT),
    setTexts: (texts: Draft) => void dispatch(updateDraft({ draftId, texts })),
    discardTexts: () => void dispatch(discardDraft(draftId)),
  };
}

/** Like `useState('')`, for the draft of a lone free text. */
export function useDraftText(draftId: string) {
  const { texts, setTexts, discardTexts } = useDraft(draftId);
  const setText = (text: string) => (text === '' ? discardTexts() : setTexts({ text }));
  return [texts.text ?? '', setText] as const;
}
