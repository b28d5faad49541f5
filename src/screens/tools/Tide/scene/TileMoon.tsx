import { StyleSheet, View } from 'react-native';
import { normalizeSignedAngle } from '../../../../domain/geodesy/angles';
import { containsTime } from '../../../../domain/timeZones';
import { MoonDisc } from '../../shared/moon/MoonDisc';
import { isSkyMarkClear, listDaysInRange } from './sceneScale';
import { getSkyOutline, getTileX, type SceneTile } from './tile';

/** At most the height of the cursor's badge, so that no sliver shows as it passes behind. */
const MOON_SIZE = 30;
/** Nearer to the Sun, the Moon is not seen. */
const MIN_VISIBLE_ELONGATION_DEG = 20;

interface TileMoonProps extends SceneTile {
  /** Null during a scroll, when the Moon passes behind the cursor's badge. */
  restingMs: number | null;
}

/** The Moon, at the time of each meridian passage. At rest it is omitted where the badge would cut it. */
export function TileMoon({ restingMs, ...tile }: TileMoonProps) {
  const { port, days, range, scale } = tile;
  return listDaysInRange(days, range).map(day => {
    const { moonPassageMs, moonElongationDeg } = getSkyOutline(port, day);
    const isShown =
      containsTime(day, moonPassageMs) &&
      containsTime(range, moonPassageMs) &&
      Math.abs(normalizeSignedAngle(moonElongationDeg)) > MIN_VISIBLE_ELONGATION_DEG &&
      (restingMs === null ||
        isSkyMarkClear({ centerMs: moonPassageMs, width: MOON_SIZE }, restingMs, scale));
    const left = getTileX(moonPassageMs, tile) - MOON_SIZE / 2;
    return (
      isShown && (
        <View key={day.date} style={[styles.moon, { left, top: scale.top }]}>
          <MoonDisc elongationDeg={moonElongationDeg} isSouthUp={port.lat < 0} size={MOON_SIZE} />
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({
  moon: { position: 'absolute' },
});
