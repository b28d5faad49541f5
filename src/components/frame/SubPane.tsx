import { useMemo, type ReactNode } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { getPhysicalSide, PaneContext, usePane, type Pane } from './pane';

interface SubPaneProps {
  width: number;
  /** The side of the parent pane that the children take. Without one, they span it. */
  side: 'start' | 'end' | undefined;
  role?: Pane['role'];
  children: ReactNode;
}

/** Provides one column of the parent pane, which has no inset on its inner edge. */
export function SubPane({ width, side, role, children }: SubPaneProps) {
  const parent = usePane();
  const { isRtl } = useLanguage();
  const pane = useMemo(() => {
    const insets = { ...parent.insets };
    if (side) insets[getPhysicalSide(side === 'start' ? 'end' : 'start', isRtl)] = 0;
    return { ...parent, role: role ?? parent.role, width, insets };
  }, [isRtl, parent, role, side, width]);
  return <PaneContext value={pane}>{children}</PaneContext>;
}
