import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { startPaper } from '../../../store/problems/playProblems';
import { OpenPaper } from './OpenPaper';
import { PaperResult } from './PaperResult';

export function ProblemPaperScreen() {
  const { t } = useTranslation('problems');
  const dispatch = useAppDispatch();
  const paper = useActiveSelector(state => state.problems.paper);
  if (!paper) {
    return (
      <Screen title={t('paper')}>
        <EmptyState icon="timer-outline" title={t('noPaper')}>
          <Button label={t('startPaper')} onPress={() => dispatch(startPaper())} />
        </EmptyState>
      </Screen>
    );
  }
  return paper.finishedAtMs === null ? (
    <OpenPaper paper={paper} />
  ) : (
    <PaperResult paper={paper} finishedAtMs={paper.finishedAtMs} />
  );
}
