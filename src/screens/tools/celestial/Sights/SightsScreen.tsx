import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCelestialBody, starCatalog } from '../../../../catalog/stars';
import { BlockList } from '../../../../components/common/BlockList';
import { useTextScale } from '../../../../components/common/useTextScale';
import {
  InstrumentScreen,
  type SheetController,
} from '../../../../components/frame/InstrumentScreen';
import { useHasSidePanel, usePane } from '../../../../components/frame/pane';
import { reduceRound } from '../../../../domain/celestial/fix/reduceRound';
import { STOPPED } from '../../../../domain/celestial/fix/run';
import { splitCurrentRound, type SightLog } from '../../../../domain/celestial/fix/sightLog';
import { planSights } from '../../../../domain/celestial/planning/planSights';
import { useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ChosenPositionRows } from '../../shared/ChosenPositionRows';
import { useMinuteMs } from '../../shared/useMinuteMs';
import { useSkyView } from '../shared/useSkyView';
import { ZoneRow } from '../shared/ZoneRow';
import { FixActions } from './log/FixActions';
import { FixSummary } from './log/FixSummary';
import { RoundPlot } from './log/RoundPlot';
import { RoundReport } from './log/RoundReport';
import { SHEET_HEIGHT } from './plot/plottingSheet';
import { TwilightSky } from './sky/TwilightSky';

/** The sheet's handle, the gap below `FixSummary`, and the footer. */
const SHEET_CONTROLS_HEIGHT = 102;
/** `FixSummary` in Arabic, at 100% text. */
const SUMMARY_HEIGHT = 95;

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
  const { position, zone, isPort } = useSkyView();
  const nowMs = useMinuteMs();
  const windowHeight = useWindowDimensions().height;
  const hasSidePanel = useHasSidePanel();
  const summaryHeight = SUMMARY_HEIGHT * useTextScale();
  const restingHeight = SHEET_CONTROLS_HEIGHT + summaryHeight + usePane().insets.bottom;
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
  const isOnlySummaryInView = plan !== null && !hasSidePanel;
  const view = { zone, nowMs, coloredBodyIds };

  return (
    <InstrumentScreen
      title={t('title')}
      sheetRef={sheetRef}
      restingFraction={plan ? restingHeight / windowHeight : 0.6}
      renderPicture={area => (
        <TwilightSky area={area} plan={plan} sights={currentSights} {...view} />
      )}
      footer={<FixActions round={round} motion={log.motion} zone={zone} nowMs={nowMs} />}
    >
      <BlockList blockHeight={isOnlySummaryInView ? 2 * windowHeight : SHEET_HEIGHT / 2}>
        <View style={isOnlySummaryInView && [styles.summary, { minHeight: summaryHeight }]}>
          <FixSummary round={round} motion={log.motion} zone={zone} />
        </View>
        {round && (
          <RoundPlot {...{ round, zone, coloredBodyIds }} hasMotion={log.motion !== null} />
        )}
        {round && (
          <RoundReport round={round} motion={log.motion} otherSights={otherSights} {...view} />
        )}
        <ChosenPositionRows>
          <ZoneRow isPort={isPort} />
        </ChosenPositionRows>
      </BlockList>
    </InstrumentScreen>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: 'center' } });
