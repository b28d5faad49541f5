import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { FigureColumn } from '../frame/FigureColumn';
import { BandExtension, HeaderBand } from '../frame/HeaderBand';
import { KeyboardAvoidingScreen } from '../frame/KeyboardAvoidingScreen';
import { PageIntro } from '../frame/PageIntro';
import { getSidePadding, useHasSidePanel, useHasTwoColumns, usePane } from '../frame/pane';
import { ScreenFooter, type FooterProps } from '../frame/ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from '../frame/ScreenHeader';
import { TabBarSlot } from '../frame/TabBarSlot';

const MIN_WIDE_FIGURE_ASPECT_RATIO = 1.2;

interface ScreenProps extends ScreenHeaderProps, FooterProps {
  /** A tab's first screen has the blue band. Its `actions` are `IconButton`s in `onHeader`. */
  isTabHome?: boolean;
  /** Continues the band behind the top of the page's first card. */
  isBandOverlapped?: boolean;
  /** Shown in the band, or else as the first line of the page. */
  subtitle?: string;
  /** Scrolls on the band. On an inner screen it is pinned below the header, like a search field. */
  headerContent?: ReactNode;
  /** A picture that runs edge to edge above the children, and scrolls with them. */
  banner?: ReactNode;
  /** The page's main picture: above the children or, in a wide window, in a column beside them. */
  figure?: ReactNode;
  /** The figure's width over its height, by which it is fitted to that column. */
  figureAspectRatio?: number;
  /** With false, the children fill the screen without padding: for a `ScreenList`. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScrollOffsetChange?(offsetY: number): void;
  children: ReactNode;
}

/** The frame of a page: header, content, and a footer or the tab bar, clear of the keyboard. */
export function Screen({
  isTabHome,
  isBandOverlapped,
  subtitle,
  headerContent,
  banner,
  figure,
  figureAspectRatio = 1,
  isScrollable = true,
  scrollRef,
  onScrollOffsetChange,
  footer,
  isFooterEdgeToEdge,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const { insets, canShowTabBar } = usePane();
  const [isTitleTruncated, setIsTitleTruncated] = useState(false);
  const hasTwoColumns = useHasTwoColumns();
  // On an upright tablet, a wide figure is twice as large above the text as beside it.
  const hasFigureColumn =
    (useHasSidePanel() || (hasTwoColumns && figureAspectRatio < MIN_WIDE_FIGURE_ASPECT_RATIO)) &&
    Boolean(figure);
  const { title, actions } = headerProps;
  const sidePadding = getSidePadding(insets);
  const intro = !isTabHome && (
    <PageIntro
      title={isTitleTruncated ? title : undefined}
      subtitle={subtitle}
      isPinned={!isScrollable}
    />
  );

  return (
    <View style={styles.screen}>
      {/* A tab's first screen has no text field, and keyboard avoidance costs it a commit. */}
      <KeyboardAvoidingScreen style={layout.fill} enabled={!isTabHome}>
        {isTabHome ? (
          <HeaderBand title={title} subtitle={subtitle} actions={actions} />
        ) : (
          <ScreenHeader {...headerProps} onTruncationChange={setIsTitleTruncated} />
        )}
        {!isTabHome && Boolean(headerContent) && (
          <View style={sidePadding}>
            <View style={[layout.contentWidth, styles.pinned]}>{headerContent}</View>
          </View>
        )}
        {isScrollable ? (
          <View style={[styles.columns, hasFigureColumn && sidePadding]}>
            {hasFigureColumn && (
              <FigureColumn aspectRatio={figureAspectRatio}>{figure}</FigureColumn>
            )}
            <ScrollView
              style={layout.fill}
              ref={scrollRef}
              scrollEventThrottle={16}
              onScroll={
                onScrollOffsetChange &&
                (event => onScrollOffsetChange(event.nativeEvent.contentOffset.y))
              }
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.growing}
            >
              {isTabHome && (
                <BandExtension isOverlapped={isBandOverlapped}>{headerContent}</BandExtension>
              )}
              {banner}
              <View style={[styles.growing, !hasFigureColumn && sidePadding]}>
                <View
                  style={[
                    layout.contentWidth,
                    styles.content,
                    !isTabHome && !banner && styles.belowHeader,
                  ]}
                >
                  {intro}
                  {!hasFigureColumn && figure}
                  {children}
                </View>
              </View>
            </ScrollView>
          </View>
        ) : (
          <View style={[layout.fill, sidePadding]}>
            {intro}
            {children}
          </View>
        )}
        {(Boolean(footer) || !canShowTabBar) && (
          <ScreenFooter footer={footer} isFooterEdgeToEdge={isFooterEdgeToEdge} />
        )}
      </KeyboardAvoidingScreen>
      {!footer && canShowTabBar && <TabBarSlot />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row' },
  growing: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  belowHeader: { paddingTop: SPACING.xs },
}));
