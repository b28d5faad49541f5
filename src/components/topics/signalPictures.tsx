import { Circle, G, Path, Rect } from 'react-native-svg';
import type { FlagDesign } from '../../domain/flags/flag';
import { PAINT_COLORS } from '../../styles/markColors';
import { useTheme } from '../../styles/theme';
import { BuoySymbol } from '../buoys/BuoySymbol';
import { Diagram } from '../diagrams/Diagram';
import { SignalScene } from '../diagrams/SignalScene';
import { FlagSymbol } from '../flags/FlagSymbol';
import { HoistGroup } from '../shapes/HoistGroup';
import { PatternPicture } from '../sounds/PatternPicture';
import { PICTURE_SIZE } from './pictureSize';

const SCENE_PROPS = { isThumbnail: true, height: PICTURE_SIZE.height, description: '' };
const BUOY_PROPS = { y: 65, scale: 0.62 };

/** A, O and P. */
const FLAG_DESIGNS: FlagDesign[] = [
  { outline: 'swallowtail', pattern: 'vertical', colors: ['white', 'blue'] },
  { outline: 'rectangle', pattern: 'diagonal', colors: ['yellow', 'red'] },
  { outline: 'rectangle', pattern: 'nested', colors: ['blue', 'white'] },
];

/** Ball, diamond, ball on a yardarm. */
export function ShapesPicture() {
  return (
    <SignalScene {...SCENE_PROPS}>
      <Path d="M96 56V4M76 4H108M96 12L130 54" stroke={PAINT_COLORS.steel} fill="none" />
      <Path d="M34 57V42H39V37H56V42H60V57Z" fill={PAINT_COLORS.steel} />
      <Path d="M24 56H116L120 53H138L128 66H28ZM42 40H56V43H42Z" fill={PAINT_COLORS.hull} />
      <HoistGroup forms={['ball', 'diamond', 'ball']} top={{ x: 80, y: 5 }} diameter={8} />
    </SignalScene>
  );
}

export function SoundsPicture() {
  return <PatternPicture pattern="prolonged short short" height={82} isThumbnail />;
}

/** Region A's port-hand and starboard-hand marks, with an east cardinal mark between them. */
export function BuoysPicture() {
  const pattern = 'horizontal';
  return (
    <SignalScene {...SCENE_PROPS}>
      <BuoySymbol
        {...BUOY_PROPS}
        x={43}
        buoy={{ pattern, colors: ['red'], shapes: ['can'], topmark: 'can' }}
      />
      <BuoySymbol
        {...BUOY_PROPS}
        x={80}
        buoy={{
          pattern,
          colors: ['black', 'yellow', 'black'],
          shapes: ['pillar'],
          topmark: 'conesBaseToBase',
        }}
      />
      <BuoySymbol
        {...BUOY_PROPS}
        x={117}
        buoy={{ pattern, colors: ['green'], shapes: ['cone'], topmark: 'cone' }}
      />
    </SignalScene>
  );
}

export function FlagsPicture() {
  return (
    <Diagram {...PICTURE_SIZE}>
      <Rect {...PICTURE_SIZE} fill={useTheme().colors.tint} />
      <G transform="translate(27.6 25) scale(0.54)">
        {FLAG_DESIGNS.map((design, index) => (
          <FlagSymbol key={design.pattern} design={design} x={index * 67} y={0} />
        ))}
      </G>
    </Diagram>
  );
}

/** A red parachute flare above a boat. */
export function DistressPicture() {
  return (
    <SignalScene {...SCENE_PROPS} isNight>
      <Path d="M22 54H30V46H44L48 54H66L58 66H26Z" fill={PAINT_COLORS.steel} />
      <Path d="M86 18C88 2 116 2 118 18Q110 14 102 18Q94 14 86 18Z" fill={PAINT_COLORS.white} />
      <Path d="M86 18L102 38L118 18M102 18V38" stroke={PAINT_COLORS.steel} fill="none" />
      <G transform="translate(102 40)" fill={PAINT_COLORS.red}>
        <Circle r={18} opacity={0.16} />
        <Circle r={11} opacity={0.32} />
        <Circle r={5.5} />
        <Circle r={2} fill={PAINT_COLORS.white} />
      </G>
    </SignalScene>
  );
}

/** A green star above a signaller on the shore. */
export function LifeSavingPicture() {
  return (
    <SignalScene {...SCENE_PROPS} isNight>
      <Path d="M0 46Q40 44 70 52T130 66H0Z" fill={PAINT_COLORS.hull} />
      <Path
        d="M54 36v7l-3 8M54 43l3 8M47 29l7 7l7 -7"
        fill="none"
        stroke={PAINT_COLORS.orange}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={54} cy={30} r={2.8} fill={PAINT_COLORS.white} />
      <Path d="M72 52Q80 32 96 26" stroke={PAINT_COLORS.steel} fill="none" />
      <G transform="translate(104 23)" fill={PAINT_COLORS.green}>
        <Circle r={17} opacity={0.25} />
        <Path d="M0 -11L3 -3L11 0L3 3L0 11L-3 3L-11 0L-3 -3Z" />
        <Circle r={2} fill={PAINT_COLORS.white} />
      </G>
    </SignalScene>
  );
}
