import { useCallback } from 'react';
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
import { DragTrack } from '../../shared/DragTrack';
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

function SideButton({ side, onStep }: { side: keyof typeof SIDES; onStep(stepDeg: number): void }) {
  const { t } = useTranslation('simulator');
  const { direction, icon, tone, labelKey } = SIDES[side];
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].background];
  return (
    <Touchable
      isRepeatable
      aria-label={t(labelKey)}
      onPress={() => onStep(direction * BUTTON_STEP_DEG)}
      style={[layout.centered, styles.sideButton, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="micro" weight="semibold" color={tone} isCompact>
        {t(`helmSide.${side}`)}
      </AppText>
    </Touchable>
  );
}

/** Sets the trial turn. `HelmOrderButtons` orders it. */
export function Helm() {
  const { t } = useTranslation('simulator');
  const { colors } = useTheme();
  const { dispatch } = useBridgeStore();
  const turnDeg = useBridgeSelector(({ session }) => session.trialTurnDeg);
  const setTurn = useCallback(
    (nextDeg: number) => dispatch({ type: 'setTrialTurn', turnDeg: nextDeg }),
    [dispatch],
  );
  const stepTurn = (stepDeg: number) => setTurn(limitTurnDeg(turnDeg + stepDeg, MAX_TURN_DEG));
  const side = turnDeg < 0 ? 'port' : 'starboard';
  const turnText = turnDeg === 0 ? t('helm') : t(`trialTurn.${side}`, { angle: Math.abs(turnDeg) });
  const turnColor = colors[turnDeg === 0 ? 'text' : SIDES[side].tone];
  const thumbDeg = limitTurnDeg(turnDeg, MAX_SCALE_DEG);
  const passedTicksDeg = TICKS_DEG.filter(
    tickDeg => tickDeg >= Math.min(turnDeg, 0) && tickDeg <= Math.max(turnDeg, 0),
  );

  function renderScale(getX: (angleDeg: number) => number, width: number) {
    const buildTickPath = (tickDeg: number) => {
      const height = tickDeg % 30 === 0 ? 14 : 8;
      return `M${getX(tickDeg)} ${SCALE_Y - height / 2}v${height}`;
    };
    return (
      <>
        <Svg width={width} height={MIN_TOUCH_SIZE} style={StyleSheet.absoluteFill}>
          <Path
            d={TICKS_DEG.map(buildTickPath).join('')}
            stroke={colors.muted}
            strokeOpacity={0.6}
          />
          <Path d={passedTicksDeg.map(buildTickPath).join('')} stroke={turnColor} strokeWidth={2} />
        </Svg>
        <AppText variant="caption" weight="semibold" isCentered isCompact style={styles.turnText}>
          {turnText}
        </AppText>
        <View
          style={[
            layout.centered,
            styles.thumb,
            { left: getX(thumbDeg) - THUMB_SIZE / 2, backgroundColor: turnColor },
          ]}
        >
          <Icon name="ship-wheel" size={20} color="slate" />
        </View>
      </>
    );
  }

  return (
    <LeftToRight style={[styles.helm, { backgroundColor: colors.card }]}>
      <SideButton side="port" onStep={stepTurn} />
      <DragTrack
        label={t('alteration')}
        value={thumbDeg}
        valueText={turnText}
        min={-MAX_SCALE_DEG}
        max={MAX_SCALE_DEG}
        step={DRAG_STEP_DEG}
        onValueChange={setTurn}
        renderScale={renderScale}
      />
      <SideButton side="starboard" onStep={stepTurn} />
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
  turnText: { lineHeight: 20 },
  thumb: {
    position: 'absolute',
    top: SCALE_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
  },
});
