import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getCelestialBody, starCatalog } from '../../../../catalog/stars';
import {
  InstrumentScreen,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import { reduceRound } from '../../../../domain/celestial/fix/reduceRound';
import { STOPPED } from '../../../../domain/celestial/fix/run';
import { splitCurrentRound, type SightLog } from '../../../../domain/celestial/fix/sightLog';
import { planSights } from '../../../../domain/celestial/planning/planSights';
import { MINUTE_MS } from '../../../../domain/time';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useChosenPosition } from '../../../../hooks/usePosition';
import { useAppSelector } from '../../../../hooks/useStore';
import { PositionChooser } from '../../../shared/position/PositionChooser';
import { useSkyView } from '../shared/useSkyView';
import { ZoneRow } from '../shared/ZoneRow';
import { FixActions } from './log/FixActions';
import { FixSummary } from './log/FixSummary';
import { RoundReport } from './log/RoundReport';
import { TwilightSky } from './sky/TwilightSky';

function reduceLog({ sights, motion }: SightLog) {
  const { currentSights, otherSights } = splitCurrentRound(sights);
  const roundSights = currentSights.map(sight => ({
    ...sight,
    body: getCelestialBody(sight.bodyId),
  }));
  return {
    round: roundSights.length > 0 ? reduceRound(roundSights, motion ?? STOPPED) : null,
    currentSights,
    otherSights,
  };
}

/** Raises the sheet to show the plot whenever `sightCount` grows. */
function useSheetRaisedOnGrowth(sightCount: number) {
  const sheetRef = useRef<SheetController>(null);
  const previousCount = useRef(sightCount);
  useEffect(() => {
    if (sightCount > previousCount.current) sheetRef.current?.setExpanded(true);
    previousCount.current = sightCount;
  }, [sightCount]);
  return sheetRef;
}

export function SightsScreen() {
  const { t } = useTranslation('starFix');
  const chosenPosition = useChosenPosition();
  const { position, zone, isPort } = useSkyView(chosenPosition);
  const nowMs = Math.floor(useNowMs(MINUTE_MS) / MINUTE_MS) * MINUTE_MS;
  const log = useAppSelector(state => state.sightLog);
  const sheetRef = useSheetRaisedOnGrowth(log.sights.length);
  const plan = useMemo(
    () => position && planSights(starCatalog.listAll(), position, nowMs),
    [position, nowMs],
  );
  const { round, currentSights, otherSights } = useMemo(() => reduceLog(log), [log]);
  const coloredBodyIds = useMemo(() => {
    const bestIds = plan?.bestStars.map(({ body }) => body.id) ?? [];
    return [...new Set([...bestIds, ...currentSights.map(({ bodyId }) => bodyId)])];
  }, [plan, currentSights]);
  const view = { zone, nowMs, coloredBodyIds };

  return (
    <InstrumentScreen
      title={t('title')}
      sheetRef={sheetRef}
      restingFraction={plan ? 0.24 : 0.6}
      renderPicture={area => (
        <TwilightSky area={area} plan={plan} sights={currentSights} {...view} />
      )}
      footer={<FixActions round={round} motion={log.motion} zone={zone} nowMs={nowMs} />}
    >
      <FixSummary round={round} motion={log.motion} zone={zone} />
      {round && (
        <RoundReport round={round} motion={log.motion} otherSights={otherSights} {...view} />
      )}
      <PositionChooser {...chosenPosition}>
        <ZoneRow isPort={isPort} />
      </PositionChooser>
    </InstrumentScreen>
  );
}
