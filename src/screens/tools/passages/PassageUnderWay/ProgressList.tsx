import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { getItemAt } from '../../../../domain/arrays';
import { computeEtaMs } from '../../../../domain/passages/schedule';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useOwnPosition, useOwnPositionSelector } from '../../../../hooks/usePosition';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { stopFollowing } from '../../../../store/passages/followedPassageSlice';
import { layout } from '../../../../styles/layout';
import { AttributionLink } from '../../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../../shared/feeds/DataAgeLabel';
import { GridSpacingLabel } from '../../../shared/feeds/GridSpacingLabel';
import { OwnSourcePill } from '../../../shared/position/PositionSourcePill';
import { OwnPositionStatus } from '../../shared/OwnPositionStatus';
import { DestructiveButton } from '../shared/DestructiveButton';
import { HarbourNotices } from '../shared/HarbourNotices';
import { WaypointList } from '../shared/WaypointList';
import { ConditionsAhead } from './ConditionsAhead';
import { NextWaypoint } from './NextWaypoint';
import { usePassageProgress } from './ProgressProvider';
import { ProgressRow } from './ProgressRow';

function MissingFixStatus() {
  return <OwnPositionStatus {...useOwnPosition()} />;
}

/** The readings, and then the legs from the one before the active leg onwards. */
export function ProgressList() {
  const { t } = useTranslation('following');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const progress = usePassageProgress();
  const { passage, legs, leg, feed, departAtMs } = progress;
  const hasFix = useOwnPositionSelector(({ fix }) => fix !== null);

  function endPassage() {
    navigation.goBack();
    dispatch(stopFollowing());
  }

  const header = (
    <>
      {!hasFix && leg && <MissingFixStatus />}
      {leg ? (
        <NextWaypoint progress={progress} leg={leg} />
      ) : (
        <Notice tone="success" icon="flag-checkered" title={t('arrived')}>
          <Button label={t('finish')} onPress={endPassage} />
        </Notice>
      )}
      <View style={layout.wrappedRow}>
        {leg && <ConditionsAhead progress={progress} />}
        {feed.data && <DataAgeLabel data={feed.data} />}
      </View>
      <OwnSourcePill />
    </>
  );
  const subheader = (
    <>
      {leg && <HarbourNotices waypoints={passage.waypoints} />}
      <View style={[layout.wrappedRow, styles.buttons]}>
        <Button
          label={t('edit')}
          icon="pencil-outline"
          variant="text"
          onPress={() =>
            navigation.navigate('PassageEditor', { passageId: passage.id }, { pop: true })
          }
        />
        {leg && <DestructiveButton action="stop" onConfirm={endPassage} />}
      </View>
    </>
  );
  const footer = (
    <View style={layout.tightColumn}>
      {feed.data && <GridSpacingLabel spacingDeg={feed.data.gridSpacingDeg} />}
      {feed.data && <AttributionLink attribution={feed.data.attribution} />}
      <AppText variant="caption" color="muted">
        {t('limits')}
      </AppText>
    </View>
  );

  return (
    <WaypointList
      header={header}
      subheader={subheader}
      startIndex={Math.max(progress.legIndex - 1, 0)}
      endIndex={legs.length}
      footer={footer}
      renderRow={legIndex => {
        const scheduledLeg = progress.scheduledLegs[legIndex];
        return (
          <ProgressRow
            leg={getItemAt(legs, legIndex)}
            legIndex={legIndex}
            legStyle={getItemAt(progress.legStyles, legIndex)}
            etaMs={scheduledLeg && computeEtaMs(departAtMs, scheduledLeg)}
            nowMs={progress.nowMs}
            formats={progress.formats}
            assessment={progress.assessments[legIndex]}
            landIntervals={progress.landIntervals[legIndex]}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-around' },
});
