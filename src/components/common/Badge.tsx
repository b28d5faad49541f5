import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = ({ icon: IconName } | { text: string }) & { tone?: Tone; size?: number };

/** A tinted square with an icon or a short number, which leads a row or a tile. */
export function Badge({ tone = 'primary', size = 40, ...content }: BadgeProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[layout.centered, styles.badge, { width: size, height: size, backgroundColor }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size * 0.56} color={foreground} />
      ) : (
        <AppText variant="subheading" weight="bold" color={foreground} isCompact>
          {content.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 10 },
});
