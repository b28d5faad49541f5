import { lruMemoize } from '@reduxjs/toolkit';
import { Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import { useHasSidePanel, usePane, useWindowClass } from '../../../../components/frame/pane';
import type { AnchorCircle } from '../../../../domain/anchor/anchorWatch';
import type { Language } from '../../../../domain/language';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { recordTrace } from './recordTrace';
import { getTrackSamples, listTraceRuns, type DistanceSample } from './trackSamples';

const HEIGHTS = { sheet: 66, tallPanel: 180 };
const TOP = 9;
const TIME_AXIS_HEIGHT = 23;
const VALUE_COLUMN_WIDTH = 58;
const LABEL_HEIGHT = 15;
const TIME_LABEL_HALF_WIDTH = 18;
const MIN_SPAN_MS = 9 * MINUTE_MS;
const MAX_SPAN_MS = 3 * HOUR_MS;
/** The line breaks where no fix arrived for this long. */
const MAX_POINT_GAP_MS = 5 * MINUTE_MS;
/** The line has about one point in this width. */
const POINT_SPACING = 2;
const TIME_LABEL_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

/** A time label stays the same for a minute, which is twelve track points. */
const formatMinute = lruMemoize(
  (minuteIndex: number, language: Language) =>
    formatDate(minuteIndex * MINUTE_MS, 'time', language),
  { maxSize: TIME_LABEL_FRACTIONS.length },
);

/** The distance from the anchor over the last hours, below the alarm radius. */
export function DistanceTrace({ lat, lon, radiusM }: AnchorCircle) {
  const track = useActiveSelector(state => state.liveAnchor.swing.track);
  const { t } = useTranslation('anchor');
  const { colors } = useTheme();
  const { language } = useLanguage();
  const { formatLength } = useLengthUnit();
  const { width: paneWidth, insets } = usePane();
  const contentWidth = Math.min(MAX_CONTENT_WIDTH, paneWidth - insets.left - insets.right);
  const width = contentWidth - 2 * (SPACING.lg + SPACING.md);
  const { isShort } = useWindowClass();
  const height = useHasSidePanel() && !isShort ? HEIGHTS.tallPanel : HEIGHTS.sheet;
  const baselineY = height - TIME_AXIS_HEIGHT;

  const endMs = track[track.length - 1]?.timeMs ?? 0;
  const startIndex = track.findIndex(point => endMs - point.timeMs <= MAX_SPAN_MS);
  const samples = getTrackSamples(track, lat, lon).slice(startIndex);
  const lastSample = samples[samples.length - 1];
  const spanMs = Math.max(MIN_SPAN_MS, endMs - (samples[0]?.timeMs ?? endMs));
  const right = width - VALUE_COLUMN_WIDTH;
  const runs = listTraceRuns(samples, (spanMs * POINT_SPACING) / right, MAX_POINT_GAP_MS);
  const maxDistanceM = Math.max(0, ...runs.flat().map(sample => sample.distanceM));
  const pointsPerM = (baselineY - TOP) / Math.max(radiusM, maxDistanceM);
  const getY = (distanceM: number) => baselineY - distanceM * pointsPerM;
  const getPoint = ({ timeMs, distanceM }: DistanceSample) => ({
    x: right * (1 - (endMs - timeMs) / spanMs),
    y: getY(distanceM),
  });
  const trace = lastSample && {
    runs: runs.map(run => run.map(getPoint)),
    endPoint: getPoint(lastSample),
    radiusY: getY(radiusM),
    peakY: getY(maxDistanceM),
    baselineY,
  };

  function listLabels({ distanceM }: DistanceSample): DiagramLabel[] {
    const x = right + VALUE_COLUMN_WIDTH / 2 + 4;
    const labels = TIME_LABEL_FRACTIONS.map((fraction): DiagramLabel => ({
      x: Math.max(TIME_LABEL_HALF_WIDTH, right * fraction),
      y: height - LABEL_HEIGHT / 2,
      text: formatMinute(Math.floor((endMs - spanMs * (1 - fraction)) / MINUTE_MS), language),
      color: colors.muted,
      weight: 'regular',
      isOptional: true,
    }));
    labels.push({ x, y: getY(radiusM), text: formatLength(radiusM), color: colors.success });
    const offset = Math.max(LABEL_HEIGHT, Math.abs(getY(distanceM) - getY(radiusM)));
    const y = getY(radiusM) + (distanceM > radiusM ? -offset : offset);
    // Just outside the circle, there is no room above the radius's label.
    if (y >= LABEL_HEIGHT / 2) {
      labels.push({ x, y, text: formatLength(distanceM, radiusM), color: colors.text });
    }
    return labels;
  }

  const furthestText =
    lastSample && t('trace.furthest', { distance: formatLength(maxDistanceM, radiusM) });
  return (
    <Card style={styles.card}>
      <View style={[layout.wrappedRow, styles.heading]}>
        <AppText variant="label">{t('trace.title')}</AppText>
        <AppText variant="caption" color="muted">
          {furthestText ?? t('status.missing')}
        </AppText>
      </View>
      <View style={{ height }}>
        {trace && (
          <Diagram
            width={width}
            displayWidth={width}
            height={height}
            labels={listLabels(lastSample)}
            renderCanvas={() => (
              <SkiaPictureView
                picture={recordTrace(Skia, trace, colors)}
                style={StyleSheet.absoluteFill}
              />
            )}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
