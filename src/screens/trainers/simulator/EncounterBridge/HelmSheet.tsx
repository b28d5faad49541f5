import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { FigureRow } from '../../../../components/common/FigureRow';
import { IconButton } from '../../../../components/common/IconButton';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Notice } from '../../../../components/common/Notice';
import { Pill } from '../../../../components/common/Pill';
import { Slider } from '../../../../components/common/Slider';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { getTrueBearingDeg } from '../../../../domain/encounters/geometry';
import { predictTrialRangeNm } from '../../../../domain/encounters/predictTrialRangeNm';
import { applyCommand, completeOrders } from '../../../../domain/encounters/ship';
import { isHeadToWind } from '../../../../domain/encounters/shipMotion';
import { formatBearing, UNKNOWN_VALUE } from '../../../../domain/text/formatNumbers';
import { layout } from '../../../../styles/layout';
import { formatRangeNm } from '../shared/formatReadings';
import { useCommandLabels } from '../shared/useCommandLabels';
import { HelmDial } from './instruments/HelmDial';
import type { OrderSheetProps } from './orderSheetProps';

const SLIDER_STEP_DEG = 5;
const BUTTON_STEP_DEG = 10;
const MAX_TURN_DEG = 180;
const ROUND_TURN_DEG = 360;

function limitTurn(turnDeg: number): number {
  return Math.max(-MAX_TURN_DEG, Math.min(turnDeg, MAX_TURN_DEG));
}

export function HelmSheet({
  frame,
  windFromDeg,
  onOrder,
  ...sheetProps
}: OrderSheetProps & { windFromDeg: number | undefined }) {
  const { t } = useTranslation('simulator');
  const { own } = frame;
  const { formatTurn } = useCommandLabels(own);
  const [turnDeg, setTurnDeg] = useState(0);
  const turnedOwn = applyCommand(own, { turnDeg });
  const echoes = frame.targets.filter(target => !target.record.isHiddenFromRadar);
  const hasTrial = sheetProps.isVisible && echoes.length > 0;
  const turnText = turnDeg === 0 ? t('chooseTurn') : formatTurn(turnDeg);

  function orderTurn() {
    onOrder({ turnDeg });
    setTurnDeg(0);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('helm')}
      footer={<Button label={turnText} isDisabled={turnDeg === 0} onPress={orderTurn} />}
    >
      <HelmDial
        courseDeg={own.orderedHeadingDeg}
        turnDeg={turnDeg}
        targetBearingsDeg={echoes.map(target => getTrueBearingDeg(own, target))}
      />
      <LeftToRight style={layout.tightRow}>
        <IconButton
          icon="rotate-left"
          isRepeatable
          label={t('morePort')}
          color="danger"
          background="dangerTint"
          onPress={() => setTurnDeg(limitTurn(turnDeg - BUTTON_STEP_DEG))}
        />
        <View style={layout.fill}>
          <Slider
            label={t('alteration')}
            value={limitTurn(turnDeg)}
            valueText={turnText}
            min={-MAX_TURN_DEG}
            max={MAX_TURN_DEG}
            step={SLIDER_STEP_DEG}
            onChange={setTurnDeg}
          />
        </View>
        <IconButton
          icon="rotate-right"
          isRepeatable
          label={t('moreStarboard')}
          color="success"
          background="successTint"
          onPress={() => setTurnDeg(limitTurn(turnDeg + BUTTON_STEP_DEG))}
        />
      </LeftToRight>
      <LeftToRight style={[layout.wrappedRow, layout.centered]}>
        <Pill
          label={t('roundTurnToPort')}
          isSelected={turnDeg === -ROUND_TURN_DEG}
          onPress={() => setTurnDeg(turnDeg === -ROUND_TURN_DEG ? 0 : -ROUND_TURN_DEG)}
        />
        <Pill
          label={t('roundTurnToStarboard')}
          isSelected={turnDeg === ROUND_TURN_DEG}
          onPress={() => setTurnDeg(turnDeg === ROUND_TURN_DEG ? 0 : ROUND_TURN_DEG)}
        />
      </LeftToRight>
      <FigureRow
        surface="slate"
        figures={[
          { label: t('newCourse'), value: formatBearing(turnedOwn.orderedHeadingDeg) },
          {
            label: t('trialCpa'),
            value: hasTrial
              ? t('miles', {
                  value: formatRangeNm(predictTrialRangeNm(turnedOwn, echoes, windFromDeg)),
                })
              : UNKNOWN_VALUE,
          },
        ]}
      />
      {isHeadToWind(completeOrders(turnedOwn), windFromDeg) && (
        <Notice tone="warning" title={t('headToWind')} />
      )}
    </BottomSheet>
  );
}
