import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import {
  computeTrack,
  getPose,
  RULE_SCENE_SIZE,
  type RuleScene,
  type SceneShip,
} from '../../domain/rules/ruleScene';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { layout } from '../../styles/layout';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { LeftToRight } from '../common/LeftToRight';
import { buildLinePath } from '../diagrams/buildLinePath';
import type { Point } from '../diagrams/polarGeometry';
import type { PictureArea } from '../frame/instrumentLayout';
import { NightThemeScrim } from '../lights/NightThemeScrim';
import type { SceneFrame } from './FrameView';
import { MovingLabel, MovingShip, MovingWakes } from './MovingShip';
import { formatPoseTransform, scaleLabelOffset, WAKE_LAYERS } from './scenePaths';
import { SceneTracks } from './SceneTracks';
import { SceneWater, type SceneBounds } from './SceneWater';

const WIND_ARROW = { x: 50, y: 70, labelOffset: { x: 0, y: -24 } };
const NOTE_SIZE = { width: 110, height: 50 };
/** Below this scale, the note of the collision point would overlap a ship's label. */
const MIN_NOTE_SCALE = 0.9;

/** The picture's size in points, and its top left corner in the scene's units. */
interface SceneViewport extends SceneBounds {
  /** Points per unit of the scene. */
  scale: number;
}

interface EncounterSceneProps extends SceneViewport {
  scene: RuleScene;
  frame: SceneFrame;
  /** Returns the image of a `ShipStill`. */
  renderShip(shipIndex: number): ReactNode;
}

/** Centres the scene in the part of `area` that its insets and `controlsHeight` leave uncovered. */
export function fitScene(
  { width, height, insets }: PictureArea,
  controlsHeight: number,
): SceneViewport {
  const freeWidth = width - insets.left - insets.right;
  const freeHeight = Math.max(1, height - insets.top - insets.bottom - controlsHeight);
  const scale = Math.min(freeWidth / RULE_SCENE_SIZE.width, freeHeight / RULE_SCENE_SIZE.height);
  return {
    x: RULE_SCENE_SIZE.width / 2 - (insets.left + freeWidth / 2) / scale,
    y: RULE_SCENE_SIZE.height / 2 - (insets.top + freeHeight / 2) / scale,
    width,
    height,
    scale,
  };
}

/** Omits the ships without orders, whose tracks already pass through `collision`. */
function buildCollisionPath(ships: readonly SceneShip[], collision: Point): string {
  return ships
    .filter(ship => ship.orders.length > 0)
    .map(ship => buildLinePath([ship, collision]))
    .join('');
}

/** A rule's encounter at `frame`. Ships, wakes and labels move on the UI thread. */
export function EncounterScene({
  scene,
  frame,
  renderShip,
  width,
  height,
  scale,
  ...origin
}: EncounterSceneProps) {
  const { t } = useTranslation('rules');
  const { getText } = useLanguage();
  const themeName = useTheme().name;
  const tracks = scene.ships.map(computeTrack);
  const bounds = { ...origin, width: width / scale, height: height / scale };
  const { collision, windFromDeg, bearingFrames } = scene;
  const size = { width, height };
  const ships = scene.ships.map((ship, index) => ({
    ship,
    isOwn: index === 0,
    track: getItemAt(tracks, index),
    frame,
    bounds,
    scale,
  }));

  function renderNote({ x, y, labelOffset }: typeof WIND_ARROW, text: string) {
    const offset = scaleLabelOffset(labelOffset, scale);
    const left = (x - bounds.x) * scale + offset.x - NOTE_SIZE.width / 2;
    const top = (y - bounds.y) * scale + offset.y - NOTE_SIZE.height / 2;
    return (
      <View style={[layout.centered, styles.note, { left, top }]}>
        <AppText variant="micro" isCentered isCompact>
          {text}
        </AppText>
      </View>
    );
  }

  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={scene.stops.map(stop => getText(stop, 'caption')).join('. ')}
      style={size}
    >
      <Svg {...size} viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}>
        <SceneWater water={scene.water} bounds={bounds} />
        {WAKE_LAYERS.map(layer => (
          <MovingWakes key={layer.frameCount} {...{ tracks, frame, layer }} />
        ))}
        <SceneTracks tracks={tracks} strokeWidth={2.4} />
        <G fill="none" stroke={COLORS.foam} strokeWidth={1.3} strokeLinecap="round">
          {bearingFrames?.map(bearingFrame => (
            <Path
              key={bearingFrame}
              d={buildLinePath(tracks.map(track => getPose(track, bearingFrame)))}
              stroke={COLORS.cargoAccent}
            />
          ))}
          {collision && (
            <>
              <Path
                d={buildCollisionPath(scene.ships, collision)}
                strokeDasharray={[1, 6]}
                strokeOpacity={0.55}
              />
              <Circle cx={collision.x} cy={collision.y} r={9} fill={COLORS.deepWater} />
              <Path d={`M${collision.x - 3} ${collision.y - 3}l6 6m0 -6l-6 6`} />
            </>
          )}
          {windFromDeg !== undefined && (
            <Path
              d="M0 -12V22m-6 -7l6 7l6 -7M-13 -8V10M13 -8V10"
              strokeWidth={2}
              transform={formatPoseTransform({ ...WIND_ARROW, headingDeg: windFromDeg })}
            />
          )}
        </G>
      </Svg>
      {ships.map((shipProps, index) => (
        <MovingShip key={index} {...shipProps}>
          {renderShip(index)}
        </MovingShip>
      ))}
      {themeName === 'night' && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <NightThemeScrim {...size} />
        </Svg>
      )}
      {collision && scale >= MIN_NOTE_SCALE && renderNote(collision, t('collisionPoint'))}
      {windFromDeg !== undefined && renderNote(WIND_ARROW, t('wind'))}
      {ships.map((shipProps, index) => (
        <MovingLabel key={index} {...shipProps} />
      ))}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  note: { position: 'absolute', ...NOTE_SIZE },
});
