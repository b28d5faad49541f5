import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { describeForecastLocation } from '../../../i18n/describeForecast';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { DateTimeRow } from '../../shared/DateTimeRow';
import { NotificationNotice } from '../../shared/notifications/NotificationNotice';
import { LocationNotice } from '../../shared/position/LocationNotice';
import { PositionSheet, type PositionSheetSource } from '../../shared/position/PositionSheet';
import { SchedulingFailureNotice } from './SchedulingFailureNotice';
import { useForecastLocationPicker } from './useForecastLocationPicker';

export function DailyForecastSection() {
  const { t } = useTranslation('dailyForecast');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const { isEnabled, time, location } = useAppSelector(state => state.preferences.dailyForecast);
  const hasFailed = useAppSelector(state => state.dailyForecastStatus.hasSchedulingFailed);
  const { gpsStatus, selectLocation, cancelGpsRequest } = useForecastLocationPicker();
  const sheet = useSheetItem<PositionSheetSource>();
  const openSheet = () => sheet.open('port');
  const isOn = isEnabled && location !== null;

  function setEnabled(shouldEnable: boolean) {
    cancelGpsRequest();
    if (location) dispatch(updatePreferences({ dailyForecast: { isEnabled: shouldEnable } }));
    else openSheet();
  }

  return (
    <Section title={t('title')}>
      <ListGroup>
        <SwitchRow
          leading={<Badge icon="bell-outline" />}
          title={t('enable')}
          subtitle={t('hint')}
          isOn={isOn}
          onChange={setEnabled}
        />
        {isOn && (
          <DateTimeRow
            mode="time"
            label={t('time')}
            value={time}
            onChange={value => dispatch(updatePreferences({ dailyForecast: { time: value } }))}
          />
        )}
        {isOn && (
          <ListRow
            leading={<Badge icon={location.port ? 'lighthouse' : 'map-marker'} />}
            title={t('location')}
            subtitle={describeForecastLocation(location, language)}
            onPress={openSheet}
          />
        )}
      </ListGroup>
      {gpsStatus && (
        <LocationNotice status={gpsStatus}>
          <Button variant="outline" label={t('choosePort')} onPress={openSheet} />
        </LocationNotice>
      )}
      {isOn && <NotificationNotice channel="forecast" purpose={t('purpose')} />}
      {hasFailed && <SchedulingFailureNotice />}
      <PositionSheet
        isVisible={sheet.isVisible}
        source={sheet.item ?? 'port'}
        manualPosition={location}
        gpsHint={t('gpsHint')}
        onChangeSource={sheet.open}
        onSelect={selectLocation}
        onClose={sheet.close}
      />
    </Section>
  );
}
