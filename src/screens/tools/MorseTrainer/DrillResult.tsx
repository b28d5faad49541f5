import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { MorseWords } from '../../../components/sounds/MorseWords';
import { encodeMorse } from '../../../domain/morse/morseCode';
import { scoreDrill, type MorseDrill } from '../../../domain/morse/morseDrill';
import { useTranslation } from '../../../i18n/useTranslation';

interface DrillResultProps {
  drill: MorseDrill;
  onDismiss(): void;
}

export function DrillResult({ drill, onDismiss }: DrillResultProps) {
  const { t } = useTranslation('morse');
  const score = scoreDrill(drill);
  return (
    <ResultScreen
      title={t('drill.title')}
      score={score}
      onClose={onDismiss}
      footer={<Button label={t('drill.restart')} onPress={onDismiss} />}
    >
      {score.missedCharacters === '' ? (
        <Notice tone="success" title={t('drill.noneMissed')} />
      ) : (
        <Section title={t('drill.missed')}>
          <Card>
            <MorseWords words={encodeMorse(score.missedCharacters)} />
          </Card>
        </Section>
      )}
    </ResultScreen>
  );
}
