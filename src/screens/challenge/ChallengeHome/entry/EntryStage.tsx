import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import { Segments } from '../../../../components/common/Segments';
import {
  DEFAULT_CHALLENGE_SETTINGS,
  MAX_PLAYER_COUNT,
} from '../../../../domain/challenge/challengeSettings';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { hostChallenge } from '../../../../store/challenge/playChallenge';
import { findGeneralError } from './entryErrors';
import { EntryFailureNotice } from './EntryFailureNotice';
import { HostFields } from './HostFields';
import { JoinFields } from './JoinFields';
import { useJoinForm } from './useJoinForm';

const ROLES = ['join', 'host'] as const;

export function EntryStage() {
  const { t } = useTranslation('challenge');
  const dispatch = useAppDispatch();
  const { isEntering, failure } = useAppSelector(state => state.liveChallenge);
  const [role, setRole] = useState<(typeof ROLES)[number]>('join');
  const [settings, setSettings] = useState(DEFAULT_CHALLENGE_SETTINGS);
  const joinForm = useJoinForm();
  const generalError = findGeneralError(failure);

  return (
    <Screen
      title={t('title')}
      subtitle={t('tagline', { playerCount: MAX_PLAYER_COUNT })}
      footer={
        <>
          {generalError && <EntryFailureNotice error={generalError} />}
          <Button
            label={t(role === 'join' ? 'join' : 'create')}
            isBusy={isEntering}
            onPress={
              role === 'join' ? joinForm.submitForm : () => dispatch(hostChallenge(settings))
            }
          />
        </>
      }
    >
      <Segments
        label={t('role')}
        options={ROLES.map(value => ({ value, label: t(`role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      {role === 'join' ? (
        <JoinFields form={joinForm} />
      ) : (
        <HostFields settings={settings} onChange={setSettings} />
      )}
      <Notice icon="trophy-outline" title={t('scoringTitle')} message={t('scoringMessage')} />
    </Screen>
  );
}
