import { Notice } from '../../../../components/common/Notice';
import { Section } from '../../../../components/common/Section';
import { listAcceptedRulings } from '../../../../domain/encounters/rules/engagement';
import { NO_RISK_RULING } from '../../../../domain/encounters/rules/ruling';
import type { Target } from '../../../../domain/encounters/targetBehaviour';
import { localizeCitation } from '../../../../domain/rules/localizeCitation';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { LinkedText } from '../../../shared/LinkedText';

interface TargetSectionProps {
  target: Target;
  targetIndex: number;
}

export function TargetSection({ target, targetIndex }: TargetSectionProps) {
  const { t } = useTranslation('debrief');
  const { language, getText } = useLanguage();
  const { engagement, vessel } = target;
  const { situation, duty, citation } = engagement?.ruling ?? NO_RISK_RULING;
  const sentences: string[] = [
    t(`situation.${situation}`),
    t('seeRule', { citation: localizeCitation(citation, language) }),
  ];
  if (engagement?.alternativeRuling) {
    sentences.push(
      t(listAcceptedRulings(engagement).length > 1 ? 'borderline' : 'borderlineSettled'),
    );
  }
  if (engagement?.notImpededCitation) {
    sentences.push(
      t('notImpeded', { citation: localizeCitation(engagement.notImpededCitation, language) }),
    );
  }
  return (
    <Section title={t('targetTitle', { number: targetIndex + 1, name: getText(vessel, 'name') })}>
      <Notice icon="scale-balance" title={t(`duty.${duty}`)}>
        <LinkedText text={sentences.join(' ')} />
      </Notice>
    </Section>
  );
}
