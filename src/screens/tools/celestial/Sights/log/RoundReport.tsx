import { memo } from 'react';
import { View } from 'react-native';
import { getCelestialBody } from '../../../../../catalog/stars';
import { AppText } from '../../../../../components/common/AppText';
import { Notice } from '../../../../../components/common/Notice';
import { isFixRecent, type ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import { MAX_RUN_MS, type StoredSight } from '../../../../../domain/celestial/fix/sightLog';
import type { ClockZone } from '../../../../../domain/clockZone';
import { formatPosition } from '../../../../../domain/geodesy/formatPosition';
import type { Position } from '../../../../../domain/geodesy/position';
import type { Motion } from '../../../../../domain/location/deadReckoning';
import { HOUR_MS } from '../../../../../domain/time';
import { useAppNavigation } from '../../../../../hooks/useAppNavigation';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { DeleteSightsButton } from '../../shared/DeleteSightsButton';
import { useBodyColor } from '../useBodyColor';
import { MotionRow } from './MotionRow';
import { OtherSights } from './OtherSights';
import { SightRow } from './SightRow';

interface RoundReportProps {
  round: ReducedRound;
  motion: Motion | null;
  otherSights: readonly StoredSight[];
  zone: ClockZone;
  nowMs: number;
  coloredBodyIds: readonly string[];
}

/** The sights of a round, and the rest of the log. */
export const RoundReport = memo(function RoundReport(props: RoundReportProps) {
  const { round, motion, otherSights, zone, nowMs, coloredBodyIds } = props;
  const { t } = useTranslation('starFix');
  const navigation = useAppNavigation();
  const getBodyColor = useBodyColor(coloredBodyIds);
  const allSights = [...round.sights.map(({ sight }) => sight), ...otherSights];

  function openWorking(sight: StoredSight, position: Position) {
    const { id: sightId, bodyId, timeMs, reading, meridianBearing } = sight;
    const observation = { body: getCelestialBody(bodyId), position, timeMs };
    navigation.navigate('SightWorking', { observation, reading, meridianBearing, sightId });
  }

  return (
    <>
      <AppText variant="caption" color="muted">
        {t('interceptsFrom', { position: formatPosition(round.drPosition) })}
      </AppText>
      <View>
        {round.sights.map(reduced => (
          <SightRow
            key={reduced.sight.id}
            {...reduced}
            color={getBodyColor(reduced.observation.body)}
            zone={zone}
            onPress={() => openWorking(reduced.sight, reduced.observation.position)}
          />
        ))}
      </View>
      {motion && <MotionRow motion={motion} />}
      {round.fix && !isFixRecent(round.timeMs, nowMs) && (
        <Notice title={t('useFix.tooOld', { hourCount: MAX_RUN_MS / HOUR_MS })} />
      )}
      {otherSights.length > 0 && (
        <OtherSights
          sights={otherSights}
          zone={zone}
          onOpen={sight => openWorking(sight, sight.position)}
        />
      )}
      <DeleteSightsButton label={t('delete.all')} sightIds={allSights.map(({ id }) => id)} />
    </>
  );
});
