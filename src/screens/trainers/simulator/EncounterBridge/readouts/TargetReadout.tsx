import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import {
  getRangeNm,
  getTrueBearingDeg,
  predictApproach,
} from '../../../../../domain/encounters/geometry';
import {
  formatBearing,
  formatDecimal,
  UNKNOWN_VALUE,
} from '../../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { SPACING } from '../../../../../styles/metrics';
import { formatRangeNm, formatRunTime } from '../../shared/formatReadings';
import { useIsExamMode } from '../../shared/useIsExamMode';
import { selectEcho, selectPassingNm, useBridgeSelector, type BridgeState } from '../bridgeStore';
import { LiveText } from './LiveText';
import { Reading, ReadoutCard } from './ReadoutCard';
import { TrialCard } from './TrialCard';

/** Beyond this TCPA the range is all but steady, and a prediction means nothing. */
const MAX_TCPA_MINUTES = 180;
const APPROACH_TONES = { inside: 'danger', outside: 'success', opening: undefined } as const;

/** Returns the selected echo's closest approach, if it is closing. */
function selectApproach(state: BridgeState) {
  const echo = selectEcho(state);
  const approach = echo && predictApproach(state.frame.own, echo);
  return approach && approach.tcpaMinutes > 0 && approach.tcpaMinutes < MAX_TCPA_MINUTES
    ? approach
    : undefined;
}

function selectApproachStatus(state: BridgeState): keyof typeof APPROACH_TONES {
  const approach = selectApproach(state);
  if (!approach) return 'opening';
  return approach.cpaNm < selectPassingNm(state) ? 'inside' : 'outside';
}

function selectCpaText(state: BridgeState): string {
  const approach = selectApproach(state);
  return approach ? formatRangeNm(approach.cpaNm) : UNKNOWN_VALUE;
}

function selectTcpaText(state: BridgeState): string {
  const approach = selectApproach(state);
  return approach ? formatDecimal(approach.tcpaMinutes, 1) : UNKNOWN_VALUE;
}

function ApproachCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('simulator');
  const status = useBridgeSelector(selectApproachStatus);
  const limit = useBridgeSelector(selectPassingNm);
  const tone = APPROACH_TONES[status];
  const size = isCompact ? 'medium' : 'large';
  return (
    <ReadoutCard tone={tone}>
      <Reading label={t('cpa')} size={size} tone={tone} selectText={selectCpaText} />
      <Reading
        label={t('tcpa')}
        size={size}
        tone={status === 'inside' ? tone : undefined}
        selectText={selectTcpaText}
      />
      <AppText variant="micro" weight="semibold" color={tone ?? 'muted'} isCompact>
        {t(`approach.${status}`, { limit })}
      </AppText>
    </ReadoutCard>
  );
}

/** The latest bearings of the selected target. Until one is taken, the radar's course and speed. */
function BearingCard({ maxCount }: { maxCount: number }) {
  const { t } = useTranslation('simulator');
  const isExamMode = useIsExamMode();
  const hasEcho = useBridgeSelector(state => selectEcho(state) !== undefined);
  const selectedIndex = useBridgeSelector(state => state.selectedIndex);
  const bearings = useBridgeSelector(({ session }) => session.bearings)
    .filter(bearing => bearing.targetIndex === selectedIndex)
    .slice(-maxCount);

  function selectCourseText(state: BridgeState): string {
    const echo = selectEcho(state);
    return formatBearing(echo?.speedKn ? echo.headingDeg : null);
  }

  if (bearings.length === 0 && hasEcho && !isExamMode) {
    return (
      <ReadoutCard>
        <Reading label={t('course')} size="small" selectText={selectCourseText} />
        <Reading
          label={t('speed')}
          size="small"
          selectText={state =>
            t('knots', { value: formatDecimal(selectEcho(state)?.speedKn ?? 0, 1) })
          }
        />
      </ReadoutCard>
    );
  }
  const hasTitle = isExamMode ? hasEcho : bearings.length > 0 && bearings.length < maxCount;
  return (
    <ReadoutCard>
      {hasTitle && (
        <AppText variant="micro" weight="semibold" isCentered isCompact>
          {t('bearings')}
        </AppText>
      )}
      <View aria-live="polite">
        {bearings.map(({ timeS, bearingDeg }, index) => (
          <Reading
            key={index}
            label={formatRunTime(timeS)}
            size={isExamMode ? 'medium' : 'small'}
            selectText={() => formatBearing(bearingDeg, 1)}
          />
        ))}
      </View>
      {bearings.length === 0 && (
        <AppText variant="caption" color="muted" isCentered isCompact>
          {t(hasEcho ? 'bearingsHint' : 'noEchoHint')}
        </AppText>
      )}
    </ReadoutCard>
  );
}

/** What is known of the selected target. */
export function TargetReadout({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('simulator');
  const isExamMode = useIsExamMode();
  const hasApproach = useBridgeSelector(state => selectEcho(state) !== undefined) && !isExamMode;
  const hasTrial = useBridgeSelector(({ session }) => session.trialTurnDeg !== 0);

  function selectPositionText(state: BridgeState): string {
    const echo = selectEcho(state);
    if (!echo) return t('noEcho');
    const { own } = state.frame;
    return t('echoPosition', {
      bearing: formatBearing(getTrueBearingDeg(own, echo)),
      range: formatRangeNm(getRangeNm(own, echo)),
    });
  }

  return (
    <View style={styles.readout}>
      <LiveText variant="label" isCentered selectText={selectPositionText} />
      {hasApproach ? (
        <ApproachCard isCompact={isCompact} />
      ) : (
        <BearingCard maxCount={isCompact ? 3 : 4} />
      )}
      {hasTrial && <TrialCard hasCpa={hasApproach} isCompact={isCompact} />}
      {!hasTrial && hasApproach && <BearingCard maxCount={isCompact ? 2 : 3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, gap: SPACING.xs },
});
