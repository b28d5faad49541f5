import { listSoundRuns } from '../../domain/sounds/soundPattern';
import { capitalizeText } from '../../domain/text/capitalizeText';
import { useTranslation } from '../../i18n/useTranslation';

/** Describes what is heard, without its meaning: "1 prolonged blast, then 2 short blasts". */
export function usePatternDescription(pattern: string): string {
  const { t } = useTranslation('sounds');
  const description = listSoundRuns(pattern)
    .map(({ kind, repeatCount }) => t(`run.${kind}`, { count: repeatCount }))
    .join(t('runSeparator'));
  return capitalizeText(description);
}
