import type { ViewStyle } from 'react-native';
import type { Colors } from './colors';

/** Marks the tile whose item a detail pane shows. An outline takes no room, so nothing moves. */
export function getSelectedTileStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.tint,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 2,
  };
}
