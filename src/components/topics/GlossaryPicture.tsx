import { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { Diagram } from '../diagrams/Diagram';
import { Lettering } from '../diagrams/Lettering';
import { PICTURE_SIZE } from './pictureSize';

const TILE_PROPS = { width: 44, height: 44, rx: 9 };
const FONT_SIZE = 24;

/** A Latin and an Arabic letter, each on a tile. */
export function GlossaryPicture() {
  const { colors } = useTheme();
  return (
    <Diagram {...PICTURE_SIZE}>
      <Rect {...PICTURE_SIZE} fill={colors.tint} />
      <Rect {...TILE_PROPS} x={37} y={11} fill={colors.page} />
      <Rect {...TILE_PROPS} x={78} y={21} fill={colors.primary} />
      <Lettering x={58} y={33} text="A" fontSize={FONT_SIZE} color={colors.primary} />
      <Lettering x={100} y={38} text="ع" fontSize={FONT_SIZE} color={colors.onPrimary} />
    </Diagram>
  );
}
