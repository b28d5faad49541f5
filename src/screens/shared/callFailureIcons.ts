import type { IconName } from '../../components/common/Icon';
import type { CallFailure } from '../../domain/callFailure';

export const CALL_FAILURE_ICONS: Record<CallFailure, IconName> = {
  offline: 'wifi-off',
  unreachable: 'cloud-question-outline',
  service_failed: 'cloud-alert-outline',
  service_busy: 'cloud-clock-outline',
};
