import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../../../../components/common/AppText';
import { Touchable } from '../../../../../components/common/Touchable';
import { useTextScale } from '../../../../../components/common/useTextScale';
import { usePane } from '../../../../../components/frame/pane';
import { hasDisc } from '../../../../../domain/celestial/body';
import type { ReducedSight } from '../../../../../domain/celestial/fix/reduceRound';
import { formatDegreesMinutes } from '../../../../../domain/celestial/formatAngles';
import { RELIABLE_SIGHT_LIMITS } from '../../../../../domain/celestial/reduceSight';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { formatCoordinate } from '../../../../../domain/geodesy/formatPosition';
import { formatBearing } from '../../../../../domain/text/formatNumbers';
import { useUnits } from '../../../../../hooks/useUnits';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../../../styles/theme';
import { STAR_PATH } from '../../shared/bodyShapes';
import { useBodyName } from '../../shared/useBodyName';

/** From this width at 100% text, Ho, Hc and Zn are columns instead of a second line. */
const MIN_COLUMNS_WIDTH = 480;

interface SightRowProps extends ReducedSight {
  color: string;
  zone: ClockZone;
  onPress(): void;
}

export function SightRow({ sight, observation, reduction, color, zone, onPress }: SightRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['starFix', 'sights']);
  const { colors } = useTheme();
  const distanceUnits = useUnits('distance');
  const name = useBodyName()(observation.body);
  const hasColumns = usePane().width >= MIN_COLUMNS_WIDTH * useTextScale();
  const { corrections, skyPosition, interceptNm, latDeg, warning } = reduction;
  const angles = Object.entries({
    Ho: formatDegreesMinutes(corrections.trueAltitudeDeg),
    Hc: formatDegreesMinutes(skyPosition.altitudeDeg),
    Zn: formatBearing(skyPosition.azimuthDeg),
  });
  const warningText = sight.isExcluded
    ? t('excluded')
    : warning && t(`sights:warning.${warning}`, RELIABLE_SIGHT_LIMITS);

  return (
    <Touchable onPress={() => onPress()} style={[layout.tightRow, styles.row]}>
      <Svg width={32} height={32} viewBox="-16 -16 32 32">
        <Circle r={16} fill={sight.isExcluded ? colors.track : color} />
        {hasDisc(observation.body) ? (
          <Circle r={7} fill={colors.page} />
        ) : (
          <Path d={STAR_PATH} fill={colors.page} />
        )}
      </Svg>
      <View style={layout.fill}>
        <View style={!hasColumns && styles.inline}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="muted">
            {formatClockTime(sight.timeMs, zone, 'seconds')}
          </AppText>
        </View>
        {!hasColumns && (
          <View style={styles.inline}>
            {angles.map(([symbol, angle]) => (
              <AppText key={symbol} variant="micro">{`${symbol} ${angle}`}</AppText>
            ))}
          </View>
        )}
        {latDeg !== null && (
          <AppText variant="micro" weight="semibold">
            {`${t('sights:latitude')} ${formatCoordinate(latDeg, 'lat')}`}
          </AppText>
        )}
        {warningText && (
          <AppText variant="micro" weight="semibold" color="warning">
            {warningText}
          </AppText>
        )}
      </View>
      {hasColumns &&
        angles.map(([symbol, angle]) => (
          <View key={symbol} style={styles.angle}>
            <AppText variant="micro" color="muted">
              {symbol}
            </AppText>
            <AppText variant="label" weight="regular">
              {angle}
            </AppText>
          </View>
        ))}
      <View style={styles.intercept}>
        <AppText variant="subheading" isCompact>
          {distanceUnits.formatText(Math.abs(interceptNm), 1)}
        </AppText>
        <AppText variant="micro" color="muted" isCompact>
          {t(interceptNm < 0 ? 'away' : 'towards')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  angle: { minWidth: 62 },
  intercept: { minWidth: 68, alignItems: 'flex-end' },
}));
