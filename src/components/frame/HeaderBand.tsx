import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { LanguageChip } from '../common/LanguageChip';
import { PaletteScope } from './PaletteScope';
import { getSidePadding, usePane, useWindowClass } from './pane';
import { ScreenStatusBar } from './ThemedStatusBar';

/** The part of the page's first card that lies on the band, with `isOverlapped`. */
const OVERLAP_HEIGHT = 64;

interface HeaderBandProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The pinned blue header of a tab's first screen. */
export function HeaderBand({ title, subtitle, actions }: HeaderBandProps) {
  const styles = useStyles();
  const { insets } = usePane();
  const { isShort } = useWindowClass();
  return (
    <View style={[styles.band, getSidePadding(insets), { paddingTop: insets.top }]}>
      <PaletteScope palette="dark">
        <ScreenStatusBar />
      </PaletteScope>
      <View style={[layout.contentWidth, styles.titleRow, isShort && styles.shortTitleRow]}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="onHeader" numberOfLines={1} isCompact>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="onHeaderMuted" numberOfLines={2} isCompact>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
        <LanguageChip />
      </View>
    </View>
  );
}

interface BandExtensionProps {
  isOverlapped?: boolean;
  children?: ReactNode;
}

/** The part of the band that scrolls with the page. */
export function BandExtension({ isOverlapped, children }: BandExtensionProps) {
  const styles = useStyles();
  const { insets } = usePane();
  return (
    <View style={[styles.band, getSidePadding(insets), isOverlapped && styles.overlapped]}>
      <View style={styles.overscroll} />
      {Boolean(children) && <View style={[layout.contentWidth, styles.content]}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  band: { backgroundColor: colors.header },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  shortTitleRow: { paddingVertical: SPACING.xs },
  titles: { flex: 1, marginEnd: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  overlapped: { paddingBottom: OVERLAP_HEIGHT, marginBottom: -OVERLAP_HEIGHT - SPACING.lg },
  // Fills the gap that opens below the pinned band when iOS bounces the page.
  overscroll: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    start: 0,
    end: 0,
    backgroundColor: colors.header,
  },
}));
