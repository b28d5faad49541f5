import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { createRange } from '../../../../domain/arrays';
import { computeSkyOutline } from '../../../../domain/celestial/skyOutline';
import { getClockDate, getClockDateBounds } from '../../../../domain/clockZone';
import { toRadians } from '../../../../domain/geodesy/angles';
import type { Position } from '../../../../domain/geodesy/position';
import type { LocalOutlook } from '../../../../domain/tides/localOutlook';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { useTheme } from '../../../../styles/theme';
import { MoonDisc } from '../../shared/moon/MoonDisc';
import { LiveTile } from './LiveTile';
import { useEventReading } from './useEventReading';

const SUN_RADIUS = 5;
const HORIZON_OFFSET = 8;
const MOON_SIZE = 34;
/** Decorates the tile without a position: the equator at an equinox. */
const IDLE_ALTITUDES_DEG = createRange(49).map(index => 90 - 7.5 * Math.abs(index - 24));

interface SunArcProps {
  altitudesDeg: readonly number[];
  /** The elapsed part of the day. */
  dayFraction: number | undefined;
  width: number;
  height: number;
}

/** Spans the hours of daylight. At night, the Sun rests at the nearer end. */
function SunArc({ altitudesDeg, dayFraction, width, height }: SunArcProps) {
  const { name: themeName, colors } = useTheme();
  const { afterglow } = SKY_COLORS[themeName];
  const horizonY = height - HORIZON_OFFSET;
  const isDaylight = altitudesDeg.map(altitudeDeg => altitudeDeg > 0);
  const firstIndex = Math.max(0, isDaylight.indexOf(true) - 1);
  const endIndex = isDaylight.includes(true) ? isDaylight.lastIndexOf(true) + 2 : undefined;
  const arcDeg = altitudesDeg.slice(firstIndex, endIndex);
  const lastIndex = arcDeg.length - 1;
  const peakSine = Math.sin(toRadians(Math.max(1, ...altitudesDeg)));
  const points = arcDeg.map((altitudeDeg, index) => ({
    x: SPACING.md + (index / lastIndex) * (width - 2 * SPACING.md),
    y:
      horizonY -
      (Math.max(0, Math.sin(toRadians(altitudeDeg))) / peakSine) * (horizonY - SUN_RADIUS),
  }));
  const sunPoint =
    dayFraction === undefined
      ? undefined
      : points[
          Math.min(
            lastIndex,
            Math.max(0, Math.round(dayFraction * (altitudesDeg.length - 1)) - firstIndex),
          )
        ];
  const path = buildLinePath(points);
  return (
    <Svg width={width} height={height}>
      <Path d={`${path}V${horizonY}H${SPACING.md}Z`} fill={afterglow} fillOpacity={0.22} />
      <Path d={path} fill="none" stroke={afterglow} strokeWidth={1.25} strokeDasharray="3 3" />
      {sunPoint && (
        <Circle
          cx={sunPoint.x}
          cy={sunPoint.y}
          r={SUN_RADIUS}
          fill={sunPoint.y < horizonY ? afterglow : colors.muted}
        />
      )}
    </Svg>
  );
}

interface SunTileProps {
  outlook: LocalOutlook | null;
  position: Position | null;
  nowMs: number;
}

export function SunTile({ outlook, position, nowMs }: SunTileProps) {
  const { t } = useTranslation('tools');
  const navigation = useAppNavigation();
  const { name: themeName, colors } = useTheme();
  const moonColors = { backgroundColor: SKY_COLORS[themeName].night, borderColor: colors.track };
  const formatEventReading = useEventReading(nowMs);
  const zone = useAppSelector(state => state.preferences.skyOffsetMinutes) ?? outlook?.zone ?? 0;
  const sky = useMemo(() => {
    if (!outlook || !position) return undefined;
    const day = getClockDateBounds(getClockDate(nowMs, zone), zone);
    return {
      ...computeSkyOutline(position, day),
      dayFraction: (nowMs - day.startMs) / (day.endMs - day.startMs),
    };
  }, [outlook, position, nowMs, zone]);

  const moon = sky && position && (
    <View style={[styles.moon, moonColors]}>
      <MoonDisc
        elongationDeg={sky.moonElongationDeg}
        isSouthUp={position.lat < 0}
        size={MOON_SIZE}
      />
    </View>
  );

  return (
    <LiveTile
      title={t('tool.SunAndMoon')}
      reading={
        outlook?.sunEvent &&
        formatEventReading(outlook.sunEvent.timeMs, zone, [t(`sun.${outlook.sunEvent.kind}`)])
      }
      purpose={t('purpose.SunAndMoon')}
      picture={moon}
      renderStrip={size => (
        <SunArc
          altitudesDeg={sky?.sunAltitudesDeg ?? IDLE_ALTITUDES_DEG}
          dayFraction={sky?.dayFraction}
          {...size}
        />
      )}
      onPress={() => navigation.navigate('SunAndMoon')}
    />
  );
}

const styles = StyleSheet.create({
  moon: { marginVertical: -SPACING.md / 2, borderWidth: 1, borderRadius: RADIUS.round },
});
