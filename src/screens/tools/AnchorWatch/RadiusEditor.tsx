import { createContext, use, useState, type ReactNode } from 'react';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

interface Editor {
  radiusM: number;
  setDraftRadiusM(radiusM: number | null): void;
  commitRadius(radiusM: number): void;
}

const EditorContext = createContext<Editor | null>(null);
const DraftContext = createContext<number | null>(null);

interface RadiusEditorProps {
  radiusM: number;
  onChange(radiusM: number): void;
  children: ReactNode;
}

/** Holds the radius under the finger, which reaches `onChange` only on release. */
export function RadiusEditor({ radiusM, onChange, children }: RadiusEditorProps) {
  const [draftRadiusM, setDraftRadiusM] = useState<number | null>(null);
  // A touch that the lock button interrupts reports no release, and its radius was never in force.
  if (!useIsScreenActive() && draftRadiusM !== null) setDraftRadiusM(null);

  function commitRadius(nextRadiusM: number) {
    setDraftRadiusM(null);
    onChange(nextRadiusM);
  }

  return (
    <EditorContext value={{ radiusM, setDraftRadiusM, commitRadius }}>
      <DraftContext value={draftRadiusM}>{children}</DraftContext>
    </EditorContext>
  );
}

export function useRadiusEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useRadiusEditor must be called inside a RadiusEditor');
  return editor;
}

/** Returns null unless a radius is being dragged. */
export function useDraftRadiusM(): number | null {
  return use(DraftContext);
}
