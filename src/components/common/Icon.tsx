import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

export type IconName = MaterialDesignIconsIconName;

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

export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useLanguage().isRtl && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
