import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { layout } from '../../../styles/layout';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

/** A circle with the first character of a nickname. */
export function Avatar({ nick, size = 40 }: { nick: string; size?: number }) {
  const styles = useStyles();
  const [initial] = nick.toUpperCase();
  return (
    <View aria-hidden style={[layout.centered, styles.circle, { width: size, height: size }]}>
      <AppText variant="subheading" weight="bold" color="primary" isCompact>
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: { borderRadius: RADIUS.round, backgroundColor: colors.tint },
}));
