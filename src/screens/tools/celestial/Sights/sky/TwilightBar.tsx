import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import type { SightTwilight } from '../../../../../domain/celestial/planning/findSightTwilight';
import {
  formatClockOffset,
  formatClockTime,
  type ClockZone,
} from '../../../../../domain/clockZone';
import { MINUTE_MS } from '../../../../../domain/time';
import { useServices } from '../../../../../hooks/useServices';
import { formatTimeSpan } from '../../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';

/** Keeps the marker whole at the ends of the bar. */
const MARGIN_PERCENT = 2.5;
const MARKER_SIZE = 15;
const COLOR_LOCATIONS = [0, 0.35, 0.65, 1];

function TwilightTrack({ twilight, nowMs }: { twilight: SightTwilight; nowMs: number }) {
  const { name, colors } = useTheme();
  const skyColors = SKY_COLORS[name];
  const { Gradient } = useServices();
  const { startMs, endMs, civilMs, sunEvent } = twilight;
  const getX = (timeMs: number) =>
    `${MARGIN_PERCENT + ((100 - 2 * MARGIN_PERCENT) * (timeMs - startMs)) / (endMs - startMs)}%` as const;
  const { afterglow, afterglowEdge, civil, nautical, label } = skyColors;
  const duskColors = [afterglow, afterglowEdge, civil, nautical];
  return (
    <View style={styles.track}>
      <Gradient
        colors={sunEvent === 'set' ? duskColors : [...duskColors].reverse()}
        locations={COLOR_LOCATIONS}
        isHorizontal
        style={styles.bar}
      />
      <View style={[styles.civilTick, { left: getX(civilMs), backgroundColor: label }]} />
      {nowMs >= startMs && (
        <View
          style={[
            styles.marker,
            { left: getX(nowMs), borderColor: label, backgroundColor: colors.accent },
          ]}
        />
      )}
    </View>
  );
}

interface TwilightBarProps {
  twilight: SightTwilight | null;
  nowMs: number;
  zone: ClockZone;
}

/** Counts down to a twilight or to its end, above its limits on a time axis. */
export function TwilightBar({ twilight, nowMs, zone }: TwilightBarProps) {
  const { t } = useTranslation('starFix');
  const { language } = useLanguage();
  if (!twilight) return <AppText variant="subheading">{t('noTwilight')}</AppText>;

  const { startMs, endMs, sunEvent, horizonMs, civilMs, nauticalMs } = twilight;
  const hasStarted = nowMs >= startMs;
  const remainingMinutes = Math.round(((hasStarted ? endMs : startMs) - nowMs) / MINUTE_MS);
  const duration = formatTimeSpan(Math.max(1, remainingMinutes) * MINUTE_MS, language);
  const limits = [
    { label: t(`${sunEvent}.horizon`), timeMs: horizonMs },
    { label: t(`${sunEvent}.civil`), timeMs: civilMs },
    { label: t(`${sunEvent}.nautical`), timeMs: nauticalMs },
  ];
  if (sunEvent === 'rise') limits.reverse();

  return (
    <View>
      <View style={layout.tightRow}>
        <AppText variant="subheading" style={layout.fill}>
          {t(hasStarted ? 'twilightLeft' : `${sunEvent}.countdown`, { duration })}
        </AppText>
        <AppText variant="micro" color="muted" isCompact>
          {formatClockOffset(civilMs, zone)}
        </AppText>
      </View>
      <LeftToRight>
        <TwilightTrack twilight={twilight} nowMs={nowMs} />
        <View style={styles.limits}>
          {limits.map(({ label, timeMs }) => (
            <AppText
              key={label}
              variant="micro"
              color="muted"
              isCentered
              isCompact
              style={layout.shrink}
            >
              {timeMs === null ? '' : `${label} ${formatClockTime(timeMs, zone)}`}
            </AppText>
          ))}
        </View>
      </LeftToRight>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 18, justifyContent: 'center' },
  bar: { height: 6, borderRadius: 3 },
  civilTick: { position: 'absolute', width: 1.5, height: 12 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
  limits: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
