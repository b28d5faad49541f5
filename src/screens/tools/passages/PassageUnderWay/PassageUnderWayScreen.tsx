import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../components/common/EmptyState';
import { RoundButton } from '../../../../components/common/RoundButton';
import { Screen } from '../../../../components/common/Screen';
import {
  InstrumentScreen,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../../components/frame/pane';
import { useMeasuredHeight } from '../../../../components/frame/useMeasuredHeight';
import type { Passage } from '../../../../domain/passages/passage';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import { useOwnPosition } from '../../../../hooks/usePosition';
import { useAppSelector } from '../../../../hooks/useStore';
import { MapControls } from '../../../../map/MapControls';
import { MapObstacle } from '../../../../map/MapObstacle';
import { useMapCamera } from '../../../../map/useMapCamera';
import { selectFollowedPassage } from '../../../../store/passages/passageSelectors';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../styles/metrics';
import { PositionBanner } from '../../../shared/position/PositionBanner';
import { ManOverboardButton } from '../../shared/ManOverboardButton';
import { ROUTE_FIT_PADDING } from '../shared/RouteMap';
import { usePassageFormats } from '../shared/usePassageFormats';
import { ProgressChart } from './ProgressChart';
import { ProgressList } from './ProgressList';
import { usePassageProgress } from './usePassageProgress';

const RESTING_FRACTION = 0.38;

function FollowedPassage({ passage }: { passage: Passage }) {
  const { t } = useTranslation('following');
  const { formatTitle } = usePassageFormats();
  const own = useOwnPosition();
  const progress = usePassageProgress(passage, own.fix);
  const { leg } = progress;
  const [bannerHeight = 0, measureBanner] = useMeasuredHeight();
  const fittedPositions = useMemo(
    () => (leg ? [own.fix ?? leg.start, leg.end] : passage.waypoints),
    [leg, own.fix, passage.waypoints],
  );
  const camera = useMapCamera(
    fittedPositions,
    useHeaderInset() + bannerHeight,
    ROUTE_FIT_PADDING + SPACING.xl,
  );
  const sheetRef = useRef<SheetController>(null);
  useKeepAwake(useIsScreenActive());

  return (
    <InstrumentScreen
      title={formatTitle(passage)}
      actions={
        <RoundButton
          variant="header"
          icon="format-list-numbered"
          label={t('showWaypoints')}
          onPress={() => sheetRef.current?.setExpanded(true)}
        />
      }
      picturePalette="inherit"
      sheetPalette="dark"
      hasHeaderScrim
      isScrollable={false}
      restingFraction={RESTING_FRACTION}
      sheetRef={sheetRef}
      renderPicture={({ insets }) => (
        <ProgressChart
          camera={camera}
          insets={insets}
          bannerHeight={bannerHeight}
          progress={progress}
          own={own}
        />
      )}
      overlay={
        <>
          <View onLayout={measureBanner}>
            <PositionBanner {...own} />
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
      <ProgressList progress={progress} own={own} />
    </InstrumentScreen>
  );
}

export function PassageUnderWayScreen() {
  const { t } = useTranslation(['following', 'passages']);
  const passage = useAppSelector(selectFollowedPassage);
  if (passage) return <FollowedPassage passage={passage} />;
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
