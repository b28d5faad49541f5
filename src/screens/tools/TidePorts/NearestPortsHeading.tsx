import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Section } from '../../../components/common/Section';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { useChosenPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { ChosenPositionRows } from '../shared/ChosenPositionRows';

/** Tides need no position, so location is mentioned only once the user asks for the nearest ports. */
export function NearestPortsHeading() {
  const { t } = useTranslation('tides');
  const isUnavailable = useChosenPositionSelector(
    ({ position, location }) => !position && isLocationUnavailable(location.status),
  );
  const [isRequested, setIsRequested] = useState(false);

  if (isUnavailable && !isRequested) {
    return (
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label={t('findNearest')}
        onPress={() => setIsRequested(true)}
      />
    );
  }
  return (
    <Section title={t('nearest')}>
      <ChosenPositionRows />
    </Section>
  );
}
