import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Notice } from '../../../../components/common/Notice';
import type { Debrief } from '../../../../domain/encounters/grading/gradeRun';
import { layout } from '../../../../styles/layout';
import { describeFinding } from './describeFinding';

export function DebriefSummary({ debrief }: { debrief: Debrief }) {
  const { t } = useTranslation('debrief');
  const { isPassed, correctCount, totalCount, firstFailure } = debrief;
  return (
    <>
      <View style={layout.row}>
        <Badge
          size={56}
          icon={isPassed ? 'check-bold' : 'close-thick'}
          tone={isPassed ? 'success' : 'danger'}
        />
        <View style={layout.fill}>
          <AppText role="heading" variant="title">
            {t(isPassed ? 'passed' : 'failed')}
          </AppText>
          <AppText color="muted">{t('score', { correctCount, totalCount })}</AppText>
        </View>
      </View>
      {firstFailure && <Notice tone="danger" title={describeFinding(t, firstFailure)} />}
    </>
  );
}
