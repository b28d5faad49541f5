import { memo } from 'react';
import { HelmSheet } from './HelmSheet';
import type { OrderSheetProps } from './orderSheetProps';
import { SpeedSheet } from './SpeedSheet';
import { WhistleSheet } from './WhistleSheet';

export type OrderSheetName = 'helm' | 'speed' | 'whistle';

interface OrderSheetsProps extends Omit<OrderSheetProps, 'isVisible'> {
  openName: OrderSheetName | undefined;
  windFromDeg: number | undefined;
}

/** The clock runs only while all the sheets are closed, so no tick renders them. */
export const OrderSheets = memo(
  function OrderSheets({ openName, windFromDeg, ...sheetProps }: OrderSheetsProps) {
    return (
      <>
        <HelmSheet {...sheetProps} isVisible={openName === 'helm'} windFromDeg={windFromDeg} />
        <SpeedSheet {...sheetProps} isVisible={openName === 'speed'} />
        <WhistleSheet {...sheetProps} isVisible={openName === 'whistle'} />
      </>
    );
  },
  (previous, next) => !previous.openName && !next.openName,
);
