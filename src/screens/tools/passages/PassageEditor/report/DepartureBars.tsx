import { Fragment } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useGestureGuard } from '../../../../../components/common/tapGuard';
import { groupItems } from '../../../../../domain/arrays';
import {
  getWeatherLevel,
  type WeatherAssessment,
} from '../../../../../domain/passages/assessWeather';
import { MAX_TAP_DURATION_MS, MIN_TOUCH_SIZE } from '../../../../../styles/metrics';
import { ROUTE_PALETTES } from '../../../../../styles/routeColors';
import { createThemedStyles, useTheme } from '../../../../../styles/theme';

const BAR_RADIUS = 4;
const BAR_MARGIN = 8;
const BAR_GAP = 2;
const BAR_HEIGHT = MIN_TOUCH_SIZE - 2 * BAR_MARGIN;
const TRACK_OPACITY = 0.2;

/** `fraction` is of `BAR_HEIGHT`. The lowest bar still has room for its corners. */
function buildBarPath(index: number, pitch: number, fraction: number): string {
  const radius = Math.min(BAR_RADIUS, Math.floor((pitch - BAR_GAP) / 2));
  const width = (pitch - BAR_GAP - 2 * radius).toFixed(1);
  const height = Math.max(Math.min(fraction, 1) * BAR_HEIGHT - 2 * radius, 0).toFixed(1);
  const arc = `a${radius} ${radius} 0 0 1`;
  const start = `M${(index * pitch + BAR_GAP / 2).toFixed(1)} ${BAR_MARGIN + BAR_HEIGHT - radius}`;
  const upperHalf = `v-${height}${arc} ${radius} -${radius}h${width}${arc} ${radius} ${radius}`;
  const lowerHalf = `v${height}${arc} -${radius} ${radius}h-${width}${arc} -${radius} -${radius}`;
  return start + upperHalf + lowerHalf;
}

interface DepartureBarsProps {
  assessments: readonly WeatherAssessment[];
  selectedIndex: number | undefined;
  width: number;
  onSelect(index: number): void;
}

/** One bar for each departure: full at the limit, and empty where the weather is not checked. */
export function DepartureBars({ assessments, selectedIndex, width, onSelect }: DepartureBarsProps) {
  const styles = useStyles();
  const colors = ROUTE_PALETTES[useTheme().name].legs;
  const { touchProps, acceptTouch } = useGestureGuard();
  const pitch = width / assessments.length;
  const groups = groupItems([...assessments.entries()], ([, item]) => getWeatherLevel(item));

  function selectBar({ x }: { x: number }) {
    const index = Math.floor(x / pitch);
    if (acceptTouch() && index in assessments && index !== selectedIndex) onSelect(index);
  }
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: pitch,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: selectBar,
  });

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={styles.surface} {...touchProps}>
        <Svg width={width} height={MIN_TOUCH_SIZE}>
          {[...groups].map(([level, bars]) => (
            <Fragment key={level}>
              <Path
                d={bars.map(([index]) => buildBarPath(index, pitch, 1)).join('')}
                fill={colors[level]}
                fillOpacity={TRACK_OPACITY}
              />
              {level !== 'not_checked' && (
                <Path
                  d={bars
                    .map(([index, bar]) => buildBarPath(index, pitch, bar.limitFraction))
                    .join('')}
                  fill={colors[level]}
                />
              )}
            </Fragment>
          ))}
        </Svg>
        {selectedIndex !== undefined && (
          <View style={[styles.outline, { left: selectedIndex * pitch - 1, width: pitch + 2 }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  // On Android, Gesture Handler ignores touches on a view that has no background.
  surface: { backgroundColor: colors.page },
  outline: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    borderWidth: 2,
    borderRadius: BAR_RADIUS + 2,
    borderColor: colors.text,
  },
}));
