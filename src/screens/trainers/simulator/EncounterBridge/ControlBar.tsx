import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SessionAction } from '../../../../domain/encounters/session';
import { RoundControl } from './instruments/RoundControl';
import type { OrderSheetName } from './OrderSheets';

interface ControlBarProps {
  speedControlName: string;
  timeRate: number;
  isPaused: boolean;
  onAction(action: SessionAction): void;
  onOpenSheet(name: OrderSheetName): void;
}

export const ControlBar = memo(function ControlBar({
  speedControlName,
  timeRate,
  isPaused,
  onAction,
  onOpenSheet,
}: ControlBarProps) {
  const { t } = useTranslation('simulator');
  return (
    <View style={styles.bar}>
      <RoundControl icon="ship-wheel" label={t('helm')} onPress={() => onOpenSheet('helm')} />
      <RoundControl
        icon="speedometer"
        label={speedControlName}
        onPress={() => onOpenSheet('speed')}
      />
      <RoundControl
        icon="bullhorn-outline"
        label={t('whistle')}
        onPress={() => onOpenSheet('whistle')}
      />
      <RoundControl
        icon="clock-fast"
        isRepeatable
        label={`${timeRate}×`}
        description={t('timeRate', { rate: timeRate })}
        onPress={() => onAction({ type: 'cycleTimeRate' })}
      />
      <RoundControl
        isPrimary
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'run' : 'pause')}
        onPress={() => onAction({ type: 'togglePause' })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
});
