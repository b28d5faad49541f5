import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import type { KeyPoint } from '../../../domain/oral/oralCard';
import { localizeCitation } from '../../../domain/rules/localizeCitation';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

interface KeyPointRowProps {
  point: KeyPoint;
  isChecked: boolean;
  onToggle(): void;
}

function KeyPointRow({ point, isChecked, onToggle }: KeyPointRowProps) {
  const { t } = useTranslation('oral');
  const { language, getText } = useLanguage();
  const wasMissed = useAppSelector(state => state.oral.missedPointIds.includes(point.id));
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={getText(point, 'text')}
      subtitle={localizeCitation(point.citation, language)}
      trailing={
        <Icon
          size={28}
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'success' : 'muted'}
        />
      }
      onPress={onToggle}
    >
      {wasMissed && (
        <AppText variant="caption" weight="semibold" color="warning">
          {t('missedLastTime')}
        </AppText>
      )}
    </ListRow>
  );
}

interface KeyPointChecklistProps {
  points: readonly KeyPoint[];
  checkedPointIds: readonly string[];
  onChange(checkedPointIds: string[]): void;
}

export function KeyPointChecklist({ points, checkedPointIds, onChange }: KeyPointChecklistProps) {
  const { t } = useTranslation('oral');
  const { haptics } = useServices();
  const { answerLanguage } = useQuestionLanguages();

  function togglePoint(pointId: string) {
    haptics.playFeedback('selection');
    onChange(
      checkedPointIds.includes(pointId)
        ? checkedPointIds.filter(id => id !== pointId)
        : [...checkedPointIds, pointId],
    );
  }

  return (
    <Section title={t('checkPoints')}>
      <LanguageScope language={answerLanguage}>
        <ListGroup>
          {points.map(point => (
            <KeyPointRow
              key={point.id}
              point={point}
              isChecked={checkedPointIds.includes(point.id)}
              onToggle={() => togglePoint(point.id)}
            />
          ))}
        </ListGroup>
      </LanguageScope>
    </Section>
  );
}
