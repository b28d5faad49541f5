import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { portCatalog } from '../../../../catalog/ports';
import { EmptyState } from '../../../../components/common/EmptyState';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Pill } from '../../../../components/common/Pill';
import { Screen } from '../../../../components/common/Screen';
import { isDateSupported } from '../../../../domain/celestial/observation';
import { getClockDate, getNauticalOffsetMinutes } from '../../../../domain/clockZone';
import { MINUTE_MS } from '../../../../domain/time';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useChosenPosition } from '../../../../hooks/usePosition';
import { layout } from '../../../../styles/layout';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { PositionChooser } from '../../../shared/position/PositionChooser';
import { UnsupportedDateNotice } from '../shared/UnsupportedDateNotice';
import { DayReport } from './DayReport';
import { ZoneRow, type ZoneChoice } from './ZoneRow';

/** Keeps each GPS fix from recomputing the day. 0.01° of longitude is 2.4 s of time. */
function roundCoordinate(angleDeg: number): number {
  return Number(angleDeg.toFixed(2));
}

export function SunAndMoonScreen() {
  const { t } = useTranslation(['celestial', 'sights']);
  const navigation = useAppNavigation();
  const nowMs = useNowMs(MINUTE_MS);
  const chosenPosition = useChosenPosition();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [zoneChoice, setZoneChoice] = useState<ZoneChoice>('default');
  const { position, source, manualPosition } = chosenPosition;
  const portId = source === 'manual' ? manualPosition?.portId : undefined;
  const port = portId ? portCatalog.findById(portId) : undefined;
  const defaultZone = port?.timeZone ?? getNauticalOffsetMinutes(position?.lon ?? 0);
  const zone = zoneChoice === 'default' ? defaultZone : zoneChoice;
  const date = selectedDate ?? getClockDate(nowMs, zone);

  const links = (
    <View style={layout.wrappedRow}>
      <Pill label={t('almanac')} onPress={() => navigation.navigate('Almanac', { date })} />
      <Pill label={t('sights:sightShort')} onPress={() => navigation.navigate('SightForm')} />
      <Pill label={t('sights:compass')} onPress={() => navigation.navigate('CompassForm')} />
    </View>
  );

  return (
    <Screen title={t('title')}>
      {links}
      <PositionChooser {...chosenPosition}>
        <DateTimeRow mode="date" label={t('date')} value={date} onChange={setSelectedDate} />
      </PositionChooser>
      {!isDateSupported(date) && <UnsupportedDateNotice />}
      {!position && (
        <EmptyState icon="weather-sunset" title={t('noPosition')} message={t('noPositionHint')} />
      )}
      {position && isDateSupported(date) && (
        <>
          <DayReport
            lat={roundCoordinate(position.lat)}
            lon={roundCoordinate(position.lon)}
            date={date}
            zone={zone}
            onChangeDate={setSelectedDate}
          />
          <ListGroup>
            <ZoneRow isPort={port !== undefined} value={zoneChoice} onChange={setZoneChoice} />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
