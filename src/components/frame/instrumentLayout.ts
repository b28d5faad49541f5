import type { EdgeInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, RADIUS } from '../../styles/metrics';

export const SHEET_HANDLE_HEIGHT = 20;
/** The content that a resting sheet shows however tall its footer is. */
export const MIN_RESTING_CONTENT_HEIGHT = 72;
const PANEL_WIDTH_FRACTION = 0.45;
const MIN_PANEL_WIDTH = 320;
const MAX_PANEL_WIDTH = 520;

/** The box that an instrument's picture fills. */
export interface PictureArea {
  width: number;
  height: number;
  /** The margins of the box that the header, the resting sheet and the safe areas cover. */
  insets: EdgeInsets;
}

type SheetPlacement = 'bottom' | 'left' | 'right' | 'none';

export interface InstrumentLayoutInput {
  width: number;
  height: number;
  safeInsets: EdgeInsets;
  placement: SheetPlacement;
  restingFraction: number;
  pictureAspectRatio?: number;
  isSheetFitted?: boolean;
  isSheetFixed?: boolean;
  footerHeight: number;
  /** These two limit how far a fitted sheet expands. */
  sheetHeaderHeight?: number;
  contentHeight?: number;
}

/** A fitted sheet takes its heights as maximums, and the picture grows by what it leaves. */
export interface SheetSize {
  width: number;
  restingHeight: number;
  expandedHeight: number;
}

/** Divides an instrument's screen between its picture and its sheet. */
export function computeInstrumentLayout({
  width,
  height,
  safeInsets,
  placement,
  restingFraction,
  pictureAspectRatio,
  isSheetFitted,
  isSheetFixed,
  footerHeight,
  sheetHeaderHeight = 0,
  contentHeight = Infinity,
}: InstrumentLayoutInput): { picture: PictureArea; sheet: SheetSize } {
  const insets = { ...safeInsets, top: safeInsets.top + HEADER_HEIGHT };
  if (placement === 'none') {
    return {
      picture: { width, height, insets },
      sheet: { width: 0, restingHeight: 0, expandedHeight: 0 },
    };
  }

  if (placement !== 'bottom') {
    // A sheet that is fitted to its content has little of it, so its panel is the narrowest.
    const preferredWidth = isSheetFitted
      ? 0
      : Math.min(MAX_PANEL_WIDTH, width * PANEL_WIDTH_FRACTION);
    const panelWidth = Math.round(
      Math.max(MIN_PANEL_WIDTH + safeInsets[placement], preferredWidth),
    );
    return {
      picture: { width: width - panelWidth, height, insets: { ...insets, [placement]: 0 } },
      sheet: { width: panelWidth, restingHeight: height, expandedHeight: height },
    };
  }

  const fixedHeight = SHEET_HANDLE_HEIGHT + footerHeight;
  const maxHeight = height - insets.top;
  const heightBelowPicture = pictureAspectRatio
    ? Math.floor(height - insets.top - width / pictureAspectRatio)
    : 0;
  const restingHeight = Math.min(
    maxHeight,
    Math.round(
      Math.max(
        height * restingFraction,
        heightBelowPicture,
        fixedHeight + MIN_RESTING_CONTENT_HEIGHT,
      ),
    ),
  );
  const fullHeight = isSheetFitted
    ? Math.ceil(fixedHeight + sheetHeaderHeight + contentHeight)
    : maxHeight;
  const expandedHeight = isSheetFixed
    ? restingHeight
    : Math.max(restingHeight, Math.min(maxHeight, fullHeight));
  return {
    // The picture continues behind the sheet's rounded corners.
    picture: {
      width,
      height: height - restingHeight + RADIUS.lg,
      insets: { ...insets, bottom: RADIUS.lg },
    },
    sheet: { width, restingHeight, expandedHeight },
  };
}
