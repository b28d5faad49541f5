import { memo, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../../components/common/IconButton';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Pill } from '../../../../components/common/Pill';
import { layout } from '../../../../styles/layout';

const PRESETS = [
  { name: 'ahead', bearingDeg: 0 },
  { name: 'starboardBeam', bearingDeg: 90 },
  { name: 'astern', bearingDeg: 180 },
  { name: 'portBeam', bearingDeg: 270 },
] as const;

interface BearingButtonsProps {
  setBearingDeg: Dispatch<SetStateAction<number>>;
}

export const BearingSteppers = memo(function BearingSteppers({
  setBearingDeg,
}: BearingButtonsProps) {
  const { t } = useTranslation('lights');
  const stepBearing = (stepDeg: number) => setBearingDeg(bearingDeg => bearingDeg + stepDeg);
  return (
    <LeftToRight style={layout.tightRow}>
      <IconButton
        icon="minus"
        isRepeatable
        background="tint"
        label={t('decreaseBearing')}
        onPress={() => stepBearing(-1)}
      />
      <IconButton
        icon="plus"
        isRepeatable
        background="tint"
        label={t('increaseBearing')}
        onPress={() => stepBearing(1)}
      />
    </LeftToRight>
  );
});

export const BearingPresets = memo(function BearingPresets({ setBearingDeg }: BearingButtonsProps) {
  const { t } = useTranslation('lights');
  return (
    <View style={layout.wrappedRow}>
      {PRESETS.map(({ name, bearingDeg }) => (
        <Pill key={name} label={t(`preset.${name}`)} onPress={() => setBearingDeg(bearingDeg)} />
      ))}
    </View>
  );
});
