import { Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { useIsScreenReaderOn } from '../../../components/common/useIsScreenReaderOn';
import { useTextScale } from '../../../components/common/useTextScale';
import { usePane } from '../../../components/frame/pane';
import { getItemAt } from '../../../domain/arrays';
import type { Satellite } from '../../../domain/satellites/satellite';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { useMapFonts } from '../../../map/useMapFonts';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../styles/typography';
import { useReceivedSatellites } from './ReceivedSatellitesProvider';
import { formatStrength, layOutBars, recordSignalBars, type BarLayout } from './recordSignalBars';

interface BarDescriptionProps extends Pick<Satellite, 'name' | 'status'> {
  strength: string;
  layout: BarLayout;
  index: number;
}

/** Lies over a bar of the picture, for screen readers. */
const BarDescription = memo(function BarDescription(props: BarDescriptionProps) {
  const { name, status, strength, layout, index } = props;
  const { t } = useTranslation('satellites');
  const { cellWidth: width, cellHeight: height } = layout;
  const { x, y } = getItemAt(layout.centers, index);
  return (
    <View
      accessible
      role="img"
      aria-label={t('signalDescription', { name, strength, status: t(`status.${status}`) })}
      style={[styles.cell, { left: x - width / 2, top: y - height / 2, width, height }]}
    />
  );
});

export function SignalBars() {
  const { colors, name: themeName } = useTheme();
  const { isRtl } = useLanguage();
  const isScreenReaderOn = useIsScreenReaderOn();
  const typeface = useMapFonts()?.regular;
  const textScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const { width: paneWidth, insets } = usePane();
  const width =
    Math.min(MAX_CONTENT_WIDTH, paneWidth - insets.left - insets.right) - 2 * SPACING.lg;
  const satellites = useReceivedSatellites();
  const barCount = satellites.length;
  const layout = useMemo(
    () => layOutBars(barCount, width, textScale, isRtl),
    [barCount, isRtl, textScale, width],
  );
  return (
    <LeftToRight style={[styles.panel, { height: layout.height, backgroundColor: colors.card }]}>
      <SkiaPictureView
        picture={recordSignalBars(Skia, satellites, layout, { colors, themeName, typeface })}
        style={StyleSheet.absoluteFill}
      />
      {isScreenReaderOn &&
        satellites.map(({ id, name, status, cn0DbHz }, index) => (
          <BarDescription
            key={id}
            name={name}
            status={status}
            strength={formatStrength(cn0DbHz)}
            layout={layout}
            index={index}
          />
        ))}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.md },
  cell: { position: 'absolute' },
});
