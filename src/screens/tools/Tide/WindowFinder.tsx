import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { QuantityField } from '../../../components/fields/QuantityField';
import { defineMeasureField } from '../../../domain/forms/fields';
import type { Port } from '../../../domain/tides/port';
import type { TideDay } from '../../../domain/tides/tideDay';
import { findWindowsAbove } from '../../../domain/tides/tideWindows';
import { useForm } from '../../../hooks/useForm';
import { useUnits } from '../../../hooks/useUnits';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { useTideFormats } from '../shared/tides/useTideFormats';

interface WindowFinderProps {
  port: Port;
  day: TideDay;
}

function WindowList({ port, day, thresholdM }: WindowFinderProps & { thresholdM: number }) {
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const { formatHeight, formatTime } = useTideFormats(port);
  const windows = findWindowsAbove(day.curve, thresholdM);
  const limits = t('windows.limits', {
    min: formatHeight(day.minHeightM),
    max: formatHeight(day.maxHeightM),
    datum: port.datum,
  });

  if (windows.length === 0)
    return <Notice tone="warning" title={t('windows.never')} message={limits} />;
  if (thresholdM <= day.minHeightM)
    return <Notice icon="waves" title={t('windows.allDay')} message={limits} />;
  return (
    <View style={layout.tightColumn}>
      {windows.map(({ startMs, endMs }, index) => (
        <Notice
          key={index}
          icon="clock-outline"
          title={t('windows.period', {
            start: formatTime(startMs),
            end: endMs === day.endMs ? '24:00' : formatTime(endMs),
          })}
          message={formatTimeSpan(endMs - startMs, language)}
        />
      ))}
    </View>
  );
}

/** Finds the day's periods above a typed height. */
export function WindowFinder({ port, day }: WindowFinderProps) {
  const { t } = useTranslation('tides');
  const { unit } = useUnits('depth');
  const form = useForm('tideWindow', { heightM: defineMeasureField('depth', unit) });
  return (
    <>
      <QuantityField
        label={t('heightAboveDatum', { datum: port.datum })}
        {...form.getFieldProps('heightM')}
      />
      {form.values && <WindowList port={port} day={day} thresholdM={form.values.heightM} />}
      <AppText variant="caption" color="muted">
        {t('windows.caution')}
      </AppText>
    </>
  );
}
