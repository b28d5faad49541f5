import { use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenOffsetContext } from '../components/frame/KeyboardAvoidingScreen';
import { getPhysicalSide, PaneContext, useWindowClass, type Pane } from '../components/frame/pane';
import { useLanguage } from '../i18n/useLanguage';
import { layout } from '../styles/layout';
import { RAIL_WIDTH } from '../styles/metrics';

interface RoutePaneProps {
  isFullScreen: boolean;
  children: ReactNode;
}

/** Gives a route the part of the window that the rail leaves. */
export function RoutePane({ isFullScreen, children }: RoutePaneProps) {
  const windowWidth = useWindowDimensions().width;
  const safeInsets = useSafeAreaInsets();
  const parentOffset = use(ScreenOffsetContext);
  const { isWide } = useWindowClass();
  const startSide = getPhysicalSide('start', useLanguage().isRtl);

  const railWidth = isWide && !isFullScreen ? RAIL_WIDTH + safeInsets[startSide] : 0;
  // The status bar has one style, which cannot suit a light pane and a dark one side by side.
  const statusBarMargin = isWide ? safeInsets.top : 0;
  const pane = useMemo(
    (): Pane => ({
      role: 'single',
      width: windowWidth - railWidth,
      insets: {
        ...safeInsets,
        top: safeInsets.top - statusBarMargin,
        [startSide]: railWidth > 0 ? 0 : safeInsets[startSide],
      },
      isUnderStatusBar: !isWide && parentOffset === 0,
      canShowTabBar: !isWide && !isFullScreen,
    }),
    [
      isFullScreen,
      isWide,
      parentOffset,
      railWidth,
      safeInsets,
      startSide,
      statusBarMargin,
      windowWidth,
    ],
  );

  return (
    <PaneContext value={pane}>
      <ScreenOffsetContext value={parentOffset + statusBarMargin}>
        <View style={[layout.fill, { marginTop: statusBarMargin, marginStart: railWidth }]}>
          {children}
        </View>
      </ScreenOffsetContext>
    </PaneContext>
  );
}
