import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { buildScatterPath } from '../diagrams/buildScatterPath';
import { SignalLamp } from './SignalLamp';

/** The scene is cropped to its parent's width, so that the lamp's size depends on the height alone. */
const WIDTH = 1200;
const HEIGHT = 168;
const HORIZON_Y = 112;
/** The side of the `SignalLamp` that fits the yoke. */
const LAMP_SIZE = 136;
/** The window's height that the header, the controls, an answer field and the footer need. */
const RESERVED_HEIGHT = 440;
/** The scene takes this share of the remaining height. */
const HEIGHT_FRACTION = 0.42;
const MIN_SCALE = 0.6;
const LAMP_CENTER = `M${WIDTH / 2} ${LAMP_SIZE / 2}`;

const STAR_PATH = buildScatterPath(100, { width: WIDTH, topY: 6, height: HORIZON_Y - 26 }, 0.4);
const RIPPLE_PATH = buildScatterPath(60, { width: WIDTH, topY: HORIZON_Y + 5, height: 46 }, 22);
const SEA_PATH = `M0 ${HORIZON_Y}H${WIDTH}V${HEIGHT}H0Z`;
const SHIP_PATH = `M${WIDTH / 2 + 92} ${HORIZON_Y}l-2 -6h5v-9h3v-4h2v4h4v9h3v-4h27v4h4l6 -2l-5 8z`;
const RAIL_PATH = `M0 140H${WIDTH}M0 155H${WIDTH}`;
const CASING_PATH = `${LAMP_CENTER}m-45 0a45 45 0 1 0 90 0a45 45 0 1 0 -90 0`;
const YOKE_PATH = `${LAMP_CENTER}m-49 0h-6a55 55 0 0 0 110 0h-6m-49 55V${HEIGHT}`;

/** A bridge wing at night, with a `SignalLamp` in the yoke on its rail. */
export function LampScene(lampProps: Omit<ComponentProps<typeof SignalLamp>, 'size'>) {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const scale = Math.max(MIN_SCALE, (HEIGHT_FRACTION * freeHeight) / HEIGHT);
  const { slate, onSlateMuted } = useTheme().colors;
  const strokeProps = { fill: 'none', stroke: onSlateMuted, strokeLinecap: 'round' } as const;
  return (
    <View style={[styles.scene, { height: scale * HEIGHT }]}>
      <Svg
        aria-hidden
        width={scale * WIDTH}
        height={scale * HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={styles.backdrop}
      >
        <Path d={STAR_PATH} {...strokeProps} strokeWidth={1.2} opacity={0.5} />
        <Path d={SEA_PATH} fill={onSlateMuted} opacity={0.1} />
        <Path d={RIPPLE_PATH} {...strokeProps} opacity={0.2} />
        <Path d={SHIP_PATH} fill={onSlateMuted} opacity={0.35} />
        <Path d={RAIL_PATH} {...strokeProps} strokeWidth={2} opacity={0.3} />
        <Path d={CASING_PATH} fill={slate} />
        <Path d={YOKE_PATH} {...strokeProps} strokeWidth={6} strokeLinejoin="round" opacity={0.6} />
      </Svg>
      <SignalLamp {...lampProps} size={scale * LAMP_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', overflow: 'hidden', borderRadius: RADIUS.sm },
  backdrop: { position: 'absolute', top: 0, alignSelf: 'center' },
});
