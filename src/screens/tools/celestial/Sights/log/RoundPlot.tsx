import { Button } from '../../../../../components/common/Button';
import { Notice } from '../../../../../components/common/Notice';
import type { ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import type { ClockZone } from '../../../../../domain/clockZone';
import { useAppDispatch } from '../../../../../hooks/useStore';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { setSightExcluded } from '../../../../../store/sights/sightLogSlice';
import { FixPlot } from '../plot/FixPlot';
import { MotionRow } from './MotionRow';
import { useRoundWarning } from './useRoundWarning';

interface RoundPlotProps {
  round: ReducedRound;
  hasMotion: boolean;
  zone: ClockZone;
  coloredBodyIds: readonly string[];
}

/** The plot of a round, below whatever casts doubt on it. */
export function RoundPlot({ round, hasMotion, zone, coloredBodyIds }: RoundPlotProps) {
  const { t } = useTranslation('starFix');
  const dispatch = useAppDispatch();
  const warning = useRoundWarning(round, zone);
  const suspectId = warning?.suspectId;
  return (
    <>
      {warning && (
        <Notice tone="warning" title={warning.title} message={warning.message}>
          {suspectId && (
            <Button
              variant="outline"
              label={t('suspect.exclude')}
              onPress={() => dispatch(setSightExcluded({ id: suspectId, isExcluded: true }))}
            />
          )}
        </Notice>
      )}
      {!hasMotion && <MotionRow motion={null} />}
      <FixPlot round={round} coloredBodyIds={coloredBodyIds} />
    </>
  );
}
