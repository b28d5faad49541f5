import { Circle, Path } from 'react-native-svg';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { type AnchorCircle, classifyFix } from '../../../../domain/anchor/anchorWatch';
import { computeBearingDeg, computeDistanceM } from '../../../../domain/geodesy/greatCircle';
import type { Position } from '../../../../domain/geodesy/position';
import { createVector } from '../../../../domain/radar/planeVector';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useLengthUnit } from '../../../../hooks/useLengthUnit';
import { useLocation } from '../../../../hooks/useLocation';
import { useTranslation } from '../../../../i18n/useTranslation';
import { selectArmedWatch } from '../../../../store/anchor/anchorSelectors';
import { TONE_COLORS, type Tone } from '../../../../styles/colors';
import { useTheme } from '../../../../styles/theme';
import { LiveTile } from './LiveTile';
import { DIAL_RADIUS, TileDial } from './TileDial';

const ANCHOR_PATH = 'M0,-5a2,2 0 1 1 0.1,0V8M-4,-1H4M-7,3Q-6,8 0,8Q6,8 7,3';
const VESSEL_RADIUS = 3.5;
const STATUS_TONES = {
  inside: 'success',
  outside: 'danger',
  jumped: 'danger',
  weak: 'warning',
  missing: 'warning',
} as const;

/** Rounds to whole points, so that most fixes do not redraw the dial. */
function locateVessel(circle: AnchorCircle, position: Position): Point {
  const fraction = Math.min(1, computeDistanceM(circle, position) / circle.radiusM);
  const { east, north } = createVector(
    computeBearingDeg(circle, position),
    fraction * (DIAL_RADIUS - VESSEL_RADIUS),
  );
  return { x: Math.round(east), y: Math.round(-north) };
}

function AnchorDial({ tone, x, y }: Partial<Point> & { tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <TileDial fill={colors[background]} stroke={colors[foreground]}>
      <Path d={ANCHOR_PATH} stroke={colors.text} strokeWidth={1.75} />
      {x !== undefined && <Circle cx={x} cy={y} r={VESSEL_RADIUS} fill={colors.accent} />}
    </TileDial>
  );
}

export function AnchorTile() {
  const { t } = useTranslation(['tools', 'anchor']);
  const navigation = useAppNavigation();
  const { formatLength, formatLengthParts } = useLengthUnit();
  const watch = useActiveSelector(selectArmedWatch);
  const isJumped = useActiveSelector(state => state.liveAnchor.swing.isJumped);
  const { fix } = useLocation(watch !== null);
  const fixClass = watch && fix ? classifyFix(watch, fix) : 'missing';
  const status = fixClass === 'outside' && isJumped ? 'jumped' : fixClass;
  const tone = watch ? STATUS_TONES[status] : 'primary';
  const trustedFix = status === 'inside' || status === 'outside' ? fix : null;

  function describeSwing(circle: AnchorCircle): string {
    const radius = formatLength(circle.radiusM);
    if (!trustedFix) return t('anchorRadius', { radius });
    const { value, unit } = formatLengthParts(computeDistanceM(circle, trustedFix), circle.radiusM);
    return t('anchorDistance', { value, unit, radius });
  }

  return (
    <LiveTile
      title={t('tool.AnchorWatch')}
      reading={
        watch && {
          value: t(`anchor:status.${status}`),
          detail: describeSwing(watch),
          color: TONE_COLORS[tone].foreground,
        }
      }
      purpose={t('purpose.AnchorWatch')}
      picture={
        <AnchorDial tone={tone} {...(watch && trustedFix && locateVessel(watch, trustedFix))} />
      }
      onPress={() => navigation.navigate('AnchorWatch')}
    />
  );
}
