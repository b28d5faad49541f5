import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { usePassageFormats } from './usePassageFormats';

interface EtaColumnProps {
  kind: 'eta' | 'etd';
  timeMs: number;
  /** The zone is shown if the clocks change between this time and `timeMs`. */
  referenceMs: number;
}

/** The time at a waypoint, at the end of its row. With large text it is a line of its own. */
export function EtaColumn({ kind, timeMs, referenceMs }: EtaColumnProps) {
  const { t } = useTranslation('passages');
  const { formatDay, formatTime, formatOffset } = usePassageFormats();
  return (
    <View style={useIsTextLarge() ? layout.wrappedRow : styles.column}>
      <AppText variant="caption" color="muted">
        {t(kind)}
      </AppText>
      <AppText variant="subheading">{formatTime(timeMs)}</AppText>
      <AppText variant="caption" color="muted">
        {formatDay(timeMs)}
      </AppText>
      {formatOffset(timeMs) !== formatOffset(referenceMs) && (
        <AppText variant="caption" color="warning">
          {formatOffset(timeMs)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', alignSelf: 'flex-start' },
});
