import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { layout } from '../../../../styles/layout';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={layout.tightColumn}
    >
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <ProgressBar fraction={fraction} />
    </View>
  );
}
