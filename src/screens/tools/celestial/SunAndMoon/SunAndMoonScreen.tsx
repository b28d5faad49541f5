import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../../components/common/EmptyState';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Pill } from '../../../../components/common/Pill';
import { Screen } from '../../../../components/common/Screen';
import { isDateSupported } from '../../../../domain/celestial/observation';
import { getClockDate } from '../../../../domain/clockZone';
import { MINUTE_MS } from '../../../../domain/time';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { ChosenPositionRows } from '../../shared/ChosenPositionRows';
import { UnsupportedDateNotice } from '../shared/UnsupportedDateNotice';
import { useSkyView } from '../shared/useSkyView';
import { ZoneRow } from '../shared/ZoneRow';
import { DayReport } from './DayReport';

export function SunAndMoonScreen() {
  const { t } = useTranslation(['celestial', 'sights', 'starFix']);
  const navigation = useAppNavigation();
  const nowMs = useNowMs(MINUTE_MS);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { position, zone, isPort } = useSkyView();
  const date = selectedDate ?? getClockDate(nowMs, zone);

  const links = (
    <View style={layout.wrappedRow}>
      <Pill label={t('almanac')} onPress={() => navigation.navigate('Almanac', { date })} />
      <Pill label={t('starFix:title')} onPress={() => navigation.navigate('Sights')} />
      <Pill label={t('sights:compass')} onPress={() => navigation.navigate('CompassForm')} />
    </View>
  );

  return (
    <Screen title={t('title')}>
      {links}
      <ChosenPositionRows>
        <DateTimeRow mode="date" label={t('date')} value={date} onChange={setSelectedDate} />
      </ChosenPositionRows>
      {!isDateSupported(date) && <UnsupportedDateNotice />}
      {!position && (
        <EmptyState icon="weather-sunset" title={t('noPosition')} message={t('noPositionHint')} />
      )}
      {position && isDateSupported(date) && (
        <>
          <DayReport position={position} date={date} zone={zone} onChangeDate={setSelectedDate} />
          <ListGroup>
            <ZoneRow isPort={isPort} />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
