import type { ReactNode } from 'react';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import type { BridgeMotion } from './useBridgeMotion';

export interface BridgeLayoutProps {
  area: PictureArea;
  motion: BridgeMotion;
  /** Must be stable, or the whole bridge renders with its screen. */
  whistleButton: ReactNode;
}
