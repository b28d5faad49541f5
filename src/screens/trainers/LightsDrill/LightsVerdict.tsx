import { AppText } from '../../../components/common/AppText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import type { LightsRound } from '../../../domain/lights/lightsDrill';
import type { Vessel } from '../../../domain/lights/vessel';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { AnswerVerdict } from '../../shared/questionFrame/AnswerVerdict';
import { buildVesselOption, type DrillAnswer } from './drillRounds';

const NAMED_LOOK_ALIKE_COUNT = 3;

function LookAlikes({ vessels }: { vessels: readonly Vessel[] }) {
  const { t } = useTranslation('quiz');
  const { getText } = useLanguage();
  // The names contain commas.
  const names = vessels
    .slice(0, NAMED_LOOK_ALIKE_COUNT)
    .map(vessel => getText(vessel, 'name'))
    .join(' · ');
  return (
    <AppText variant="caption">
      {t('lightsDrill.lookAlikes', {
        names:
          vessels.length > NAMED_LOOK_ALIKE_COUNT
            ? t('lightsDrill.otherLookAlikes', { names })
            : names,
      })}
    </AppText>
  );
}

interface LightsVerdictProps {
  round: LightsRound;
  /** The last is the answer to `round`. */
  answers: readonly DrillAnswer[];
  onNext(): void;
}

export function LightsVerdict({
  round: {
    view: { vessel },
    lookAlikes,
    options,
  },
  answers,
  onNext,
}: LightsVerdictProps) {
  const { t } = useTranslation('quiz');
  const { questionLanguage } = useQuestionLanguages();
  const offeredLookAlikes = lookAlikes.filter(lookAlike => options.includes(lookAlike));
  return (
    <AnswerVerdict
      verdicts={answers.map(answer => answer.verdict)}
      correctOption={buildVesselOption(vessel)}
      explanation={{
        explainEn: vessel.descriptionEn,
        explainAr: vessel.descriptionAr,
        citation: vessel.citation,
      }}
      action={{ label: t('nextQuestion'), onPress: onNext }}
    >
      {lookAlikes.length > 0 && (
        <LanguageScope language={questionLanguage}>
          <LookAlikes vessels={[...new Set([...offeredLookAlikes, ...lookAlikes])]} />
        </LanguageScope>
      )}
    </AnswerVerdict>
  );
}
