import CODE_POINTS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { Text } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

export type IconName = keyof typeof CODE_POINTS;

/** These mean back and forward, so they are mirrored in Arabic. */
const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'send',
  'undo',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** One glyph of the bundled icon font, without the two wrappers of the package's own component. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useLanguage().isRtl && DIRECTIONAL_ICONS.includes(name);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{
        fontFamily: 'MaterialDesignIcons',
        fontSize: size,
        color: colors[color],
        // A debug build throws if `transform` changes to undefined, so the key is omitted instead.
        ...(isMirrored && { transform: [{ scaleX: -1 }] }),
      }}
    >
      {String.fromCodePoint(CODE_POINTS[name])}
    </Text>
  );
}
