import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import type { Bounds } from '../../../../domain/map/mercator';
import { layout } from '../../../../styles/layout';
import { RADIUS } from '../../../../styles/metrics';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { CALLOUT_FONT_SIZE, CALLOUT_LINE_HEIGHT, type Callout } from './layOutCallouts';

interface CalloutLabelProps
  extends Bounds, Pick<Callout, 'title' | 'detail' | 'color' | 'isFramed'> {
  textScale: number;
}

/** Text on a translucent background, through which a target shows. */
export const CalloutLabel = memo(function CalloutLabel(props: CalloutLabelProps) {
  const { left, top, right, bottom, title, detail, color, isFramed, textScale } = props;
  const colors = RADAR_COLORS[useTheme().name];
  const metrics = {
    fontSize: CALLOUT_FONT_SIZE * textScale,
    lineHeight: CALLOUT_LINE_HEIGHT * textScale,
  };
  const textProps = { allowFontScaling: false, numberOfLines: 1, weight: 'semibold' } as const;
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        styles.callout,
        { left, top, width: right - left, height: bottom - top, backgroundColor: colors.callout },
        isFramed && { borderWidth: 1, borderColor: color },
      ]}
    >
      <AppText {...textProps} style={[metrics, { color: isFramed ? colors.ownShip : color }]}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText {...textProps} style={[metrics, { color }]}>
          {detail}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  callout: { position: 'absolute', borderRadius: RADIUS.sm },
});
