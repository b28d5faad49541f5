import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { SPEED_SETTINGS } from '../../../../domain/encounters/order';
import { applyCommand, getOrderedSpeedKn } from '../../../../domain/encounters/ship';
import { formatDecimal } from '../../../../domain/text/formatNumbers';
import { useCommandLabels } from '../shared/useCommandLabels';
import type { OrderSheetProps } from './orderSheetProps';

export function SpeedSheet({ frame: { own }, onOrder, ...sheetProps }: OrderSheetProps) {
  const { t } = useTranslation('simulator');
  const { speedControlName, formatSpeedSetting } = useCommandLabels(own);
  const settings = SPEED_SETTINGS.filter(speed => speed !== 'astern' || own.category !== 'sailing');
  return (
    <BottomSheet {...sheetProps} title={speedControlName}>
      <ListGroup>
        {settings.map(speed => {
          const isCurrent = speed === own.speedSetting;
          const speedKn = getOrderedSpeedKn(applyCommand(own, { speed }));
          return (
            <ListRow
              key={speed}
              role="radio"
              aria-checked={isCurrent}
              title={formatSpeedSetting(speed)}
              leading={
                <Icon
                  name={isCurrent ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isCurrent ? 'primary' : 'muted'}
                />
              }
              trailing={
                <AppText color="muted" isCompact>
                  {t('knots', { value: formatDecimal(speedKn, 1) })}
                </AppText>
              }
              onPress={isCurrent ? sheetProps.onClose : () => onOrder({ speed })}
            />
          );
        })}
      </ListGroup>
    </BottomSheet>
  );
}
