import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import type { Failure } from './exchange';

const FAILURE_ICONS: Record<Failure, IconName> = {
  connection: 'wifi-off',
  stalled: 'timer-sand',
  unavailable: 'server-off',
  busy: 'account-clock-outline',
};

export function FailureNotice({ failure }: { failure: Failure }) {
  const { t } = useTranslation('instructor');
  return (
    <Notice
      tone="warning"
      icon={FAILURE_ICONS[failure]}
      title={t(`failure.${failure}.title`)}
      message={t(`failure.${failure}.message`)}
    />
  );
}
