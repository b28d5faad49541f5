import type { ReactNode } from 'react';
import { useChosenPosition } from '../../../hooks/usePosition';
import { PositionChooser } from '../../shared/position/PositionChooser';

/** A `PositionChooser` that follows the position itself, so that a fix does not render its screen. */
export function ChosenPositionRows({ children }: { children?: ReactNode }) {
  return <PositionChooser {...useChosenPosition()}>{children}</PositionChooser>;
}
