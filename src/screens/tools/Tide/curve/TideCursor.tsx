import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import { AdjustableView } from '../../../../components/common/AdjustableView';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useGestureGuard } from '../../../../components/common/tapGuard';
import type { TidePoint } from '../../../../domain/tides/tideCurve';
import { HOUR_MS } from '../../../../domain/time';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { PLOT_HEIGHT, type TideChartScale } from './tideChartScale';

const MARKER_SIZE = 16;
const LINE_WIDTH = 1.5;
/** A sideways drag moves the cursor, and a vertical one is left to the scroll view. */
const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 8;

interface TideCursorProps {
  point: TidePoint;
  scale: TideChartScale;
  /** Describes the curve for screen readers. */
  label: string;
  valueText: string;
  /** `timeMs` can lie outside the scale. */
  onMove(timeMs: number): void;
  /** The curve. */
  children: ReactNode;
}

function useCursorGesture(scale: TideChartScale, onMove: TideCursorProps['onMove']) {
  const { touchProps, acceptTouch } = useGestureGuard();
  // Stable configurations keep each move from reconfiguring the native handlers.
  const configs = useMemo((): { pan: PanGestureConfig; tap: TapGestureConfig } => {
    const moveToTouch = ({ x }: { x: number }) => onMove(scale.getTimeMs(x));
    return {
      pan: {
        disableReanimated: true,
        activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
        onUpdate: moveToTouch,
      },
      tap: {
        disableReanimated: true,
        maxDistance: SCROLL_THRESHOLD,
        onActivate: event => acceptTouch() && moveToTouch(event),
      },
    };
  }, [scale, onMove, acceptTouch]);
  const gesture = useCompetingGestures(usePanGesture(configs.pan), useTapGesture(configs.tap));
  return { gesture, touchProps };
}

export function TideCursor({ point, scale, label, valueText, onMove, children }: TideCursorProps) {
  const styles = useStyles();
  const { gesture, touchProps } = useCursorGesture(scale, onMove);
  const left = scale.getX(point.timeMs);

  return (
    <AdjustableView
      label={label}
      value={point.timeMs}
      valueText={valueText}
      min={scale.getTimeMs(0)}
      max={scale.getTimeMs(scale.width)}
      step={HOUR_MS}
      onValueChange={onMove}
    >
      <GestureDetector gesture={gesture}>
        <LeftToRight collapsable={false} {...touchProps}>
          {children}
          <View style={[styles.line, { left }]} />
          <View style={[styles.marker, { left, top: scale.getY(point.heightM) }]} />
        </LeftToRight>
      </GestureDetector>
    </AdjustableView>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    top: 0,
    width: LINE_WIDTH,
    height: PLOT_HEIGHT,
    marginLeft: -LINE_WIDTH / 2,
    backgroundColor: colors.accent,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
