import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { Bounds } from '../../../../domain/map/mercator';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { joinReading } from '../useTargetFormats';
import { isBoxClear } from './layOutCallouts';
import { createRangeLabelBox, listRangeRings, SCALE_FONT_SIZE } from './layOutScaleLabels';
import type { ScopeView } from './scopeView';

const LABEL_BOX = { width: 100, height: 36 };

const ScaleLabel = memo(function ScaleLabel({ x, y, text }: Point & { text: string }) {
  const textScale = useTextScale();
  const { scale: color } = RADAR_COLORS[useTheme().name];
  const origin = { left: x - LABEL_BOX.width / 2, top: y - LABEL_BOX.height / 2 };
  return (
    <AppText
      allowFontScaling={false}
      weight="semibold"
      isCentered
      style={[styles.label, { ...origin, color, fontSize: SCALE_FONT_SIZE * textScale }]}
    >
      {text}
    </AppText>
  );
});

interface RangeLabelsProps {
  view: ScopeView;
  /** The direction on the canvas in which the rings are labelled. */
  labelAngleDeg: number;
  /** A label that overlaps one of these is left out. */
  coveredBoxes: Bounds[];
}

export function RangeLabels({ view, labelAngleDeg, coveredBoxes }: RangeLabelsProps) {
  const { t } = useTranslation('radar');
  const textScale = useTextScale();
  return listRangeRings(view, labelAngleDeg).map(
    ({ rangeNm, labelPoint }, index) =>
      labelPoint &&
      isBoxClear(createRangeLabelBox(labelPoint, textScale), coveredBoxes) && (
        <ScaleLabel
          key={index}
          {...labelPoint}
          text={joinReading({ value: String(rangeNm), unit: t('mileSymbol') })}
        />
      ),
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_BOX.width, lineHeight: LABEL_BOX.height },
});
