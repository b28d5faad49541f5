import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { AppText } from '../../../../components/common/AppText';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TONE_COLORS, type Tone } from '../../../../styles/colors';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { useDraftRadiusM } from '../RadiusEditor';
import { buildTickPath, type Projection } from './plotGeometry';

const BADGE_HEIGHT = 24;
/** Keeps the badge of a small circle clear of the anchor. */
const MIN_BADGE_OFFSET = 30;

interface AlarmCircleProps extends Projection {
  radiusM: number;
  tone: Tone;
}

/** A radius that is being dragged is drawn at the scale of the one in force. */
function useShownRadius({ size, pointsPerM, radiusM }: AlarmCircleProps) {
  const shownRadiusM = useDraftRadiusM() ?? radiusM;
  return { shownRadiusM, radius: Math.min(shownRadiusM * pointsPerM, size / 2 - 2) };
}

/** The circle with its glow and its bearing ticks, as SVG elements. */
export const AlarmCircle = memo(function AlarmCircle(props: AlarmCircleProps) {
  const color = useTheme().colors[TONE_COLORS[props.tone].foreground];
  const glowId = useSvgId();
  const { radius } = useShownRadius(props);
  const center = { x: props.size / 2, y: props.size / 2 };
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.6} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} stopOpacity={0.16} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={center.x}
        cy={center.y}
        r={radius}
        fill={`url(#${glowId})`}
        stroke={color}
        strokeWidth={2}
      />
      <Path d={buildTickPath(center, radius)} stroke={color} strokeOpacity={0.6} />
    </>
  );
});

/** States the radius, at the top of the circle. */
export const RadiusBadge = memo(function RadiusBadge(props: AlarmCircleProps) {
  const { t } = useTranslation('anchor');
  const { colors } = useTheme();
  const { formatLength } = useLengthUnit();
  const { shownRadiusM, radius } = useShownRadius(props);
  const { foreground, background } = TONE_COLORS[props.tone];
  const top = Math.max(0, (props.size - BADGE_HEIGHT) / 2 - Math.max(radius, MIN_BADGE_OFFSET));
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { top, borderColor: colors[foreground], backgroundColor: colors[background] },
      ]}
    >
      <AppText variant="caption" weight="semibold" color={foreground} isCompact>
        {t('plot.radius', { radius: formatLength(shownRadiusM) })}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    justifyContent: 'center',
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
