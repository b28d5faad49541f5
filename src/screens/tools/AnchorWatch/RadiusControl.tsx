import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Slider } from '../../../components/common/Slider';
import {
  findLargerRadiusM,
  findSmallerRadiusM,
  RADIUS_STEPS_M,
} from '../../../domain/anchor/alarmRadius';
import { getItemAt } from '../../../domain/arrays';
import { useLengthUnit } from '../../../hooks/useLengthUnit';
import { layout } from '../../../styles/layout';

const DRAFT_TIMEOUT_MS = 1500;

interface RadiusControlProps {
  radiusM: number;
  /** Not called while the thumb moves, so that passing over a small radius raises no alarm. */
  onChange(radiusM: number): void;
}

export function RadiusControl({ radiusM, onChange }: RadiusControlProps) {
  const { t } = useTranslation('anchor');
  const { formatLength } = useLengthUnit();
  const [draftRadiusM, setDraftRadiusM] = useState<number | null>(null);
  const valueText = formatLength(draftRadiusM ?? radiusM);

  function commitRadius(nextRadiusM: number) {
    setDraftRadiusM(null);
    onChange(nextRadiusM);
  }

  // A screen reader moves the slider without reporting the end of a drag.
  const commitDraft = useEffectEvent(commitRadius);
  useEffect(() => {
    if (draftRadiusM === null) return undefined;
    const timer = setTimeout(() => commitDraft(draftRadiusM), DRAFT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [draftRadiusM]);

  function getStepProps(nextRadiusM: number | undefined) {
    return {
      isDisabled: nextRadiusM === undefined,
      onPress: () => commitRadius(nextRadiusM ?? radiusM),
    };
  }

  return (
    <View>
      <View style={layout.row}>
        <AppText style={layout.fill}>{t('radius')}</AppText>
        <AppText variant="heading">{valueText}</AppText>
      </View>
      <LeftToRight style={layout.tightRow}>
        <IconButton
          icon="minus"
          isRepeatable
          background="card"
          label={t('radius.decrease')}
          {...getStepProps(findSmallerRadiusM(radiusM))}
        />
        <View style={layout.fill}>
          <Slider
            label={t('radius')}
            value={RADIUS_STEPS_M.findIndex(stepM => stepM >= radiusM)}
            valueText={valueText}
            min={0}
            max={RADIUS_STEPS_M.length - 1}
            onChange={index => setDraftRadiusM(getItemAt(RADIUS_STEPS_M, index))}
            onCommit={index => commitRadius(getItemAt(RADIUS_STEPS_M, index))}
          />
        </View>
        <IconButton
          icon="plus"
          isRepeatable
          background="card"
          label={t('radius.increase')}
          {...getStepProps(findLargerRadiusM(radiusM))}
        />
      </LeftToRight>
    </View>
  );
}
