import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { Bounds } from '../../../../domain/map/mercator';
import { padNumber } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RADAR_COLORS } from '../../../../styles/radarColors';
import { useTheme } from '../../../../styles/theme';
import { joinReading } from '../useTargetFormats';
import { areOverlapping } from './layOutCallouts';
import { createRangeLabelBox, listBearingLabels, listRangeRings } from './layOutScaleLabels';
import type { ScopeView } from './scopeView';

const FONT_SIZE = 11;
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
      style={[styles.label, { ...origin, color, fontSize: FONT_SIZE * textScale }]}
    >
      {text}
    </AppText>
  );
});

interface LabelProps {
  view: ScopeView;
  /** A label that overlaps one of these is left out. */
  coveredBoxes: Bounds[];
}

function isBoxClear(box: Bounds, coveredBoxes: Bounds[]): boolean {
  return !coveredBoxes.some(other => areOverlapping(box, other));
}

export function RangeLabels({
  view,
  labelAngleDeg,
  coveredBoxes,
}: LabelProps & { labelAngleDeg: number }) {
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

export function BearingLabels({ view, coveredBoxes }: LabelProps) {
  const textScale = useTextScale();
  const labels = listBearingLabels(view, textScale);
  return labels
    .filter(({ box }) => isBoxClear(box, coveredBoxes))
    .map(({ bearingDeg, point }) => (
      <ScaleLabel
        key={bearingDeg}
        {...point}
        text={bearingDeg === 0 ? 'N' : padNumber(bearingDeg, 3)}
      />
    ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_BOX.width, lineHeight: LABEL_BOX.height },
});
