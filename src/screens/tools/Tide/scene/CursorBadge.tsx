import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { layout } from '../../../../styles/layout';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import type { TextVariant } from '../../../../styles/typography';
import { BADGE_HEIGHT } from './sceneScale';

const BOX_WIDTH = 140;

interface CursorBadgeProps {
  text: string;
  variant: TextVariant;
  centerX: number;
  top: number;
}

/** A reading at one end of the cursor's line. */
export function CursorBadge({ text, variant, centerX, top }: CursorBadgeProps) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.box, { top, left: centerX - BOX_WIDTH / 2 }]}>
      <View style={styles.badge}>
        <AppText variant={variant} weight="bold" color="page" isCompact>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { position: 'absolute', width: BOX_WIDTH, height: BADGE_HEIGHT },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));
