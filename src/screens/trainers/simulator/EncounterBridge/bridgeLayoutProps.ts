import type { ReactNode } from 'react';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import type { BridgeMotion } from './useBridgeMotion';

export interface BridgeLayoutProps {
  area: PictureArea;
  motion: BridgeMotion;
  whistleButton: ReactNode;
}
