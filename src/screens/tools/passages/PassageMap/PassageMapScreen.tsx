import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Pill } from '../../../../components/common/Pill';
import { Segments } from '../../../../components/common/Segments';
import { InstrumentScreen } from '../../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../../components/frame/pane';
import { getItemAt } from '../../../../domain/arrays';
import type { Position } from '../../../../domain/geodesy/position';
import type { WeatherStatus } from '../../../../domain/passages/assessWeather';
import { findInsertionIndex, insertWaypoint } from '../../../../domain/passages/editWaypoints';
import { getTotalDistanceNm } from '../../../../domain/passages/legs';
import {
  createWaypoint,
  MAX_WAYPOINT_COUNT,
  type Waypoint,
} from '../../../../domain/passages/passage';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { MapControls } from '../../../../map/MapControls';
import { useMapCamera } from '../../../../map/useMapCamera';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { RouteMap } from '../shared/RouteMap';
import { usePassageDraft } from '../shared/usePassageDraft';
import { usePassageFormats } from '../shared/usePassageFormats';
import { useRouteLegs } from '../shared/useRouteLegs';

const PLACEMENTS = ['append', 'insert'] as const;
/** Leaves room around a single waypoint in which to tap the second. */
const SINGLE_WAYPOINT_MARGIN_DEG = 1;

function getInitialArea(waypoints: readonly Position[]): readonly Position[] {
  if (waypoints.length !== 1) return waypoints;
  const { lat, lon } = getItemAt(waypoints, 0);
  return [
    { lat, lon: lon - SINGLE_WAYPOINT_MARGIN_DEG },
    { lat, lon: lon + SINGLE_WAYPOINT_MARGIN_DEG },
  ];
}

type PassageMapParams = {
  passageId: string;
  /** With the legs' weather, the map is for viewing. Without it, a tap adds a waypoint. */
  statuses?: readonly WeatherStatus[];
};

export function PassageMapScreen({ route }: StaticScreenProps<PassageMapParams>) {
  const { passageId, statuses } = route.params;
  const { t } = useTranslation(['passages', 'common']);
  const navigation = useAppNavigation();
  const { formatRouteSize } = usePassageFormats();
  const { draft, updateDraft } = usePassageDraft(passageId);
  const { waypoints } = draft;
  const legs = useRouteLegs(waypoints);
  // Fitting the current waypoints would move the map after each tap.
  const [initialArea] = useState(() => getInitialArea(waypoints));
  const camera = useMapCamera(initialArea, useHeaderInset());
  const [placement, setPlacement] = useState<(typeof PLACEMENTS)[number]>('append');
  const [undoStack, setUndoStack] = useState<Waypoint[][]>([]);
  const isEditing = statuses === undefined;
  const isFull = waypoints.length >= MAX_WAYPOINT_COUNT;
  const landLegCount = legs.filter(leg => leg.crossesLand).length;

  function addWaypoint(position: Position) {
    const index =
      placement === 'insert' && legs.length > 0
        ? findInsertionIndex(legs, position)
        : waypoints.length;
    setUndoStack([waypoints, ...undoStack]);
    updateDraft({ waypoints: insertWaypoint(waypoints, index, createWaypoint(position)) });
  }

  function undoAddition() {
    updateDraft({ waypoints: getItemAt(undoStack, 0) });
    setUndoStack(undoStack.slice(1));
  }

  const footer = isEditing && (
    <View style={layout.tightRow}>
      <Button
        label={t('undo')}
        icon="undo"
        variant="outline"
        isDisabled={undoStack.length === 0}
        onPress={undoAddition}
        style={layout.fill}
      />
      <Button label={t('common:done')} onPress={navigation.goBack} style={layout.fill} />
    </View>
  );

  return (
    <InstrumentScreen
      title={t('map.title')}
      subtitle={formatRouteSize(waypoints.length, getTotalDistanceNm(legs))}
      picturePalette="inherit"
      hasHeaderScrim
      isSheetFitted
      renderPicture={({ insets }) => (
        <RouteMap
          insets={insets}
          camera={camera}
          waypoints={waypoints}
          legs={legs}
          statuses={statuses}
          onPressPosition={isEditing && !isFull ? addWaypoint : undefined}
        />
      )}
      overlay={
        <>
          {' '}
          <MapControls camera={camera} />
          {landLegCount > 0 && (
            <View aria-live="polite" style={styles.warning}>
              <Pill tone="danger" icon="terrain" label={t('land.title', { count: landLegCount })} />
            </View>
          )}
        </>
      }
      footer={footer}
    >
      {isEditing && (
        <>
          {' '}
          <AppText variant="label">
            {isFull ? t('routeFull', { max: MAX_WAYPOINT_COUNT }) : t('map.hint')}
          </AppText>
          <Segments
            label={t('addWaypoint')}
            options={PLACEMENTS.map(value => ({ value, label: t(`map.${value}`) }))}
            value={placement}
            onChange={setPlacement}
          />
        </>
      )}
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({
  warning: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center', pointerEvents: 'none' },
});
