import {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import { createSeededRandom } from '../../domain/random';
import type { RuleScene } from '../../domain/rules/ruleScene';
import { RULE_SCENE_COLORS as COLORS } from '../../styles/ruleSceneColors';
import { useSvgId } from '../diagrams/useSvgId';

const RIPPLE_COUNT = 70;
const random = createSeededRandom(15);
/** As fractions of the bounds. */
const RIPPLES = createRange(RIPPLE_COUNT).map(() => ({ x: random(), y: random() }));
const BANKS =
  'M-900 -900H62V-60Q44 40 60 130T58 330T62 520V1200H-900ZM1200 -900H298V-40Q316 60 300 150T302 340T298 520V1200H1200Z';
/** Westbound above the separation zone and eastbound below it, which keeps the zone to port. */
const FLOW_ARROWS = 'M330 110h-34v-7l-16 12l16 12v-7h34zM16 220h34v-7l16 12l-16 12v-7h-34z';
const FOG_BANKS = [
  { cx: 70, cy: 60, rx: 240, ry: 80 },
  { cx: 290, cy: 130, rx: 240, ry: 70 },
];

export interface SceneBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

function buildRipplePath({ x, y, width, height }: SceneBounds): string {
  return RIPPLES.map(
    ripple =>
      `M${Math.round(x + ripple.x * width)} ${Math.round(y + ripple.y * height)}q4 -2 8 0t8 0`,
  ).join('');
}

/** Fills `bounds`, which are in the scene's units. */
export function SceneWater({ water, bounds }: Pick<RuleScene, 'water'> & { bounds: SceneBounds }) {
  const id = useSvgId();
  const isFog = water === 'fog';
  return (
    <>
      <Defs>
        <LinearGradient id={id} x2={0} y2={1}>
          <Stop offset={0} stopColor={isFog ? COLORS.deepFog : COLORS.deepWater} />
          <Stop offset={0.65} stopColor={isFog ? COLORS.fog : COLORS.water} />
          <Stop offset={1} stopColor={isFog ? COLORS.deepFog : COLORS.deepWater} />
        </LinearGradient>
        {isFog && (
          <RadialGradient id={`${id}fog`}>
            <Stop offset={0} stopColor={COLORS.foam} stopOpacity={0.4} />
            <Stop offset={1} stopColor={COLORS.foam} stopOpacity={0} />
          </RadialGradient>
        )}
      </Defs>
      <Rect {...bounds} fill={`url(#${id})`} />
      <Path d={buildRipplePath(bounds)} fill="none" stroke={COLORS.foam} strokeOpacity={0.1} />
      {isFog && FOG_BANKS.map(bank => <Ellipse key={bank.cy} {...bank} fill={`url(#${id}fog)`} />)}
      {water === 'channel' && (
        <>
          <Path d={BANKS} stroke={COLORS.shallows} strokeOpacity={0.25} strokeWidth={28} />
          <Path d={BANKS} fill={COLORS.land} />
        </>
      )}
      {water === 'scheme' && (
        <G fill="none" stroke={COLORS.scheme} strokeWidth={1.5}>
          <Path d="M-900 170H1200" strokeWidth={28} strokeOpacity={0.35} />
          <Path d="M-900 72H1200M-900 268H1200" strokeDasharray={[10, 7]} />
          <Path d={FLOW_ARROWS} />
        </G>
      )}
    </>
  );
}
