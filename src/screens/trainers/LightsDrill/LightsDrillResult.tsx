import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { ResultScreen } from '../../../components/quiz/result/ResultScreen';
import { useTranslation } from '../../../i18n/useTranslation';
import { VesselRow } from '../../shared/VesselRow';
import { scoreAnswers, type DrillAnswer } from './drillRounds';

interface LightsDrillResultProps {
  answers: readonly DrillAnswer[];
  onContinue(): void;
}

export function LightsDrillResult({ answers, onContinue }: LightsDrillResultProps) {
  const { t } = useTranslation('quiz');
  const missedVessels = new Set(
    answers.filter(({ verdict }) => verdict !== 'correct').map(({ vessel }) => vessel),
  );
  return (
    <ResultScreen
      title={t('entry.LightsDrill')}
      score={scoreAnswers(answers)}
      footer={<Button label={t('lightsDrill.continue')} onPress={onContinue} />}
    >
      {missedVessels.size === 0 ? (
        <Notice tone="success" title={t('lightsDrill.noneMissed')} />
      ) : (
        <Section title={t('lightsDrill.missed')}>
          <ListGroup>
            {[...missedVessels].map(vessel => (
              <VesselRow key={vessel.id} vessel={vessel} />
            ))}
          </ListGroup>
        </Section>
      )}
    </ResultScreen>
  );
}
