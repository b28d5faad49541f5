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

export function AnchorWatchScreen() {
  const { t } = useTranslation('anchorReadiness');
  const dispatch = useAppDispatch();
  const watch = useActiveSelector(selectArmedWatch);
  const permission = useNotificationPermission('alarm');
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  /** Arms before prompting, so that the anchor is set at the moment of the press. */
  function handleArm(circle: AnchorCircle) {
    dispatch(armWatch(circle));
    setIsPromptVisible(permission === 'denied');
  }

  return (
    <>
      {watch ? <ArmedWatch watch={watch} /> : <WatchSetup onArm={handleArm} />}
      <NotificationPrompt
        isVisible={isPromptVisible}
        purpose={t('notificationPurpose')}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
}
