import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { computeInstrumentLayout, type PictureArea } from './instrumentLayout';
import { InstrumentSheet } from './InstrumentSheet';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';
import { PageIntro } from './PageIntro';
import { PaletteScope, type Palette } from './PaletteScope';
import { getPhysicalSide, useHasTwoColumns, usePane } from './pane';
import { ScreenFooter, type FooterProps } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SubPane } from './SubPane';
import { useBackButton } from './useBackButton';
import { useIsKeyboardShown } from './useIsKeyboardShown';
import { useMeasuredHeight } from './useMeasuredHeight';

export interface SheetController {
  setExpanded(isExpanded: boolean): void;
}

export interface InstrumentScreenProps extends ScreenHeaderProps, FooterProps {
  /** Draws the picture, edge to edge. It keeps its size while the sheet is dragged over it. */
  renderPicture(area: PictureArea): ReactNode;
  /** Readings and controls, in a column that fills the uncovered part of the picture. */
  overlay?: ReactNode;
  /** The palette of the header, the picture and the overlay. The default is `dark`. */
  picturePalette?: Palette;
  sheetPalette?: Palette;
  /** The resting sheet's share of the screen's height, with its footer. */
  restingFraction?: number;
  /** For a picture of fixed proportions: the sheet also takes the height that it leaves. */
  pictureAspectRatio?: number;
  /** Lays a translucent ground under the header, for a picture as busy as a map. */
  hasHeaderScrim?: boolean;
  /** Keeps the sheet no taller than its children, so the picture resizes when they do. */
  isSheetFitted?: boolean;
  /** Keeps the sheet at rest, so that it never covers the picture. */
  isSheetFixed?: boolean;
  sheetRef?: Ref<SheetController>;
  /** The first line of the sheet. */
  subtitle?: string;
  /** Stays in view above the sheet's scrolling children. */
  sheetHeader?: ReactNode;
  /** With false, the children fill the sheet without padding. Only a `SheetScrollArea` drags it. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScrollOffsetChange?(offsetY: number): void;
  /** The content of the sheet. Without it and a footer, the picture fills the screen. */
  children?: ReactNode;
}

function HeaderScrim() {
  const backgroundColor = useTheme().colors.page;
  return <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor }]} />;
}

function PictureGround({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  const backgroundColor = useTheme().colors.page;
  return (
    <View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {children}
    </View>
  );
}

type PictureProps = Pick<InstrumentScreenProps, 'renderPicture'> &
  Omit<PictureArea, 'insets'> &
  PictureArea['insets'];

/** Takes its area as numbers, so that a new layout of the same size does not draw it again. */
function Picture({ renderPicture, width, height, top, bottom, left, right }: PictureProps) {
  return <>{renderPicture({ width, height, insets: { top, bottom, left, right } })}</>;
}

/**
 * The frame of a screen that a picture dominates. The header floats over the picture, and a
 * draggable sheet rests below it or, in landscape, stands beside it. It has no tab bar.
 */
export function InstrumentScreen({
  renderPicture,
  overlay,
  picturePalette = 'dark',
  sheetPalette = 'inherit',
  restingFraction = 0.4,
  pictureAspectRatio,
  hasHeaderScrim,
  isSheetFitted,
  isSheetFixed,
  sheetRef,
  subtitle,
  sheetHeader,
  isScrollable = true,
  scrollRef,
  onScrollOffsetChange,
  footer,
  isFooterEdgeToEdge,
  children,
  ...headerProps
}: InstrumentScreenProps) {
  const { width, insets: safeInsets } = usePane();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [height = windowHeight, measureScreen] = useMeasuredHeight();
  const [sheetHeaderHeight = 0, measureSheetHeader] = useMeasuredHeight();
  const [footerHeight = safeInsets.bottom, measureFooter] = useMeasuredHeight();
  const [contentHeight, setContentHeight] = useState(Infinity);
  const [isTitleTruncated, setIsTitleTruncated] = useState(false);
  const [isRaisedByUser, setIsRaisedByUser] = useState(false);
  const isExpanded = useIsKeyboardShown() || isRaisedByUser;

  const hasSheet = Boolean(children || footer);
  // On an upright tablet, a picture above the sheet is twice as wide as one beside a panel.
  const isSidePanel = useHasTwoColumns() && hasSheet && windowWidth > windowHeight;
  const endSide = getPhysicalSide('end', useLanguage().isRtl);
  const sheetSide = isSidePanel ? endSide : 'bottom';
  const placement = hasSheet ? sheetSide : 'none';
  const maxContentHeight = isSheetFitted ? sheetHeaderHeight + contentHeight : undefined;
  const { picture, sheet } = computeInstrumentLayout({
    width,
    height,
    safeInsets,
    placement,
    restingFraction,
    pictureAspectRatio,
    footerHeight,
    maxContentHeight,
  });

  function setExpanded(shouldExpand: boolean) {
    if (!shouldExpand) Keyboard.dismiss();
    setIsRaisedByUser(shouldExpand);
  }
  useImperativeHandle(sheetRef, () => ({ setExpanded }));
  const isPictureCovered =
    isExpanded && !isSheetFixed && sheet.expandedHeight > sheet.restingHeight;
  useBackButton(isPictureCovered, () => setExpanded(false));

  return (
    <View onLayout={measureScreen} style={styles.screen}>
      <PaletteScope palette={picturePalette}>
        <SubPane width={picture.width} side={isSidePanel ? 'start' : undefined}>
          <View style={[styles.picture, { width: picture.width, height: picture.height }]}>
            <View style={styles.header}>
              {hasHeaderScrim && <HeaderScrim />}
              <ScreenHeader {...headerProps} onTruncationChange={setIsTitleTruncated} />
            </View>
            <PictureGround isCovered={isPictureCovered}>
              <Picture
                renderPicture={renderPicture}
                width={picture.width}
                height={picture.height}
                {...picture.insets}
              />
              {Boolean(overlay) && <View style={[styles.overlay, picture.insets]}>{overlay}</View>}
            </PictureGround>
          </View>
        </SubPane>
      </PaletteScope>
      {hasSheet && (
        <PaletteScope palette={sheetPalette}>
          <SubPane width={sheet.width} side={isSidePanel ? 'end' : undefined}>
            <KeyboardAvoidingScreen
              style={[
                StyleSheet.absoluteFill,
                styles.sheetArea,
                !isSidePanel && { paddingTop: picture.insets.top },
              ]}
            >
              <InstrumentSheet
                size={isSheetFixed ? { ...sheet, expandedHeight: sheet.restingHeight } : sheet}
                isSidePanel={isSidePanel}
                isExpanded={isExpanded}
                onExpandedChange={setExpanded}
                isScrollable={isScrollable}
                scrollRef={scrollRef}
                onScrollOffsetChange={onScrollOffsetChange}
                onContentHeightChange={isSheetFitted ? setContentHeight : undefined}
                header={
                  <View
                    onLayout={measureSheetHeader}
                    style={Boolean(sheetHeader) && [layout.contentWidth, styles.pinned]}
                  >
                    {sheetHeader}
                  </View>
                }
                footer={
                  <View onLayout={measureFooter}>
                    <ScreenFooter footer={footer} isFooterEdgeToEdge={isFooterEdgeToEdge} />
                  </View>
                }
              >
                <PageIntro
                  title={isTitleTruncated ? headerProps.title : undefined}
                  subtitle={subtitle}
                  isPinned={!isScrollable}
                />
                {children}
              </InstrumentSheet>
            </KeyboardAvoidingScreen>
          </SubPane>
        </PaletteScope>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  picture: { overflow: 'hidden' },
  // The header comes first for screen readers, and is drawn above the picture.
  header: { zIndex: 1, pointerEvents: 'box-none' },
  scrim: { opacity: 0.85 },
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  sheetArea: { alignItems: 'flex-end', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
