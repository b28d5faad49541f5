import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { getItemAt } from '../../../../domain/arrays';
import type { ResolvedPosition } from '../../../../domain/location/positionChoice';
import { computeEtaMs } from '../../../../domain/passages/schedule';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../hooks/useStore';
import { stopFollowing } from '../../../../store/passages/followedPassageSlice';
import { layout } from '../../../../styles/layout';
import { AttributionLink } from '../../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../../shared/feeds/DataAgeLabel';
import { GridSpacingLabel } from '../../../shared/feeds/GridSpacingLabel';
import { PositionSourcePill } from '../../../shared/position/PositionSourcePill';
import { OwnPositionStatus } from '../../shared/OwnPositionStatus';
import { DestructiveButton } from '../shared/DestructiveButton';
import { HarbourNotices } from '../shared/HarbourNotices';
import { WaypointList } from '../shared/WaypointList';
import { ConditionsAhead } from './ConditionsAhead';
import { NextWaypoint } from './NextWaypoint';
import { ProgressRow } from './ProgressRow';
import type { PassageProgress } from './usePassageProgress';

/** The readings, and then the legs from the one before the active leg onwards. */
export function ProgressList({
  progress,
  own,
}: {
  progress: PassageProgress;
  own: ResolvedPosition;
}) {
  const { t } = useTranslation('following');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { passage, legs, leg, feed, departAtMs } = progress;
  const legIndexes = [...legs.keys()].slice(Math.max(progress.legIndex - 1, 0));

  function endPassage() {
    navigation.goBack();
    dispatch(stopFollowing());
  }

  const header = (
    <View style={layout.tightColumn}>
      {!own.fix && leg && <OwnPositionStatus {...own} />}
      {leg ? (
        <NextWaypoint
          progress={progress}
          leg={leg}
          isEstimated={own.fix?.source === 'deadReckoning'}
        />
      ) : (
        <Notice tone="success" icon="flag-checkered" title={t('arrived')}>
          <Button label={t('finish')} onPress={endPassage} />
        </Notice>
      )}
      <View style={layout.wrappedRow}>
        {leg && <ConditionsAhead progress={progress} />}
        <PositionSourcePill {...own} />
      </View>
      {feed.data && <DataAgeLabel data={feed.data} />}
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
    </View>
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
      data={legIndexes}
      keyExtractor={String}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: legIndex }) => {
        const scheduledLeg = progress.scheduledLegs[legIndex];
        return (
          <ProgressRow
            leg={getItemAt(legs, legIndex)}
            legIndex={legIndex}
            legStyle={getItemAt(progress.legStyles, legIndex)}
            etaMs={scheduledLeg && computeEtaMs(departAtMs, scheduledLeg)}
            nowMs={progress.nowMs}
            limits={passage}
            assessment={progress.assessments[legIndex]}
            crossesLand={Boolean(progress.landIntervals[legIndex]?.length)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-around' },
});
