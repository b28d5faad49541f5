import { StyleSheet, View } from 'react-native';
import { getCardAnswer, getCardFigures } from '../../../catalog/flashcards';
import { AppText } from '../../../components/common/AppText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Notice } from '../../../components/common/Notice';
import { SCENE_ASPECT_RATIO } from '../../../components/lights/Seascape';
import type { Flashcard } from '../../../domain/flashcards/deck';
import { getOtherLanguage } from '../../../domain/language';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MAX_CONTENT_WIDTH, RADIUS } from '../../../styles/metrics';
import { CitationLink } from '../../shared/CitationLink';
import { RulePicture } from '../../shared/RulePicture';
import { StudyFigure } from '../../shared/StudyFigure';
import { CardLayout } from './CardLayout';

export function CardBack({ card }: { card: Flashcard }) {
  const { deckId, id, equivalentIds } = card;
  const { t } = useTranslation('flashcards');
  const { language } = useLanguage();
  const otherLanguage = getOtherLanguage(language);
  const figure = getCardFigures(card).back;
  const { title, text, citation } = getCardAnswer(deckId, id, language);
  const equivalentTitles = equivalentIds.map(
    recordId => getCardAnswer(deckId, recordId, language).title,
  );
  const picture = figure ? (
    <StudyFigure figure={figure} maxWidth={MAX_CONTENT_WIDTH} />
  ) : (
    deckId === 'rules' && (
      <View style={styles.picture}>
        <RulePicture ruleId={id} aspectRatio={SCENE_ASPECT_RATIO} isLarge />
      </View>
    )
  );
  return (
    <CardLayout picture={picture}>
      <View aria-live="polite">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <LanguageScope language={otherLanguage}>
          <AppText variant="subheading" color="primary" isCentered>
            {getCardAnswer(deckId, id, otherLanguage).title}
          </AppText>
        </LanguageScope>
      </View>
      <AppText variant="reading" isCentered>
        {text}
      </AppText>
      {equivalentTitles.length > 0 && (
        <Notice title={t('alsoCorrect')} message={equivalentTitles.join('\n')} />
      )}
      {citation !== undefined && (
        <View style={layout.centered}>
          <CitationLink citation={citation} />
        </View>
      )}
    </CardLayout>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: RADIUS.md },
});
