import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LargeFigure, type FigureSize } from '../../../../components/common/LargeFigure';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { useWindowClass } from '../../../../components/frame/pane';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { SourcePill } from '../../../shared/position/PositionSourcePill';
import { summarizeSource } from '../../../shared/position/useSourceLabel';
import { ManOverboardButton } from '../../shared/ManOverboardButton';
import { useRadarSelector } from '../useRadar';
import { useTargetFormats } from '../useTargetFormats';
import { ScopeControls } from './ScopeControls';
import { isAreaWide, MIN_REGULAR_WIDTH } from './scopeView';

function OwnMotion({ size }: { size: FigureSize }) {
  const { listMotionFigures } = useTargetFormats();
  const sogKn = useRadarSelector(({ ownPosition }) => ownPosition.fix?.sogKn ?? null);
  const cogDeg = useRadarSelector(({ ownPosition }) => ownPosition.fix?.cogDeg ?? null);
  return listMotionFigures(sogKn, cogDeg).map(figure => (
    <LargeFigure key={figure.label} {...figure} size={size} />
  ));
}

function PositionSource() {
  return <SourcePill {...useRadarSelector(snapshot => summarizeSource(snapshot.ownPosition))} />;
}

function Caption({ text, isCompact }: { text: string; isCompact: boolean }) {
  return (
    <AppText variant="micro" color="muted" isCompact={isCompact} style={layout.shrink}>
      {text}
    </AppText>
  );
}

interface RadarOverlayProps {
  area: PictureArea;
  hasSelection: boolean;
  hasManOverboardButton: boolean;
}

/** Own speed and course, the position's source and the controls, around the scope. */
export function RadarOverlay({ area, hasSelection, hasManOverboardButton }: RadarOverlayProps) {
  const { t } = useTranslation(['radar', 'map']);
  const { vectorMode, vectorMinutes, cpaLimitNm } = useRadarSelector(({ settings }) => ({
    vectorMode: settings.vectorMode,
    vectorMinutes: settings.vectorMinutes,
    cpaLimitNm: settings.cpaLimitNm,
  }));
  const { formatRange } = useTargetFormats();
  const isTextLarge = useIsTextLarge();
  const isWide = isAreaWide(area);
  const { isShort } = useWindowClass();
  // Large readings fill their row, so the source and the credit move down a row.
  const isStacked = isTextLarge && !isWide;
  const uprightSize = area.width >= MIN_REGULAR_WIDTH ? 'large' : 'medium';
  const manOverboardButton = hasManOverboardButton && (
    <View style={[styles.group, styles.corner]}>
      <ManOverboardButton shape="pill" />
    </View>
  );
  const settingsCaption = (
    <Caption
      isCompact={isShort || hasSelection}
      text={
        hasSelection
          ? t('limitCaption', { limit: formatRange(cpaLimitNm) })
          : [t(`vectors.${vectorMode}`), t('minutes', { value: vectorMinutes })].join(
              isStacked ? '\n' : ' · ',
            )
      }
    />
  );
  const credit = <Caption isCompact text={t('map:credit')} />;
  const captions = (
    <View style={[styles.spreadRow, styles.alignedEnd, styles.inert]}>
      {settingsCaption}
      {credit}
    </View>
  );

  if (hasSelection) {
    return (
      <View style={[styles.overlay, area.insets]}>
        {captions}
        {manOverboardButton}
      </View>
    );
  }
  return (
    <View style={[styles.overlay, area.insets]}>
      <View style={styles.group}>
        <View style={[styles.spreadRow, isWide ? styles.alignedStart : styles.alignedEnd]}>
          <View style={[isWide ? layout.tightColumn : layout.row, styles.inert]}>
            <OwnMotion size={isWide || isTextLarge ? 'small' : uprightSize} />
          </View>
          {!isStacked && <PositionSource />}
        </View>
        {isStacked && (
          <View style={styles.spreadRow}>
            {settingsCaption}
            <View style={styles.source}>
              <PositionSource />
              {credit}
            </View>
          </View>
        )}
        {!isWide && !isStacked && captions}
        {manOverboardButton}
      </View>
      <View style={[styles.group, styles.controls]}>
        <ScopeControls />
        {isWide && captions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  group: { pointerEvents: 'box-none' },
  corner: { alignItems: 'flex-end', marginEnd: -SPACING.xs },
  controls: { gap: SPACING.xs },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  alignedStart: { alignItems: 'flex-start' },
  alignedEnd: { alignItems: 'flex-end' },
  source: { maxWidth: '50%', alignItems: 'flex-end' },
  inert: { pointerEvents: 'none' },
});
