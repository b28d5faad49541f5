import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { ColorName } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { TargetSilhouette, type SilhouetteName } from '../TargetSilhouette';
import type { TargetColorName } from '../targetStyles';
import { joinDetails, joinReading } from '../useTargetFormats';

/** The values are primitives, so that a shallow comparison finds any change. */
export interface TargetRowProps {
  targetId: string;
  name: string;
  details: string;
  /** Empty if nothing is wrong with the report. */
  warnings: string;
  cpaValue?: string;
  cpaUnit?: string;
  tcpaText?: string;
  silhouetteName: SilhouetteName;
  colorName: TargetColorName;
  isDangerous: boolean;
  isStale: boolean;
  onSelect(targetId: string): void;
}

/** A row can take another target during a touch, which selects the one on which it began. */
function useTargetPress(targetId: string, onSelect: TargetRowProps['onSelect']) {
  const touchedIdRef = useRef(targetId);
  return {
    onPressIn() {
      touchedIdRef.current = targetId;
    },
    onPress(event?: GestureResponderEvent) {
      // A screen reader's press has no position, and no `onPressIn` precedes it.
      onSelect(event?.nativeEvent.pageY ? touchedIdRef.current : targetId);
    },
  };
}

interface ApproachProps {
  value: string;
  unit: string;
  caption: string | undefined;
  color: ColorName;
  isStacked: boolean;
}

function Approach({ value, unit, caption, color, isStacked }: ApproachProps) {
  return (
    <View style={isStacked ? approachStyles.row : approachStyles.column}>
      <View style={approachStyles.reading}>
        <AppText variant="heading" color={color}>
          {value}
        </AppText>
        <AppText variant="micro" color="muted">
          {unit}
        </AppText>
      </View>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </View>
  );
}

export function TargetRow(props: TargetRowProps) {
  const { targetId, name, details, warnings, isDangerous, isStale, onSelect } = props;
  const { cpaValue, cpaUnit = '', tcpaText } = props;
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const { onPressIn, onPress } = useTargetPress(targetId, onSelect);
  const isStacked = useIsTextLarge();
  const textColor = isStale ? 'muted' : 'text';
  const cpaText =
    cpaValue && t('cpaValue', { cpa: joinReading({ value: cpaValue, unit: cpaUnit }) });
  const cpaCaption = tcpaText && t('inTime', { time: tcpaText });
  const approach = cpaValue !== undefined && (
    <Approach
      value={cpaValue}
      unit={cpaUnit}
      caption={cpaCaption}
      color={isDangerous && !isStale ? 'accent' : textColor}
      isStacked={isStacked}
    />
  );
  return (
    <Touchable
      aria-label={joinDetails(name, details, cpaText, cpaCaption, warnings)}
      onPressIn={onPressIn}
      onPress={onPress}
      style={[
        !isStacked && layout.row,
        styles.row,
        isDangerous && styles.dangerBorder,
        isDangerous && !isStale && styles.dangerFill,
      ]}
    >
      <TargetSilhouette name={props.silhouetteName} colorName={props.colorName} isStale={isStale} />
      <View style={!isStacked && layout.fill}>
        <AppText variant="label" color={textColor}>
          {name}
        </AppText>
        {isStacked && approach}
        <AppText variant="caption" color="muted">
          {details}
        </AppText>
        {warnings !== '' && (
          <AppText variant="caption" color="warning">
            {warnings}
          </AppText>
        )}
      </View>
      {!isStacked && approach}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  dangerBorder: { borderColor: colors.accent },
  dangerFill: { backgroundColor: colors.dangerTint },
}));

const approachStyles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
