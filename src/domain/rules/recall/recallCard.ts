import type { CardSchedule, Grade } from '../../flashcards/cardSchedule';
import type { TermRange } from '../../glossary/createTermFinder';
import { isWithinLabel } from '../paragraphLabels';
import { listBlanks, type Blank } from './blanks';

const MIN_LIST_LENGTH = 2;
/** From this stability, a review of official text starts at its first letters. */
const RECITATION_STABILITY_DAYS = 7;

export type RecallRound = 'terms' | 'list' | 'half' | 'initials';

interface ParagraphText {
  label: string;
  text: string;
}

/** One paragraph to learn, in one language. */
export interface RecallCard extends ParagraphText {
  id: string;
  ruleId: string;
  isOfficial: boolean;
  /** The text of the paragraph that introduces this one. */
  leadIn: string | undefined;
  blanks: Blank[];
  /** The sub-paragraphs that this paragraph introduces. */
  items: ParagraphText[];
}

export function getRecallCardId(ruleId: string, label: string): string {
  return `${ruleId}/${label}`;
}

export function getRecallRuleId(cardId: string): string {
  return cardId.replace(/\/.*/, '');
}

/** Returns a card for each paragraph that has something to recall. */
export function buildRecallCards(
  ruleId: string,
  paragraphs: readonly ParagraphText[],
  isOfficial: boolean,
  findTerms: (text: string) => TermRange[],
): RecallCard[] {
  const introduces = (parent: ParagraphText, child: ParagraphText) =>
    parent !== child && parent.label !== '' && isWithinLabel(child.label, parent.label);
  return paragraphs
    .map(paragraph => {
      const children = paragraphs.filter(other => introduces(paragraph, other));
      const isList = paragraph.text.endsWith(':') && children.length >= MIN_LIST_LENGTH;
      return {
        ...paragraph,
        id: getRecallCardId(ruleId, paragraph.label),
        ruleId,
        isOfficial,
        leadIn: paragraphs.filter(other => introduces(other, paragraph) && other.text !== '').at(-1)
          ?.text,
        blanks: listBlanks(paragraph.text, findTerms(paragraph.text)),
        items: isList ? children : [],
      };
    })
    .filter(card => card.text !== '' && listRounds(card, undefined).length > 0);
}

/** Only official text is recited word for word. */
export function listRounds(card: RecallCard, schedule: CardSchedule | undefined): RecallRound[] {
  const isStable = card.isOfficial && (schedule?.stabilityDays ?? 0) >= RECITATION_STABILITY_DAYS;
  const rounds: RecallRound[] = [];
  if (card.blanks.length > 0 && !isStable) rounds.push('terms');
  if (card.isOfficial && !isStable) rounds.push('half');
  if (card.isOfficial) rounds.push('initials');
  if (card.items.length > 0) rounds.push('list');
  return rounds;
}

/** Cuts every second word (`half`) or every word to its first letter. A figure is hidden whole. */
export function maskWords(text: string, round: 'half' | 'initials'): string {
  let wordCount = 0;
  return text.replace(/\d+(?:\.\d+)?|[A-Za-z\u0621-\u0671]+/g, word => {
    if (round === 'half' && wordCount++ % 2 === 0) return word;
    // Most Arabic nouns start with the article, so the letter after it is kept too.
    const initial = /^(?:ال)?\D/.exec(word)?.[0] ?? '';
    return initial === word ? word : `${initial}__`;
  });
}

export function gradeMistakes(mistakeCount: number): Exclude<Grade, 'easy'> {
  if (mistakeCount === 0) return 'good';
  return mistakeCount === 1 ? 'hard' : 'again';
}
