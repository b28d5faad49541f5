import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../../components/common/Icon';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { findNearestRadiusM } from '../../../../domain/anchor/alarmRadius';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { useDraftRadiusM, useRadiusEditor } from '../RadiusEditor';
import type { Projection } from './plotGeometry';

const KNOB_SIZE = 28;

function HandleTarget({ size, pointsPerM }: Projection) {
  const styles = useStyles();
  const { radiusM } = useRadiusEditor();
  const shownRadiusM = useDraftRadiusM() ?? radiusM;
  const offset = Math.min(shownRadiusM * pointsPerM, (size - KNOB_SIZE) / 2);
  const top = (size - MIN_TOUCH_SIZE) / 2;
  return (
    <View
      collapsable={false}
      testID="radius-handle"
      style={[layout.centered, styles.target, { left: top + offset, top }]}
    >
      <View style={[layout.centered, styles.knob]}>
        <Icon name="arrow-left-right" size={16} color="onControl" />
      </View>
    </View>
  );
}

/** Drags the alarm circle. Screen readers use `RadiusControl`. */
export const RadiusHandle = memo(function RadiusHandle(projection: Projection) {
  const styles = useStyles();
  const { radiusM, setDraftRadiusM, commitRadius } = useRadiusEditor();
  const findRadiusM = (translationX: number) =>
    findNearestRadiusM(radiusM + translationX / projection.pointsPerM);
  const gesture = usePanGesture({
    disableReanimated: true,
    onUpdate: ({ translationX }) => setDraftRadiusM(findRadiusM(translationX)),
    onDeactivate: ({ translationX, canceled }) =>
      canceled ? setDraftRadiusM(null) : commitRadius(findRadiusM(translationX)),
  });
  return (
    <LeftToRight aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <GestureDetector gesture={gesture}>
        <HandleTarget {...projection} />
      </GestureDetector>
    </LeftToRight>
  );
});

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
