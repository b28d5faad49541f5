import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Path } from 'react-native-svg';
import { BearingScale } from '../../../../components/diagrams/BearingScale';
import { Diagram } from '../../../../components/diagrams/Diagram';
import {
  buildRingSectorPath,
  getPolarPoint,
  type Point,
} from '../../../../components/diagrams/polarGeometry';
import { VesselPlan } from '../../../../components/diagrams/VesselPlan';
import { layOutSectorArcs, type SectorArc } from '../../../../components/lights/sectorArcs';
import { toDegrees } from '../../../../domain/geodesy/angles';
import type { Light } from '../../../../domain/lights/light';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../styles/theme';
import { NAVIGATION_LIGHT_COLORS } from '../../../../styles/vesselColors';
import { useBearingDeg, useIsLightInSight, type BearingStore } from './bearingStore';
import { useImmediateDrag } from './useDrag';

const CANVAS_SIZE = 216;
const CENTER = { x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2 };
const SCALE_RADIUS = 77;
/** 11 points at the size that a phone draws the canvas. */
const SCALE_FONT_SIZE = 17;
const OBSERVER_ORBIT_RADIUS = 80;
const FACE_RADIUS = 86;
const EYE_PATH = 'M-7 0Q0 -9 7 0Q0 9 -7 0ZM-2.4 0a2.4 2.4 0 0 0 4.8 0a2.4 2.4 0 0 0 -4.8 0Z';

/** Thickness as well as brightness marks an arc in sight. */
const ARC_STYLES = {
  inSight: { thickness: 4.4, edgeOpacity: 1, wedgeOpacity: 0.32 },
  outOfSight: { thickness: 2.2, edgeOpacity: 0.75, wedgeOpacity: 0.14 },
};

function Arc({ arc, bearingStore }: { arc: SectorArc; bearingStore: BearingStore }) {
  const { light, radius, isAllRound } = arc;
  const color = NAVIGATION_LIGHT_COLORS[light.color];
  const isInSight = useIsLightInSight(bearingStore, light);
  const { thickness, edgeOpacity, wedgeOpacity } = ARC_STYLES[isInSight ? 'inSight' : 'outOfSight'];
  if (isAllRound) {
    return (
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={thickness}
      />
    );
  }
  const buildPath = (innerRadius: number) =>
    buildRingSectorPath(CENTER, innerRadius, radius, light.arcStartDeg, light.arcEndDeg);
  return (
    <>
      <Path
        d={buildPath(0)}
        fill={color}
        fillOpacity={light.color === 'white' ? wedgeOpacity / 4 : wedgeOpacity}
      />
      <Path d={buildPath(radius - thickness)} fill={color} fillOpacity={edgeOpacity} />
    </>
  );
}

function Eye() {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={12} fill={colors.accent} stroke={colors.onSlate} strokeWidth={1.5} />
      <Path d={EYE_PATH} fill={colors.onSlate} fillRule="evenodd" />
    </>
  );
}

const EYE = <Eye />;

function Observer({ bearingStore }: { bearingStore: BearingStore }) {
  const { x, y } = getPolarPoint(CENTER, OBSERVER_ORBIT_RADIUS, useBearingDeg(bearingStore));
  return (
    <>
      <Path
        d={`M${CENTER.x} ${CENTER.y}L${x} ${y}`}
        stroke={useTheme().colors.accent}
        strokeWidth={1.5}
        strokeDasharray={[3, 3]}
      />
      <G transform={[1, 0, 0, 1, x, y]}>{EYE}</G>
    </>
  );
}

interface SectorViewProps {
  lights: readonly Light[];
  bearingStore: BearingStore;
}

/** A square plan of each light's arc, bow up. A touch moves the observer. */
export function SectorView({ lights, bearingStore }: SectorViewProps) {
  const { t } = useTranslation('lights');
  const { colors } = useTheme();
  const sizeRef = useRef(0);

  function moveObserver({ x, y }: Point) {
    const center = sizeRef.current / 2;
    bearingStore.setBearing(toDegrees(Math.atan2(x - center, center - y)));
  }

  const gesture = useImmediateDrag(moveObserver);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => (sizeRef.current = nativeEvent.layout.width)}
        style={styles.dial}
      >
        <Diagram width={CANVAS_SIZE} height={CANVAS_SIZE} description={t('sectorDescription')}>
          <Circle cx={CENTER.x} cy={CENTER.y} r={FACE_RADIUS} fill={colors.card} />
          <BearingScale
            center={CENTER}
            radius={SCALE_RADIUS}
            minFontSize={SCALE_FONT_SIZE}
            color={colors.onSlateMuted}
          />
          {layOutSectorArcs(lights).map(arc => (
            <Arc key={arc.key} arc={arc} bearingStore={bearingStore} />
          ))}
          <Observer bearingStore={bearingStore} />
          <VesselPlan {...CENTER} headingDeg={0} length={40} color={colors.onSlate} />
        </Diagram>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { width: '39%', maxWidth: 230, alignSelf: 'flex-start' },
});
