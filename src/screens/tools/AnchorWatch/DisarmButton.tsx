import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { disarmWatch } from '../../../store/anchor/anchorSlice';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const HOLD_DURATION_MS = 1500;
const PROGRESS: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scaleX: 0 }] }, to: { transform: [{ scaleX: 1 }] } },
  animationDuration: HOLD_DURATION_MS,
  animationTimingFunction: 'linear',
};

/** A long press disarms. A tap, as from a screen reader, asks first. */
export function DisarmButton() {
  const styles = useStyles();
  const { t } = useTranslation('anchor');
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isHeld, setIsHeld] = useState(false);

  function handleDisarm() {
    haptics.playFeedback('success');
    dispatch(disarmWatch());
  }

  return (
    <>
      <Touchable
        aria-label={t('disarm')}
        delayLongPress={HOLD_DURATION_MS}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        onLongPress={handleDisarm}
        onPress={() => setIsConfirming(true)}
        style={[layout.tightRow, styles.button]}
      >
        {isHeld && <Animated.View style={[StyleSheet.absoluteFill, styles.progress, PROGRESS]} />}
        <Icon name="lock-outline" size={20} />
        <AppText variant="subheading" isCentered isCompact style={layout.shrink}>
          {t('disarm')}
        </AppText>
      </Touchable>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="shield-off-outline"
        title={t('disarm.title')}
        message={t('disarm.message')}
        confirmLabel={t('disarm.confirm')}
        cancelLabel={t('disarm.cancel')}
        onConfirm={handleDisarm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.raised,
  },
  progress: { opacity: 0.4, backgroundColor: colors.danger },
}));
