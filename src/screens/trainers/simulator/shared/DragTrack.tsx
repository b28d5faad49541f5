import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { AdjustableView } from '../../../../components/common/AdjustableView';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useGestureGuard } from '../../../../components/common/tapGuard';
import { useMeasuredWidth } from '../../../../components/common/useMeasuredWidth';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../../../styles/metrics';

/** The space at each end of the scale, for half of a thumb. */
export const TRACK_INSET = 14;

export interface TrackScale {
  width: number;
  getX(value: number): number;
}

/** Neither function may depend on the value, or each step renders the scale and reconfigures the gesture. */
interface DragSurfaceProps {
  min: number;
  max: number;
  step: number;
  onValueChange(value: number): void;
  renderScale(scale: TrackScale): ReactNode;
}

function DragSurface({
  min,
  max,
  step,
  onValueChange,
  renderScale,
  width,
}: DragSurfaceProps & { width: number }) {
  const { touchProps, acceptTouch } = useGestureGuard();
  const pointsPerUnit = (width - 2 * TRACK_INSET) / (max - min);
  const panConfig = useMemo((): PanGestureConfig => {
    function moveThumb({ x }: { x: number }) {
      const stepCount = Math.round((x - TRACK_INSET) / pointsPerUnit / step);
      if (acceptTouch()) onValueChange(Math.max(min, Math.min(min + stepCount * step, max)));
    }
    return { disableReanimated: true, minDistance: 1, onBegin: moveThumb, onUpdate: moveThumb };
  }, [min, max, step, pointsPerUnit, acceptTouch, onValueChange]);
  const panGesture = usePanGesture(panConfig);

  return (
    <LeftToRight {...touchProps}>
      <GestureDetector gesture={panGesture}>
        <View testID="drag-track" collapsable={false} style={styles.track}>
          {renderScale({ width, getX: value => TRACK_INSET + (value - min) * pointsPerUnit })}
        </View>
      </GestureDetector>
    </LeftToRight>
  );
}

interface DragTrackProps extends DragSurfaceProps {
  label: string;
  value: number;
  valueText: string;
}

/** A left-to-right slider whose scale and thumb are drawn by the caller. It fills its row. */
export function DragTrack({ renderScale, ...adjustableProps }: DragTrackProps) {
  const { min, max, step, onValueChange } = adjustableProps;
  const { width, onLayout } = useMeasuredWidth();
  return (
    <View onLayout={onLayout} style={[layout.fill, styles.track]}>
      <AdjustableView {...adjustableProps}>
        {width > 0 && (
          <DragSurface
            width={width}
            min={min}
            max={max}
            step={step}
            onValueChange={onValueChange}
            renderScale={renderScale}
          />
        )}
      </AdjustableView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { minHeight: MIN_TOUCH_SIZE },
});
