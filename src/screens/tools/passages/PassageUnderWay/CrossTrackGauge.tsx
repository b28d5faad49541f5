import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { createRange } from '../../../../domain/arrays';
import { useUnits } from '../../../../hooks/useUnits';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { ROUTE_PALETTES } from '../../../../styles/routeColors';
import { useTheme } from '../../../../styles/theme';

/** Half the width of the scale, in the user's distance unit. The first that holds the error is used. */
const RANGES = [0.5, 1, 2, 5, 10, 20];
const MAX_RANGE = 50;
/** Below this the error rounds to 0.00. */
const MIN_SHOWN_ERROR = 0.005;
const MAX_PRECISE_ERROR = 10;
const CAUTION_ERROR_NM = 0.1;
const DIVISION_COUNT = 10;
const BAR_HEIGHT = 10;
const HULL_SIZE = { width: 12, height: 24 };
const HULL_OVERHANG = (HULL_SIZE.height - BAR_HEIGHT) / 2;

const Divisions = memo(function Divisions() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.divisions]}>
      {createRange(DIVISION_COUNT - 1).map(index => (
        <View
          key={index}
          style={
            index + 1 === DIVISION_COUNT / 2
              ? [styles.trackLine, { backgroundColor: colors.text }]
              : [styles.division, { backgroundColor: colors.page }]
          }
        />
      ))}
    </View>
  );
});

const Hull = memo(function Hull() {
  const { colors } = useTheme();
  return (
    <Svg {...HULL_SIZE}>
      <Path d="M6 1q5 5 5 11v10h-10v-10q0-6 5-11z" fill={colors.text} stroke={colors.page} />
    </Svg>
  );
});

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
  const error = units.convertToDisplay(crossTrackNm);
  const range = RANGES.find(candidate => candidate >= Math.abs(error)) ?? MAX_RANGE;
  const color =
    Math.abs(crossTrackNm) >= CAUTION_ERROR_NM
      ? ROUTE_PALETTES[themeName].legs.near_limit
      : colors.success;
  const fractionDigitCount = Math.abs(error) < MAX_PRECISE_ERROR ? 2 : 1;
  const shipFraction = Math.min(Math.max((1 + error / range) / 2, 0), 1);

  return (
    <View>
      <View accessible style={[layout.wrappedRow, styles.spread]}>
        <AppText variant="caption" color="muted">
          {t(isEstimated ? 'crossTrack.estimated' : 'crossTrack')}
        </AppText>
        <AppText variant="label" style={{ color }}>
          {Math.abs(error) < MIN_SHOWN_ERROR
            ? t('onTrack')
            : t(error > 0 ? 'offset.starboard' : 'offset.port', {
                distance: units.formatText(Math.abs(crossTrackNm), fractionDigitCount, [
                  { value: CAUTION_ERROR_NM, comparison: '>=' },
                ]),
              })}
        </AppText>
      </View>
      <LeftToRight aria-hidden>
        <View style={[styles.bar, { backgroundColor: colors.track }]}>
          <View
            style={[
              styles.error,
              {
                left: `${100 * Math.min(shipFraction, 0.5)}%`,
                width: `${100 * Math.abs(shipFraction - 0.5)}%`,
                backgroundColor: color,
              },
            ]}
          />
          <Divisions />
          <View style={[styles.ship, { left: `${100 * shipFraction}%` }]}>
            <Hull />
          </View>
        </View>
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
  bar: { height: BAR_HEIGHT, marginVertical: HULL_OVERHANG, borderRadius: BAR_HEIGHT / 2 },
  error: { position: 'absolute', height: BAR_HEIGHT },
  divisions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  division: { width: 1, height: BAR_HEIGHT },
  trackLine: { width: 2, height: HULL_SIZE.height - 2 },
  ship: { position: 'absolute', top: -HULL_OVERHANG, marginLeft: -HULL_SIZE.width / 2 },
});
