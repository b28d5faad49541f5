import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { DraggableSheet } from './DraggableSheet';
import { FixedSheet } from './FixedSheet';
import { HeaderScrim } from './HeaderScrim';
import type { PictureArea } from './instrumentLayout';
import { InstrumentPicture } from './InstrumentPicture';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';
import { PageIntro } from './PageIntro';
import { PaletteScope, type Palette } from './PaletteScope';
import { getPhysicalSide, useHasSidePanel } from './pane';
import { ScreenFooter, type FooterProps } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SubPane } from './SubPane';
import { useBackButton } from './useBackButton';
import { useInstrumentLayout } from './useInstrumentLayout';
import { useKeyboardHeight } from './useKeyboardHeight';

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
  /** Keeps the sheet at rest, so that it never covers the picture. It must not change. */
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
  isSheetFitted = false,
  isSheetFixed = false,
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
  const [isTitleTruncated, setIsTitleTruncated] = useState(false);
  const [isRaisedByUser, setIsRaisedByUser] = useState(false);
  const isExpanded = useKeyboardHeight() !== null || isRaisedByUser;

  const hasSheet = Boolean(children || footer);
  // On an upright tablet, a picture above the sheet is twice as wide as one beside a panel.
  const isSidePanel = useHasSidePanel() && hasSheet;
  const endSide = getPhysicalSide('end', useLanguage().isRtl);
  const sheetSide = isSidePanel ? endSide : 'bottom';
  const placement = hasSheet ? sheetSide : 'none';
  const { picture, sheet, recordSize } = useInstrumentLayout({
    placement,
    restingFraction,
    pictureAspectRatio,
    isSheetFitted,
    isSheetFixed,
  });
  const Sheet = isSheetFixed ? FixedSheet : DraggableSheet;

  function setExpanded(shouldExpand: boolean) {
    if (!shouldExpand) Keyboard.dismiss();
    setIsRaisedByUser(shouldExpand);
  }
  useImperativeHandle(sheetRef, () => ({ setExpanded }));
  const isPictureCovered = isExpanded && sheet.expandedHeight > sheet.restingHeight;
  useBackButton(isPictureCovered, () => setExpanded(false));

  return (
    <KeyboardAvoidingScreen
      onLayout={event => recordSize('height', event.nativeEvent.layout)}
      style={[styles.screen, isSidePanel && styles.columns]}
    >
      <PaletteScope palette={picturePalette}>
        <SubPane width={picture.width} side={isSidePanel ? 'start' : undefined}>
          <View collapsable={false} style={isSidePanel ? layout.fill : styles.picture}>
            <View style={styles.header}>
              {hasHeaderScrim && <HeaderScrim />}
              <ScreenHeader {...headerProps} onTruncationChange={setIsTitleTruncated} />
            </View>
            <InstrumentPicture
              renderPicture={renderPicture}
              overlay={overlay}
              width={picture.width}
              minHeight={picture.height}
              {...picture.insets}
              isAboveFittedSheet={isSheetFitted && placement === 'bottom'}
              isCovered={isPictureCovered}
            />
          </View>
        </SubPane>
      </PaletteScope>
      {hasSheet && (
        <PaletteScope palette={sheetPalette}>
          <SubPane width={sheet.width} side={isSidePanel ? 'end' : undefined}>
            <Sheet
              {...sheet}
              isSidePanel={isSidePanel}
              isFitted={isSheetFitted}
              isExpanded={isExpanded}
              onExpandedChange={setExpanded}
              isScrollable={isScrollable}
              scrollRef={scrollRef}
              onScrollOffsetChange={onScrollOffsetChange}
              onContentSizeChange={(width, height) =>
                recordSize('contentHeight', { width, height })
              }
              header={
                Boolean(sheetHeader) && (
                  <View
                    onLayout={event => recordSize('sheetHeaderHeight', event.nativeEvent.layout)}
                    style={[layout.contentWidth, styles.pinned]}
                  >
                    {sheetHeader}
                  </View>
                )
              }
              footer={
                <View onLayout={event => recordSize('footerHeight', event.nativeEvent.layout)}>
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
            </Sheet>
          </SubPane>
        </PaletteScope>
      )}
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  // Takes the height that the sheet leaves, and at least that of the header.
  picture: { flexGrow: 1 },
  // The header comes first for screen readers, and is drawn above the picture.
  header: { zIndex: 1, pointerEvents: 'box-none' },
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
