import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { clamp } from 'react-native-reanimated';
import {
  getPose,
  RULE_SCENE_SIZE,
  type SceneShip,
  type ShipTrack,
} from '../../domain/rules/ruleScene';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FramePath, FrameView, type SceneFrame } from './FrameView';
import { SECTOR_RADIUS } from './PlanShip';
import { buildWakeLayerPath, scaleLabelOffset, type WakeLayer } from './scenePaths';
import type { SceneBounds } from './SceneWater';

const LABEL_SIZE = { width: 180, height: 48 };
/** The least distance from the picture's side to the centre of a label. */
const LABEL_MARGIN = 62;

interface WakeProps {
  tracks: readonly ShipTrack[];
  frame: SceneFrame;
  layer: WakeLayer;
}

interface ShipProps {
  track: ShipTrack;
  frame: SceneFrame;
  ship: SceneShip;
  isOwn: boolean;
  bounds: SceneBounds;
  /** Points per unit of the scene. */
  scale: number;
}

export function MovingWakes({ tracks, frame, layer }: WakeProps) {
  const buildPath = (shownFrame: number) => {
    'worklet';
    return buildWakeLayerPath(tracks, shownFrame, layer);
  };
  return <FramePath {...{ frame, buildPath }} fill={COLORS.foam} opacity={layer.opacity} />;
}

export function MovingShip({
  track,
  frame,
  bounds,
  scale,
  children,
}: PropsWithChildren<ShipProps>) {
  const getStyle = (shownFrame: number) => {
    'worklet';
    const { x, y, headingDeg } = getPose(track, shownFrame);
    return {
      transform: [
        { translateX: (x - bounds.x - SECTOR_RADIUS) * scale },
        { translateY: (y - bounds.y - SECTOR_RADIUS) * scale },
        { rotate: `${headingDeg}deg` },
      ],
    };
  };
  return (
    <FrameView
      {...{ frame, getStyle }}
      style={[styles.atOrigin, { width: 2 * SECTOR_RADIUS * scale }]}
    >
      {children}
    </FrameView>
  );
}

/** States the ship's duty, at its `labelOffset`. */
export function MovingLabel({ ship, isOwn, track, frame, bounds, scale }: ShipProps) {
  const { t } = useTranslation('rules');
  const { name: themeName, colors } = useTheme();
  const offset = scaleLabelOffset(ship.labelOffset, scale);
  const getStyle = (shownFrame: number) => {
    'worklet';
    const { x, y } = getPose(track, shownFrame);
    const centerX = (x - bounds.x) * scale + offset.x;
    const centerY = (clamp(y + offset.y / scale, 0, RULE_SCENE_SIZE.height) - bounds.y) * scale;
    return {
      transform: [
        {
          translateX:
            clamp(centerX, LABEL_MARGIN, bounds.width * scale - LABEL_MARGIN) -
            LABEL_SIZE.width / 2,
        },
        { translateY: centerY - LABEL_SIZE.height / 2 },
      ],
    };
  };
  if (ship.role === 'other') return null;
  return (
    <FrameView {...{ frame, getStyle }} style={[styles.atOrigin, layout.centered, LABEL_SIZE]}>
      <AppText
        variant="micro"
        weight="semibold"
        isCentered
        isCompact
        style={[
          styles.label,
          isOwn && styles.ownLabel,
          themeName === 'night' && { color: colors.text, backgroundColor: colors.page },
        ]}
      >
        {t(`role.${ship.role}`)}
      </AppText>
    </FrameView>
  );
}

const styles = StyleSheet.create({
  atOrigin: { position: 'absolute', top: 0, left: 0 },
  label: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    color: COLORS.ink,
    backgroundColor: COLORS.foam,
  },
  ownLabel: { color: COLORS.foam, backgroundColor: COLORS.ownLabel },
});
