import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../components/common/EmptyState';
import { RoundButton } from '../../../../components/common/RoundButton';
import { Screen } from '../../../../components/common/Screen';
import {
  InstrumentScreen,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import { useHasSidePanel } from '../../../../components/frame/pane';
import { createObservable } from '../../../../domain/observable';
import type { Passage } from '../../../../domain/passages/passage';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import { useOwnPositionSelector } from '../../../../hooks/usePosition';
import { useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MapControls } from '../../../../map/MapControls';
import { MapObstacle } from '../../../../map/MapObstacle';
import { useMapCamera } from '../../../../map/useMapCamera';
import { selectFollowedPassage } from '../../../../store/passages/passageSelectors';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../styles/metrics';
import { PositionBanner, selectDoubtfulPosition } from '../../../shared/position/PositionBanner';
import { ManOverboardButton } from '../../shared/ManOverboardButton';
import { usePassageFormats } from '../shared/usePassageFormats';
import { ProgressChart } from './ProgressChart';
import { ProgressList } from './ProgressList';
import { ProgressProvider } from './ProgressProvider';

const RESTING_FRACTION = 0.38;

function OwnPositionBanner() {
  const position = useOwnPositionSelector(selectDoubtfulPosition);
  return position && <PositionBanner {...position} />;
}

function FollowedPassage({ passage }: { passage: Passage }) {
  const { t } = useTranslation('following');
  const { formatTitle } = usePassageFormats();
  const [bannerHeight] = useState(() => createObservable(0));
  const hasSidePanel = useHasSidePanel();
  const camera = useMapCamera();
  const sheetRef = useRef<SheetController>(null);
  useKeepAwake(useIsScreenActive());

  return (
    <InstrumentScreen
      title={formatTitle(passage)}
      actions={
        !hasSidePanel && (
          <RoundButton
            variant="header"
            icon="format-list-numbered"
            label={t('showWaypoints')}
            onPress={() => sheetRef.current?.setExpanded(true)}
          />
        )
      }
      picturePalette="inherit"
      sheetPalette="dark"
      hasHeaderScrim
      isScrollable={false}
      restingFraction={RESTING_FRACTION}
      sheetRef={sheetRef}
      renderPicture={({ insets }) => (
        <ProgressChart camera={camera} insets={insets} bannerHeight={bannerHeight} />
      )}
      overlay={
        <>
          <View onLayout={({ nativeEvent }) => bannerHeight.set(nativeEvent.layout.height)}>
            <OwnPositionBanner />
          </View>
          <View style={[layout.fill, styles.controls]}>
            <MapControls camera={camera}>
              <RoundButton
                icon="navigation-variant"
                label={t('followShip')}
                onPress={camera.resumeFitting}
              />
            </MapControls>
            <MapObstacle camera={camera} style={styles.emergency}>
              <ManOverboardButton shape="round" />
            </MapObstacle>
          </View>
        </>
      }
    >
      <ProgressList />
    </InstrumentScreen>
  );
}

export function PassageUnderWayScreen() {
  const { t } = useTranslation(['following', 'passages']);
  const passage = useAppSelector(selectFollowedPassage);
  if (passage) {
    return (
      <ProgressProvider passage={passage}>
        <FollowedPassage passage={passage} />
      </ProgressProvider>
    );
  }
  return (
    <Screen title={t('passages:title')}>
      <EmptyState icon="map-marker-path" title={t('idle.title')} message={t('idle.message')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.md, pointerEvents: 'box-none' },
  emergency: {
    position: 'absolute',
    bottom: SPACING.md,
    end: MIN_TOUCH_SIZE + SPACING.md + SPACING.lg,
  },
});
