import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../../../components/common/AppText';
import { Icon } from '../../../../../components/common/Icon';
import { LeftToRight } from '../../../../../components/common/LeftToRight';
import { Touchable } from '../../../../../components/common/Touchable';
import { createRange } from '../../../../../domain/arrays';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { TONE_COLORS } from '../../../../../styles/colors';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import { DragTrack, type TrackScale } from '../../shared/DragTrack';
import { useBridgeSelector, useBridgeStore } from '../bridgeStore';

const DRAG_STEP_DEG = 5;
const BUTTON_STEP_DEG = 10;
/** The buttons continue beyond the end of the scale. */
const MAX_SCALE_DEG = 90;
const MAX_TURN_DEG = 180;
const TICKS_DEG = createRange((2 * MAX_SCALE_DEG) / BUTTON_STEP_DEG + 1).map(
  index => index * BUTTON_STEP_DEG - MAX_SCALE_DEG,
);
const SCALE_Y = 35;
const THUMB_SIZE = 28;
const SIDES = {
  port: { direction: -1, icon: 'menu-left', tone: 'danger', labelKey: 'morePort' },
  starboard: { direction: 1, icon: 'menu-right', tone: 'success', labelKey: 'moreStarboard' },
} as const;

function limitTurnDeg(turnDeg: number, maxDeg: number): number {
  return Math.max(-maxDeg, Math.min(turnDeg, maxDeg));
}

function SideButton({ side }: { side: keyof typeof SIDES }) {
  const { dispatch, getState } = useBridgeStore();
  const { t } = useTranslation('simulator');
  const { direction, icon, tone, labelKey } = SIDES[side];
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].background];

  function stepTurn() {
    const turnDeg = getState().session.trialTurnDeg + direction * BUTTON_STEP_DEG;
    dispatch({ type: 'setTrialTurn', turnDeg: limitTurnDeg(turnDeg, MAX_TURN_DEG) });
  }

  return (
    <Touchable
      isRepeatable
      aria-label={t(labelKey)}
      onPress={stepTurn}
      style={[layout.centered, styles.sideButton, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="micro" weight="semibold" color={tone} isCompact>
        {t(`helmSide.${side}`)}
      </AppText>
    </Touchable>
  );
}

function useTrialTurn() {
  const { colors } = useTheme();
  const turnDeg = useBridgeSelector(({ session }) => session.trialTurnDeg);
  const side = turnDeg < 0 ? 'port' : 'starboard';
  return { turnDeg, side, color: colors[turnDeg === 0 ? 'text' : SIDES[side].tone] } as const;
}

function buildTicksPath(ticksDeg: readonly number[], { getX }: TrackScale): string {
  const paths = ticksDeg.map(tickDeg => {
    const height = tickDeg % 30 === 0 ? 14 : 8;
    return `M${Math.round(getX(tickDeg))} ${SCALE_Y - height / 2}v${height}`;
  });
  return paths.join('');
}

function PassedTicks(scale: TrackScale) {
  const { turnDeg, color } = useTrialTurn();
  const ticksDeg = TICKS_DEG.filter(
    tickDeg => tickDeg >= Math.min(turnDeg, 0) && tickDeg <= Math.max(turnDeg, 0),
  );
  return <Path d={buildTicksPath(ticksDeg, scale)} stroke={color} strokeWidth={2} />;
}

function Thumb({ getX, children }: PropsWithChildren<TrackScale>) {
  const { turnDeg, color } = useTrialTurn();
  const left = getX(limitTurnDeg(turnDeg, MAX_SCALE_DEG)) - THUMB_SIZE / 2;
  return (
    <View style={[layout.centered, styles.thumb, { left, backgroundColor: color }]}>
      {children}
    </View>
  );
}

function HelmScale(scale: TrackScale) {
  const { colors } = useTheme();
  return (
    <>
      <Svg width={scale.width} height={MIN_TOUCH_SIZE} style={StyleSheet.absoluteFill}>
        <Path d={buildTicksPath(TICKS_DEG, scale)} stroke={colors.muted} strokeOpacity={0.6} />
        <PassedTicks {...scale} />
      </Svg>
      <Thumb {...scale}>
        <Icon name="ship-wheel" size={20} color="slate" />
      </Thumb>
    </>
  );
}

const renderScale = (scale: TrackScale) => <HelmScale {...scale} />;

function HelmTrack() {
  const { t } = useTranslation('simulator');
  const { dispatch } = useBridgeStore();
  const { turnDeg, side } = useTrialTurn();
  const setTurn = (nextDeg: number) => dispatch({ type: 'setTrialTurn', turnDeg: nextDeg });
  const turnText = turnDeg === 0 ? t('helm') : t(`trialTurn.${side}`, { angle: Math.abs(turnDeg) });
  return (
    <>
      <DragTrack
        label={t('alteration')}
        value={limitTurnDeg(turnDeg, MAX_SCALE_DEG)}
        valueText={turnText}
        min={-MAX_SCALE_DEG}
        max={MAX_SCALE_DEG}
        step={DRAG_STEP_DEG}
        onValueChange={setTurn}
        renderScale={renderScale}
      />
      <AppText
        aria-hidden
        variant="caption"
        weight="semibold"
        isCentered
        isCompact
        style={styles.turnText}
      >
        {turnText}
      </AppText>
    </>
  );
}

/** Sets the trial turn. `HelmOrderButtons` orders it. */
export function Helm() {
  const { colors } = useTheme();
  return (
    <LeftToRight style={[styles.helm, { backgroundColor: colors.card }]}>
      <SideButton side="port" />
      <HelmTrack />
      <SideButton side="starboard" />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  helm: {
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.md + SPACING.xs,
  },
  sideButton: { minWidth: 54, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.md },
  turnText: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: SPACING.xs,
    lineHeight: 20,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    top: SCALE_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
  },
});
