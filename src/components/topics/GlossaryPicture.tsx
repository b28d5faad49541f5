import { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { Diagram } from '../diagrams/Diagram';
import { PICTURE_SIZE } from './pictureSize';

const TILE_PROPS = { width: 44, height: 44, rx: 9 };
const LETTER_PROPS = { fontSize: 24, weight: 'bold' } as const;

/** A Latin and an Arabic letter, each on a tile. */
export function GlossaryPicture() {
  const { colors } = useTheme();
  return (
    <Diagram
      {...PICTURE_SIZE}
      style={{ backgroundColor: colors.tint }}
      isTextSizeFixed
      labels={[
        { ...LETTER_PROPS, x: 58, y: 33, text: 'A', color: colors.primary },
        { ...LETTER_PROPS, x: 100, y: 39, text: 'ع', color: colors.onPrimary },
      ]}
    >
      <Rect {...TILE_PROPS} x={37} y={11} fill={colors.page} />
      <Rect {...TILE_PROPS} x={78} y={21} fill={colors.primary} />
    </Diagram>
  );
}
