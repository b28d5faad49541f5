import { useMemo } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../../components/common/Notice';
import { Pill } from '../../../../components/common/Pill';
import { moveWaypoint } from '../../../../domain/passages/editWaypoints';
import type { Waypoint } from '../../../../domain/passages/passage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { landChecker } from './useLandIntervals';
import { usePassageFormats } from './usePassageFormats';

interface HarbourNoticesProps {
  waypoints: readonly Waypoint[];
  /** Undefined if the route cannot be edited. */
  onChange?(waypoints: Waypoint[]): void;
}

/** One notice for each waypoint around which the land check is skipped. */
export function HarbourNotices({ waypoints, onChange }: HarbourNoticesProps) {
  const { t } = useTranslation('passages');
  const { formatDistance, formatWaypointName } = usePassageFormats();
  const harbours = useMemo(
    () =>
      waypoints.flatMap((waypoint, index) => {
        const harbour = landChecker.findHarbour(waypoint);
        return harbour ? { ...harbour, waypoint, index } : [];
      }),
    [waypoints],
  );

  return harbours.map(({ waypoint, index, approach, radiusNm }) => (
    <Notice
      key={index}
      tone="warning"
      icon="anchor"
      title={t('harbour.title', {
        distance: formatDistance(radiusNm),
        name: formatWaypointName(waypoint, index),
      })}
      message={t('harbour.message')}
    >
      {onChange && (
        <View style={layout.wrappedRow}>
          <Pill
            icon="map-marker-path"
            label={t('harbour.move')}
            onPress={() => onChange(moveWaypoint(waypoints, index, approach))}
          />
        </View>
      )}
    </Notice>
  ));
}
