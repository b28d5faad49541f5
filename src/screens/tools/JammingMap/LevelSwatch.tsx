import { View } from 'react-native';
import type { JammingLevel } from '../../../domain/jamming/jammingCells';
import { Thumbnail } from '../../shared/Thumbnail';

/** One cell as the map draws it. The text beside it names the level. */
export function LevelSwatch({ level, size }: { level: JammingLevel; size: number }) {
  return (
    <View aria-hidden style={{ width: size }}>
      <Thumbnail kind="jammingCell" id={level} />
    </View>
  );
}
