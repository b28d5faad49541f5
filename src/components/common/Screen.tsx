import { createContext, use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { HeaderBand, type HeaderBandProps } from './HeaderBand';

/** True for a route that hides the tab bar, and so must keep clear of the home indicator itself. */
export const IsFullScreenContext = createContext(false);

/** The distance from the top of the window to a screen, which keyboard avoidance cannot measure. */
export const ScreenOffsetContext = createContext(0);

interface ScreenProps extends HeaderBandProps {
  /** With false, the children fill the screen without padding: for a `ScreenList` or a map. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** The main actions, which stay in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header band, content and footer, clear of the keyboard. */
export function Screen({
  isScrollable = true,
  scrollRef,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = use(IsFullScreenContext) ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={use(ScreenOffsetContext)}
        style={layout.fill}
      >
        <HeaderBand {...headerProps} />
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.contentWidth, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {Boolean(footer) && <View style={[layout.contentWidth, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
}));
