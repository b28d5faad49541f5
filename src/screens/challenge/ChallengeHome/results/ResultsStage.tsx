import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import type { ChallengeResults } from '../../../../domain/challenge/challengeResults';
import { formatResultsCsv } from '../../../../domain/challenge/formatResultsCsv';
import { getLocalDate } from '../../../../domain/time';
import { useServices } from '../../../../hooks/useServices';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useLanguage } from '../../../../i18n/useLanguage';
import { clearChallenge } from '../../../../store/challenge/challengeActions';
import type { Membership } from '../../../../store/challenge/savedChallengeSlice';
import { Leaderboard } from '../Leaderboard';
import { OwnStanding } from '../OwnStanding';
import { ShareButton } from '../ShareButton';
import { MissedQuestions } from './MissedQuestions';
import { Podium } from './Podium';

interface ResultsStageProps {
  membership: Membership;
  results: ChallengeResults;
}

export function ResultsStage({ membership: { code, enteredAtMs }, results }: ResultsStageProps) {
  const { reason, players, questions } = results;
  const { t } = useTranslation(['challenge', 'quiz', 'common']);
  const { language } = useLanguage();
  const { files } = useServices();
  const dispatch = useAppDispatch();

  function shareResults() {
    const name = `rubban-challenge-${getLocalDate(enteredAtMs)}-${code}.csv`;
    const text = formatResultsCsv(results, language, column => t(`column.${column}`));
    return files.shareTextFile({ name, text }, 'text/csv');
  }

  return (
    <Screen
      title={t('quiz:results')}
      subtitle={`${t('title')} · ${t('quiz:questionCount', { count: questions.length })}`}
      headerContent={<OwnStanding standings={players} />}
      footer={
        <>
          <Button label={t('common:done')} onPress={() => dispatch(clearChallenge())} />
          <ShareButton label={t('shareResults')} onShare={shareResults} />
        </>
      }
    >
      {reason !== 'completed' && <Notice tone="neutral" title={t(`ended.${reason}`)} />}
      <Podium standings={players} />
      <MissedQuestions questions={questions} />
      <Leaderboard standings={players} questionCount={questions.length} />
    </Screen>
  );
}
