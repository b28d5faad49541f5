import { Skia, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { drawGroupShape } from '../../../../components/diagrams/recordShapes';
import { recordPicture } from '../../../../components/diagrams/skia';
import { createScaleMatrix, UNIT_CIRCLE_PATH } from '../../../../components/diagrams/vectorShape';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TONE_COLORS, type Tone } from '../../../../styles/colors';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { useDraftRadiusM } from '../RadiusEditor';
import { UNIT_TICK_PATH, type Projection } from './plotGeometry';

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

/** The circle with its glow and its bearing ticks, below `overlay`, which a drag does not record again. */
export function AlarmCircle({ overlay, ...props }: AlarmCircleProps & { overlay: SkPicture }) {
  const color = useTheme().colors[TONE_COLORS[props.tone].foreground];
  const { radius } = useShownRadius(props);
  const transform = createScaleMatrix(radius, { x: props.size / 2, y: props.size / 2 });
  const stops = [
    { offset: 0.6, color, opacity: 0 },
    { offset: 1, color, opacity: 0.16 },
  ];
  const fill = { id: 'glow', radius: 1, stops };
  const shapes = [
    { d: UNIT_CIRCLE_PATH, transform, fill, stroke: color, strokeWidth: 2 / radius },
    { d: UNIT_TICK_PATH, transform, stroke: color, strokeOpacity: 0.6, strokeWidth: 1 / radius },
  ];
  const picture = recordPicture(Skia, canvas => {
    drawGroupShape(Skia, canvas, { shapes });
    canvas.drawPicture(overlay);
  });
  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}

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
