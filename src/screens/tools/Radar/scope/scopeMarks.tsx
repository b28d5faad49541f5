import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { getPolarPoint, type Point } from '../../../../components/diagrams/polarGeometry';
import { groupItems } from '../../../../domain/arrays';
import { ZERO_VECTOR } from '../../../../domain/radar/planeVector';
import { advanceOffset } from '../../../../domain/radar/relativeMotion';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { getTargetColorName, STALE_OPACITY } from '../targetStyles';
import {
  buildCirclePath,
  buildTargetLayers,
  formatPoint,
  getHullPath,
  type TargetLayer,
} from './buildTargetLayers';
import { findNearestBoxPoint, type PositionedCallout } from './layOutCallouts';
import { createViewProjection, getOuterRadius, type ScopeView } from './scopeView';
import type { Selection } from './useCallouts';

const OWN_HULL_PATH = 'M0-12C4-7 5-3 5 2V9H-5V2C-5-3-4-7 0-12Z';
const OWN_DOT_PATH = `M0 0${buildCirclePath(5)}`;
/** The four corners of a square around the current point. */
const SELECTION_PATH = 'm-19-10v-9h9m20 0h9v9m0 20v9h-9m-20 0h-9v-9';

interface MarkProps {
  picture: RadarPicture;
  view: ScopeView;
}

function buildLinePath(start: Point, end: Point): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

/** A framed view shows true motion, so its vectors are true too. */
function getVectorSettings({ picture: { settings }, view }: MarkProps) {
  return view.isFramed ? ({ ...settings, vectorMode: 'true' } as const) : settings;
}

function getOwnSymbol({ picture, view }: MarkProps, { x, y }: Point) {
  const directionDeg = picture.ownHeadingDeg ?? picture.ownPosition.fix?.cogDeg ?? null;
  return {
    d: directionDeg === null ? OWN_DOT_PATH : OWN_HULL_PATH,
    transform: `translate(${x} ${y}) rotate(${(directionDeg ?? 0) - view.upBearingDeg})`,
  };
}

const LayerPaths = memo(function LayerPaths(layer: TargetLayer) {
  const { id, colorName, isStale, vessels, outlines } = layer;
  const color = RADAR_COLORS[useTheme().name][colorName];
  const strokeProps = {
    stroke: color,
    strokeOpacity: isStale ? STALE_OPACITY : 1,
    strokeWidth: 1.4,
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      {outlines !== '' && (
        <Path testID={`outlines-${id}`} d={outlines} fill="none" {...strokeProps} />
      )}
      {vessels !== '' && (
        <Path
          testID={`targets-${id}`}
          d={vessels}
          fill={isStale ? 'none' : color}
          {...strokeProps}
        />
      )}
    </>
  );
});

export function TargetMarks(props: MarkProps) {
  const layers = buildTargetLayers(props.picture.targets, props.view, getVectorSettings(props));
  return layers.map(layer => <LayerPaths key={layer.id} {...layer} />);
}

/** Joins each framed callout to its anchor. */
export function LeaderLines({ callouts }: { callouts: readonly PositionedCallout[] }) {
  const framedCallouts = callouts.filter(callout => callout.detail);
  return Array.from(
    groupItems(framedCallouts, callout => callout.color),
    ([color, group]) => (
      <Path
        key={color}
        d={group
          .map(({ anchor, box }) => buildLinePath(anchor, findNearestBoxPoint(box, anchor)))
          .join('')}
        stroke={color}
        strokeOpacity={0.8}
      />
    ),
  );
}

/** Own ship, a faint line along own course, and own true vector. */
export function OwnShipMark(props: MarkProps) {
  const { picture, view } = props;
  const colors = RADAR_COLORS[useTheme().name];
  const { vectorMode, vectorMinutes } = getVectorSettings(props);
  const center = { x: view.centerX, y: view.centerY };
  const cogDeg = picture.ownPosition.fix?.cogDeg ?? null;
  const { d, transform } = getOwnSymbol(props, center);
  const runNm = advanceOffset(ZERO_VECTOR, picture.ownVelocityKn ?? ZERO_VECTOR, vectorMinutes);
  return (
    <>
      {cogDeg !== null && !view.isFramed && (
        <Path
          d={buildLinePath(
            center,
            getPolarPoint(center, getOuterRadius(view), cogDeg - view.upBearingDeg),
          )}
          stroke={colors.ownShip}
          strokeOpacity={0.3}
        />
      )}
      {vectorMode === 'true' && (
        <Path
          d={buildLinePath(center, createViewProjection(view).getPoint(runNm))}
          stroke={colors.ownShip}
          strokeWidth={2}
        />
      )}
      <Path d={d} transform={transform} fill={colors.ownShip} stroke={colors.deepSea} />
    </>
  );
}

/** Brackets the selected target, and draws both ships on to their positions at the CPA. */
export function SelectionMarks({ selection, ...props }: MarkProps & { selection: Selection }) {
  const { picture, view } = props;
  const { target, approachOffsets } = selection;
  const colors = RADAR_COLORS[useTheme().name];
  const color = colors[getTargetColorName(target)];
  const projection = createViewProjection(view);
  const targetPoint = projection.getPoint(target.offsetNm);
  const bracket = (
    <Path
      d={`M${formatPoint(targetPoint)}${SELECTION_PATH}`}
      fill="none"
      stroke={colors.ownShip}
      strokeWidth={2}
    />
  );
  if (!approachOffsets) return bracket;

  const ownCpaPoint = projection.getPoint(approachOffsets.ownNm);
  const targetCpaPoint = projection.getPoint(approachOffsets.targetNm);
  return (
    <G testID="cpa-marks" fill="none" strokeWidth={1.4} strokeLinejoin="round">
      <Circle
        cx={ownCpaPoint.x}
        cy={ownCpaPoint.y}
        r={picture.settings.cpaLimitNm * view.unitsPerNm}
        fill={color}
        fillOpacity={0.1}
        stroke={color}
        strokeOpacity={0.6}
        strokeDasharray="4 4"
      />
      <Path
        d={buildLinePath(projection.getPoint(ZERO_VECTOR), ownCpaPoint)}
        stroke={colors.ownShip}
        strokeDasharray="2 4"
      />
      <Path d={buildLinePath(targetPoint, targetCpaPoint)} stroke={color} strokeDasharray="2 4" />
      <Path {...getOwnSymbol(props, ownCpaPoint)} stroke={colors.ownShip} />
      <Path
        d={`M${formatPoint(targetCpaPoint)}${getHullPath(target, view.upBearingDeg)}`}
        stroke={color}
      />
      <Path
        d={buildLinePath(ownCpaPoint, targetCpaPoint)}
        stroke={colors.ownShip}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {bracket}
    </G>
  );
}
