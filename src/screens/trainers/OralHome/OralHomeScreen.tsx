import { useState } from 'react';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { hasOralAnswers } from '../../../domain/oral/oralProgress';
import {
  getOralKind,
  isMockMode,
  type MockMode,
  type OralMode,
} from '../../../domain/oral/oralSession';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectOpenOral, startOral } from '../../../store/oral/playOral';
import { BilingualSwitch } from '../../shared/BilingualSwitch';
import { MockOralSection } from './MockOralSection';
import { ReportList } from './ReportList';
import { TopicList } from './TopicList';

export function OralHomeScreen() {
  const { t } = useTranslation('oral');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openMock = useActiveSelector(state => selectOpenOral(state, 'mock'));
  const openPractice = useActiveSelector(state => selectOpenOral(state, 'practice'));
  const missedCount = useActiveSelector(state => state.oral.missedPointIds.length);
  const [requestedMode, setRequestedMode] = useState<OralMode>();
  const [selectedMockMode, setSelectedMockMode] = useState<MockMode>('mock');
  const mockMode = openMock && isMockMode(openMock.mode) ? openMock.mode : selectedMockMode;

  function openSession(mode: OralMode) {
    setRequestedMode(undefined);
    dispatch(startOral(mode));
    navigation.navigate('OralSession', { kind: getOralKind(mode) });
  }

  /** One practice session is stored, so replacing one that has answers needs confirmation. */
  function requestPractice(mode: OralMode) {
    if (openPractice && openPractice.mode !== mode && hasOralAnswers(openPractice)) {
      setRequestedMode(mode);
    } else openSession(mode);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <Button
          icon="account-voice"
          label={t(openMock ? 'resumeMock' : 'startMock')}
          onPress={() => openSession(mockMode)}
        />
      }
    >
      <MockOralSection mode={mockMode} onModeChange={setSelectedMockMode} session={openMock} />
      <ListGroup>
        {openPractice && (
          <ListRow
            leading={<Badge icon="play" />}
            title={t('resumePractice')}
            subtitle={t(`mode.${openPractice.mode}`)}
            onPress={() => openSession(openPractice.mode)}
          />
        )}
        {missedCount > 0 && (
          <ListRow
            leading={<Badge icon="replay" tone="warning" />}
            title={t('mode.missed')}
            subtitle={t('missedCount', { count: missedCount })}
            onPress={() => requestPractice('missed')}
          />
        )}
        <BilingualSwitch />
      </ListGroup>
      <ReportList />
      <TopicList onOpen={requestPractice} />
      <ConfirmDialog
        isVisible={requestedMode !== undefined}
        icon="swap-horizontal"
        title={t('replaceTitle')}
        message={t('replaceMessage')}
        confirmLabel={t('replaceConfirm')}
        onConfirm={() => requestedMode && openSession(requestedMode)}
        onCancel={() => setRequestedMode(undefined)}
      />
    </Screen>
  );
}
