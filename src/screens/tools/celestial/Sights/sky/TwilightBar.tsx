import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../../../../components/common/AppText';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';
import type { SightTwilight } from '../../../../../domain/celestial/planning/findSightTwilight';
import {
  formatClockOffset,
  formatClockTime,
  type ClockZone,
} from '../../../../../domain/clockZone';
import { MINUTE_MS } from '../../../../../domain/time';
import { formatTimeSpan } from '../../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';
import { SKY_COLORS } from '../../../../../styles/skyColors';
import { useTheme } from '../../../../../styles/theme';

/** Keeps the marker whole at the ends of the bar. */
const MARGIN_PERCENT = 2.5;

function TwilightTrack({ twilight, nowMs }: { twilight: SightTwilight; nowMs: number }) {
  const { name, colors } = useTheme();
  const skyColors = SKY_COLORS[name];
  const gradientId = useSvgId();
  const { startMs, endMs, civilMs, sunEvent } = twilight;
  const getX = (timeMs: number) =>
    `${MARGIN_PERCENT + ((100 - 2 * MARGIN_PERCENT) * (timeMs - startMs)) / (endMs - startMs)}%`;
  const sunX = sunEvent === 'set' ? 0 : 1;
  return (
    <Svg width="100%" height={18}>
      <Defs>
        <LinearGradient id={gradientId} x1={sunX} y1={0} x2={1 - sunX} y2={0}>
          <Stop offset={0} stopColor={skyColors.afterglow} />
          <Stop offset={0.35} stopColor={skyColors.afterglowEdge} />
          <Stop offset={0.65} stopColor={skyColors.civil} />
          <Stop offset={1} stopColor={skyColors.nautical} />
        </LinearGradient>
      </Defs>
      <Rect y={6} width="100%" height={6} rx={3} fill={`url(#${gradientId})`} />
      <Rect x={getX(civilMs)} y={3} width={1.5} height={12} fill={skyColors.label} />
      {nowMs >= startMs && (
        <Circle
          cx={getX(nowMs)}
          cy={9}
          r={6.5}
          fill={colors.accent}
          stroke={skyColors.label}
          strokeWidth={2}
        />
      )}
    </Svg>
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
  limits: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
