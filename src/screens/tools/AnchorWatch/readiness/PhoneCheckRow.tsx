import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppDispatch } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { setCheckStage } from '../../../../store/anchor/liveAnchorSlice';
import { CheckReportView } from './CheckReportView';
import { useWarnings } from './useWarnings';

const STEPS = [
  { name: 'position', icon: 'bed' },
  { name: 'lock', icon: 'cellphone-lock' },
  { name: 'listen', icon: 'bell-ring' },
] as const;

/** The settings to change, apart from the check's own result. */
function SettingNotices() {
  const warnings = useWarnings('tracking');
  return warnings?.map(warning => <View key={warning.title}>{warning.notice}</View>);
}

/** A row whose sheet explains and runs "Check this phone", and shows its report. */
export function PhoneCheckRow() {
  const { t } = useTranslation(['anchorReadiness', 'common']);
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const report = useActiveSelector(state => state.anchor.checkReport);
  const stage = useActiveSelector(state => state.liveAnchor.checkStage);
  const isRunning = stage !== null;
  // Android can recreate the activity while a check runs.
  const [isOpen, setIsOpen] = useState(isRunning);

  function closeSheet() {
    dispatch(setCheckStage(null));
    setIsOpen(false);
  }

  function describeReport(): string {
    if (!report) return t('check.offer');
    const date = formatDate(report.timeMs, 'dateTime', language);
    return t(report.problems.length === 0 ? 'check.passedOn' : 'check.failedOn', { date });
  }

  function renderContent() {
    if (isRunning) {
      return (
        <>
          {stage === 'interrupted' && <Notice tone="warning" title={t('check.interrupted')} />}
          <EmptyState
            icon="cellphone-lock"
            title={t('check.lockNow')}
            message={t('check.lockMessage')}
          />
        </>
      );
    }
    return (
      <>
        {report ? (
          <CheckReportView report={report} />
        ) : (
          <>
            <AppText color="muted">{t('check.purpose')}</AppText>
            <ListGroup>
              {STEPS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  leading={<Badge icon={icon} />}
                  title={t(`check.step.${name}`)}
                />
              ))}
            </ListGroup>
          </>
        )}
        <SettingNotices />
      </>
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Badge icon="cellphone-check" />}
          title={t('check.title')}
          subtitle={describeReport()}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <BottomSheet
        isVisible={isOpen}
        title={t('check.title')}
        onClose={closeSheet}
        footer={
          isRunning ? (
            <Button variant="outline" label={t('common:cancel')} onPress={closeSheet} />
          ) : (
            <Button
              label={t(report ? 'check.repeat' : 'check.start')}
              onPress={() => dispatch(setCheckStage('started'))}
            />
          )
        }
      >
        {renderContent()}
      </BottomSheet>
    </>
  );
}
