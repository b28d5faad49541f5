import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '../../../components/common/RoundButton';
import { HeaderScrim } from '../../../components/frame/HeaderScrim';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
} from '../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../components/frame/pane';
import type { Position } from '../../../domain/geodesy/position';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { MapControls } from '../../../map/MapControls';
import { useCreditInset } from '../../../map/MapCredit';
import { MapObstacle } from '../../../map/MapObstacle';
import type { MapCamera } from '../../../map/useMapCamera';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { LocationNotice } from '../position/LocationNotice';
import { OwnSourcePill } from '../position/PositionSourcePill';
import type { AppMapProps } from './AppMap';
import { useChartedPosition } from './useChartedPosition';

/** The toolbar, the source and a column of four buttons. */
const CONTROLS_HEIGHT = 6 * MIN_TOUCH_SIZE + 3 * SPACING.sm + SPACING.md;
const MIN_SHEET_LIMIT_FRACTION = 0.35;

export type FramedMapProps = Pick<AppMapProps, 'camera' | 'insets' | 'onPressPosition'>;

function SourcePill({ camera }: { camera: MapCamera }) {
  const hasPosition = useOwnPositionSelector(({ position }) => position !== null);
  return (
    hasPosition && (
      <MapObstacle camera={camera} style={styles.source}>
        <OwnSourcePill />
      </MapObstacle>
    )
  );
}

function OwnPositionButton({
  onPress,
}: {
  onPress(position: Position | null, hasFix: boolean): void;
}) {
  const { t } = useTranslation('map');
  const position = useChartedPosition();
  const hasFix = useOwnPositionSelector(({ fix }) => fix !== null);
  return (
    <RoundButton
      icon={hasFix ? 'crosshairs-gps' : 'crosshairs-question'}
      label={t('myPosition')}
      onPress={() => onPress(position, hasFix)}
    />
  );
}

function MissingFixNotice({ camera }: { camera: MapCamera }) {
  const status = useOwnPositionSelector(({ location }) => location.status);
  const top = useCreditInset() + SPACING.sm;
  return (
    <MapObstacle camera={camera} style={[styles.notice, { top }]}>
      <LocationNotice status={status} />
    </MapObstacle>
  );
}

interface LocatedMapProps extends Pick<InstrumentScreenProps, 'title' | 'picturePalette'> {
  camera: MapCamera;
  /** Called with a tapped position, or with null for the ship's own. */
  onSelect(selection: Position | null): void;
  /** Returns a `PositionMap`. */
  renderMap(mapProps: FramedMapProps): ReactNode;
  /** Further `RoundButton`s. */
  buttons: ReactNode;
  /** One row of controls under the header, `MIN_TOUCH_SIZE` high. */
  toolbar?: ReactNode;
  legend?: ReactNode;
  /** The content of the sheet. */
  children: ReactNode;
}

/** The frame of a map around the ship's position, with its controls. */
export function LocatedMap({
  camera,
  onSelect,
  renderMap,
  buttons,
  toolbar,
  legend,
  children,
  ...screenProps
}: LocatedMapProps) {
  const [isNoticeRequested, setIsNoticeRequested] = useState(false);
  const mapFraction = (useHeaderInset() + CONTROLS_HEIGHT) / useWindowDimensions().height;
  const toolbarHeight = toolbar ? MIN_TOUCH_SIZE : 0;

  function showOwnPosition(position: Position | null, hasFix: boolean) {
    setIsNoticeRequested(!hasFix && !isNoticeRequested);
    if (!position) return;
    onSelect(null);
    camera.centerOn(position);
  }

  const selectPosition = useCallback(
    (position: Position) => {
      setIsNoticeRequested(false);
      onSelect(position);
    },
    [onSelect],
  );

  return (
    <InstrumentScreen
      {...screenProps}
      sheetPalette="dark"
      hasHeaderScrim
      isSheetFitted
      isSheetFixed
      restingFraction={Math.max(MIN_SHEET_LIMIT_FRACTION, 1 - mapFraction)}
      renderPicture={({ insets }) => (
        <>
          {renderMap({ camera, insets, onPressPosition: selectPosition })}
          {toolbarHeight > 0 && <HeaderScrim style={{ top: insets.top, height: toolbarHeight }} />}
        </>
      )}
      overlay={
        <>
          {toolbar}
          <View style={[StyleSheet.absoluteFill, styles.controls, { top: toolbarHeight }]}>
            <SourcePill camera={camera} />
            {legend && (
              <MapObstacle camera={camera} style={styles.legend}>
                {legend}
              </MapObstacle>
            )}
            <MapControls camera={camera}>
              <OwnPositionButton onPress={showOwnPosition} />
              {buttons}
            </MapControls>
            {isNoticeRequested && <MissingFixNotice camera={camera} />}
          </View>
        </>
      }
    >
      <View style={styles.panel}>{children}</View>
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
  source: { position: 'absolute', top: 0, end: SPACING.md, maxWidth: '45%' },
  notice: {
    position: 'absolute',
    start: SPACING.md,
    end: MIN_TOUCH_SIZE + 2 * SPACING.md,
  },
});
