import { useRef, useState } from 'react';
import { Button } from '../../../../components/common/Button';
import { Screen } from '../../../../components/common/Screen';
import { Segments } from '../../../../components/common/Segments';
import { MAX_PLAYER_COUNT } from '../../../../domain/challenge/challengeSettings';
import { useAppSelector } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { findGeneralError } from './entryErrors';
import { EntryFailureNotice } from './EntryFailureNotice';
import { HostActions } from './HostActions';
import { HostFields } from './HostFields';
import { JoinFields, type JoinFormHandle } from './JoinFields';
import { ScoringCard } from './ScoringCard';
import { useQuestionSet } from './useQuestionSet';

const ROLES = ['join', 'host'] as const;

export function EntryStage() {
  const { t } = useTranslation('challenge');
  const { isEntering, failure } = useAppSelector(state => state.liveChallenge);
  const [role, setRole] = useState<(typeof ROLES)[number]>('join');
  const setProps = useQuestionSet();
  const joinFormRef = useRef<JoinFormHandle>(null);
  const generalError = findGeneralError(failure);

  return (
    <Screen
      title={t('title')}
      subtitle={t('tagline', { playerCount: MAX_PLAYER_COUNT })}
      footer={
        <>
          {generalError && <EntryFailureNotice error={generalError} />}
          {role === 'join' ? (
            <Button
              label={t('join')}
              isBusy={isEntering}
              onPress={() => joinFormRef.current?.submitForm()}
            />
          ) : (
            <HostActions {...setProps} />
          )}
        </>
      }
    >
      <Segments
        label={t('role')}
        options={ROLES.map(value => ({ value, label: t(`role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      {role === 'join' ? <JoinFields ref={joinFormRef} /> : <HostFields {...setProps} />}
      <ScoringCard />
    </Screen>
  );
}
