import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { RoundButton } from '../../../components/common/RoundButton';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { deleteClassReport } from '../../../store/challenge/classReportsSlice';
import { ClassReportView } from '../shared/report/ClassReportView';
import { StageProvider } from '../shared/StageProvider';

export function ClassReportScreen({ route }: StaticScreenProps<{ reportId: string }>) {
  const { reportId } = route.params;
  const { t } = useTranslation('challenge');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // A deleted report stays in view while its screen slides away.
  const [report] = useState(useAppSelector(state => state.classReports[reportId]));
  const [isConfirming, setIsConfirming] = useState(false);
  if (!report) return null;

  function deleteReport() {
    setIsConfirming(false);
    dispatch(deleteClassReport(reportId));
    navigation.goBack();
  }

  return (
    <StageProvider>
      <ClassReportView
        report={report}
        onClose={() => navigation.goBack()}
        actions={
          <RoundButton
            icon="delete-outline"
            variant="header"
            label={t('deleteReport')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete-outline"
        title={t('deleteReportTitle')}
        message={t('deleteReportMessage')}
        confirmLabel={t('delete')}
        onConfirm={deleteReport}
        onCancel={() => setIsConfirming(false)}
      />
    </StageProvider>
  );
}
