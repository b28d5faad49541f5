import { View } from 'react-native';
import { buoyCatalog } from '../../../catalog/buoys';
import { getCardAnswer, getCardFigures } from '../../../catalog/flashcards';
import { signalCatalog } from '../../../catalog/signals';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Pill } from '../../../components/common/Pill';
import { useWindowClass } from '../../../components/frame/pane';
import type { Flashcard } from '../../../domain/flashcards/deck';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_CONTENT_WIDTH } from '../../../styles/metrics';
import { StudyFigure } from '../../shared/StudyFigure';
import { CardLayout } from './CardLayout';

/** Returns what the answer depends on besides the figure, such as the buoyage region. */
function useContextLabel({ deckId, id }: Flashcard): string {
  const { t } = useTranslation(['flashcards', 'sounds', 'buoys']);
  const { language } = useLanguage();
  switch (deckId) {
    case 'rules':
      return formatCitation({ ruleId: id }, language);
    case 'sounds':
      return t(`sounds:group.${signalCatalog.getById(id).group}`);
    case 'buoys': {
      const [system, otherSystem] = buoyCatalog.getById(id).systems;
      return system && !otherSystem ? t('buoys:systemName', { system }) : t('buoys:bothSystems');
    }
    default:
      return t(`deck.${deckId}`);
  }
}

export function CardFront({ card }: { card: Flashcard }) {
  const { t } = useTranslation('flashcards');
  const { language } = useLanguage();
  const { isShort } = useWindowClass();
  const figure = getCardFigures(card).front;
  return (
    <CardLayout picture={figure && <StudyFigure figure={figure} maxWidth={MAX_CONTENT_WIDTH} />}>
      <View style={[layout.centered, layout.column]}>
        {!figure && !isShort && (
          <Badge size={72} icon={card.deckId === 'rules' ? 'ship-wheel' : 'translate'} />
        )}
        <Pill label={useContextLabel(card)} />
      </View>
      {!figure && (
        <AppText variant="title" isCentered isCompact>
          {getCardAnswer(card.deckId, card.id, language).title}
        </AppText>
      )}
      <AppText
        variant={figure ? 'heading' : 'reading'}
        color={figure ? 'text' : 'muted'}
        isCentered
      >
        {t(`prompt.${card.deckId}`)}
      </AppText>
    </CardLayout>
  );
}
