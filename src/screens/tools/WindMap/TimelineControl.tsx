import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Pill } from '../../../components/common/Pill';
import { Slider } from '../../../components/common/Slider';
import { HOUR_MS } from '../../../domain/time';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import type { WindTimelineState } from './useWindTimeline';

export function TimelineControl({ timeline }: { timeline: WindTimelineState }) {
  const { t } = useTranslation('wind');
  const { language } = useLanguage();
  const { startMs, endMs, timeMs, isExpired, isPlaying } = timeline;

  function selectHour(hourIndex: number) {
    const selectedMs = startMs + hourIndex * HOUR_MS;
    // The slider can echo a value that playback set, which must not pause it.
    if (selectedMs !== timeMs) timeline.selectTime(selectedMs);
  }

  return (
    <>
      {isExpired && <Pill tone="warning" icon="alert" label={t('expired')} />}
      <LeftToRight style={layout.tightRow}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="onPrimary"
          background="primary"
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={timeline.togglePlayback}
        />
        <View style={layout.fill}>
          <Slider
            label={t('forecastTime')}
            value={(timeMs - startMs) / HOUR_MS}
            valueText={formatDate(timeMs, 'weekdayTime', language)}
            min={0}
            max={(endMs - startMs) / HOUR_MS}
            onChange={selectHour}
          />
        </View>
        <View style={styles.time}>
          <AppText variant="subheading" isCompact isCentered>
            {formatDate(timeMs, 'time', language)}
          </AppText>
          <AppText variant="micro" color="muted" isCompact isCentered>
            {formatDate(timeMs, isExpired ? 'dayMonth' : 'weekday', language)}
          </AppText>
        </View>
      </LeftToRight>
    </>
  );
}

const styles = StyleSheet.create({
  // A constant width keeps the slider still while the text changes.
  time: { minWidth: 58 },
});
