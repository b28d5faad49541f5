import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { Section } from '../../../components/common/Section';
import { encodeMorse } from '../../../domain/morse/morseCode';
import { scoreDrill, type MorseDrill } from '../../../domain/morse/morseDrill';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { layout } from '../../../styles/layout';
import { MorseWords } from './MorseWords';

interface DrillResultProps {
  drill: MorseDrill;
  onRestart(): void;
}

export function DrillResult({ drill, onRestart }: DrillResultProps) {
  const { t } = useTranslation('morse');
  const score = scoreDrill(drill);
  const fraction = score.correctCount / score.totalCount;
  return (
    <>
      <Card aria-live="polite" style={layout.centered}>
        <ProgressRing fraction={fraction} size={156}>
          <AppText variant="display" isCompact>
            {formatPercent(fraction)}
          </AppText>
        </ProgressRing>
        <AppText variant="heading" isCentered>
          {t('drill.score', score)}
        </AppText>
      </Card>
      {score.missedCharacters !== '' && (
        <Section title={t('drill.missed')}>
          <Card>
            <MorseWords words={encodeMorse(score.missedCharacters)} />
          </Card>
        </Section>
      )}
      <Button label={t('drill.restart')} onPress={onRestart} />
    </>
  );
}
