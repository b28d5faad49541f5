import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { LargeFigure, type FigureSize } from '../../../../components/common/LargeFigure';
import { Pill } from '../../../../components/common/Pill';
import { RoundButton } from '../../../../components/common/RoundButton';
import { Segments } from '../../../../components/common/Segments';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { RANGE_SCALES_NM } from '../../../../domain/radar/radarSettings';
import { useAppDispatch } from '../../../../hooks/useStore';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { PositionSourcePill } from '../../../shared/position/PositionSourcePill';
import { useRadarSelector } from '../useRadar';
import { joinDetails, useTargetFormats } from '../useTargetFormats';
import { isAreaWide } from './scopeView';

const MIN_WIDTH_FOR_LARGE_FIGURES = 375;

function OwnMotion({ size }: { size: FigureSize }) {
  const { listMotionFigures } = useTargetFormats();
  const sogKn = useRadarSelector(({ ownPosition }) => ownPosition.fix?.sogKn ?? null);
  const cogDeg = useRadarSelector(({ ownPosition }) => ownPosition.fix?.cogDeg ?? null);
  return listMotionFigures(sogKn, cogDeg).map(figure => (
    <LargeFigure key={figure.label} {...figure} size={size} />
  ));
}

function PositionSource() {
  return <PositionSourcePill {...useRadarSelector(snapshot => snapshot.ownPosition)} />;
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="micro" color="muted" isCompact style={layout.shrink}>
      {text}
    </AppText>
  );
}

function ScopeControls() {
  const { t } = useTranslation('radar');
  const dispatch = useAppDispatch();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const settings = useRadarSelector(snapshot => snapshot.settings);
  const orientation = useRadarSelector(snapshot => snapshot.orientation);
  const isLive = useRadarSelector(snapshot => snapshot.liveSources.length > 0);
  const hasPosition = useRadarSelector(snapshot => snapshot.ownPosition.position !== null);
  const isCourseUp = settings.orientation === 'courseUp';

  function getWarning() {
    if (!hasPosition) return t('noPosition');
    if (!isLive) return t('notLive');
    return orientation === settings.orientation ? null : t('noCourse');
  }

  if (isChoosingRange) {
    return (
      <Segments
        label={t('rangeScale')}
        options={RANGE_SCALES_NM.map(value => ({ value, label: String(value) }))}
        value={settings.rangeNm}
        onChange={rangeNm => {
          dispatch(updatePreferences({ radar: { rangeNm } }));
          setIsChoosingRange(false);
        }}
      />
    );
  }
  const warning = getWarning();
  return (
    <View style={styles.spreadRow}>
      <RoundButton
        label={t('orientation.courseUp')}
        isSelected={isCourseUp}
        onPress={() =>
          dispatch(
            updatePreferences({ radar: { orientation: isCourseUp ? 'northUp' : 'courseUp' } }),
          )
        }
      >
        <Icon name="navigation" size={16} color={isCourseUp ? 'onPrimary' : 'onControl'} />
        <AppText
          variant="micro"
          weight="bold"
          color={isCourseUp ? 'onPrimary' : 'onControl'}
          isCompact
        >
          {isCourseUp ? 'COG' : 'N'}
        </AppText>
      </RoundButton>
      {warning && (
        <View style={[layout.shrink, styles.inert]}>
          <Pill label={warning} icon="alert" tone="warning" />
        </View>
      )}
      <RoundButton
        label={t('rangeButton', { value: settings.rangeNm })}
        onPress={() => setIsChoosingRange(true)}
      >
        <AppText
          variant="label"
          weight="bold"
          color="onControl"
          isCompact
          style={styles.rangeValue}
        >
          {String(settings.rangeNm)}
        </AppText>
        <AppText variant="micro" weight="semibold" color="muted" isCompact>
          {t('mileSymbol')}
        </AppText>
      </RoundButton>
    </View>
  );
}

interface RadarOverlayProps {
  area: PictureArea;
  hasSelection: boolean;
}

/** Own speed and course, the position's source and the controls, around the scope. */
export const RadarOverlay = memo(function RadarOverlay({ area, hasSelection }: RadarOverlayProps) {
  const { t } = useTranslation(['radar', 'map']);
  const { vectorMode, vectorMinutes, cpaLimitNm } = useRadarSelector(snapshot => snapshot.settings);
  const { formatRange } = useTargetFormats();
  const isTextLarge = useIsTextLarge();
  const isWide = isAreaWide(area);
  const uprightSize = area.width >= MIN_WIDTH_FOR_LARGE_FIGURES ? 'large' : 'medium';
  const captions = (
    <View style={[styles.spreadRow, styles.inert]}>
      <Caption
        text={
          hasSelection
            ? t('limitCaption', { limit: formatRange(cpaLimitNm) })
            : joinDetails(t(`vectors.${vectorMode}`), t('minutes', { value: vectorMinutes }))
        }
      />
      <Caption text={t('map:credit')} />
    </View>
  );

  if (hasSelection)
    return <View style={[styles.overlay, styles.bottomOnly, area.insets]}>{captions}</View>;
  return (
    <View style={[styles.overlay, area.insets]}>
      <View style={styles.group}>
        <View style={[styles.spreadRow, isWide ? styles.alignedTop : styles.alignedBottom]}>
          <View style={[isWide ? layout.tightColumn : layout.row, styles.inert]}>
            <OwnMotion size={isWide || isTextLarge ? 'small' : uprightSize} />
          </View>
          <PositionSource />
        </View>
        {!isWide && captions}
      </View>
      <View style={styles.group}>
        <ScopeControls />
        {isWide && captions}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bottomOnly: { justifyContent: 'flex-end' },
  group: { pointerEvents: 'box-none' },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  alignedTop: { alignItems: 'flex-start' },
  alignedBottom: { alignItems: 'flex-end' },
  inert: { pointerEvents: 'none' },
  rangeValue: { marginBottom: -SPACING.xs },
});
