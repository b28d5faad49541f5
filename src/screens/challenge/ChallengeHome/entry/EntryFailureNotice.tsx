import { Notice } from '../../../../components/common/Notice';
import { isCallFailure } from '../../../../domain/callFailure';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CALL_FAILURE_ICONS } from '../../../shared/callFailureIcons';
import type { GeneralError } from './entryErrors';

export function EntryFailureNotice({ error }: { error: GeneralError }) {
  const { t } = useTranslation(['challenge', 'callFailure']);
  if (!isCallFailure(error)) return <Notice tone="warning" title={t(`error.${error}`)} />;
  return (
    <Notice
      tone="warning"
      icon={CALL_FAILURE_ICONS[error]}
      title={t('needsConnection')}
      message={t(`callFailure:${error}`)}
    />
  );
}
