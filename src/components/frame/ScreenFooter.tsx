import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { getSidePadding, usePane } from './pane';

export interface FooterProps {
  /** The main actions, which stay in view below the content. They replace the tab bar. */
  footer?: ReactNode;
  /** For a footer that draws its own background. It must keep clear of `usePane().insets`. */
  isFooterEdgeToEdge?: boolean;
}

/** The bottom edge of a page or a sheet. Without a `footer`, it is only the safe-area inset. */
export function ScreenFooter({ footer, isFooterEdgeToEdge }: FooterProps) {
  const styles = useStyles();
  const { insets } = usePane();
  if (footer && isFooterEdgeToEdge) return footer;
  return (
    <View style={[getSidePadding(insets), { paddingBottom: insets.bottom }]}>
      {Boolean(footer) && <View style={[layout.contentWidth, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
}));
