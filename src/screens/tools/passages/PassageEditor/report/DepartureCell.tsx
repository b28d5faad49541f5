import { View } from 'react-native';
import { Touchable } from '../../../../../components/common/Touchable';
import {
  getWeatherLevel,
  type WeatherAssessment,
} from '../../../../../domain/passages/assessWeather';
import { MIN_TOUCH_SIZE } from '../../../../../styles/metrics';
import { ROUTE_PALETTES } from '../../../../../styles/routeColors';
import { createThemedStyles, useTheme } from '../../../../../styles/theme';

const MIN_BAR_FRACTION = 0.2;
const BAR_RADIUS = 4;
const BAR_MARGIN = 8;
const BAR_HEIGHT = MIN_TOUCH_SIZE - 2 * BAR_MARGIN;

interface DepartureCellProps {
  label: string;
  departAtMs: number;
  assessment: WeatherAssessment;
  isSelected: boolean;
  onSelect(departAtMs: number): void;
}

/** A bar that is full at the limit, and empty where the weather is not checked. */
export function DepartureCell({
  label,
  departAtMs,
  assessment,
  isSelected,
  onSelect,
}: DepartureCellProps) {
  const styles = useStyles();
  const level = getWeatherLevel(assessment);
  const backgroundColor = ROUTE_PALETTES[useTheme().name].legs[level];
  const fraction =
    level === 'not_checked' ? 0 : Math.min(Math.max(assessment.limitFraction, MIN_BAR_FRACTION), 1);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      isRepeatable
      onPress={() => !isSelected && onSelect(departAtMs)}
      style={styles.cell}
    >
      <View style={[styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { height: fraction * BAR_HEIGHT, backgroundColor }]} />
      {isSelected && <View style={styles.outline} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    justifyContent: 'flex-end',
    height: MIN_TOUCH_SIZE,
    paddingVertical: BAR_MARGIN,
    paddingHorizontal: 1,
  },
  track: {
    position: 'absolute',
    top: BAR_MARGIN,
    bottom: BAR_MARGIN,
    left: 1,
    right: 1,
    borderRadius: BAR_RADIUS,
    opacity: 0.2,
  },
  bar: { borderRadius: BAR_RADIUS },
  outline: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: -1,
    right: -1,
    borderWidth: 2,
    borderRadius: BAR_RADIUS + 2,
    borderColor: colors.text,
  },
}));
