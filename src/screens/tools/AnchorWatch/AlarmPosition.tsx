import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/common/Card';
import { FigureRow } from '../../../components/common/FigureRow';
import { isOutsideCircle } from '../../../domain/anchor/anchorWatch';
import { computeBearingDeg, computeDistanceM } from '../../../domain/geodesy/greatCircle';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectArmedWatch } from '../../../store/anchor/anchorSelectors';
import { SPACING } from '../../../styles/metrics';
import { SwingPlot } from './plot/SwingPlot';

const MAX_PLOT_SIZE = 460;
/** The padding of the page and of the card, on both sides. */
const SIDE_PADDING = 2 * (SPACING.lg + SPACING.sm);
const MAX_HEIGHT_FRACTION = 0.6;

/** The last trusted fix, which keeps updating while the alarm sounds. */
export function AlarmPosition({ isStale }: { isStale: boolean }) {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const { language } = useLanguage();
  const { width, height } = useWindowDimensions();
  const watch = useAppSelector(selectArmedWatch);
  const { lastTrustedFix: fix, track } = useAppSelector(state => state.liveAnchor.swing);
  if (!watch || !fix) return null;

  const distanceM = computeDistanceM(watch, fix);
  const bearingDeg = Math.round(distanceM) > 0 ? computeBearingDeg(fix, watch) : null;
  return (
    <Card style={styles.card}>
      <FigureRow
        figures={[
          { label: t('distance'), value: formatLength(distanceM, watch.radiusM) },
          { label: t('bearing'), value: formatBearing(bearingDeg) },
          { label: t('lastFix'), value: formatDate(fix.timeMs, 'time', language) },
        ]}
      />
      <SwingPlot
        size={Math.min(MAX_PLOT_SIZE, width - SIDE_PADDING, height * MAX_HEIGHT_FRACTION)}
        circle={watch}
        fix={fix}
        track={track}
        tone={isOutsideCircle(watch, fix) ? 'danger' : 'primary'}
        isStale={isStale}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: SPACING.sm, padding: SPACING.sm },
});
