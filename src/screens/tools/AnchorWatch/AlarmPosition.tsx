import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Card } from '../../../components/common/Card';
import { FigureRow } from '../../../components/common/FigureRow';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { isOutsideCircle } from '../../../domain/anchor/anchorWatch';
import { computeBearingDeg, computeDistanceM } from '../../../domain/geodesy/greatCircle';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectArmedWatch } from '../../../store/anchor/anchorSelectors';
import { layout } from '../../../styles/layout';
import { SwingPlot } from './plot/SwingPlot';

const MIN_PLOT_SIZE = 180;

/** The last trusted fix, which keeps updating while the alarm sounds. */
export function AlarmPosition({ isStale, style }: { isStale: boolean; style: ViewStyle }) {
  const { t } = useTranslation('anchor');
  const { formatLengthParts } = useLengthUnit();
  const { language } = useLanguage();
  const [plotSize, setPlotSize] = useState(MIN_PLOT_SIZE);
  const isTextLarge = useIsTextLarge();
  const watch = useAppSelector(selectArmedWatch);
  const track = useAppSelector(state => state.liveAnchor.swing.track);
  const { trustedAnchorFix } = useAppStore();
  const fix = useSyncExternalStore(trustedAnchorFix.subscribe, trustedAnchorFix.get);
  if (!watch || !fix) return null;

  function fitPlot({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    setPlotSize(Math.max(MIN_PLOT_SIZE, Math.min(width, height)));
  }

  const distanceM = computeDistanceM(watch, fix);
  const bearingDeg = Math.round(distanceM) > 0 ? computeBearingDeg(fix, watch) : null;
  return (
    <Card style={[styles.card, style]}>
      <FigureRow
        size={isTextLarge ? 'small' : 'medium'}
        figures={[
          { label: t('shortDistance'), ...formatLengthParts(distanceM, watch.radiusM) },
          { label: t('bearing'), value: formatBearing(bearingDeg) },
          { label: t('lastFix'), value: formatDate(fix.timeMs, 'time', language) },
        ]}
      />
      <View onLayout={fitPlot} style={styles.plotArea}>
        <View style={[StyleSheet.absoluteFill, layout.centered]}>
          <SwingPlot
            size={plotSize}
            circle={watch}
            fix={fix}
            track={track}
            tone={isOutsideCircle(watch, fix) ? 'danger' : 'primary'}
            isStale={isStale}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  plotArea: { flexGrow: 1, minHeight: MIN_PLOT_SIZE },
});
