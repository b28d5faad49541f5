import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import { createRange } from '../../../../domain/arrays';
import { useUnits } from '../../../../hooks/useUnits';
import { layout } from '../../../../styles/layout';
import { ROUTE_PALETTES } from '../../../../styles/routeColors';
import { useTheme } from '../../../../styles/theme';

/** Half the width of the scale, in the user's distance unit. The first that holds the error is used. */
const RANGES = [0.5, 1, 2, 5, 10, 20];
const MAX_RANGE = 50;
/** Below this the error rounds to 0.00. */
const MIN_SHOWN_ERROR = 0.005;
const CAUTION_ERROR_NM = 0.1;
const DIVISION_COUNT = 10;
const HEIGHT = 24;
const BAR = { y: 7, height: 10 };
const HULL_HALF_WIDTH = 5;

/** The ship's distance from the track, with port on the left in both languages. */
export function CrossTrackGauge({
  crossTrackNm,
  isEstimated,
}: {
  crossTrackNm: number;
  isEstimated: boolean;
}) {
  const { t } = useTranslation('following');
  const { name: themeName, colors } = useTheme();
  const units = useUnits('distance');
  const { width, onLayout } = useMeasuredWidth();
  const error = units.convertToDisplay(crossTrackNm);
  const range = RANGES.find(candidate => candidate >= Math.abs(error)) ?? MAX_RANGE;
  const color =
    Math.abs(crossTrackNm) >= CAUTION_ERROR_NM
      ? ROUTE_PALETTES[themeName].legs.near_limit
      : colors.success;
  const centerX = width / 2;
  const shipX = Math.min(
    Math.max(centerX * (1 + error / range), HULL_HALF_WIDTH),
    width - HULL_HALF_WIDTH,
  );
  const divisionPath = createRange(DIVISION_COUNT - 1)
    .map(index => `M${((index + 1) * width) / DIVISION_COUNT} ${BAR.y}v${BAR.height}`)
    .join('');

  return (
    <View onLayout={onLayout}>
      <View accessible style={[layout.wrappedRow, styles.spread]}>
        <AppText variant="caption" color="muted">
          {t(isEstimated ? 'crossTrack.estimated' : 'crossTrack')}
        </AppText>
        <AppText variant="label" style={{ color }}>
          {Math.abs(error) < MIN_SHOWN_ERROR
            ? t('onTrack')
            : t(error > 0 ? 'offset.starboard' : 'offset.port', {
                distance: units.formatText(Math.abs(crossTrackNm), 2, [
                  { value: CAUTION_ERROR_NM, comparison: '>=' },
                ]),
              })}
        </AppText>
      </View>
      <LeftToRight aria-hidden>
        <Svg width={width} height={HEIGHT}>
          <Rect {...BAR} width={width} rx={BAR.height / 2} fill={colors.track} />
          <Rect
            {...BAR}
            x={Math.min(centerX, shipX)}
            width={Math.abs(shipX - centerX)}
            fill={color}
          />
          <Path d={divisionPath} stroke={colors.page} />
          <Path d={`M${centerX} 1V${HEIGHT - 1}`} stroke={colors.text} strokeWidth={2} />
          <Path
            d={`M${shipX} 1q5 5 5 11v10h-10v-10q0-6 5-11z`}
            fill={colors.text}
            stroke={colors.page}
          />
        </Svg>
        <View style={[layout.tightRow, styles.spread]}>
          <AppText variant="micro" color="muted" isCompact>
            {t('scale.port', { range })}
          </AppText>
          <AppText variant="micro" color="muted" isCompact>
            {t('scale.starboard', { range })}
          </AppText>
        </View>
      </LeftToRight>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
