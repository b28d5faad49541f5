import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../../components/common/Icon';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { findNearestRadiusM } from '../../../../domain/anchor/alarmRadius';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import type { RadiusEditor } from '../useRadiusEditor';
import type { Projection } from './plotGeometry';

const KNOB_SIZE = 28;

interface RadiusHandleProps extends RadiusEditor {
  projection: Projection;
}

/** Drags the alarm circle. Screen readers use `RadiusControl`. */
export function RadiusHandle({
  projection: { center, pointsPerM },
  radiusM,
  draftRadiusM,
  setDraftRadiusM,
  commitRadius,
}: RadiusHandleProps) {
  const styles = useStyles();
  const findRadiusM = (translationX: number) =>
    findNearestRadiusM(radiusM + translationX / pointsPerM);
  const gesture = usePanGesture({
    disableReanimated: true,
    onUpdate: ({ translationX }) => setDraftRadiusM(findRadiusM(translationX)),
    onDeactivate: ({ translationX, canceled }) =>
      canceled ? setDraftRadiusM(null) : commitRadius(findRadiusM(translationX)),
  });
  const offset = Math.min((draftRadiusM ?? radiusM) * pointsPerM, center.x - KNOB_SIZE / 2);
  const origin = {
    left: center.x + offset - MIN_TOUCH_SIZE / 2,
    top: center.y - MIN_TOUCH_SIZE / 2,
  };
  return (
    <LeftToRight aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="radius-handle"
          style={[layout.centered, styles.target, origin]}
        >
          <View style={[layout.centered, styles.knob]}>
            <Icon name="arrow-left-right" size={16} color="onControl" />
          </View>
        </View>
      </GestureDetector>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { pointerEvents: 'box-none' },
  target: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
    borderColor: colors.muted,
    backgroundColor: colors.control,
  },
}));
