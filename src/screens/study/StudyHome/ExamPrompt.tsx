import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

/** Asks for the exam until it is given or skipped. */
export function ExamPrompt() {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isAnswered = useAppSelector(
    ({ preferences: { hasSkippedExamPrompt, study } }) =>
      hasSkippedExamPrompt || study.examId !== null || study.examDate !== null,
  );
  if (isAnswered) return null;
  return (
    <Notice icon="calendar-check" title={t('examPrompt')} message={t('examMessage')}>
      <View style={[layout.wrappedRow, { marginTop: SPACING.xs }]}>
        <Button label={t('chooseExam')} onPress={() => navigation.navigate('ExamSetup')} />
        <Button
          variant="text"
          label={t('skipExam')}
          onPress={() => dispatch(updatePreferences({ hasSkippedExamPrompt: true }))}
        />
      </View>
    </Notice>
  );
}
