import { View } from 'react-native';
import { IconButton } from '../../../../components/common/IconButton';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Pill } from '../../../../components/common/Pill';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import type { BearingStore } from './bearingStore';

const PRESETS = [
  { name: 'ahead', bearingDeg: 0 },
  { name: 'starboardBeam', bearingDeg: 90 },
  { name: 'astern', bearingDeg: 180 },
  { name: 'portBeam', bearingDeg: 270 },
] as const;

interface BearingButtonsProps {
  bearingStore: BearingStore;
}

export function BearingSteppers({ bearingStore }: BearingButtonsProps) {
  const { t } = useTranslation('lights');
  return (
    <LeftToRight style={[layout.tightRow, { gap: SPACING.xs }]}>
      <IconButton
        icon="minus"
        isRepeatable
        background="tint"
        label={t('decreaseBearing')}
        onPress={() => bearingStore.changeBearing(-1)}
      />
      <IconButton
        icon="plus"
        isRepeatable
        background="tint"
        label={t('increaseBearing')}
        onPress={() => bearingStore.changeBearing(1)}
      />
    </LeftToRight>
  );
}

export function BearingPresets({ bearingStore }: BearingButtonsProps) {
  const { t } = useTranslation('lights');
  return (
    <View style={layout.wrappedRow}>
      {PRESETS.map(({ name, bearingDeg }) => (
        <Pill
          key={name}
          label={t(`preset.${name}`)}
          onPress={() => bearingStore.setBearing(bearingDeg)}
        />
      ))}
    </View>
  );
}
