import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Section } from '../../../components/common/Section';
import { getItemAt } from '../../../domain/arrays';
import { endDrill, scoreDrill, type MorseDrill } from '../../../domain/morse/morseDrill';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { DrillAnswerForm } from './DrillAnswerForm';
import { MorseTransmitter } from './MorseTransmitter';

interface DrillRoundProps {
  drill: MorseDrill;
  onChange(drill: MorseDrill | null): void;
}

export function DrillRound({ drill, onChange }: DrillRoundProps) {
  const { t } = useTranslation('morse');
  const { haptics } = useServices();
  const { groups, answers, roundIndex } = drill;
  const group = getItemAt(groups, roundIndex);
  const answer = answers[roundIndex];

  function recordAnswer(submittedAnswer: string) {
    haptics.playFeedback(submittedAnswer === group ? 'success' : 'error');
    onChange({ ...drill, answers: [...answers, submittedAnswer] });
  }

  return (
    <>
      <Section
        title={t('drill.round', { number: roundIndex + 1, total: groups.length })}
        accessory={
          answers.length > 0 && (
            <AppText color="muted" isCompact>
              {t('drill.score', scoreDrill(drill))}
            </AppText>
          )
        }
      >
        <ProgressBar fraction={answers.length / groups.length} />
      </Section>
      <MorseTransmitter text={group} startsOnMount={answer === undefined} />
      {answer === undefined && (
        <DrillAnswerForm groupLength={group.length} onSubmit={recordAnswer} />
      )}
      <Button label={t('drill.end')} variant="text" onPress={() => onChange(endDrill(drill))} />
    </>
  );
}
