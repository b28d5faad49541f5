import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '../../styles/typography';
import { SCENE_COLORS } from '../../styles/vesselColors';
import { AppText } from '../common/AppText';
import { useTextScale } from '../common/useTextScale';
import { buildLinePath } from '../diagrams/buildLinePath';
import type { PathShape } from '../diagrams/vectorShape';
import { VectorShapes } from '../diagrams/VectorShapes';
import type { SceneLayout } from './layOutScene';
import { CALLOUT_LINE_HEIGHT, type LightCallout } from './lightCallouts';

/** Wider than any name, because the width of a callout's box is only an estimate. */
const LABEL_WIDTH = 320;
const MIN_FONT_SIZE = 11;
/** Larger text would leave lights without room for a label. */
const MAX_FONT_SIZE_IN_LAMP_RADII = 3.25;

export function useCalloutFontSize({ lampRadius }: SceneLayout): number {
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  return Math.max(
    MIN_FONT_SIZE,
    Math.min(TEXT_VARIANTS.label.fontSize * textScale, MAX_FONT_SIZE_IN_LAMP_RADII * lampRadius),
  );
}

/** Returns the lines from the lamps to their labels. */
export function buildLeaderShape(callouts: readonly LightCallout[], stroke: string): PathShape {
  return {
    d: callouts.map(({ leader }) => buildLinePath([leader.start, leader.end])).join(''),
    stroke,
    strokeWidth: 0.7,
  };
}

export function CalloutLeaders({ callouts }: { callouts: readonly LightCallout[] }) {
  return <VectorShapes shapes={[buildLeaderShape(callouts, useTheme().colors.muted)]} />;
}

interface CalloutTextProps {
  name: string;
  detail: string | undefined;
  fontSize: number;
  isOnWater: boolean;
}

const CalloutText = memo(function CalloutText({
  name,
  detail,
  fontSize,
  isOnWater,
}: CalloutTextProps) {
  const style = [
    { fontSize, lineHeight: fontSize * CALLOUT_LINE_HEIGHT },
    isOnWater && styles.onWater,
  ];
  return (
    <>
      <AppText allowFontScaling={false} weight="semibold" style={style}>
        {name}
      </AppText>
      {detail !== undefined && (
        <AppText allowFontScaling={false} color="muted" style={style}>
          {detail}
        </AppText>
      )}
    </>
  );
});

interface CalloutLabelsProps {
  callouts: readonly LightCallout[];
  fontSize: number;
  waterlineY: number;
}

/** Native text over a scene. The parent must be `LeftToRight`. */
export function CalloutLabels({ callouts, fontSize, waterlineY }: CalloutLabelsProps) {
  return callouts.map(({ request: { id, name, detail }, box, isLeftOfLamp }) => (
    <View
      key={id}
      style={[
        isLeftOfLamp ? styles.leftLabel : styles.rightLabel,
        { top: box.top, left: isLeftOfLamp ? box.right - LABEL_WIDTH : box.left },
      ]}
    >
      <CalloutText
        name={name}
        detail={detail}
        fontSize={fontSize}
        isOnWater={box.top >= waterlineY}
      />
    </View>
  ));
}

const LABEL_STYLE = { position: 'absolute', width: LABEL_WIDTH, pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  leftLabel: { ...LABEL_STYLE, alignItems: 'flex-end' },
  rightLabel: { ...LABEL_STYLE, alignItems: 'flex-start' },
  // Hides the reflections of the lights.
  onWater: { backgroundColor: SCENE_COLORS.night.nearSea },
});
