import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { ColorName } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';

interface StatusLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A player's footer, where the host has a button. It has the same height with one line or two. */
export function StatusLine({ icon, text, color = 'muted' }: StatusLineProps) {
  return (
    <View aria-live="polite" style={[layout.tightRow, styles.line]}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color={color} isCompact style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
