import { Image } from 'react-native';
import { getThumbnail } from '../../catalog/thumbnails';
import type { Flag } from '../../domain/flags/flag';

interface FlagIconProps {
  flag: Flag;
  width: number | `${number}%`;
  height: number;
}

/** A decorative flag, centred and scaled to fit its box. It is the same in every theme. */
export function FlagIcon({ flag, width, height }: FlagIconProps) {
  return (
    <Image
      source={getThumbnail('flag', flag.id, 'small').assetIds.light}
      resizeMode="contain"
      fadeDuration={0}
      style={{ width, height }}
    />
  );
}
