import type { ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import { RELIABLE_SIGHT_LIMITS } from '../../../../../domain/celestial/reduceSight';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { useBodyName } from '../../shared/useBodyName';

interface RoundWarning {
  title: string;
  message: string;
  /** Set if exactly one sight disagrees. */
  suspectId?: string;
}

/** Returns the strongest reason to doubt the round's result, or null. */
export function useRoundWarning(round: ReducedRound | null, zone: ClockZone): RoundWarning | null {
  const { t } = useTranslation(['starFix', 'sights', 'common']);
  const getBodyName = useBodyName();
  const usedSights = round?.sights.filter(({ sight }) => !sight.isExcluded) ?? [];
  const suspects = usedSights.filter(({ isSuspect }) => isSuspect);
  const names = [...new Set(suspects.map(({ observation }) => getBodyName(observation.body)))];
  if (suspects.length > 1) {
    return {
      title: t('suspect.several'),
      message: t('suspect.severalHint', { names: names.join(t('common:listSeparator')) }),
    };
  }
  if (suspects[0]) {
    const { id, timeMs } = suspects[0].sight;
    return {
      title: t('suspect.single', {
        name: getBodyName(suspects[0].observation.body),
        time: formatClockTime(timeMs, zone, 'seconds'),
      }),
      message: t('suspect.singleHint'),
      suspectId: id,
    };
  }
  const blunder = (['belowHorizon', 'offMeridian', 'longIntercept'] as const).find(warning =>
    usedSights.some(({ reduction }) => reduction.warning === warning),
  );
  if (!blunder) return null;
  return {
    title: t(`sights:warning.${blunder}`, RELIABLE_SIGHT_LIMITS),
    message: t(`sights:warning.${blunder}Hint`),
  };
}
