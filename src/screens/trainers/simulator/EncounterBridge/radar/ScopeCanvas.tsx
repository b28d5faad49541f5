import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { recordPicture } from '../../../../../components/diagrams/skia';
import { isClosingWithin } from '../../../../../domain/encounters/geometry';
import { PLAN_VIEW_COLORS } from '../../../../../styles/bridgeColors';
import { layout } from '../../../../../styles/layout';
import { useTheme } from '../../../../../styles/theme';
import { selectPassingNm, useBridgeSelector, type BridgeState } from '../bridgeStore';
import type { BridgeMotion } from '../useBridgeMotion';
import type { ScopeScale } from './scopeScale';
import { drawScope, recordScope, type ScopeMarks, type ScopeOptions } from './scopeScene';

interface ScopePictureProps {
  options: ScopeOptions;
  marks: ScopeMarks;
  motion: BridgeMotion;
}

function ScopePicture({ options, marks, motion: { pose, lookDeg } }: ScopePictureProps) {
  const scope = recordScope(Skia, options);
  const picture = useDerivedValue(() =>
    recordPicture(Skia, canvas =>
      drawScope({ canvas, pose: pose.get(), lookDeg: lookDeg.get() }, scope, marks),
    ),
  );
  return <Picture picture={picture} />;
}

function selectEchoKinds(state: BridgeState, isRiskShown: boolean): ScopeMarks['echoKinds'] {
  const { own, targets } = state.frame;
  return targets.map(target => {
    if (target.record.isHiddenFromRadar) return 'hidden';
    return isRiskShown && isClosingWithin(own, target, selectPassingNm(state)) ? 'risk' : 'plain';
  });
}

interface ScopeCanvasProps {
  scale: ScopeScale;
  motion: BridgeMotion;
  /** With `none`, an echo's colour does not show the risk either. */
  vectorMode: ScopeMarks['vectorMode'];
}

/** The radar's picture, which the UI thread redraws as the ships move and the view turns. */
export function ScopeCanvas({ scale, motion, vectorMode }: ScopeCanvasProps) {
  const colors = PLAN_VIEW_COLORS[useTheme().name];
  const setup = useBridgeSelector(state => state.session.setup);
  const isMagnified = useBridgeSelector(state => state.isMagnified);
  const selectedIndex = useBridgeSelector(state => state.selectedIndex);
  const echoKinds = useBridgeSelector(
    state => selectEchoKinds(state, vectorMode !== 'none'),
    shallowEqual,
  );
  return (
    <Canvas style={layout.fill}>
      <ScopePicture
        options={{ scale, colors, setup, isMagnified }}
        marks={{ echoKinds, selectedIndex, vectorMode }}
        motion={motion}
      />
    </Canvas>
  );
}
