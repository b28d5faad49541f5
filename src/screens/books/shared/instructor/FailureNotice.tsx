import type { IconName } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { isCallFailure } from '../../../../domain/callFailure';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CALL_FAILURE_ICONS } from '../../../shared/callFailureIcons';
import type { Failure } from './exchange';

const FAILURE_ICONS: Record<Failure, IconName> = {
  ...CALL_FAILURE_ICONS,
  interrupted: 'connection',
  stalled: 'timer-sand',
  truncated: 'content-cut',
  unavailable: 'message-off-outline',
};

export function FailureNotice({ failure }: { failure: Failure }) {
  const { t } = useTranslation(['instructor', 'callFailure']);
  return (
    <Notice
      tone="warning"
      icon={FAILURE_ICONS[failure]}
      title={t(failure === 'unavailable' ? 'unavailableTitle' : 'failureTitle')}
      message={isCallFailure(failure) ? t(`callFailure:${failure}`) : t(`failure.${failure}`)}
    />
  );
}
