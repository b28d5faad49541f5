import { signalCatalog } from '../../../../catalog/signals';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { usePatternDescription } from '../../../../components/sounds/usePatternDescription';
import { getItemAt } from '../../../../domain/arrays';
import type { SignalOrder } from '../../../../domain/encounters/order';
import type { Run } from '../../../../domain/encounters/simulation';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatRunTime } from '../shared/formatReadings';
import { useCommandLabels } from '../shared/useCommandLabels';

function SignalRow({ order }: { order: SignalOrder }) {
  const description = usePatternDescription(signalCatalog.getById(order.signalId).pattern);
  return <ReadingRow label={description} value={formatRunTime(order.timeS)} />;
}

export function OrderLog({ run: { orders, frames } }: { run: Run }) {
  const { t } = useTranslation('debrief');
  const { formatTurn, formatSpeedSetting } = useCommandLabels(getItemAt(frames, 0).own.category);
  return (
    <ListGroup>
      {orders.map((order, index) =>
        'signalId' in order ? (
          <SignalRow key={index} order={order} />
        ) : (
          <ReadingRow
            key={index}
            label={'speed' in order ? formatSpeedSetting(order.speed) : formatTurn(order.turnDeg)}
            value={formatRunTime(order.timeS)}
          />
        ),
      )}
      {orders.every(order => 'signalId' in order) && <ListRow title={t('noManoeuvre')} />}
    </ListGroup>
  );
}
