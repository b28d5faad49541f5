import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { MAX_NAME_LENGTH } from '../../../../domain/passages/passage';
import type { ImportWarning } from '../../../../store/passages/importPassage';

export function ImportWarnings({ warnings }: { warnings: readonly ImportWarning[] }) {
  const { t } = useTranslation('routeFiles');
  return warnings.map(warning => (
    <Notice
      key={warning}
      tone="warning"
      title={t('check')}
      message={t(`warning.${warning}`, { maxNameLength: MAX_NAME_LENGTH })}
    />
  ));
}
