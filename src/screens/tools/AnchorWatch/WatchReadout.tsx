import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { describeFigure } from '../../../components/common/LargeFigure';
import {
  isCurrentFix,
  MAX_USABLE_ACCURACY_M,
  type AnchorCircle,
} from '../../../domain/anchor/anchorWatch';
import { computeBearingDeg, computeDistanceM } from '../../../domain/geodesy/greatCircle';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { TONE_COLORS } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { TEXT_VARIANTS } from '../../../styles/typography';
import type { TimedFix } from './useTimedFix';

export const STATUS_APPEARANCES = {
  ready: { icon: 'crosshairs-gps', tone: 'primary' },
  tooSmall: { icon: 'alert', tone: 'warning' },
  inside: { icon: 'shield-check', tone: 'success' },
  outside: { icon: 'alert-octagon', tone: 'danger' },
  jumped: { icon: 'map-marker-alert', tone: 'danger' },
  weak: { icon: 'signal-cellular-1', tone: 'warning' },
  stale: { icon: 'timer-sand', tone: 'warning' },
  missing: { icon: 'crosshairs-question', tone: 'warning' },
} as const;

export type WatchStatus = keyof typeof STATUS_APPEARANCES;

export function hasKnownPosition(status: WatchStatus): boolean {
  return ['ready', 'tooSmall', 'inside', 'outside'].includes(status);
}

function StatusLine({ status }: { status: WatchStatus }) {
  const { t } = useTranslation('anchor');
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { foreground } = TONE_COLORS[tone];
  return (
    <View style={layout.tightRow}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText
        aria-live="polite"
        variant="subheading"
        color={foreground}
        isCompact
        style={layout.shrink}
      >
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

export interface WatchReading extends TimedFix {
  status: WatchStatus;
  circle: AnchorCircle | null;
}

function getDistanceM({ status, circle, fix }: WatchReading): number | null {
  return circle && fix && hasKnownPosition(status) ? computeDistanceM(circle, fix) : null;
}

function useFixDescription(reading: WatchReading): string {
  const { status, circle, fix, nowMs } = reading;
  const { t } = useTranslation('anchor');
  const { formatLength, formatAccuracyParts } = useLengthUnit();
  const { language } = useLanguage();
  if (!fix || !circle || status === 'stale') return t('hint.missing');
  if (status === 'tooSmall') return t('hint.radiusTooSmall');
  if (status === 'jumped') return t('hint.jumped');
  const accuracyParts = formatAccuracyParts(fix.accuracyM);
  const accuracy = `${accuracyParts.value} ${accuracyParts.unit}`;
  if (status === 'weak')
    return t('hint.weak', { accuracy, limit: formatLength(MAX_USABLE_ACCURACY_M) });
  if (!isCurrentFix(fix, nowMs)) {
    const options = {
      smallestUnit: 'second',
      maxUnitCount: 1,
      grammaticalCase: 'genitive',
    } as const;
    return t('fixAge', { accuracy, age: formatTimeSpan(nowMs - fix.timeMs, language, options) });
  }
  if (Math.round(getDistanceM(reading) ?? 0) === 0) return t('accuracy', { accuracy });
  return t('bearingAndAccuracy', {
    accuracy,
    bearing: formatBearing(computeBearingDeg(fix, circle)),
  });
}

function stackDetails(text: string): string {
  return text.replace(' · ', '\n');
}

/** The state of the watch and the large distance to the anchor. */
export function WatchReadout({ isNarrow, ...reading }: WatchReading & { isNarrow: boolean }) {
  const { status, circle } = reading;
  const { t } = useTranslation('anchor');
  const { value, unit } = useLengthUnit().formatLengthParts(getDistanceM(reading), circle?.radiusM);
  const description = useFixDescription(reading);
  return (
    <View>
      <StatusLine status={status} />
      <View
        accessible
        aria-label={describeFigure({ label: t('distance'), value, unit })}
        style={styles.distance}
      >
        <AppText variant="hero" allowFontScaling={false} style={styles.value}>
          {value}
        </AppText>
        <AppText variant="title" weight="regular" color="muted" isCompact>
          {unit}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" isCompact>
        {isNarrow ? stackDetails(description) : description}
      </AppText>
    </View>
  );
}

/** Repeats the readout's text in the sheet, which has room for it at any size. */
export function EnlargedReadout(reading: WatchReading) {
  const { t } = useTranslation('anchor');
  const { foreground } = TONE_COLORS[STATUS_APPEARANCES[reading.status].tone];
  const description = useFixDescription(reading);
  return (
    <View aria-hidden>
      <AppText variant="subheading" color={foreground}>
        {t(`status.${reading.status}`)}
      </AppText>
      <AppText variant="caption" color="muted">
        {stackDetails(description)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  // Digits need none of the height that Arabic letters do.
  value: { fontSize: TEXT_VARIANTS.hero.fontSize, lineHeight: TEXT_VARIANTS.hero.lineHeights.en },
});
