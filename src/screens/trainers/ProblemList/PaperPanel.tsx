import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import {
  PAPER_DURATIONS_MINUTES,
  PAPER_PASS_PERCENT,
  PAPER_PROBLEM_COUNT,
} from '../../../domain/problems/paper';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { startPaper } from '../../../store/problems/playProblems';
import { layout } from '../../../styles/layout';
import { ReadoutPanel } from '../../shared/ReadoutPanel';
import { PaperCountdown } from '../shared/navigationProblem/PaperCountdown';

export function PaperPanel() {
  const { t } = useTranslation('problems');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const level = useActiveSelector(state => state.problems.level);
  const paper = useActiveSelector(state => state.problems.paper);
  const isOpen = paper?.finishedAtMs === null;
  const showPaper = () => navigation.push('ProblemPaper');

  function startOrResumePaper() {
    dispatch(startPaper());
    showPaper();
  }

  return (
    <ReadoutPanel>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText role="heading" variant="heading">
            {t('paper')}
          </AppText>
          <AppText variant="caption" color="muted">
            {isOpen
              ? t('paperPosition', {
                  position: paper.currentIndex + 1,
                  totalCount: paper.exercises.length,
                })
              : t('paperSummary', {
                  problemCount: PAPER_PROBLEM_COUNT,
                  duration: PAPER_DURATIONS_MINUTES[level],
                  passPercent: PAPER_PASS_PERCENT,
                })}
          </AppText>
        </View>
        {isOpen && <PaperCountdown deadlineMs={paper.deadlineMs} />}
      </View>
      <Button
        icon="timer-outline"
        label={t(isOpen ? 'resumePaper' : 'startPaper')}
        onPress={startOrResumePaper}
      />
      {paper && !isOpen && <Button variant="text" label={t('lastPaper')} onPress={showPaper} />}
    </ReadoutPanel>
  );
}
