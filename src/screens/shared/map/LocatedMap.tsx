import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../../../components/common/RoundButton';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
} from '../../../components/frame/InstrumentScreen';
import type { Position } from '../../../domain/geodesy/position';
import { projectPosition } from '../../../domain/map/mercator';
import { MapControls } from '../../../map/MapControls';
import { MapObstacle } from '../../../map/MapObstacle';
import { MarkerLayer } from '../../../map/MarkerLayer';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { LocationNotice } from '../position/LocationNotice';
import { PositionSourcePill } from '../position/PositionSourcePill';
import { AppMap, type AppMapProps } from './AppMap';
import type { LocatedCamera } from './useLocatedCamera';
import { useRoundedPosition } from './useRoundedPosition';

const CREDIT_PANEL_BOTTOM = 68;

interface LocatedMapProps
  extends
    LocatedCamera,
    Pick<InstrumentScreenProps, 'title' | 'picturePalette'>,
    Pick<
      AppMapProps,
      'description' | 'palettes' | 'labels' | 'markerPoints' | 'underlay' | 'overlay' | 'children'
    > {
  /** The tapped position. Null means the ship's own. */
  selection: Position | null;
  onSelect(selection: Position | null): void;
  /** Further `RoundButton`s. */
  buttons: ReactNode;
  panel: ReactNode;
  /** One row of controls under the header. */
  toolbar?: ReactNode;
  legend?: ReactNode;
  /** A view in the map's own coordinates. */
  renderCallout?(insets: EdgeInsets): ReactNode;
}

/** A map screen with the ship's position, a selection, controls, and `panel` in its sheet. */
export function LocatedMap({
  title,
  picturePalette,
  own,
  camera,
  selection,
  onSelect,
  buttons,
  panel,
  toolbar,
  legend,
  renderCallout,
  markerPoints,
  children,
  ...mapProps
}: LocatedMapProps) {
  const { t } = useTranslation('map');
  const [isNoticeRequested, setIsNoticeRequested] = useState(false);
  const toolbarHeight = toolbar ? MIN_TOUCH_SIZE : 0;
  const ownPosition = useRoundedPosition(own.position);
  const allMarkerPoints = useMemo(() => {
    const positions = [ownPosition, selection].filter(position => position !== null);
    return [...(markerPoints ?? []), ...positions.map(projectPosition)];
  }, [markerPoints, ownPosition, selection]);

  function showOwnPosition() {
    setIsNoticeRequested(!own.fix && !isNoticeRequested);
    if (!own.position) return;
    onSelect(null);
    camera.centerOn(own.position);
  }

  function selectPosition(position: Position) {
    setIsNoticeRequested(false);
    onSelect(position);
  }

  return (
    <InstrumentScreen
      title={title}
      picturePalette={picturePalette}
      sheetPalette="dark"
      hasHeaderScrim
      isSheetFitted
      renderPicture={area => {
        const insets = { ...area.insets, top: area.insets.top + toolbarHeight };
        return (
          <>
            <AppMap
              markerPoints={allMarkerPoints}
              insets={insets}
              camera={camera}
              onPressPosition={selectPosition}
              {...mapProps}
            >
              {children}
              {own.position && <MarkerLayer kind="ownPosition" position={own.position} />}
              {selection && <MarkerLayer kind="selection" position={selection} />}
            </AppMap>
            {renderCallout?.(insets)}
          </>
        );
      }}
      overlay={
        <>
          {toolbar}
          <View style={[StyleSheet.absoluteFill, styles.controls, { top: toolbarHeight }]}>
            {own.position && (
              <MapObstacle camera={camera} style={styles.source}>
                <PositionSourcePill {...own} />
              </MapObstacle>
            )}
            {legend && (
              <MapObstacle camera={camera} style={styles.legend}>
                {legend}
              </MapObstacle>
            )}
            <MapControls camera={camera}>
              <RoundButton
                icon={own.fix ? 'crosshairs-gps' : 'crosshairs-question'}
                label={t('myPosition')}
                onPress={showOwnPosition}
              />
              {buttons}
            </MapControls>
            {isNoticeRequested && (
              <View style={styles.notice}>
                <LocationNotice status={own.location.status} />
              </View>
            )}
          </View>
        </>
      }
    >
      <View style={styles.panel}>{panel}</View>
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
  controls: { pointerEvents: 'box-none' },
  legend: {
    position: 'absolute',
    bottom: SPACING.md,
    start: SPACING.md,
    end: MIN_TOUCH_SIZE + 2 * SPACING.md,
    pointerEvents: 'none',
  },
  source: { position: 'absolute', top: 0, end: SPACING.md, maxWidth: '50%' },
  notice: {
    position: 'absolute',
    top: CREDIT_PANEL_BOTTOM + SPACING.sm,
    start: SPACING.md,
    end: MIN_TOUCH_SIZE + 2 * SPACING.md,
  },
});
