import type { Command } from '../../../../domain/encounters/order';
import type { Frame } from '../../../../domain/encounters/simulation';

export interface OrderSheetProps {
  frame: Frame;
  isVisible: boolean;
  /** Also closes the sheet. */
  onOrder(command: Command): void;
  onClose(): void;
}
