import type { StaticScreenProps } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import {
  getExpectedAnswer,
  MAX_LAMP_PLAY_COUNT,
  type SignalsMode,
} from '../../../domain/signalsTest/signalsTest';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { answerSignalsItem } from '../../../store/signalsTest/playSignalsTest';
import { appendSignalsDraft, saveSignalsTest } from '../../../store/signalsTest/signalsTestsSlice';
import { ChoiceRound } from './ChoiceRound';
import { HoistingRound } from './HoistingRound';
import { KeyingRound } from './KeyingRound';
import { ReadingRound } from './ReadingRound';
import type { Round } from './RoundFrame';
import { SignalsResult } from './SignalsResult';

export function SignalsTestScreen({ route }: StaticScreenProps<{ mode: SignalsMode }>) {
  const { mode } = route.params;
  const { t } = useTranslation(['signalsTest', 'oral']);
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  // The rounds read the draft through `useRoundDraft`.
  const test = useAppSelector(
    state => state.signalsTests[mode],
    (left, right) => shallowEqual({ ...left, draft: '' }, { ...right, draft: '' }),
  );
  if (!test) {
    return (
      <Screen title={t(`mode.${mode}`)}>
        <EmptyState icon="flag-outline" title={t('noTest')} message={t('oral:noSessionMessage')} />
      </Screen>
    );
  }
  const { items, itemIndex, answers, playCount } = test;
  const item = items[itemIndex];
  if (!item) return <SignalsResult mode={mode} test={test} />;

  const round: Round = {
    mode,
    itemIndex,
    itemCount: items.length,
    answer: answers[itemIndex],
    remainingPlayCount:
      mode === 'full' && answers.length === itemIndex ? MAX_LAMP_PLAY_COUNT - playCount : undefined,
    recordPlay: () =>
      dispatch(saveSignalsTest({ mode, test: { ...test, playCount: playCount + 1 } })),
    setDraft: text => dispatch(saveSignalsTest({ mode, test: { ...test, draft: text } })),
    appendDraft: text => dispatch(appendSignalsDraft({ mode, text })),
    submitAnswer: answer => {
      haptics.playFeedback(answer === getExpectedAnswer(item) ? 'success' : 'error');
      dispatch(answerSignalsItem(mode, answer));
    },
    showNextItem: () =>
      dispatch(
        saveSignalsTest({
          mode,
          test: { ...test, itemIndex: itemIndex + 1, draft: '', playCount: 0 },
        }),
      ),
  };
  switch (item.part) {
    case 'lamp':
    case 'decode':
      return <ReadingRound key={itemIndex} item={item} round={round} />;
    case 'key':
      return <KeyingRound key={itemIndex} item={item} round={round} />;
    case 'encode':
      return <HoistingRound key={itemIndex} item={item} round={round} />;
    case 'meaning':
    case 'lifeSaving':
      return <ChoiceRound key={itemIndex} item={item} round={round} />;
  }
}
