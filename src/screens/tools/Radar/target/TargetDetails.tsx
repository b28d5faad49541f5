import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { FigureRow } from '../../../../components/common/FigureRow';
import type { IconName } from '../../../../components/common/Icon';
import type { Figure } from '../../../../components/common/LargeFigure';
import { Notice } from '../../../../components/common/Notice';
import { Pill } from '../../../../components/common/Pill';
import { useTextScale } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import { getNavigationStatus, type NavigationStatus } from '../../../../domain/nmea/aisCodes';
import { MAX_OWN_ECHO_RANGE_NM } from '../../../../domain/radar/ownEcho';
import {
  isOtherVessel,
  type TargetRisk,
  type TrackedTarget,
} from '../../../../domain/radar/target';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';
import { OwnPositionStatus } from '../../shared/OwnPositionStatus';
import { MIN_REGULAR_WIDTH } from '../scope/scopeView';
import { useRadarSelector } from '../useRadar';
import { useTargetFormats } from '../useTargetFormats';
import { ScopeReadings } from './ScopeReadings';
import { TargetLights } from './TargetLights';
import { TargetParticulars } from './TargetParticulars';
import { useTarget } from './useTarget';

/** Of all the values in the row of figures. More leave no room for a unit beside each. */
const MAX_VALUE_CHARACTER_COUNT = 14;

const RISK_STYLES: Record<TargetRisk, { icon: IconName; tone: Tone }> = {
  distress: { icon: 'alarm-light', tone: 'danger' },
  close: { icon: 'alert', tone: 'danger' },
  beaconTest: { icon: 'information-outline', tone: 'neutral' },
  unknown: { icon: 'help-circle-outline', tone: 'warning' },
  closing: { icon: 'arrow-collapse', tone: 'primary' },
  opening: { icon: 'arrow-expand', tone: 'neutral' },
  stationary: { icon: 'equal', tone: 'neutral' },
  aid: { icon: 'lighthouse', tone: 'neutral' },
  ownShip: { icon: 'ferry', tone: 'neutral' },
};

/** Moves the units into the labels if the values are long, so that the row does not wrap. */
function fitFigures(figures: Figure[]): Figure[] {
  const characterCount = figures.map(figure => figure.value).join('').length;
  if (characterCount <= MAX_VALUE_CHARACTER_COUNT) return figures;
  return figures.map(({ unit, ...figure }) =>
    unit ? { ...figure, label: `${figure.label} ${unit}` } : figure,
  );
}

interface StatusPillsProps extends Pick<TrackedTarget, 'risk' | 'isStale'> {
  status: NavigationStatus | null;
  isOffPosition: boolean | undefined;
}

function StatusPills(props: StatusPillsProps) {
  const { risk, isStale, status, isOffPosition } = props;
  const { t } = useTranslation('radar');
  return (
    <View style={layout.wrappedRow}>
      <Pill label={t(`risk.${risk}`)} {...RISK_STYLES[risk]} />
      {status && (
        <Pill
          label={t(`status.${status}`)}
          tone={status === 'underWayUsingEngine' ? 'neutral' : 'warning'}
        />
      )}
      {isStale && <Pill label={t('stale')} icon="clock-alert-outline" tone="warning" />}
      {isOffPosition && <Pill label={t('offPosition')} icon="alert" tone="warning" />}
    </View>
  );
}

function TargetNotices({ target: { risk, report, velocityKn } }: { target: TrackedTarget }) {
  const { t } = useTranslation('radar');
  const explanations = [
    risk === 'distress' && t('distressAdvice'),
    risk === 'beaconTest' && t('beaconTestHint'),
    risk === 'unknown' && t(velocityKn ? 'ownMotionUnknown' : 'targetMotionUnknown'),
    report.isVirtual && t('virtualAidHint'),
  ].filter(text => typeof text === 'string');
  return (
    <>
      {explanations.map(text => (
        <AppText key={text} variant="label" weight="regular">
          {text}
        </AppText>
      ))}
      {report.isMmsiShared && (
        <Notice tone="warning" title={t('sharedMmsi')} message={t('sharedMmsiHint')} />
      )}
    </>
  );
}

/** The sheet's content while a target is selected. */
export function TargetDetails({ targetId }: { targetId: string }) {
  const { t } = useTranslation('radar');
  const { listFigures } = useTargetFormats();
  const { width } = usePane();
  const textScale = useTextScale();
  const ownPosition = useRadarSelector(snapshot => snapshot.ownPosition);
  const target = useTarget(targetId);
  if (!ownPosition.position) return <OwnPositionStatus {...ownPosition} />;
  if (!target) return <AppText>{t('lost.message')}</AppText>;

  return (
    <>
      <StatusPills
        risk={target.risk}
        isStale={target.isStale}
        status={getNavigationStatus(target.report)}
        isOffPosition={target.report.isOffPosition}
      />
      <FigureRow
        surface="none"
        size={width >= MIN_REGULAR_WIDTH ? 'medium' : 'small'}
        figures={fitFigures(listFigures(target))}
      />
      <TargetNotices target={target} />
      {textScale > MAX_COMPACT_TEXT_SCALE && <ScopeReadings targetId={targetId} />}
      {isOtherVessel(target) && <TargetLights target={target} />}
      <TargetParticulars
        targetId={targetId}
        report={target.report}
        hasMotion={target.risk !== 'aid'}
        canBeOwnShip={isOtherVessel(target) && target.rangeNm <= MAX_OWN_ECHO_RANGE_NM}
      />
    </>
  );
}
