import { useEffect } from 'react';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { resyncChallenge } from '../../../store/challenge/challengeActions';
import { selectIsInChallenge } from '../../../store/challenge/challengeSelectors';
import { StageProvider } from '../shared/StageProvider';
import { EntryStage } from './entry/EntryStage';
import { LobbyStage } from './lobby/LobbyStage';
import { ResultsStage } from './ResultsStage';
import { RoundStage } from './round/RoundStage';
import { InterruptedStage, isInterruption, NoServerStage, ResumingStage } from './StatusStages';
import { useReturnOnQuestion } from './useReturnOnQuestion';

/** Shows whichever stage the challenge is at. Going back leaves the challenge running. */
function CurrentStage() {
  const { server } = useServices();
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  const isInChallenge = useActiveSelector(selectIsInChallenge);
  const { membership, results } = useActiveSelector(state => state.savedChallenge);
  const { lobby, round, failure } = useActiveSelector(state => state.liveChallenge);

  // A question that was queued while the phone was locked states too much time left.
  useEffect(() => {
    if (isActive) dispatch(resyncChallenge());
  }, [dispatch, isActive]);

  useKeepAwake(isActive && isInChallenge);
  useReturnOnQuestion();

  if (server.baseUrl === null) return <NoServerStage />;
  if (isInterruption(failure)) return <InterruptedStage interruption={failure} />;
  if (!membership) return <EntryStage />;
  if (results) return <ResultsStage membership={membership} results={results} />;
  if (!lobby) return <ResumingStage />;
  if (!round) return <LobbyStage lobby={lobby} />;
  return <RoundStage key={round.index} lobby={lobby} round={round} />;
}

export function ChallengeHomeScreen() {
  return (
    <StageProvider>
      <CurrentStage />
    </StageProvider>
  );
}
