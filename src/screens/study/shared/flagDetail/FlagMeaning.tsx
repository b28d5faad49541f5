import { loadOfficialText } from '../../../../catalog/officialText';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { findOfficialMeaning } from '../../../../domain/flags/findOfficialMeaning';
import type { FlagEntry } from '../../../../domain/flags/flag';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';

/** The Code's own wording with its credit, if this build has it, and then the study wording. */
export function FlagMeaning({ entry }: { entry: FlagEntry }) {
  const { t } = useTranslation('flags');
  const { language, getText } = useLanguage();
  const official = findOfficialMeaning(loadOfficialText().flags, entry, language);
  return (
    <>
      {official && <MeaningCard title={t('officialMeaning')} {...official} />}
      <MeaningCard
        title={t(official ? 'studyMeaning' : 'meaning')}
        meaning={getText(entry, 'meaning')}
      />
    </>
  );
}

interface MeaningCardProps {
  title: string;
  meaning: string;
  credit?: string;
}

function MeaningCard({ title, meaning, credit }: MeaningCardProps) {
  return (
    <Card style={layout.tightColumn}>
      <AppText role="heading" variant="label" color="primary">
        {title}
      </AppText>
      <AppText variant="reading">{meaning}</AppText>
      {credit !== undefined && (
        <AppText variant="caption" color="muted">
          {credit}
        </AppText>
      )}
    </Card>
  );
}
