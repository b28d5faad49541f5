import { use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageScope } from '../components/common/LanguageScope';
import { ScreenOffsetContext } from '../components/frame/KeyboardAvoidingScreen';
import { getPhysicalSide, PaneContext, useWindowClass, type Pane } from '../components/frame/pane';
import { getDirection } from '../domain/language';
import { layout } from '../styles/layout';
import { RAIL_WIDTH } from '../styles/metrics';
import { useRouteLanguage } from './useRouteLanguage';

interface RoutePaneProps {
  isFullScreen: boolean;
  children: ReactNode;
}

/** Gives a route its language, and the part of the window that the rail leaves. */
export function RoutePane({ isFullScreen, children }: RoutePaneProps) {
  const windowWidth = useWindowDimensions().width;
  const safeInsets = useSafeAreaInsets();
  const parentOffset = use(ScreenOffsetContext);
  const { isWide } = useWindowClass();
  const language = useRouteLanguage();
  const startSide = getPhysicalSide('start', getDirection(language) === 'rtl');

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
        <LanguageScope
          language={language}
          style={[layout.fill, { marginTop: statusBarMargin, marginStart: railWidth }]}
        >
          {children}
        </LanguageScope>
      </ScreenOffsetContext>
    </PaneContext>
  );
}
