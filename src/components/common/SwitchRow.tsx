import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Draws its own switch: the platform's follows the system's direction and has a white thumb. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { width: 50, padding: 4, borderRadius: RADIUS.round, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
