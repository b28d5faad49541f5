import { useState } from 'react';
import type { AnchorCircle } from '../../../domain/anchor/anchorWatch';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectArmedWatch } from '../../../store/anchor/anchorSelectors';
import { armWatch } from '../../../store/anchor/anchorSlice';
import { NotificationPrompt } from '../../shared/notifications/NotificationPrompt';
import { ArmedWatch } from './ArmedWatch';
import { WatchSetup } from './WatchSetup';

/** Asks for notifications once, if the system can still be asked. */
function PermissionPrompt() {
  const { t } = useTranslation('anchorReadiness');
  const permission = useNotificationPermission('alarm');
  const [isClosed, setIsClosed] = useState(false);
  if (!isClosed && permission !== undefined && permission !== 'denied') setIsClosed(true);
  return (
    <NotificationPrompt
      isVisible={permission === 'denied' && !isClosed}
      purpose={t('notificationPurpose')}
      onClose={() => setIsClosed(true)}
    />
  );
}

export function AnchorWatchScreen() {
  const dispatch = useAppDispatch();
  const watch = useActiveSelector(selectArmedWatch);
  const [armCount, setArmCount] = useState(0);

  /** Arms before prompting, so that the anchor is set at the moment of the press. */
  function handleArm(circle: AnchorCircle) {
    dispatch(armWatch(circle));
    setArmCount(armCount + 1);
  }

  return (
    <>
      {watch ? <ArmedWatch watch={watch} /> : <WatchSetup onArm={handleArm} />}
      {armCount > 0 && <PermissionPrompt key={armCount} />}
    </>
  );
}
