import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Pill } from '../../../components/common/Pill';
import type { Port } from '../../../domain/tides/port';
import { isTideRising, type TideWorking } from '../../../domain/tides/tideWorking';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { useTideFormats } from './useTideFormats';

interface TideReadingProps {
  port: Port;
  date: string;
  timeMs: number;
  working: TideWorking;
}

export function TideReading({ port, date, timeMs, working }: TideReadingProps) {
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const { formatHeight, formatOffset, formatTime } = useTideFormats(port);
  const isRising = isTideRising(working);
  return (
    <View>
      <View style={[layout.tightRow, styles.row]}>
        <AppText variant="display" numberOfLines={1} isCompact>
          {formatHeight(working.heightM)}
        </AppText>
        <Pill
          icon={isRising ? 'arrow-up' : 'arrow-down'}
          label={t(isRising ? 'rising' : 'falling')}
        />
      </View>
      <View style={[layout.wrappedRow, styles.row]}>
        <AppText variant="caption" color="muted" isCompact>
          {t(port.isDatumComputed ? 'aboveComputedDatum' : 'aboveDatum', { datum: port.datum })}
        </AppText>
        <AppText variant="label" isCompact>
          {`${formatDate(date, 'date', language)} · ${formatTime(timeMs)} ${formatOffset(timeMs)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
});
