import { useState } from 'react';
import { getCelestialBody } from '../../../../../catalog/stars';
import { Button } from '../../../../../components/common/Button';
import { Disclosure } from '../../../../../components/common/Disclosure';
import { ListGroup } from '../../../../../components/common/ListGroup';
import { ListRow } from '../../../../../components/common/ListRow';
import type { StoredSight } from '../../../../../domain/celestial/fix/sightLog';
import { formatClockTime, getClockDate, type ClockZone } from '../../../../../domain/clockZone';
import { formatDate } from '../../../../../i18n/formatDate';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { useBodyName } from '../../shared/useBodyName';

const PAGE_SIZE = 20;

interface OtherSightsProps {
  /** Sorted by time. */
  sights: readonly StoredSight[];
  zone: ClockZone;
  onOpen(sight: StoredSight): void;
}

/** Lists the sights outside the current round, latest first. */
export function OtherSights({ sights, zone, onOpen }: OtherSightsProps) {
  const { t } = useTranslation('starFix');
  const { language } = useLanguage();
  const getBodyName = useBodyName();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <ListGroup>
      <Disclosure title={t('otherSights')} subtitle={t('otherSightsHint')}>
        {sights
          .slice(-rowCount)
          .reverse()
          .map(sight => (
            <ListRow
              key={sight.id}
              title={getBodyName(getCelestialBody(sight.bodyId))}
              subtitle={t('takenAt', {
                date: formatDate(getClockDate(sight.timeMs, zone), 'date', language),
                time: formatClockTime(sight.timeMs, zone, 'seconds'),
              })}
              onPress={() => onOpen(sight)}
            />
          ))}
        {sights.length > rowCount && (
          <Button
            variant="text"
            label={t('showEarlier')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </Disclosure>
    </ListGroup>
  );
}
