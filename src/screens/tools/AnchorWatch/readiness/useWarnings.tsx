import type { ReactNode } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import type { IconName } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { PROBLEM_REMEDIES, type CheckProblem } from '../../../../domain/anchor/phoneCheck';
import { assessEvidence } from '../../../../domain/interference/evidence';
import { listCurrentEvidence } from '../../../../domain/interference/interferenceLog';
import {
  isLocationUnavailable,
  type LocationStatus,
} from '../../../../domain/location/locationStatus';
import { formatPercent } from '../../../../domain/text/formatNumbers';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useFallibleAction } from '../../../../hooks/useFallibleAction';
import { useNotificationPermission } from '../../../../hooks/useNotificationPermission';
import { usePolledValue } from '../../../../hooks/usePolledValue';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatDate';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Restriction } from '../../../../services/alarm/WatchRuntime';
import { dismissMonitoringGap } from '../../../../store/anchor/anchorSlice';
import type { WatchFault } from '../../../../store/anchor/liveAnchorSlice';
import { NotificationNotice } from '../../../shared/notifications/NotificationNotice';
import { InterferenceNotice } from '../../../shared/position/InterferenceNotice';
import { LocationNotice } from '../../../shared/position/LocationNotice';
import { FaultNotice } from './FaultNotice';

const MIN_SAFE_VOLUME = 0.6;

interface Warning {
  title: string;
  /** Explains the warning and offers its remedy. */
  notice: ReactNode;
}

function createWarning(
  icon: IconName,
  title: string,
  message: string,
  action?: ReactNode,
): Warning {
  const notice = (
    <Notice tone="warning" icon={icon} title={title} message={message}>
      {action}
    </Notice>
  );
  return { title, notice };
}

function SettingsButton({ restriction }: { restriction: Restriction }) {
  const { t } = useTranslation('anchorReadiness');
  const { watchRuntime } = useServices();
  const { hasFailed, runAction } = useFallibleAction('anchor.openSettings');
  if (hasFailed) return <AppText variant="label">{t('settings.failed')}</AppText>;
  return (
    <Button
      variant="outline"
      label={t(`${restriction}.action`)}
      onPress={() => runAction(() => watchRuntime.openSettings(restriction))}
    />
  );
}

function useGapWarning(): Warning | null {
  const { t } = useTranslation(['anchorReadiness', 'common']);
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const gap = useActiveSelector(state => state.anchor.gap);
  if (!gap) return null;

  const options = { smallestUnit: 'second', grammaticalCase: 'genitive' } as const;
  const start = formatDate(gap.startMs, 'weekdayTime', language);
  const end = formatDate(gap.endMs, 'weekdayTime', language);
  return createWarning(
    'clock-alert-outline',
    gap.durationMs === null
      ? t('gap.unknownTitle')
      : t('gap.title', { duration: formatTimeSpan(gap.durationMs, language, options) }),
    start === end ? t('gap.shortMessage', { start }) : t('gap.message', { start, end }),
    <Button
      variant="outline"
      label={t('common:dismiss')}
      onPress={() => dispatch(dismissMonitoringGap())}
    />,
  );
}

/**
 * Lists whatever could keep the alarm from waking the user, with the most urgent first. Returns
 * null while there is none but a setting has not been read yet.
 */
export function useWarnings(
  locationStatus: LocationStatus,
  checkProblems?: CheckProblem[],
): Warning[] | null {
  const { t } = useTranslation(['anchorReadiness', 'interference', 'notifications']);
  const { alarm, watchRuntime } = useServices();
  const faults = useActiveSelector(state => state.liveAnchor.faults);
  const evidence = listCurrentEvidence(useActiveSelector(state => state.interferenceLog));
  const interferenceKind = assessEvidence(evidence);
  const gapWarning = useGapWarning();
  const volume = usePolledValue('alarm.checkVolume', alarm.checkVolume);
  const restrictions = usePolledValue('anchor.listRestrictions', watchRuntime.listRestrictions);
  const permission = useNotificationPermission('alarm');

  const warnings: Warning[] = [];
  function addFault(fault: WatchFault) {
    warnings.push({ title: t(`${fault}.title`), notice: <FaultNotice fault={fault} /> });
  }

  if (faults.sound || volume === null) addFault('sound');
  if (faults.service) addFault('service');
  if (isLocationUnavailable(locationStatus)) {
    warnings.push({
      title: t('location.title'),
      notice: <LocationNotice status={locationStatus} />,
    });
  }
  // A false position that stays inside the circle would raise no alarm.
  if (interferenceKind) {
    const notice = <InterferenceNotice evidence={evidence} />;
    warnings.push({ title: t(`interference:${interferenceKind}.title`), notice });
  }
  if (gapWarning) warnings.push(gapWarning);
  if (typeof volume === 'number' && volume < MIN_SAFE_VOLUME) {
    const title = t('volume.title', { volume: formatPercent(volume) });
    warnings.push(createWarning('volume-low', title, t('volume.message')));
  }
  for (const name of restrictions ?? []) {
    const icon = name === 'doNotDisturb' ? 'minus-circle' : 'battery-alert';
    const action = <SettingsButton restriction={name} />;
    warnings.push(createWarning(icon, t(`${name}.title`), t(`${name}.message`), action));
  }
  if (restrictions === null) {
    warnings.push(createWarning('help-circle', t('settings.title'), t('settings.message')));
  }
  if (faults.notification) addFault('notification');
  if (permission !== undefined && permission !== 'granted') {
    const notice = <NotificationNotice channel="alarm" purpose={t('notificationPurpose')} />;
    warnings.push({ title: t('notifications:off'), notice });
  }
  if (checkProblems?.length) {
    const remedies = checkProblems.map(problem => t(`remedy.${PROBLEM_REMEDIES[problem]}`));
    warnings.push(createWarning('cellphone-remove', t('check.failed'), remedies.join(' ')));
  }

  const isReading = volume === undefined || restrictions === undefined || permission === undefined;
  return isReading && warnings.length === 0 ? null : warnings;
}
