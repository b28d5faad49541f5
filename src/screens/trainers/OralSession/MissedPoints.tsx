import { View } from 'react-native';
import { chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { BlockList } from '../../../components/common/BlockList';
import { Card } from '../../../components/common/Card';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { getLocalizedText } from '../../../domain/language';
import type { FollowUp, OralCard } from '../../../domain/oral/oralCard';
import { listMissedFollowUps } from '../../../domain/oral/oralProgress';
import type { OralSession } from '../../../domain/oral/oralSession';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { CitationLink } from '../../shared/CitationLink';
import { StudyFigure } from '../../shared/StudyFigure';
import { ExaminerText } from './ExaminerText';

/** Twice that of a card, since the resting sheet is half of the window. */
const BLOCK_HEIGHT = 900;

function MissedFollowUp({ followUp }: { followUp: FollowUp }) {
  const { answerLanguage } = useQuestionLanguages();
  const citations = new Set(followUp.points.map(point => point.citation));
  return (
    <View style={layout.tightColumn}>
      <ExaminerText record={followUp} field="question" variant="subheading" />
      <LanguageScope language={answerLanguage} style={layout.tightColumn}>
        {followUp.points.map(point => (
          <AppText key={point.id}>{getLocalizedText(point, 'text', answerLanguage)}</AppText>
        ))}
        <View style={layout.wrappedRow}>
          {[...citations].map(citation => (
            <CitationLink key={citation} citation={citation} />
          ))}
        </View>
      </LanguageScope>
    </View>
  );
}

function ChapterLink({ chapterId }: { chapterId: string }) {
  const { getText } = useLanguage();
  const navigation = useAppNavigation();
  return (
    <View style={layout.wrappedRow}>
      <Pill
        icon="book-open-variant"
        label={getText(chapterCatalog.getById(chapterId), 'title')}
        onPress={() => navigation.push('ChapterReader', { chapterId })}
      />
    </View>
  );
}

export function MissedPoints({ session, cards }: { session: OralSession; cards: OralCard[] }) {
  const { t } = useTranslation('oral');
  const missedCards = cards
    .map(card => ({ ...card, followUps: listMissedFollowUps(session, card) }))
    .filter(card => card.followUps.length > 0);
  if (missedCards.length === 0) return null;
  return (
    <Section title={t('missedPoints')}>
      <BlockList blockHeight={BLOCK_HEIGHT}>
        {missedCards.map(card => (
          <Card key={card.id}>
            {card.figure && <StudyFigure figure={card.figure} />}
            <ExaminerText record={card} field="situation" color="muted" />
            {card.followUps.map(followUp => (
              <MissedFollowUp key={followUp.questionEn} followUp={followUp} />
            ))}
            {card.chapterId !== undefined && <ChapterLink chapterId={card.chapterId} />}
          </Card>
        ))}
      </BlockList>
    </Section>
  );
}
