import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';

export function ScopeBackdrop() {
  const { Gradient } = useServices();
  const { backdropTop, backdropBottom } = RADAR_COLORS[useTheme().name];
  return <Gradient colors={[backdropTop, backdropBottom]} style={StyleSheet.absoluteFill} />;
}
