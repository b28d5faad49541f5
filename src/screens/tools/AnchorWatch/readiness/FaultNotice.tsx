import { Notice } from '../../../../components/common/Notice';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { WatchFault } from '../../../../store/anchor/liveAnchorSlice';

export function FaultNotice({ fault }: { fault: WatchFault }) {
  const { t } = useTranslation('anchorReadiness');
  return <Notice tone="danger" title={t(`${fault}.title`)} message={t(`${fault}.message`)} />;
}
