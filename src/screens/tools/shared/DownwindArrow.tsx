import { View } from 'react-native';
import { Icon } from '../../../components/common/Icon';

interface DownwindArrowProps {
  /** Null draws nothing. */
  fromDeg: number | null;
  size: number;
}

/** Points where the wind or the waves go, with north at the top. */
export function DownwindArrow({ fromDeg, size }: DownwindArrowProps) {
  if (fromDeg === null) return null;
  return (
    <View style={{ transform: [{ rotate: `${fromDeg + 180}deg` }] }}>
      <Icon name="navigation" size={size} color="text" />
    </View>
  );
}
