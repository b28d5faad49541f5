import { Button } from '../../../components/common/Button';
import { splitAnswer } from '../../../domain/signalsTest/signalsTest';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Round } from './RoundFrame';
import { useRoundDraft } from './useRoundDraft';

interface CheckButtonProps {
  round: Round;
  minCharacterCount: number;
}

/** Submits what has been keyed or hoisted. */
export function CheckButton({ round, minCharacterCount }: CheckButtonProps) {
  const { t } = useTranslation('morse');
  const draft = useRoundDraft(round);
  return (
    <Button
      label={t('drill.check')}
      isDisabled={splitAnswer(draft).length < minCharacterCount}
      onPress={() => round.submitAnswer(draft.trim())}
    />
  );
}
