import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { FigureRow } from '../../../components/common/FigureRow';
import { useFittedFigureStyle } from '../../../components/frame/useFittedFigureStyle';
import { computeBearingDeg, computeDistanceM } from '../../../domain/geodesy/greatCircle';
import { formatBearing, UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectArmedWatch } from '../../../store/anchor/anchorSelectors';
import { SPACING } from '../../../styles/metrics';
import { SwingPlot } from './SwingPlot';

const MAX_PLOT_WIDTH = 460;

/** The last usable fix, which keeps updating while the alarm sounds. */
export function AlarmPosition({ isStale }: { isStale: boolean }) {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const { language } = useLanguage();
  const plotStyle = useFittedFigureStyle(1, MAX_PLOT_WIDTH);
  const watch = useAppSelector(selectArmedWatch);
  const { lastUsableFix: fix, track } = useAppSelector(state => state.liveAnchor.swing);
  if (!watch || !fix) return null;

  const distanceM = computeDistanceM(watch, fix);
  const bearingText =
    Math.round(distanceM) > 0 ? formatBearing(computeBearingDeg(fix, watch)) : UNKNOWN_VALUE;
  return (
    <Card style={styles.card}>
      <FigureRow
        figures={[
          { label: t('distance'), value: formatLength(distanceM, watch.radiusM) },
          { label: t('bearing'), value: bearingText },
          { label: t('lastFix'), value: formatDate(fix.timeMs, 'time', language) },
        ]}
      />
      <View style={plotStyle}>
        <SwingPlot
          circle={watch}
          fix={fix}
          track={track}
          isStale={isStale}
          formatLength={formatLength}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: SPACING.sm, padding: SPACING.sm },
});
