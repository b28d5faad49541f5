import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Text } from 'react-native-svg';
import { useTextScale } from '../../../components/common/useTextScale';
import { Diagram } from '../../../components/diagrams/Diagram';
import { getPolarPoint, type Point } from '../../../components/diagrams/polarGeometry';
import { useFittedFigureStyle } from '../../../components/frame/useFittedFigureStyle';
import {
  MAX_SCOPE_WIDTH,
  SCOPE_CENTER,
  SCOPE_RADIUS,
  SCOPE_SIZE,
} from '../../../components/radar/radarProjection';
import { ScopeGrid } from '../../../components/radar/ScopeGrid';
import type { LookAngles, Satellite } from '../../../domain/satellites/satellite';
import { RADIUS } from '../../../styles/metrics';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';
import { FONT_FAMILIES } from '../../../styles/typography';
import { SatelliteMarker } from './SatelliteMarker';

const RING_ELEVATIONS_DEG = [30, 60];
const FONT_SIZE = 9;
const NAME_GAP = 7;
const TITLE_POINT = { x: 48, y: 20 };

function getSkyPoint({ azimuthDeg, elevationDeg }: LookAngles): Point {
  const zenithFraction = 1 - Math.max(0, elevationDeg) / 90;
  return getPolarPoint(SCOPE_CENTER, SCOPE_RADIUS * zenithFraction, azimuthDeg);
}

interface SkyPlotProps {
  title: string;
  satellites: readonly Satellite[];
  /** A dark, absolutely positioned view behind the plot. */
  backdrop: ReactNode;
}

/** The sky as on a chart: north up, east to the right, and the horizon at the rim. */
export function SkyPlot({ title, satellites, backdrop }: SkyPlotProps) {
  const { t } = useTranslation('satellites');
  const colors = RADAR_COLORS[useTheme().name];
  const fontSize = FONT_SIZE * useTextScale();
  const fittedStyle = useFittedFigureStyle(1, MAX_SCOPE_WIDTH);
  return (
    <View style={[styles.panel, fittedStyle]}>
      {backdrop}
      <Diagram
        width={SCOPE_SIZE}
        height={SCOPE_SIZE}
        description={t('skyDescription', { satelliteCount: satellites.length })}
        isTextSizeFixed
        labels={[{ ...TITLE_POINT, text: title, color: colors.ownShip, fontSize: 14 }]}
      >
        <ScopeGrid ringCount={RING_ELEVATIONS_DEG.length + 1} />
        <G fontFamily={FONT_FAMILIES.regular} fontSize={fontSize} textAnchor="middle">
          {RING_ELEVATIONS_DEG.map(elevationDeg => {
            const { x, y } = getSkyPoint({ azimuthDeg: 0, elevationDeg });
            return (
              <Text key={elevationDeg} x={x} y={y - 3} fill={colors.scale}>
                {`${elevationDeg}°`}
              </Text>
            );
          })}
          {satellites.map(({ id, name, constellation, status, lookAngles }) => {
            if (!lookAngles) return null;
            const { x, y } = getSkyPoint(lookAngles);
            return (
              <G key={id}>
                <SatelliteMarker constellation={constellation} status={status} x={x} y={y} />
                {/* A predicted satellite has only its catalogue name, which is too long. */}
                {status !== 'predicted' && (
                  <Text x={x} y={y + NAME_GAP + fontSize} fill={colors.scale}>
                    {name}
                  </Text>
                )}
              </G>
            );
          })}
        </G>
      </Diagram>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: RADIUS.lg },
});
