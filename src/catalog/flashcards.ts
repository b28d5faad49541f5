import { CARD_BEARING_DEG, type DeckId, type Flashcard } from '../domain/flashcards/deck';
import { getLocalizedText, type Bilingual, type Language } from '../domain/language';
import { formatCitation } from '../domain/rules/formatCitation';
import type { StudyFigureReference } from '../domain/studyFigure';
import { buoyCatalog } from './buoys';
import { drawingCatalog } from './drawings';
import { flagCatalog } from './flags';
import { glossaryCatalog } from './glossary';
import { ruleCatalog } from './rules';
import { shapeCatalog } from './shapes';
import { signalCatalog } from './signals';
import { vesselCatalog } from './vessels';

interface CardAnswer {
  title: string;
  text: string;
  citation?: string;
}

/** Returns the figure on each side that has one. */
export function getCardFigures({
  deckId,
  id,
}: Flashcard): Partial<Record<'front' | 'back', StudyFigureReference>> {
  const repeatFigure = (figure: StudyFigureReference) => ({ front: figure, back: figure });
  switch (deckId) {
    case 'rules':
      return drawingCatalog.findById(id) ? { back: { kind: 'drawing', drawingId: id } } : {};
    case 'lights':
      return repeatFigure({
        kind: 'lights',
        vesselId: id,
        bearingDeg: CARD_BEARING_DEG,
        isMakingWay: true,
      });
    case 'shapes':
      return repeatFigure({ kind: 'shape', shapeId: id });
    case 'sounds':
      return repeatFigure({ kind: 'sound', signalId: id });
    case 'buoys':
      return repeatFigure({ kind: 'buoy', buoyId: id });
    case 'flags':
      return repeatFigure({ kind: 'flags', flagIds: [id] });
    case 'glossary':
      return {};
  }
}

/** `recordId` is a card's `id` or one of its `equivalentIds`. */
export function getCardAnswer(deckId: DeckId, recordId: string, language: Language): CardAnswer {
  function readAnswer<Field extends string>(
    record: Bilingual<NoInfer<Field>> & { citation?: string },
    titleField: Field,
    textField: Field,
  ): CardAnswer {
    return {
      title: getLocalizedText(record, titleField, language),
      text: getLocalizedText(record, textField, language),
      citation: record.citation,
    };
  }

  switch (deckId) {
    case 'rules':
      return {
        ...readAnswer(ruleCatalog.getById(recordId), 'title', 'summary'),
        citation: formatCitation({ ruleId: recordId }, 'en'),
      };
    case 'lights':
      return readAnswer(vesselCatalog.getById(recordId), 'name', 'description');
    case 'shapes':
      return readAnswer(shapeCatalog.getById(recordId), 'name', 'description');
    case 'sounds':
      return readAnswer(signalCatalog.getById(recordId), 'name', 'meaning');
    case 'buoys':
      return readAnswer(buoyCatalog.getById(recordId), 'name', 'meaning');
    case 'flags':
      return readAnswer(flagCatalog.getById(recordId), 'name', 'meaning');
    case 'glossary':
      return readAnswer(glossaryCatalog.getById(recordId), 'term', 'definition');
  }
}
