import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../components/common/RoundButton';
import {
  InstrumentScreen,
  type InstrumentScreenProps,
} from '../../../components/frame/InstrumentScreen';
import type { Position } from '../../../domain/geodesy/position';
import { MapControls } from '../../../map/MapControls';
import { MarkerLayer } from '../../../map/MarkerLayer';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { LocationNotice } from '../position/LocationNotice';
import { AppMap, type AppMapProps } from './AppMap';
import type { LocatedCamera } from './useLocatedCamera';

const CREDIT_PANEL_BOTTOM = 68;

interface LocatedMapProps
  extends
    LocatedCamera,
    Pick<InstrumentScreenProps, 'title' | 'subtitle' | 'picturePalette'>,
    Pick<AppMapProps, 'description' | 'palettes' | 'underlay' | 'children'> {
  /** The tapped position. Null means the ship's own. */
  selection: Position | null;
  onSelect(selection: Position | null): void;
  /** Further `RoundButton`s. */
  buttons: ReactNode;
  panel: ReactNode;
}

/** A map screen with the ship's position, a selection, controls, and `panel` in its sheet. */
export function LocatedMap({
  title,
  subtitle,
  picturePalette,
  own,
  camera,
  selection,
  onSelect,
  buttons,
  panel,
  children,
  ...mapProps
}: LocatedMapProps) {
  const { t } = useTranslation('map');
  const [isNoticeRequested, setIsNoticeRequested] = useState(false);

  function showOwnPosition() {
    setIsNoticeRequested(!own.location.fix && !isNoticeRequested);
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
      subtitle={subtitle}
      picturePalette={picturePalette}
      sheetPalette="dark"
      hasHeaderScrim
      isSheetFitted
      renderPicture={({ insets }) => (
        <AppMap insets={insets} camera={camera} onPressPosition={selectPosition} {...mapProps}>
          {children}
          {own.position && <MarkerLayer kind="ownPosition" position={own.position} />}
          {selection && <MarkerLayer kind="selection" position={selection} />}
        </AppMap>
      )}
      overlay={
        <>
          {' '}
          <MapControls camera={camera}>
            <RoundButton
              icon={own.location.fix ? 'crosshairs-gps' : 'crosshairs-question'}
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
        </>
      }
    >
      <View style={styles.panel}>{panel}</View>
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
  notice: {
    position: 'absolute',
    top: CREDIT_PANEL_BOTTOM + SPACING.sm,
    start: SPACING.md,
    end: MIN_TOUCH_SIZE + 2 * SPACING.md,
  },
});
